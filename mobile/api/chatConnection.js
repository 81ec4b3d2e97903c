import { consultationsApi, selectLastMessageId } from './consultationsApi';
import { ReconnectingSocket } from './reconnectingSocket';
import { appendMessages } from '../domain/consultations';

const { invalidateTags, updateQueryData } = consultationsApi.util;

function fetchMessagesUpTo(consultationId, messageId) {
  return (dispatch, getState) => {
    const isMissing = selectLastMessageId(getState(), consultationId) < messageId;
    if (isMissing) dispatch(invalidateTags(['ChatMessages']));
  };
}

/** Adds a stored message to the cache, or fetches it together with any missing before it. */
export function receiveMessage(consultationId, message) {
  return (dispatch) => {
    const appendMessage = (messages) => appendMessages(messages, [message]);
    dispatch(updateQueryData('listMessages', consultationId, appendMessage));
    dispatch(fetchMessagesUpTo(consultationId, message.id));
  };
}

function receivePong(consultationId, { lastMessageId, status }) {
  return (dispatch, getState) => {
    const { data } = consultationsApi.endpoints.getConsultation.select(consultationId)(getState());
    if (data?.status !== status) dispatch(invalidateTags(['Consultation']));
    dispatch(fetchMessagesUpTo(consultationId, lastMessageId));
  };
}

function refetchChat() {
  return invalidateTags(['Consultation', 'ChatMessages']);
}

/**
 * Keeps the cached consultation and its messages current.
 * Returns `{ sendTypingEvent, disconnect }`.
 */
export function connectChat(consultationId, { onConnectionChange, onEvent }) {
  return (dispatch, getState, { apiClient, services }) => {
    const baseUrl = services.apiBaseUrl.replace(/^http/, 'ws');
    const url = `${baseUrl}/consultations/${consultationId}/events`;

    function handleConnectionChange(isConnected) {
      onConnectionChange(isConnected);
      // A refused handshake gives no reason, so HTTP also tells whether access has ended.
      dispatch(refetchChat());
    }

    function handleEvent(event) {
      if (event.type === 'message') dispatch(receiveMessage(consultationId, event.message));
      if (event.type === 'pong') dispatch(receivePong(consultationId, event));
      if (event.type === 'assigned' || event.type === 'closed') dispatch(refetchChat());
      onEvent(event);
    }

    const socket = new ReconnectingSocket({
      getAccessToken: () => apiClient.getValidAccessToken(),
      openSocket: (accessToken) => services.webSocket.openSocket(url, accessToken),
      onConnect: () => handleConnectionChange(true),
      onDisconnect: () => handleConnectionChange(false),
      onEvent: handleEvent,
    });
    socket.connect();

    return {
      sendTypingEvent: () => socket.sendEvent({ type: 'typing' }),
      disconnect: () => socket.disconnect(),
    };
  };
}
