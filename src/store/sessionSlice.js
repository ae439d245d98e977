import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getBaseAudienceKeys } from '../../functions/shared/audience.js';
import { subscribeToSelector } from './subscribeToSelector.js';

function createInitialGrants(userId) {
  return {
    audienceKeys: getBaseAudienceKeys(userId),
    hiddenUserIds: [],
    hiddenItemIds: [],
  };
}

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    account: null,
    grants: createInitialGrants(null),
    hasLoadedGrants: false,
    isOnline: true,
  },
  reducers: {
    setAccount(state, { payload: account }) {
      if (account?.userId !== state.account?.userId) {
        state.grants = createInitialGrants(account?.userId);
        state.hasLoadedGrants = false;
      }
      state.account = account;
    },
    setGrants(state, { payload: grants }) {
      state.hasLoadedGrants = true;
      // An unchanged list keeps its identity, because a new `audienceKeys` reopens every listener.
      for (const name of Object.keys(state.grants)) {
        if (grants?.[name] && !shallowEqual([...state.grants[name]], grants[name])) {
          state.grants[name] = grants[name];
        }
      }
    },
    setIsOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    /** `{ userId, email, isEmailVerified, idToken }`, or null when signed out. */
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.userId ?? null,
    selectIdToken: (state) => state.account?.idToken ?? null,
    selectIsOnline: (state) => state.isOnline,
    selectHasLoadedGrants: (state) => state.hasLoadedGrants,
    selectAudienceKeys: (state) => state.grants.audienceKeys,
    selectHiddenUserIds: (state) => state.grants.hiddenUserIds,
    selectHiddenItemIds: (state) => state.grants.hiddenItemIds,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { setAccount, setGrants, setIsOnline } = sessionSlice.actions;
export const {
  selectAccount,
  selectUserId,
  selectIdToken,
  selectIsOnline,
  selectHasLoadedGrants,
  selectAudienceKeys,
  selectHiddenUserIds,
  selectHiddenItemIds,
} = sessionSlice.selectors;

/** Keeps `subscribe(userId)` open for whichever user is signed in. Returns a stop function. */
export function subscribeWhileSignedIn(store, subscribe) {
  let unsubscribeUser;
  function switchUser(userId) {
    unsubscribeUser?.();
    unsubscribeUser = userId ? subscribe(userId) : undefined;
  }

  const unsubscribeStore = subscribeToSelector(store, selectUserId, switchUser);
  switchUser(selectUserId(store.getState()));
  return () => {
    unsubscribeStore();
    switchUser(null);
  };
}

export async function startSession({ store, services, api }) {
  const stopFunctions = [
    services.networkMonitor.subscribe(({ isConnected }) =>
      store.dispatch(setIsOnline(isConnected)),
    ),
    subscribeWhileSignedIn(store, (userId) =>
      api.access.subscribeToAccessGrants(userId, (grants) => store.dispatch(setGrants(grants))),
    ),
  ];
  await new Promise((resolve) => {
    stopFunctions.push(
      api.auth.subscribeToSession((account) => {
        store.dispatch(setAccount(account));
        resolve();
      }),
    );
  });
  return () => stopFunctions.forEach((stop) => stop());
}
