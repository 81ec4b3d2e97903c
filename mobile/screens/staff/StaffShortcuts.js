import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';

const ICONS_BY_ROUTE = { Patients: 'people', Compose: 'create', StaffOrders: 'receipt' };

export function StaffShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Row align="stretch">
      {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, { backgroundColor: colors.headerControl }]}
        >
          <Icon name={icon} color="onHeader" />
          <Text variant="label" color="onHeader" align="center" maxFontSizeMultiplier={1.3}>
            {t(`staff.shortcuts.${routeName}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
