import { createSlice } from '@reduxjs/toolkit';
import { createRecordStore } from '../utilities/recordStore.js';

const RECORD_FORMAT = {
  name: 'preferences',
  version: 1,
  isValid: (record) => typeof record.isWifiOnly === 'boolean',
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { isWifiOnly: false },
  reducers: { setPreferences: (state, { payload: preferences }) => preferences },
  selectors: { selectIsWifiOnly: (state) => state.isWifiOnly },
});

const { setPreferences } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
export const { selectIsWifiOnly } = preferencesSlice.selectors;

export function saveIsWifiOnly(isWifiOnly) {
  return async (dispatch, getState, { services }) => {
    const preferences = { ...getState().preferences, isWifiOnly };
    await createRecordStore(services.keyValueStore, RECORD_FORMAT).save('device', preferences);
    dispatch(setPreferences(preferences));
  };
}

export async function startPreferences({ store, services }) {
  const [preferences] = await createRecordStore(services.keyValueStore, RECORD_FORMAT).loadAll();
  if (preferences) store.dispatch(setPreferences(preferences));
}
