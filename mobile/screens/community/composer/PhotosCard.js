import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { MAX_POST_IMAGE_COUNT } from '../../../domain/community';

/** The system can clear a draft's files from the cache directory; such a tile says so. */
function PhotoTile({ uri, number, disabled, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMissing, setIsMissing] = useState(false);
  return (
    <View style={styles.cell}>
      <View
        style={[styles.tile, { backgroundColor: colors[isMissing ? 'dangerTint' : 'neutralTint'] }]}
      >
        {isMissing ? (
          <Text variant="small" color="danger">
            {t('community.composer.photoMissing')}
          </Text>
        ) : (
          <Image source={uri} onError={() => setIsMissing(true)} style={styles.photo} />
        )}
        <Touchable
          aria-label={t('community.composer.removePhoto', { number })}
          disabled={disabled}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={[styles.removeIcon, { backgroundColor: colors.header }]}>
            <Icon name="close" size={16} color="onHeader" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

/** `photos` comes from useDraftPhotos. */
export function PhotosCard({ photos: { imageUris, isAdding, addPhotos, removePhoto }, disabled }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('community.composer.photos')}
        detail={`${imageUris.length} / ${MAX_POST_IMAGE_COUNT}`}
      />
      {imageUris.length > 0 && (
        <Row wrap style={styles.grid}>
          {imageUris.map((uri, index) => (
            <PhotoTile
              key={uri}
              uri={uri}
              number={index + 1}
              disabled={disabled || isAdding}
              onRemove={() => removePhoto(uri)}
            />
          ))}
        </Row>
      )}
      <Button
        isCompact
        variant="tinted"
        icon="images"
        label={t('community.composer.addPhotos')}
        isLoading={isAdding}
        disabled={disabled}
        onPress={addPhotos}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  grid: { gap: 0, margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  tile: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', inset: 0 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.full },
});
