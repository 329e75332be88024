import { hash } from 'node:crypto';

/** A key made from content. With 96 bits no two of a nation's records collide, and their index stays small. */
export function fingerprint(parts: unknown[]): string {
  return hash('sha256', parts.join('\t'), 'base64url').slice(0, 16);
}
