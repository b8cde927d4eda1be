import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER_ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export interface Keyring {
  /** HMAC-SHA-256, for values that are too short to survive an unkeyed hash. */
  hashText: (text: string) => Buffer;
  /** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
  encryptBytes: (plaintext: Buffer) => Buffer;
  decryptBytes: (encrypted: Buffer) => Buffer;
}

function deriveKey(serverSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, KEY_BYTES));
}

export function createKeyring(serverSecret: string): Keyring {
  const hashKey = deriveKey(serverSecret, 'hash');
  const encryptionKey = deriveKey(serverSecret, 'encryption');

  return {
    hashText: (text) => createHmac('sha256', hashKey).update(text).digest(),

    encryptBytes(plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER_ALGORITHM, encryptionKey, nonce);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    decryptBytes(encrypted) {
      const nonce = encrypted.subarray(0, NONCE_BYTES);
      const ciphertext = encrypted.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
      const decipher = createDecipheriv(CIPHER_ALGORITHM, encryptionKey, nonce);
      decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    },
  };
}
