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

import type { Device } from './device/device';
import { lockerOf } from './locker';
import { recordsIn, type StorageBackend } from './storage';
import { openWorkspace, type Workspace } from './workspace';

export type SignedIn = Workspace & {
  /** Ends the session and removes all that is the user's from the phone, unsent notes too. */
  signOut: () => Promise<void>;
};

export type AccountState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: string }
  | { status: 'signedIn'; workspace: SignedIn };

const EXPIRED = 'You were signed out. Sign in again: your notes are safe.';

/** Who is signed in on this phone. */
export function createAccount(
  { tokens, files }: Pick<Device, 'tokens' | 'files'>,
  backend: StorageBackend,
  settings: ConnectionSettings,
) {
  const { send, online } = createConnection(settings);
  const entrance = publicApi(send);
  const phone = recordsIn(backend, 'phone', z.string());
  const state = observable<AccountState>({ status: 'starting' });

  async function forgetSession() {
    await phone.remove(['userId']);
    await tokens.clear();
  }

  /** Without `knownUserId`, the server is asked whose session this is. */
  async function enter(session: Session, knownUserId: string | null) {
    const line = authorize(send, session, tokens, () => {
      // The locker stays, so that unsent notes go out after the next sign-in.
      line.close();
      void forgetSession().finally(() =>
        state.set({ status: 'signedOut', reason: EXPIRED }),
      );
    });
    const api = userApi(line.send);
    let userId = knownUserId;
    let first;
    if (!userId) {
      first = await api.sync();
      userId = first.user.id;
      await phone.remove(['userId']);
      await tokens.write(session);
      await phone.write({ userId });
    }
    const locker = lockerOf(userId, backend, files);
    const workspace = await openWorkspace(api, locker, first);

    async function signOut() {
      line.close();
      // Signing out works offline as well; the server's session then lapses by itself.
      line.revoke().catch(() => {});
      await workspace.settle();
      await locker.empty();
      await forgetSession();
      state.set({ status: 'signedOut' });
    }
    state.set({ status: 'signedIn', workspace: { ...workspace, signOut } });
  }

  /** A sign-up whose answer was lost has made the account, so its own password signs in. */
  const signUpOnce = (given: SignUp) =>
    entrance.signUp(given).catch(async (error: unknown) => {
      const { email, password } = given;
      const session =
        hasStatus(error, 409) &&
        (await entrance.logIn({ email, password }).catch(() => null));
      if (!session) {
        throw error;
      }
      return session;
    });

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
          state.set({ status: 'signedOut' });
        }
      } catch (error) {
        state.set({ status: 'signedOut', reason: messageOf(error) });
      }
    },
    signUp: async (given: SignUp) => enter(await signUpOnce(given), null),
    signIn: async (given: Login) => enter(await entrance.logIn(given), null),
    signInWithCode: async (given: CodeLogin) =>
      enter(await entrance.logInWithCode(given), null),
  };
}
export type Account = ReturnType<typeof createAccount>;
