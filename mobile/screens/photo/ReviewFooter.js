import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';

/** `prompt` says what is left to do before confirming. */
export function ReviewFooter({ summary, prompt, onRetake, onConfirm }) {
  const { carbsG, limitError, canConfirm } = summary;
  const { t } = useTranslation();
  const confirmLabel = Number.isFinite(carbsG)
    ? t('photo.review.confirm', { carbsG })
    : t('photo.review.confirmWithoutAmount');
  return (
    <>
      <ErrorNotice error={limitError} />
      {prompt ? (
        <Text variant="label" color="carbs" align="center">
          {prompt}
        </Text>
      ) : null}
      <Row align="stretch">
        <Button variant="tinted" label={t('photo.review.retake')} onPress={onRetake} />
        <Button
          label={confirmLabel}
          disabled={!canConfirm}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
      </Row>
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
        {t('photo.referenceOnlyShort')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  confirmButton: { flex: 1 },
});
