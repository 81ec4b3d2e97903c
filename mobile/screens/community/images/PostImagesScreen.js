import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinchZoom } from './PinchZoom';
import { getPostImagePath, getPostThumbnailPath } from '../../../api/communityApi';
import { ApiImage } from '../../../components/ApiImage';
import { Button } from '../../../components/Button';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { HeaderButton } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { DARK_COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/theme';

/** The full image, over its cached thumbnail. */
function ImagePage({ image, label }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={[styles.page, { width, height }]}>
      <PinchZoom>
        <ApiImage path={getPostThumbnailPath(image)} contentFit="contain" style={styles.image} />
        {!hasFailed && (
          <ApiImage
            accessible
            accessibilityLabel={label}
            path={getPostImagePath(image)}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        )}
      </PinchZoom>
      {hasFailed && (
        <Button
          isCompact
          icon="refresh"
          label={t('community.images.retry')}
          onPress={() => setHasFailed(false)}
        />
      )}
    </View>
  );
}

/** The full-screen viewer. It is dark in both themes. */
export function PostImagesScreen({ navigation, route }) {
  const { images, initialIndex } = route.params;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function formatPosition(index) {
    return t('community.images.position', { number: index + 1, total: images.length });
  }

  function scrollToImage(index) {
    listRef.current.scrollToOffset({ offset: index * width });
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={images}
        renderItem={({ item, index }) => <ImagePage image={item} label={formatPosition(index)} />}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      <HeaderButton
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + SPACING.md }]}
      />
      {images.length > 1 && (
        <Row gap="lg" style={[styles.pager, { bottom: insets.bottom + SPACING.lg }]}>
          <HeaderButton
            icon="chevron-back"
            label={t('community.images.previous')}
            disabled={currentIndex === 0}
            onPress={() => scrollToImage(currentIndex - 1)}
          />
          <Text variant="label" color="onHeader">
            {formatPosition(currentIndex)}
          </Text>
          <HeaderButton
            icon="chevron-forward"
            label={t('community.images.next')}
            disabled={currentIndex === images.length - 1}
            onPress={() => scrollToImage(currentIndex + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute', inset: 0 },
  closeButton: { position: 'absolute', left: SPACING.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: DARK_COLORS.surface,
  },
});
