import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { RADIUS } from '../../constants/theme';
import { LABEL_BASES } from '../../domain/nutritionLabels';

const MIN_CROP_ASPECT_RATIO = 2;

function LabelCrop({ uri }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(MIN_CROP_ASPECT_RATIO);
  return (
    <Image
      source={{ uri }}
      alt={t('label.figure.crop')}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.crop, { aspectRatio: Math.max(aspectRatio, MIN_CROP_ASPECT_RATIO) }]}
    />
  );
}

export function FigureCard({ control, cropUri, isFigureRead, sizeUnit }) {
  const { t } = useTranslation();
  const numberFieldProps = { control, inputMode: 'decimal', style: styles.numberField };
  return (
    <Card title={t(isFigureRead ? 'label.figure.compareTitle' : 'label.figure.manualTitle')}>
      {cropUri ? <LabelCrop uri={cropUri} /> : null}
      <Row align="flex-start" gap="md">
        <TextField
          {...numberFieldProps}
          name="carbsG"
          variant="section"
          label={t('label.figure.carbs')}
          unit={t('label.units.g')}
        />
        <TextField
          {...numberFieldProps}
          name="servingSize"
          label={t('label.figure.servingSize')}
          placeholder={t('label.figure.optional')}
          unit={t(`label.units.${sizeUnit}`)}
        />
      </Row>
      <ChoiceField
        control={control}
        name="basis"
        label={t('label.figure.basis')}
        options={LABEL_BASES.map((value) => ({ value, label: t(`label.bases.${value}`) }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  crop: { width: '100%', borderRadius: RADIUS.badge },
  numberField: { flex: 1 },
});
