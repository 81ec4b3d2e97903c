import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OUTBOX_DOCUMENT } from './chatDocuments';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatAge, joinDetails } from '../../locales/formatters';
import { useDocument } from '../../store/documents';

const STATUS_APPEARANCE = {
  open: { icon: 'hourglass', tone: 'warning' },
  assigned: { icon: 'chatbubbles', tone: 'primary' },
  closed: { icon: 'checkmark-done', tone: 'neutral' },
};

function StatusPills({ consultation: { id, rating, status, unreadCount } }) {
  const { t } = useTranslation();
  const [{ currentData: outbox }] = useDocument(OUTBOX_DOCUMENT);
  return (
    <Row wrap>
      <Pill {...STATUS_APPEARANCE[status]} label={t(`consultations.statuses.${status}`)} />
      {unreadCount > 0 && (
        <Pill
          tone="success"
          icon="mail-unread"
          label={t('consultations.list.unread', { count: unreadCount })}
        />
      )}
      {outbox?.some((message) => message.consultationId === id) && (
        <Pill tone="danger" icon="alert-circle" label={t('consultations.list.unsent')} />
      )}
      {rating ? (
        <Pill
          tone="warning"
          icon="star"
          label={t('consultations.rating.stars', { count: rating })}
        />
      ) : null}
    </Row>
  );
}

export function ConsultationCard({ consultation, now, isStaffView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lastActivityAt, patient, staffUser, subject } = consultation;
  const staffName = !isStaffView && staffUser?.displayName;
  return (
    <Card onPress={() => navigation.navigate('Consultation', { consultationId: id })}>
      <Row gap="md">
        <Avatar name={patient.name} />
        <Column fill>
          <Text variant="bodyStrong">{subject}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([patient.name, staffName, formatAge(t, lastActivityAt, now)])}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <StatusPills consultation={consultation} />
    </Card>
  );
}
