import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AttachmentCard } from './AttachmentCard';
import { ChatStatus } from './ChatStatus';
import { StoredMessage, UnsentMessage } from './MessageBubbles';
import { Column } from '../../../components/Layout';
import { ListBody } from '../../../components/ListBody';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatInstant, joinDetails } from '../../../locales/formatters';
import { selectUserId } from '../../../store/sessionSlice';

/** Returns the name and profession, or an empty string. `user` is null for a deleted account. */
function formatSenderName(t, user) {
  const { displayName, staffKind } = user ?? {};
  return joinDetails([displayName, staffKind && t(`common.staffKinds.${staffKind}`)]);
}

function MessageRow({ message, previousMessage }) {
  const { t } = useTranslation();
  const isOwn = useSelector(selectUserId) === message.sender?.id;
  const formatDate = ({ createdAt }) => formatInstant(t, createdAt, 'full');
  const isNewDay = !previousMessage || formatDate(previousMessage) !== formatDate(message);
  const isNewSender = isNewDay || previousMessage.sender?.id !== message.sender?.id;
  const senderName = isNewSender && !isOwn ? formatSenderName(t, message.sender) : null;
  return (
    <Column gap="md">
      {isNewDay && (
        <Text variant="label" color="textMuted" align="center">
          {formatDate(message)}
        </Text>
      )}
      <StoredMessage message={message} isOwn={isOwn} senderName={senderName} />
    </Column>
  );
}

/** The list is inverted, so that it opens at the latest message: its header is at the bottom. */
export function MessageList({ consultation, messages, outbox, connection }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const rows = [...messages, ...outbox.unsentMessages].reverse();
  const newestUnsentId = outbox.unsentMessages.at(-1)?.clientId;

  useEffect(() => {
    if (newestUnsentId) listRef.current.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  function renderItem({ item, index }) {
    if (item.id) return <MessageRow message={item} previousMessage={rows[index + 1]} />;
    return (
      <UnsentMessage
        message={item}
        onRetry={consultation.status === 'closed' ? null : () => outbox.sendMessage(item)}
        onDelete={() => outbox.deleteMessage(item)}
      />
    );
  }

  return (
    <ListBody
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={(message) => message.clientId}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ChatStatus consultation={consultation} connection={connection} />}
      ListFooterComponent={
        <Column gap="md">
          <Text variant="header" role="heading">
            {consultation.subject}
          </Text>
          <Notice message={t('common.referenceOnly')} />
          <AttachmentCard consultation={consultation} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end' },
});
