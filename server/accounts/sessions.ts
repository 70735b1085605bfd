import { randomUUID } from 'node:crypto';

import type { Session } from '@core/contract/accounts';

import { Refusal } from '../refusal';
import type { Rows } from '../store/rows';
import type { Reader, Store, Transaction } from '../store/store';
import { DAY_MS, fromNow, HOUR_MS, unexpired } from '../time';

import { digestOf, randomToken } from './secrets';

const TOKEN_LIFE_MS = HOUR_MS;
/** From the last refresh, so that a session outlasts the off-season. */
const SESSION_LIFE_MS = 365 * DAY_MS;

export const signInAgain = () =>
  new Refusal(401, 'Your session has ended. Sign in again.');

async function issueToken(
  tx: Transaction,
  { id, userId }: Pick<Rows['sessions'], 'id' | 'userId'>,
  refreshToken: string,
): Promise<Session> {
  const token = randomToken();
  await tx.put('sessions', [
    {
      id,
      userId,
      refreshTokenHash: digestOf(refreshToken),
      expiresAt: fromNow(SESSION_LIFE_MS),
    },
  ]);
  await tx.put('accessTokens', [
    {
      tokenHash: digestOf(token),
      sessionId: id,
      userId,
      expiresAt: fromNow(TOKEN_LIFE_MS),
    },
  ]);
  return { token, refreshToken };
}

export const startSession = (tx: Transaction, userId: string) =>
  issueToken(tx, { id: randomUUID(), userId }, randomToken());

/**
 * The refresh token stays the same and earlier tokens live out their time, so
 * that a lost reply or two refreshes at once sign nobody out.
 */
export const refreshSession = (store: Store, refreshToken: string) =>
  store.transaction(async tx => {
    const liveSession = async () => {
      const [session] = await tx.find('sessions', {
        refreshTokenHash: digestOf(refreshToken),
        ...unexpired(),
      });
      if (!session) {
        throw signInAgain();
      }
      return session;
    };
    await tx.lock((await liveSession()).userId);
    // Whoever held the lock may have ended it.
    return issueToken(tx, await liveSession(), refreshToken);
  });

export async function bearerOf(reader: Reader, authorization = '') {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const [bearer] = token
    ? await reader.find('accessTokens', {
        tokenHash: digestOf(token),
        ...unexpired(),
      })
    : [];
  if (!bearer) {
    throw signInAgain();
  }
  return bearer;
}

export async function endSessions(
  tx: Transaction,
  userId: string,
  which: (sessionId: string) => boolean = () => true,
): Promise<void> {
  const sessions = await tx.find('sessions', { userId });
  const ids = sessions.map(session => session.id).filter(which);
  await tx.remove('accessTokens', { sessionId: ids });
  await tx.remove('sessions', { id: ids });
}
