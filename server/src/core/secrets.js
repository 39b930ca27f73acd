import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const SEAL_FORMAT = 'v1';

export const newToken = () => randomBytes(32).toString('base64url');
/** Tokens are long and random, so a plain hash is enough. Anything guessable goes through `sign`. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

export function createSecrets(secretKey) {
  const keyFor = (purpose) => createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32)));
  const [signingKey, sealingKey] = [keyFor('signing'), keyFor('sealing')];
  const sign = (...parts) => createHmac('sha256', signingKey).update(parts.join('\n')).digest('base64url');

  return {
    sign,

    isSignature(signature, ...parts) {
      const [given, expected] = [Buffer.from(String(signature)), Buffer.from(sign(...parts))];
      return given.length === expected.length && timingSafeEqual(given, expected);
    },

    /** Encrypts `value` for the row `rowId`. Copied to another row, it will not open. */
    seal(value, rowId) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(rowId));
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [
        SEAL_FORMAT,
        ...[nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64url')),
      ].join('.');
    },

    unseal(sealed, rowId) {
      const [, nonce, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(rowId)).setAuthTag(tag);
      return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
    },
  };
}
