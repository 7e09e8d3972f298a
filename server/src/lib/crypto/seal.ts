import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const TAG_BYTES = 16;
/** Each key encrypts only one text, so a fixed nonce is safe. */
const NONCE = Buffer.alloc(12);

/** Encrypts a text with a new key. Both the key and the ciphertext are needed to read it. */
export function seal(text: string): { sealed: string; key: string } {
  const key = randomBytes(32);
  const cipher = createCipheriv(CIPHER, key, NONCE);
  const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
  return { sealed: sealed.toString('base64url'), key: key.toString('base64url') };
}

/** The text, or `undefined` if the two do not belong together. */
export function unseal(sealed: string, key: string): string | undefined {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const cipher = createDecipheriv(CIPHER, Buffer.from(key, 'base64url'), NONCE, {
      authTagLength: TAG_BYTES,
    });
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([cipher.update(bytes.subarray(0, -TAG_BYTES)), cipher.final()]).toString('utf8');
  } catch {
    return undefined;
  }
}
