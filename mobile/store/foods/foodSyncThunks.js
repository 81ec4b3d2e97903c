import { CUSTOM_FOODS, LIBRARY_CHANGES } from './foodDocuments';
import { foodsApi } from '../../api/foodsApi';
import { AppError } from '../../domain/errors';
import { mergeCustomFoods } from '../../domain/foods/customFoods';
import { callEndpoint } from '../callEndpoint';
import { readDocument, updateDocument } from '../documents';
import { selectUserId } from '../sessionSlice';

const { listCustomFoodChanges, listFoodChanges, uploadCustomFood } = foodsApi.endpoints;

export function mergeLibraryFoods(recordsById, serverRecords) {
  return { ...recordsById, ...Object.fromEntries(serverRecords.map((food) => [food.id, food])) };
}

/** Returns a `dispatch` that throws once the account changes, so that no food crosses accounts. */
function bindDispatchToAccount(dispatch, getState) {
  const userId = selectUserId(getState());
  return (thunk) => {
    if (selectUserId(getState()) !== userId) {
      throw new AppError('cancelled', `User ${userId} signed out during the food sync`);
    }
    return dispatch(thunk);
  };
}

async function downloadChanges(dispatch, definition, endpoint, mergeRecords) {
  let page = { cursor: (await dispatch(readDocument(definition))).cursor, hasMore: true };
  while (page.hasMore) {
    page = await dispatch(callEndpoint(endpoint, page.cursor));
    const { cursor, changes } = page;
    if (changes.length === 0) return;
    await dispatch(
      updateDocument(definition, ({ recordsById }) => ({
        cursor,
        recordsById: mergeRecords(recordsById, changes),
      })),
    );
  }
}

async function uploadPendingFood(dispatch, { isPending, ...body }) {
  const serverRecord = await dispatch(callEndpoint(uploadCustomFood, body));
  await dispatch(
    updateDocument(CUSTOM_FOODS, ({ cursor, recordsById }) => ({
      cursor,
      recordsById: mergeCustomFoods(recordsById, [serverRecord]),
    })),
  );
}

/**
 * Uploads pending custom foods, and downloads custom foods and admin changes. The requests are
 * independent, so one failure blocks no other. Rejects if a retry is due.
 */
export function syncFoods() {
  return async (storeDispatch, getState) => {
    const dispatch = bindDispatchToAccount(storeDispatch, getState);
    const { recordsById } = await dispatch(readDocument(CUSTOM_FOODS));
    const pendingRecords = Object.values(recordsById).filter((record) => record.isPending);
    await Promise.all([
      ...pendingRecords.map((record) => uploadPendingFood(dispatch, record)),
      downloadChanges(dispatch, CUSTOM_FOODS, listCustomFoodChanges, mergeCustomFoods),
      downloadChanges(dispatch, LIBRARY_CHANGES, listFoodChanges, mergeLibraryFoods),
    ]);
  };
}
