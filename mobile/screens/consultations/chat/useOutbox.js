import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { receiveMessage } from '../../../api/chatConnection';
import { consultationsApi } from '../../../api/consultationsApi';
import { useToast } from '../../../components/toast';
import { callEndpoint } from '../../../store/callEndpoint';
import { useServices } from '../../../store/dependencies';
import { updateDocument, useDocument } from '../../../store/documents';
import { OUTBOX_DOCUMENT } from '../chatDocuments';

function removeFromOutbox(clientId) {
  return updateDocument(OUTBOX_DOCUMENT, (outbox) =>
    outbox.filter((message) => message.clientId !== clientId),
  );
}

/**
 * Stores each message on the phone until the server has it. Each of `unsentMessages` is either
 * `isSending` or has failed, with `error` if that happened while this screen was open.
 */
export function useOutbox(consultationId, storedMessages) {
  const dispatch = useDispatch();
  const { createUuid } = useServices();
  const { showError } = useToast();
  const [{ currentData: outbox = [] }, updateOutbox] = useDocument(OUTBOX_DOCUMENT);
  const [attemptsByClientId, setAttemptsByClientId] = useState({});
  // Sending one at a time keeps the order in which the messages were typed.
  const [sendMutex] = useState(() => new Mutex());

  const isStored = ({ clientId }) =>
    storedMessages.some((message) => message.clientId === clientId);
  const confirmedClientId = outbox.find(isStored)?.clientId;

  // Covers a message that reached the server although its response was lost.
  useEffect(() => {
    if (confirmedClientId) dispatch(removeFromOutbox(confirmedClientId)).catch(showError);
  }, [confirmedClientId, dispatch, showError]);

  function setAttempt({ clientId }, attempt) {
    setAttemptsByClientId((attempts) => ({ ...attempts, [clientId]: attempt }));
  }

  async function sendMessage(message) {
    const request = callEndpoint(consultationsApi.endpoints.sendMessage, message);
    setAttempt(message, { isSending: true });
    try {
      const storedMessage = await sendMutex.runExclusive(() => dispatch(request));
      dispatch(receiveMessage(consultationId, storedMessage));
      await dispatch(removeFromOutbox(message.clientId));
    } catch (error) {
      setAttempt(message, { error });
    }
  }

  /** Resolves once the message is stored on the phone; the sending continues. */
  async function enqueueMessage(text) {
    const message = { consultationId, clientId: createUuid(), text };
    setAttempt(message, { isSending: true });
    await updateOutbox((messages) => [...messages, message]);
    sendMessage(message);
  }

  return {
    unsentMessages: outbox
      .filter((message) => message.consultationId === consultationId && !isStored(message))
      .map((message) => ({ ...message, ...attemptsByClientId[message.clientId] })),
    enqueueMessage,
    sendMessage,
    deleteMessage: ({ clientId }) => dispatch(removeFromOutbox(clientId)).catch(showError),
  };
}
