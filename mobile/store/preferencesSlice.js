import { createSlice } from '@reduxjs/toolkit';

import { PREFERENCES_KEY } from '../storage/keys';

/** Settings of this phone, whoever is signed in. A null language or theme follows the system. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    activeProfileId: null,
    hasAcceptedDisclaimer: false,
    isLocationEnabled: true,
    language: null,
    themeName: null,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;

export function updatePreferences(changes) {
  return async (dispatch, getState, { storage }) => {
    dispatch(preferencesChanged(changes));
    await storage.writeValue(PREFERENCES_KEY, selectPreferences(getState()));
  };
}
