import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** Each document has its own key, so a ciphertext copied to another document does not decrypt. */
function deriveKey(secret, documentId) {
  return Buffer.from(
    hkdfSync('sha256', secret, 'dapple-network-tokens', documentId, KEY_BYTE_COUNT),
  );
}

/** Encrypts the JSON `value` for storage in the document `documentId`. */
export function encryptValue(secret, documentId, value) {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret, documentId), iv, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return {
    version: FORMAT_VERSION,
    iv: iv.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
    ciphertext: ciphertext.toString('base64'),
  };
}

/** Returns null if the value was modified, or encrypted with another `secret` or `documentId`. */
export function decryptValue(secret, documentId, { iv, authTag, ciphertext }) {
  const key = deriveKey(secret, documentId);
  const decipher = createDecipheriv(ALGORITHM, key, Buffer.from(iv, 'base64'), CIPHER_OPTIONS);
  try {
    decipher.setAuthTag(Buffer.from(authTag, 'base64'));
    return JSON.parse(Buffer.concat([decipher.update(ciphertext, 'base64'), decipher.final()]));
  } catch {
    return null;
  }
}
