import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAcceptConsultationMutation } from '../../api/consultationsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { useToast } from '../../components/toast';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

function formatWaitTime(t, openedAt, now) {
  const waitMs = now - new Date(openedAt);
  if (waitMs < MINUTE_MS) return t('consultations.queue.justAsked');
  return waitMs < HOUR_MS
    ? t('consultations.queue.waitMinutes', { minutes: Math.floor(waitMs / MINUTE_MS) })
    : t('consultations.queue.waitHours', { hours: Math.floor(waitMs / HOUR_MS) });
}

export function QueueCard({ consultation: { id, escalatedAt, openedAt, subject }, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const [acceptConsultation, { isLoading }] = useAcceptConsultationMutation();

  async function handleAccept() {
    const { error } = await acceptConsultation(id);
    if (error) showError(error);
    else navigation.navigate('Consultation', { consultationId: id });
  }

  return (
    <Card title={subject}>
      <Row>
        <Row fill wrap gap="xs">
          {escalatedAt ? (
            <Pill tone="danger" icon="alert-circle" label={t('consultations.queue.escalated')} />
          ) : null}
          <Pill tone="neutral" icon="time" label={formatWaitTime(t, openedAt, now)} />
        </Row>
        <Button
          isCompact
          label={t('consultations.queue.accept')}
          aria-label={t('consultations.queue.acceptLabel', { subject })}
          isLoading={isLoading}
          onPress={handleAccept}
        />
      </Row>
    </Card>
  );
}
