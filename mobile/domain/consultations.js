export const MAX_SUBJECT_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 2000;
export const ATTACHED_DAY_COUNTS = [3, 7, 14];

export function getLastMessageId(messages = []) {
  return messages.at(-1)?.id ?? 0;
}

/**
 * Appends those of `newMessages` that continue the ids without a gap. A message after a gap is left
 * out, so that "after the last id" always covers everything that is missing.
 */
export function appendMessages(messages, newMessages) {
  const mergedMessages = [...messages];
  for (const message of newMessages) {
    if (message.id === getLastMessageId(mergedMessages) + 1) mergedMessages.push(message);
  }
  return mergedMessages;
}
