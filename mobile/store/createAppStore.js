import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { logChanged, syncSlice } from './syncSlice';
import { baseApi } from '../api/baseApi';

/** Thunks and endpoints receive `services`, `sessionMutex` and the members of `dataLayer`. */
export function createAppStore({ services, dataLayer }) {
  const extraArgument = { ...dataLayer, services, sessionMutex: new Mutex() };
  const store = configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole state, which is slow with a cached sensor log.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  dataLayer.logRepositories.addChangeListener((change) => store.dispatch(logChanged(change)));
  return store;
}
