import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { BusinessContext } from '../../records/context';
import { GatewayFailure } from '../../services/cardGateway';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const secretOf = ({ services, business }: BusinessContext) =>
  Buffer.from(hkdfSync('sha256', services.settings.appSecret, business.id, 'card key', 32));

export function sealKey(context: BusinessContext, key: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, secretOf(context), nonce);
  const parts = [nonce, cipher.update(key), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

export function unsealKey(context: BusinessContext, sealedKey: string): string {
  const sealed = Buffer.from(sealedKey, 'base64');
  const decipher = createDecipheriv(CIPHER, secretOf(context), sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  try {
    const key = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    return Buffer.concat([key, decipher.final()]).toString();
  } catch {
    throw new GatewayFailure('wrongKey', 'it was stored under another APP_SECRET');
  }
}
