import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OwnerChatHeader, StaffChatHeader } from './ChatHeaders';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RatingBar } from './RatingBar';
import { useChatConnection } from './useChatConnection';
import { useIsForeground } from './useIsForeground';
import { useOutbox } from './useOutbox';
import {
  useGetConsultationQuery,
  useListMessagesQuery,
  useMarkMessagesReadMutation,
} from '../../../api/consultationsApi';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { getLastMessageId } from '../../../domain/consultations';
import { selectUserId } from '../../../store/sessionSlice';

function useReadPosition(consultationId, messageId, isVisible) {
  const [markMessagesRead] = useMarkMessagesReadMutation();
  useEffect(() => {
    if (isVisible) markMessagesRead({ consultationId, messageId });
  }, [consultationId, isVisible, markMessagesRead, messageId]);
}

function Chat({ consultation, messages }) {
  const isStaffView = useSelector(selectUserId) === consultation.staffUser?.id;
  const isClosed = consultation.status === 'closed';
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const connection = useChatConnection(consultation.id, isVisible && !isClosed);
  const outbox = useOutbox(consultation.id, messages);
  useReadPosition(consultation.id, getLastMessageId(messages), isVisible);

  const ChatHeader = isStaffView ? StaffChatHeader : OwnerChatHeader;
  const canRate = !isStaffView && consultation.staffUser !== null;
  const footer = isClosed ? (
    canRate && <RatingBar consultation={consultation} />
  ) : (
    <Composer
      consultationId={consultation.id}
      onSend={outbox.enqueueMessage}
      onTyping={connection.reportTyping}
    />
  );
  return (
    <Screen header={<ChatHeader consultation={consultation} />} footer={footer}>
      <MessageList
        consultation={consultation}
        messages={messages}
        outbox={outbox}
        connection={connection}
      />
    </Screen>
  );
}

export function ConsultationScreen({ route }) {
  const { consultationId } = route.params;
  const { t } = useTranslation();
  const consultationQuery = useGetConsultationQuery(consultationId);
  const messagesQuery = useListMessagesQuery(consultationId);
  const consultation = consultationQuery.currentData;
  const messages = messagesQuery.currentData;
  const hasAccessEnded = consultationQuery.error?.code === 'not_found';
  const pendingQuery = consultation ? messagesQuery : consultationQuery;

  function refetchChat() {
    consultationQuery.refetch();
    messagesQuery.refetch();
  }

  if (consultation && messages && !hasAccessEnded) {
    // A notification can point this screen at another consultation, which must not inherit state.
    return <Chat key={consultationId} consultation={consultation} messages={messages} />;
  }
  return (
    <Screen header={<Header title={t('consultations.chat.title')} />}>
      <ScrollBody>
        {hasAccessEnded ? (
          <EmptyState
            icon="lock-closed"
            title={t('consultations.chat.unavailableTitle')}
            message={t('consultations.chat.unavailableMessage')}
          />
        ) : (
          <QueryState query={{ ...pendingQuery, refetch: refetchChat }} />
        )}
      </ScrollBody>
    </Screen>
  );
}
