import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRateConsultationMutation } from '../../../api/consultationsApi';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';

const RATINGS = [1, 2, 3, 4, 5];

export function RatingBar({ consultation }) {
  const { t } = useTranslation();
  const [rateConsultation, { error, isLoading, originalArgs }] = useRateConsultationMutation();
  const selectedRating = originalArgs && !error ? originalArgs.rating : consultation.rating;
  return (
    <Column gap="xs">
      <ErrorNotice error={error} />
      <Text variant="section" align="center" aria-live="polite">
        {t(consultation.rating ? 'consultations.rating.saved' : 'consultations.rating.title')}
      </Text>
      <Row role="radiogroup" aria-label={t('consultations.rating.title')} gap="xs" justify="center">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('consultations.rating.stars', { count: rating })}
            aria-checked={rating === selectedRating}
            disabled={isLoading}
            onPress={() => rateConsultation({ consultationId: consultation.id, rating })}
            style={styles.star}
          >
            <Icon
              name={rating <= selectedRating ? 'star' : 'star-outline'}
              size={32}
              color="warning"
            />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { padding: SPACING.sm },
});
