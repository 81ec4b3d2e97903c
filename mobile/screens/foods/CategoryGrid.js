import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { CUSTOM_FOOD_ICON, FOOD_CATEGORY_ICONS } from '../../components/foods/categoryIcons';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/theme';
import { FOOD_CATEGORIES } from '../../domain/foods/catalog';

const MIN_TILE_WIDTH = 136;
// Treatments for lows come first, because they are needed in a hurry.
const COLLECTIONS = [...new Set(['lowTreatments', 'custom', ...FOOD_CATEGORIES])];
const TONES = { lowTreatments: 'low', custom: 'primary' };

export function CategoryGrid({ onOpen }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="stretch" wrap>
      {COLLECTIONS.map((collection) => (
        <Card
          key={collection}
          aria-label={t(`foods.collections.${collection}`)}
          onPress={() => onOpen(collection)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconBadge
            icon={FOOD_CATEGORY_ICONS[collection] ?? CUSTOM_FOOD_ICON}
            tone={TONES[collection] ?? 'carbs'}
            size={34}
          />
          <Text variant="label" style={styles.label}>
            {t(`foods.collections.${collection}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
