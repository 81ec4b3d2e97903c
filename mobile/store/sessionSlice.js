import { createSlice } from '@reduxjs/toolkit';

const initialState = { user: null, profiles: [], appConfig: null };

/** The signed-in account. sessionThunks.js keeps a stored copy, so that the app starts offline. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
    sessionEnded: () => initialState,
  },
});

export const { sessionChanged, sessionEnded } = sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectUserId = (state) => state.session.user?.id;
export const selectProfiles = (state) => state.session.profiles;
export const selectAppConfig = (state) => state.session.appConfig;

export function selectProfileById(state, profileId) {
  return selectProfiles(state).find((profile) => profile.id === profileId);
}

export function selectActiveProfile(state) {
  return selectProfileById(state, state.preferences.activeProfileId) ?? selectProfiles(state)[0];
}
