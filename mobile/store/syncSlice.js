import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    activeRunCount: 0,
    errorCode: null,
    // Counters by profile id. Hooks reread storage when theirs changes.
    entryVersions: {},
    statusVersions: {},
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncStarted(state) {
      state.activeRunCount += 1;
    },
    syncFinished(state, { payload: errorCode }) {
      state.activeRunCount -= 1;
      state.errorCode = errorCode;
    },
    logChanged({ entryVersions, statusVersions }, { payload: { profileId, hasEntryChanges } }) {
      statusVersions[profileId] = (statusVersions[profileId] ?? 0) + 1;
      if (hasEntryChanges) entryVersions[profileId] = statusVersions[profileId];
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.errorCode = null;
    });
  },
});

export const { connectivityChanged, logChanged, syncFinished, syncStarted } = syncSlice.actions;

export const selectIsOnline = (state) => state.sync.isOnline;
export const selectIsSyncing = (state) => state.sync.activeRunCount > 0;
export const selectSyncErrorCode = (state) => state.sync.errorCode;
export const selectIsSessionExpired = (state) => state.sync.errorCode === 'session_expired';
