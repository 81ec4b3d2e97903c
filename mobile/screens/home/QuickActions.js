import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { Touchable } from '../../components/Touchable';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { RADIUS, SPACING } from '../../constants/theme';

const ENTRY_TYPES = ['glucose', 'insulin', 'carbs', 'exercise'];

export function QuickActions({ onAddEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row align="stretch">
      {ENTRY_TYPES.map((type) => {
        const { icon, tone } = ENTRY_TYPE_APPEARANCE[type];
        return (
          <Touchable
            key={type}
            onPress={() => onAddEntry(type)}
            style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
          >
            <Icon name={icon} size={24} color={tone} />
            <Text variant="label" color={tone} maxFontSizeMultiplier={1.2}>
              {t(`common.entryTypes.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
