import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { connectChat } from '../../../api/chatConnection';
import { selectIsOnline } from '../../../store/syncSlice';

const TYPING_EVENT_INTERVAL_MS = 2500;
const TYPING_INDICATOR_DURATION_MS = 5000;

/** Keeps the chat's socket open while `isEnabled` and the phone is online. */
export function useChatConnection(consultationId, isEnabled) {
  const dispatch = useDispatch();
  const shouldConnect = useSelector(selectIsOnline) && isEnabled;
  const connectionRef = useRef(null);
  const lastTypingTimeRef = useRef(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [typingEvent, setTypingEvent] = useState(null);

  useEffect(() => {
    if (!shouldConnect) return undefined;
    connectionRef.current = dispatch(
      connectChat(consultationId, {
        onConnectionChange: (isConnected) => setHasFailed(!isConnected),
        onEvent: (event) => setTypingEvent(event.type === 'typing' ? event : null),
      }),
    );
    return connectionRef.current.disconnect;
  }, [consultationId, dispatch, shouldConnect]);

  useEffect(() => {
    if (!typingEvent) return undefined;
    const timeoutId = setTimeout(() => setTypingEvent(null), TYPING_INDICATOR_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [typingEvent]);

  function reportTyping() {
    if (Date.now() - lastTypingTimeRef.current < TYPING_EVENT_INTERVAL_MS) return;
    lastTypingTimeRef.current = Date.now();
    connectionRef.current?.sendTypingEvent();
  }

  return {
    isReconnecting: shouldConnect && hasFailed,
    isPeerTyping: Boolean(typingEvent),
    reportTyping,
  };
}
