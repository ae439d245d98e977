import { createAuthPersistence } from './authPersistence.js';

// Replaces only the native module, so that SecureStore's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

it('stores a value under a Firebase key', async () => {
  await createAuthPersistence().setItem(FIREBASE_KEY, '{"uid":"maya"}');
  expect(await createAuthPersistence().getItem(FIREBASE_KEY)).toBe('{"uid":"maya"}');
});

it('returns null for a removed key', async () => {
  const storage = createAuthPersistence();
  await storage.setItem(FIREBASE_KEY, '{}');
  await storage.removeItem(FIREBASE_KEY);
  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
});

it('returns null for a value that cannot be decrypted', async () => {
  const nativeModule = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  jest
    .spyOn(nativeModule, 'getValueWithKeyAsync')
    .mockRejectedValueOnce(new Error('cannot decrypt'));
  expect(await createAuthPersistence().getItem(FIREBASE_KEY)).toBeNull();
});
