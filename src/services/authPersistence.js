import * as SecureStore from 'expo-secure-store';

// An upload can refresh the ID token while the screen is locked.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Firebase's keys contain `:`, `[` and `]`, which SecureStore rejects. */
function getSecureKey(key) {
  return key.replace(/[^\w.-]/g, '_');
}

/** Stores the login in the iOS Keychain or the Android Keystore, with AsyncStorage's interface. */
export function createAuthPersistence() {
  return {
    // After a rejected read Firebase never reports a user, so an unreadable login counts as none.
    getItem: (key) =>
      SecureStore.getItemAsync(getSecureKey(key), SECURE_STORE_OPTIONS).catch(() => null),
    setItem: (key, value) =>
      SecureStore.setItemAsync(getSecureKey(key), value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(getSecureKey(key), SECURE_STORE_OPTIONS),
  };
}
