import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPostThumbnailPath } from '../../../api/communityApi';
import { ApiImage } from '../../../components/ApiImage';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { useTheme } from '../../../components/ThemeProvider';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';
import { splitIntoGridRows } from '../../../domain/community';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;
const PAIR_ASPECT_RATIO = 4 / 3;

/** A single image keeps its shape within limits, a pair is landscape, and three are square. */
function computeTileAspectRatio(row) {
  if (row.length > 1) return row.length === 2 ? PAIR_ASPECT_RATIO : 1;
  const [{ width, height }] = row;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The thumbnails of a post. Each opens the viewer, and shows an icon until it has loaded. */
export function ImageGrid({ images }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  function renderTile(image, aspectRatio) {
    const index = images.indexOf(image);
    return (
      <Touchable
        key={image.id}
        aria-label={t('community.images.position', { number: index + 1, total: images.length })}
        onPress={() => navigation.navigate('PostImages', { images, initialIndex: index })}
        style={[styles.tile, { aspectRatio, backgroundColor: colors.neutralTint }]}
      >
        <Icon name="image-outline" size={24} color="inputBorder" />
        <ApiImage path={getPostThumbnailPath(image)} style={styles.thumbnail} />
      </Touchable>
    );
  }

  return (
    <Column gap="xs" style={styles.grid}>
      {splitIntoGridRows(images).map((row) => (
        <Row key={row[0].id} gap="xs">
          {row.map((image) => renderTile(image, computeTileAspectRatio(row)))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: RADIUS.control, overflow: 'hidden' },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { position: 'absolute', inset: 0 },
});
