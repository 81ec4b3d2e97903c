import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { RADIUS, SPACING } from '../../constants/theme';

const PHOTO_HEIGHT_RATIO = 0.25;
// This screen and the camera below it.
const FLOW_SCREEN_COUNT = 2;

/** The photo, and the top of the sheet over it with `children`. The keyboard shrinks the photo. */
export function PhotoHeader({ photo, profile, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO - insets.top;
  const minHeight = useKeyboardHeight() > 0 ? 0 : photoHeight;
  return (
    <View>
      <FocusedStatusBar style="light" />
      <View style={[styles.photoFrame, { backgroundColor: colors.header }]}>
        <Image source={{ uri: photo.uri }} alt={t('photo.photoLabel')} style={styles.photo} />
        <View style={{ height: insets.top, backgroundColor: colors.backdrop }} />
        <Row align="flex-start" justify="space-between" style={[styles.controls, { minHeight }]}>
          <IconButton
            icon="close"
            color="onHeader"
            background="header"
            label={t('common.close')}
            onPress={() => navigation.pop(FLOW_SCREEN_COUNT)}
          />
          <View style={[styles.profileName, { backgroundColor: colors.header }]}>
            <Text variant="label" color="onHeader" numberOfLines={1}>
              {t('photo.forProfile', { name: profile.name })}
            </Text>
          </View>
        </Row>
      </View>
      <View style={[styles.sheetTop, { backgroundColor: colors.background }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  photoFrame: { paddingBottom: RADIUS.sheet },
  photo: { position: 'absolute', inset: 0 },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  profileName: {
    flexShrink: 1,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  sheetTop: {
    minHeight: RADIUS.sheet,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
