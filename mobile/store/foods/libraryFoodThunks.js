import { LIBRARY_CHANGES } from './foodDocuments';
import { mergeLibraryFoods } from './foodSyncThunks';
import { foodsApi } from '../../api/foodsApi';
import { callEndpoint } from '../callEndpoint';
import { updateDocument } from '../documents';

/** Saves an admin's change on the server, and applies it to this phone's library at once. */
export function saveLibraryFood(id, body) {
  return async (dispatch) => {
    const food = await dispatch(callEndpoint(foodsApi.endpoints.saveLibraryFood, { id, body }));
    await dispatch(
      updateDocument(LIBRARY_CHANGES, ({ cursor, recordsById }) => ({
        cursor,
        recordsById: mergeLibraryFoods(recordsById, [food]),
      })),
    );
  };
}
