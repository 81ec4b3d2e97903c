import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '../../../components/artwork/Logo';
import { ProductArtwork } from '../../../components/artwork/ProductArtwork';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { PRODUCT_CATEGORIES } from '../../../domain/shop/limits';
import { ARTWORK_TONES } from '../ProductPicture';

const LARGE_FONT_SCALE = 1.15;

function CategoryTile({ category, tone, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '33.3%' : '20%';
  const backgroundColor = colors[`${tone}Tint`];
  const borderColor = isSelected ? colors[tone] : backgroundColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.artwork, { backgroundColor, borderColor }]}>
        {category ? (
          <ProductArtwork isCompact category={category} tone={tone} />
        ) : (
          <Logo size={42} />
        )}
      </View>
      <Text variant="small" color={isSelected ? tone : 'textMuted'} align="center">
        {t(`shop.categoryTiles.${category ?? 'all'}`)}
      </Text>
    </Touchable>
  );
}

/** `value` is a category, or null for all of them. */
export function CategoryPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('shop.editor.category')} style={styles.grid}>
      {[null, ...PRODUCT_CATEGORIES].map((category, index) => (
        <CategoryTile
          key={String(category)}
          category={category}
          tone={ARTWORK_TONES[index % ARTWORK_TONES.length]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  tile: { alignItems: 'center', gap: SPACING.xs },
  artwork: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
