import { hash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export function digestStringAsync(algorithm: string, text: string) {
  return Promise.resolve(hash(algorithm, text));
}
