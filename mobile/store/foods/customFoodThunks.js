import { CUSTOM_FOODS } from './foodDocuments';
import { syncFoods } from './foodSyncThunks';
import { convertCustomFood, normalizeCustomFood } from '../../domain/foods/customFoods';
import { createUpdatedAt } from '../../domain/versions';
import { updateDocument } from '../documents';

/** Stores `buildRecord(storedRecord)` as a pending version that is newer than the stored one. */
function writeCustomFood(id, buildRecord) {
  return async (dispatch, getState, { clock }) => {
    await dispatch(
      updateDocument(CUSTOM_FOODS, ({ cursor, recordsById }) => {
        const storedRecord = recordsById[id];
        const updatedAt = createUpdatedAt(storedRecord, clock.getServerTimeMs());
        const record = { ...buildRecord(storedRecord), updatedAt, isPending: true };
        return { cursor, recordsById: { ...recordsById, [id]: record } };
      }),
    );
    // Offline, the food stays pending and useFoodSync uploads it later.
    dispatch(syncFoods()).catch(() => {});
  };
}

/**
 * Creates a custom food, or with `fields.id` replaces one, on the phone first. Resolves to the food
 * in the library's shape.
 * @param {import('../../domain/foods/customFoods').CustomFoodFields & { id?: string }} fields
 */
export function saveCustomFood(fields) {
  return async (dispatch, getState, { services }) => {
    const id = fields.id ?? services.createUuid();
    const record = { id, ...normalizeCustomFood(fields), deleted: false };
    await dispatch(writeCustomFood(id, () => record));
    return convertCustomFood(record);
  };
}

export function deleteCustomFood(id) {
  return writeCustomFood(id, (storedRecord) => ({ ...storedRecord, deleted: true }));
}
