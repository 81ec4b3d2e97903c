import { deleteCustomFood, saveCustomFood } from './customFoodThunks';
import {
  CUSTOM_FOODS,
  FAVOURITE_FOOD_IDS,
  LIBRARY_CHANGES,
  OWN_PORTIONS,
  SAVED_MEALS,
} from './foodDocuments';
import { syncFoods } from './foodSyncThunks';
import { createDataLayer } from '../../sync/dataLayer';
import { createTestServices } from '../../test/createTestServices';
import { TEST_USER } from '../../test/factories';
import { InMemoryServer } from '../../test/inMemoryServer';
import { createAppStore } from '../createAppStore';
import { readDocument, updateDocument } from '../documents';
import { sessionChanged } from '../sessionSlice';
import { signOut } from '../sessionThunks';

const BUN = { id: 'bun', name: 'Bun', basis: 'per100g', carbsG: 45 };
const EMPTY_PAGE = { changes: [], cursor: 0, hasMore: false };

let server;
let dispatch;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemoryServer();
  server.setRoute('GET /food-changes', () => EMPTY_PAGE);
  server.setRoute('GET /custom-foods', () => EMPTY_PAGE);
  server.setRoute('POST /custom-foods', ({ body }) => body);
  const services = createTestServices(server);
  ({ dispatch } = createAppStore({ services, dataLayer: createDataLayer(services) }));
  dispatch(sessionChanged({ user: TEST_USER }));
});

async function dispatchOffline(thunk) {
  server.isReachable = false;
  await dispatch(thunk);
  await jest.advanceTimersByTimeAsync(0);
  server.isReachable = true;
}

async function readRecords(definition) {
  return (await dispatch(readDocument(definition))).recordsById;
}

test('a food saved offline is uploaded once', async () => {
  await dispatchOffline(saveCustomFood(BUN));

  await dispatch(syncFoods());
  await dispatch(syncFoods());

  expect(server.listRequests('POST /custom-foods')).toMatchObject([{ body: BUN }]);
});

test('a deletion is uploaded', async () => {
  await dispatchOffline(saveCustomFood(BUN));
  await dispatchOffline(deleteCustomFood(BUN.id));

  await dispatch(syncFoods());

  expect(server.listRequests('POST /custom-foods')).toMatchObject([{ body: { deleted: true } }]);
});

test('a food edited during its upload stays pending', async () => {
  await dispatchOffline(saveCustomFood(BUN));
  server.setRoute('POST /custom-foods', async ({ body }) => {
    await dispatchOffline(saveCustomFood({ ...BUN, carbsG: 50 }));
    return body;
  });

  await dispatch(syncFoods()).catch(() => {});
  await jest.advanceTimersByTimeAsync(1);

  expect((await readRecords(CUSTOM_FOODS)).bun).toMatchObject({ carbsG: 50, isPending: true });
});

test('downloads every page of admin changes', async () => {
  server.setRoute('GET /food-changes', ({ params }) => {
    const cursor = Number(params.cursor) + 1;
    return { changes: [{ id: `admin-${cursor}` }], cursor, hasMore: cursor < 2 };
  });

  await dispatch(syncFoods());

  expect(Object.keys(await readRecords(LIBRARY_CHANGES))).toEqual(['admin-1', 'admin-2']);
});

test('the next sync starts at the stored cursor', async () => {
  server.setRoute('GET /food-changes', () => ({ ...EMPTY_PAGE, changes: [BUN], cursor: 7 }));
  await dispatch(syncFoods());

  await dispatch(syncFoods());

  expect(server.listRequests('GET /food-changes').at(-1).params).toEqual({ cursor: '7' });
});

test('a late response is not stored for the next account', async () => {
  server.setRoute('GET /custom-foods', () => {
    dispatch(sessionChanged({ user: { id: 'another-user' } }));
    return { ...EMPTY_PAGE, changes: [BUN], cursor: 1 };
  });

  await expect(dispatch(syncFoods())).rejects.toMatchObject({ code: 'cancelled' });

  expect(await readRecords(CUSTOM_FOODS)).toEqual({});
});

test.each([CUSTOM_FOODS, FAVOURITE_FOOD_IDS, OWN_PORTIONS, SAVED_MEALS])(
  '$name survive sign-out',
  async (definition) => {
    await dispatch(updateDocument(definition, () => ['stored']));

    await dispatch(signOut());
    dispatch(sessionChanged({ user: TEST_USER }));

    expect(await dispatch(readDocument(definition))).toEqual(['stored']);
  },
);
