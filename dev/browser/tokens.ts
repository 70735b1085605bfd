import { del, get, set } from 'idb-keyval';

import type { SecureTokenStore } from '@/services/device/device';
import type { Session } from '@core/contract/accounts';

export const browserTokens: SecureTokenStore = {
  read: async () => (await get<Session>('session')) ?? null,
  write: session => set('session', session),
  clear: () => del('session'),
};
