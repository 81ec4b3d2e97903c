import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FramingGuide } from './FramingGuide';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useServices } from '../../store/dependencies';

function ShutterButton({ isLoading, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photo.capture.shutter')}
      style={[styles.shutter, { borderColor: colors.onHeader }]}
      {...props}
    >
      <View style={[styles.shutterCenter, { backgroundColor: colors.onHeader }]}>
        {isLoading ? <ActivityIndicator color={colors.header} /> : null}
      </View>
    </Touchable>
  );
}

/**
 * The viewfinder and its controls. The camera runs while `isActive`. `onShutterPress` receives the
 * function that takes the photo.
 */
export function CameraCapture({
  header,
  mode,
  isActive,
  isSubmitting,
  error,
  onShutterPress,
  onLibraryPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Viewfinder } = useServices().camera;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Column fill style={{ backgroundColor: colors.header, paddingBottom }}>
      {header}
      <View style={[styles.viewfinder, { backgroundColor: colors.headerControl }]}>
        {isActive ? (
          <Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={() => setHasFailed(true)}
            style={styles.picture}
          />
        ) : null}
        <FramingGuide mode={mode} />
        <View style={styles.error}>
          <ErrorNotice error={error ?? (hasFailed && { code: 'camera_unavailable' })} />
        </View>
      </View>
      <Row justify="space-evenly" style={styles.controls}>
        <IconButton
          icon="images"
          label={t('photo.capture.library')}
          color="onHeader"
          background="headerControl"
          disabled={isSubmitting}
          onPress={onLibraryPress}
          style={styles.sideButton}
        />
        <ShutterButton
          isLoading={isSubmitting}
          disabled={!isReady || isSubmitting}
          onPress={() => onShutterPress(viewfinderRef.current.takePhoto)}
        />
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label={t('photo.capture.torch')}
          color={isTorchOn ? 'header' : 'onHeader'}
          background={isTorchOn ? 'onHeader' : 'headerControl'}
          disabled={!isReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.sideButton}
        />
      </Row>
      <Text variant="caption" color="onHeaderMuted" align="center" style={styles.notice}>
        {t('photo.referenceOnlyShort')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0 },
  error: { position: 'absolute', top: SPACING.lg, left: SPACING.lg, right: SPACING.lg },
  controls: { paddingVertical: SPACING.lg },
  sideButton: { width: 54, height: 54 },
  shutter: { width: 76, height: 76, padding: 4, borderWidth: 4, borderRadius: RADIUS.full },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.full },
  notice: { paddingHorizontal: SPACING.lg },
});
