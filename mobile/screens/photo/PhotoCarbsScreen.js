import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from './CameraCapture';
import { useCameraPermission } from './useCameraPermission';
import { useCloseBehindAddEntry } from './useCloseBehindAddEntry';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { HeaderTabs } from '../../components/HeaderTabs';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PermissionDeniedState } from '../../components/PermissionDeniedState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../store/dependencies';
import { useProfile } from '../../store/profileHooks';

const CAPTURE_MODES = {
  meal: { maxImageSide: 1024, routeName: 'PhotoReview' },
  label: { maxImageSide: 1600, routeName: 'LabelReview' },
};

export function PhotoCarbsScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const { images } = useServices();
  const profile = useProfile(profileId);
  const isCameraGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState('meal');
  useCloseBehindAddEntry();

  const [reviewImage, { isSubmitting, error }] = useSubmit(async (getImage) => {
    const { maxImageSide, routeName } = CAPTURE_MODES[mode];
    const image = await getImage();
    if (!image) return;
    const photo = await images.resizeToJpeg(image, maxImageSide);
    if (navigation.isFocused()) navigation.navigate(routeName, { profileId, photo });
  });

  function handleLibraryPress() {
    reviewImage(async () => (await images.pickImages(1))[0]);
  }

  const header = (
    <Header
      leading="close"
      title={t('photo.title')}
      subtitle={t('photo.forProfile', { name: profile.name })}
    >
      <HeaderTabs
        options={Object.keys(CAPTURE_MODES).map((value) => ({
          value,
          label: t(`photo.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
    </Header>
  );

  if (isCameraGranted === false) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <PermissionDeniedState
            icon="camera"
            title={t('photo.cameraDenied.title')}
            message={t(`photo.cameraDenied.${mode}`)}
          >
            <ErrorNotice error={error} />
            <Button
              icon="images"
              label={t('photo.capture.library')}
              isLoading={isSubmitting}
              onPress={handleLibraryPress}
            />
          </PermissionDeniedState>
          <Notice message={t('photo.referenceOnly')} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <CameraCapture
      // The camera stops behind another screen, so its readiness and torch state start again.
      key={String(isFocused)}
      header={header}
      mode={mode}
      isActive={isCameraGranted && isFocused}
      isSubmitting={isSubmitting}
      error={error}
      onShutterPress={reviewImage}
      onLibraryPress={handleLibraryPress}
    />
  );
}
