import { useTranslation } from 'react-i18next';

import { UnsentMessage } from './MessageBubbles';
import { useDraft } from './useDraft';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { CallButtons } from '../../alerts/CallButtons';

function WaitingCard({ isEscalated }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBadge icon="hourglass" tone="warning" />
        <Column fill>
          <Text variant="section" role="heading">
            {t('consultations.waiting.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(isEscalated ? 'consultations.waiting.escalated' : 'consultations.waiting.message')}
          </Text>
        </Column>
      </Row>
      <CallButtons offersHelpline />
    </Card>
  );
}

/** Also shows text that was still in the composer when the other side closed the consultation. */
function ClosedNotice({ consultationId }) {
  const { t } = useTranslation();
  const [text, changeText] = useDraft(consultationId);
  return (
    <>
      {text.trim() ? <UnsentMessage message={{ text }} onDelete={() => changeText('')} /> : null}
      <Notice icon="checkmark-done" message={t('consultations.chat.closed')} />
    </>
  );
}

/** What follows the latest message. */
export function ChatStatus({ consultation: { escalatedAt, id, status }, connection }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" aria-live="polite">
      {status === 'open' && <WaitingCard isEscalated={Boolean(escalatedAt)} />}
      {status === 'closed' && <ClosedNotice consultationId={id} />}
      {connection.isPeerTyping && (
        <Row>
          <Pill tone="neutral" icon="ellipsis-horizontal" label={t('consultations.chat.typing')} />
        </Row>
      )}
      {connection.isReconnecting && (
        <Notice tone="warning" icon="sync" message={t('consultations.chat.reconnecting')} />
      )}
    </Column>
  );
}
