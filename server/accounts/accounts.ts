import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type {
  Login,
  PasswordChange,
  Session,
  SignUp,
} from '@core/contract/accounts';
import { DEFAULT_PREFERENCES, DEFAULT_VIEW } from '@core/contract/settings';

import { changeAccount, type Caller } from '../access';
import { leaveEnsemble, lockMembership } from '../ensembles/membership';
import { discard } from '../media/looseFiles';
import { photoFolder } from '../media/photos';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Rows } from '../store/rows';
import type { Store } from '../store/store';

import { endSessions, startSession } from './sessions';
import { voidSignInCode } from './signInCodes';

const OWN_TABLES = [
  'notes',
  'deletedNotes',
  'customViews',
  'preferences',
  'signInCodes',
] as const;

export async function signUp(
  store: Store,
  { email, password, name }: SignUp,
): Promise<Session> {
  const passwordHash = await hash(password);
  return store.transaction(async tx => {
    await tx.lock(email);
    if ((await tx.find('users', { email })).length > 0) {
      throw new Refusal(
        409,
        'That email already has an account. Sign in instead.',
      );
    }
    const userId = randomUUID();
    await tx.put('users', [
      { id: userId, email, name: name || null, passwordHash },
    ]);
    await tx.put('customViews', [
      { ...DEFAULT_VIEW, id: randomUUID(), userId, index: 0 },
    ]);
    await tx.put('preferences', [{ ...DEFAULT_PREFERENCES, userId }]);
    return startSession(tx, userId);
  });
}

export async function logIn(
  store: Store,
  { email, password }: Login,
): Promise<Session> {
  const mismatch = () =>
    new Refusal(401, "That email and password don't match.");
  const [user] = await store.find('users', { email });
  if (!user || !(await verify(user.passwordHash, password))) {
    throw mismatch();
  }
  return store.transaction(async tx => {
    // A password that was changed in the meantime must not open a session.
    const { id, passwordHash } = user;
    await tx.lock(id);
    if ((await tx.find('users', { id, passwordHash })).length === 0) {
      throw mismatch();
    }
    return startSession(tx, id);
  });
}

/** Not a 401, which would tell the app that its session has ended. */
async function confirmPassword(user: Rows['users'], password: string) {
  if (!(await verify(user.passwordHash, password))) {
    throw new Refusal(400, "That isn't your current password.");
  }
}

export const changePassword = (
  services: Services,
  { userId, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
) =>
  changeAccount(services, userId, async (tx, user) => {
    await confirmPassword(user, currentPassword);
    await tx.put('users', [{ ...user, passwordHash: await hash(newPassword) }]);
    await voidSignInCode(tx, userId);
    await endSessions(tx, userId, id => id !== sessionId);
  });

export const logOut = (services: Services, { userId, sessionId }: Caller) =>
  changeAccount(services, userId, tx =>
    endSessions(tx, userId, id => id === sessionId),
  );

/** The shows that the user uploaded stay with the ensemble, unless nobody else is in it. */
export const deleteAccount = (
  services: Services,
  { userId }: Caller,
  password: string,
) =>
  changeAccount(services, userId, async (tx, user) => {
    await confirmPassword(user, password);
    await leaveEnsemble(tx, await lockMembership(tx, userId));
    await endSessions(tx, userId);
    for (const table of OWN_TABLES) {
      await tx.remove(table, { userId });
    }
    await discard(tx, [photoFolder(userId)]);
    await tx.update('drillFiles', { uploadedBy: userId }, { uploadedBy: null });
    await tx.remove('users', { id: userId });
  });
