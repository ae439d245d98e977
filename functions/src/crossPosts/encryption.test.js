import { expect } from 'expect';
import { it } from 'mocha';
import { decryptValue, encryptValue } from './encryption.js';

const SECRET = 'test-secret-with-at-least-32-characters';
const VALUE = { accessToken: 'token' };
const encryptedValue = encryptValue(SECRET, 'document-1', VALUE);

it('decrypts with the same secret and document id', () => {
  expect(decryptValue(SECRET, 'document-1', encryptedValue)).toEqual(VALUE);
});

it('returns null for another secret', () => {
  expect(decryptValue(`other-${SECRET}`, 'document-1', encryptedValue)).toBeNull();
});

it('returns null for a value copied to another document', () => {
  expect(decryptValue(SECRET, 'document-2', encryptedValue)).toBeNull();
});

it('produces a different ciphertext each time', () => {
  expect(encryptValue(SECRET, 'document-1', VALUE).ciphertext).not.toBe(encryptedValue.ciphertext);
});
