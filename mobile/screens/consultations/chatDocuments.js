/** Messages that the server has not confirmed, as `{ consultationId, clientId, text }`. */
export const OUTBOX_DOCUMENT = { name: 'chatOutbox', defaultValue: [], keepAfterSignOut: true };

/** The composer's text by consultation id. */
export const DRAFTS_DOCUMENT = { name: 'chatDrafts', defaultValue: {}, keepAfterSignOut: true };
