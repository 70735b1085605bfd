import { z } from 'zod';

import { hasStatus, messageOf } from '@/api/ApiError';
import {
  authorize,
  createConnection,
  type ConnectionSettings,
} from '@/api/connection';
import { publicApi, userApi } from '@/api/routes';
import { observable } from '@/utils/observable';
import type {
  CodeLogin,
  Login,
  Session,
  SignUp,
} from '@core/contract/accounts';

import type { Device, StorageBackend } from './device/device';
import { lockerOf, sweepLockers } from './locker';
import { recordsIn } from './storage';
import { openWorkspace, type Workspace } from './workspace';

export type SignedIn = Workspace & {
  /** Ends the session and removes all that is the user's from the phone, unsent notes too. */
  signOut: () => Promise<void>;
};

export type AccountState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: string }
  | { status: 'signedIn'; workspace: SignedIn };

type Leaving = { reason?: string; cleanUp?: () => Promise<void> };

const EXPIRED = 'You were signed out. Sign in again: your notes are safe.';

/** Who is signed in on this phone. */
export function createAccount(
  { tokens, files }: Pick<Device, 'tokens' | 'files'>,
  backend: StorageBackend,
  settings: ConnectionSettings,
  phoneNow: () => number = Date.now,
) {
  const { send, online } = createConnection(settings);
  const entrance = publicApi(send);
  const phone = recordsIn(backend, 'phone', z.string());
  const state = observable<AccountState>({ status: 'starting' });

  /** The token goes first, so that the user is signed out however far the rest gets. */
  async function leave({ reason, cleanUp }: Leaving) {
    await tokens.clear();
    try {
      await phone.remove(['userId']);
      await cleanUp?.();
    } finally {
      state.set({ status: 'signedOut', reason });
    }
  }

  /** Without `knownUserId`, the server is asked whose session this is. */
  async function enter(session: Session, knownUserId: string | null) {
    const line = authorize(send, session, tokens, async () => {
      await line.close();
      // The locker stays, so that unsent notes go out after the next sign-in.
      await leave({ reason: EXPIRED });
    });
    const api = userApi(line.send);
    let userId = knownUserId;
    let first;
    if (!userId) {
      first = await api.sync();
      userId = first.user.id;
      // At no moment is one user's token stored beside another's id.
      await phone.remove(['userId']);
      await tokens.write(session);
      await phone.write({ userId });
    }
    const locker = lockerOf(userId, backend, files);
    const workspace = await openWorkspace(api, locker, phoneNow, first);

    async function signOut() {
      await line.close();
      // Signing out works offline as well; the server's session then lapses by itself.
      line.revoke().catch(() => {});
      await leave({ cleanUp: () => workspace.settle().then(locker.empty) });
    }
    state.set({ status: 'signedIn', workspace: { ...workspace, signOut } });
  }

  /**
   * A sign-up or a code works once. If its answer was lost, the next try is
   * refused with `status`, but the password that it set signs in.
   */
  const orLogIn =
    ({ email, password }: Login, status: number) =>
    async (error: unknown) => {
      const session =
        hasStatus(error, status) &&
        (await entrance.logIn({ email, password }).catch(() => null));
      if (!session) {
        throw error;
      }
      return session;
    };

  return {
    state,
    online,
    /** Takes up the session that was open when the app last closed. */
    start: async () => {
      try {
        const session = await tokens.read();
        if (session) {
          await enter(session, await phone.read('userId'));
        } else {
          await sweepLockers(backend, files);
          state.set({ status: 'signedOut' });
        }
      } catch (error) {
        state.set({ status: 'signedOut', reason: messageOf(error) });
      }
    },
    signUp: async (given: SignUp) =>
      enter(await entrance.signUp(given).catch(orLogIn(given, 409)), null),
    signIn: async (given: Login) => enter(await entrance.logIn(given), null),
    signInWithCode: async (given: CodeLogin) =>
      enter(
        await entrance.logInWithCode(given).catch(orLogIn(given, 401)),
        null,
      ),
  };
}
export type Account = ReturnType<typeof createAccount>;
