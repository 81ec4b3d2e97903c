import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useSubmit } from '../../../components/form/useSubmit';
import { Column, Row } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { RADIUS } from '../../../constants/theme';
import { useServices } from '../../../store/dependencies';
import { ProductPicture } from '../ProductPicture';

const MAX_IMAGE_SIDE = 1024;
const PREVIEW_SIZE = 96;

export function PictureCard({ productId, form: { control, setValue } }) {
  const { t } = useTranslation();
  const { images } = useServices();
  const [category, imagePath, newImage] = useWatch({
    control,
    name: ['category', 'imagePath', 'newImage'],
  });

  const [choosePicture, { isSubmitting, error }] = useSubmit(async () => {
    const [image] = await images.pickImages(1);
    if (!image) return;
    setValue('newImage', await images.resizeToJpeg(image, MAX_IMAGE_SIDE), { shouldDirty: true });
  });

  function removePicture() {
    setValue('newImage', null, { shouldDirty: true });
    setValue('imagePath', null, { shouldDirty: true });
  }

  return (
    <Card>
      <Row gap="lg">
        {newImage ? (
          <Image source={{ uri: newImage.uri }} alt="" style={styles.preview} />
        ) : (
          <ProductPicture product={{ id: productId, category, imagePath }} size={PREVIEW_SIZE} />
        )}
        <Column fill gap="sm">
          <Button
            isCompact
            variant="tinted"
            icon="image"
            label={t('shop.editor.choosePicture')}
            isLoading={isSubmitting}
            onPress={choosePicture}
          />
          {newImage || imagePath ? (
            <Button
              isCompact
              variant="plain"
              tone="danger"
              label={t('shop.editor.removePicture')}
              onPress={removePicture}
            />
          ) : (
            <Text variant="caption" color="textMuted">
              {t('shop.editor.pictureHint')}
            </Text>
          )}
        </Column>
      </Row>
      <ErrorNotice error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.control },
});
