import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { callEndpoint } from './callEndpoint';
import { readDocument, updateDocument } from './documents';
import { selectIsOnline } from './syncSlice';
import { recognitionApi } from '../api/recognitionApi';

/** A list of `{ id, items }` that the server has not stored yet. */
const PENDING_CONFIRMATIONS = { name: 'pendingPhotoConfirmations', defaultValue: [] };
// Invalid items or an expired estimate: a retry cannot succeed.
const REFUSAL_CODES = ['validation_error', 'not_found'];

function uploadConfirmations() {
  return async (dispatch) => {
    for (const confirmation of await dispatch(readDocument(PENDING_CONFIRMATIONS))) {
      try {
        await dispatch(callEndpoint(recognitionApi.endpoints.confirmPhotoEstimate, confirmation));
      } catch (error) {
        if (!REFUSAL_CODES.includes(error.code)) throw error;
      }
      await dispatch(
        updateDocument(PENDING_CONFIRMATIONS, (queue) =>
          queue.filter(({ id }) => id !== confirmation.id),
        ),
      );
    }
  };
}

/** Queues `{ id, items }` on the phone and uploads it. Rejects if it is not on the server yet. */
export function confirmPhotoEstimate(confirmation) {
  return async (dispatch) => {
    await dispatch(updateDocument(PENDING_CONFIRMATIONS, (queue) => [...queue, confirmation]));
    await dispatch(uploadConfirmations());
  };
}

/** Uploads the queued confirmations on mount and on each reconnect. */
export function usePhotoConfirmationUpload() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    // A failed upload stays queued.
    if (isOnline) dispatch(uploadConfirmations()).catch(() => {});
  }, [dispatch, isOnline]);
}
