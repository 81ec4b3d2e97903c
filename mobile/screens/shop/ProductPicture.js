import { StyleSheet, View } from 'react-native';

import { ApiImage } from '../../components/ApiImage';
import { ProductArtwork } from '../../components/artwork/ProductArtwork';
import { useTheme } from '../../components/ThemeProvider';
import { RADIUS } from '../../constants/theme';

export const ARTWORK_TONES = ['primary', 'exercise', 'carbs', 'insulin', 'ketones', 'inRange'];

/** Gives each product a constant colour, so that those of one category can be told apart. */
function getProductTone(productId) {
  return ARTWORK_TONES[parseInt(productId.slice(-4), 16) % ARTWORK_TONES.length];
}

/**
 * The product's picture over its category's artwork, which shows until a picture has loaded. With
 * `size` it is a square thumbnail, and without it as wide as its parent.
 */
export function ProductPicture({ product: { id, category, imagePath }, size, style }) {
  const { colors } = useTheme();
  const tone = getProductTone(id);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <View style={styles.layer}>
        <ProductArtwork category={category} tone={tone} isCompact={Boolean(size)} />
      </View>
      {imagePath ? <ApiImage path={imagePath} alt="" style={styles.layer} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0 },
});
