import { createHash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@core/contract/accounts';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomCode = (length: number): string =>
  Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

/** How a random secret is stored. Passwords, which can be guessed, take Argon2. */
export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('hex');
