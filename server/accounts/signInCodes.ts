import { hash } from '@node-rs/argon2';

import {
  SIGN_IN_CODE_LENGTH,
  type CodeLogin,
  type Session,
} from '@core/contract/accounts';
import type { SignInCode } from '@core/contract/members';

import { Refusal } from '../refusal';
import type { Store, Transaction } from '../store/store';
import { fromNow, MINUTE_MS, unexpired } from '../time';

import { digestOf, randomCode } from './secrets';
import { endSessions, startSession } from './sessions';

const CODE_LIFE_MS = 30 * MINUTE_MS;

/** A user has one code at most, so this voids any earlier one. */
export async function issueSignInCode(
  tx: Transaction,
  userId: string,
): Promise<SignInCode> {
  const code = randomCode(SIGN_IN_CODE_LENGTH);
  const expiresAt = fromNow(CODE_LIFE_MS);
  await tx.put('signInCodes', [
    { userId, codeHash: digestOf(code), expiresAt },
  ]);
  return { code, expiresAt };
}

export const voidSignInCode = (tx: Transaction, userId: string) =>
  tx.remove('signInCodes', { userId });

async function spendCode(tx: Transaction, userId: string, code: string) {
  await tx.lock(userId);
  const codeHash = digestOf(code);
  return (
    (await tx.remove('signInCodes', { userId, codeHash, ...unexpired() })) > 0
  );
}

export async function logInWithCode(
  store: Store,
  { email, code, password }: CodeLogin,
): Promise<Session> {
  const passwordHash = await hash(password);
  return store.transaction(async tx => {
    const [user] = await tx.find('users', { email });
    if (!user || !(await spendCode(tx, user.id, code))) {
      throw new Refusal(
        401,
        "That code doesn't match this email, or it has expired. Ask your director for a new one.",
      );
    }
    await tx.update('users', { id: user.id }, { passwordHash });
    await endSessions(tx, user.id);
    return startSession(tx, user.id);
  });
}
