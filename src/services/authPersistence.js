import * as SecureStore from 'expo-secure-store';

// An upload can refresh the ID token while the screen is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys contain `:`, `[` and `]`, which SecureStore rejects. */
function getSecureKey(key) {
  return key.replace(/[^\w.-]/g, '_');
}

/** Stores the login in the iOS Keychain or the Android Keystore, with AsyncStorage's interface. */
export function createAuthPersistence() {
  return {
    getItem: (key) => SecureStore.getItemAsync(getSecureKey(key), OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(getSecureKey(key), value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(getSecureKey(key), OPTIONS),
  };
}
