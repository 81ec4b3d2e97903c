import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { Touchable } from '../../components/Touchable';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { canEditLog } from '../../domain/profiles';

function ActionTile({ icon, tone, label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={24} color={tone} />
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A viewer can only look foods up. */
export function QuickActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = profile.id;
  return (
    <Row align="stretch">
      {canEditLog(profile) && (
        <>
          {['glucose', 'insulin'].map((type) => (
            <ActionTile
              key={type}
              {...ENTRY_TYPE_APPEARANCE[type]}
              label={t(`common.entryTypes.${type}`)}
              onPress={() => navigation.navigate('AddEntry', { profileId, type })}
            />
          ))}
          <ActionTile
            icon="camera"
            tone="carbs"
            label={t('home.actions.photo')}
            onPress={() => navigation.navigate('PhotoCarbs', { profileId })}
          />
        </>
      )}
      <ActionTile
        icon="search"
        tone="exercise"
        label={t('home.actions.foods')}
        onPress={() => navigation.navigate('FoodSearch', { profileId })}
      />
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
