import { useObserved } from '@/hooks/useObserved';
import type { Account } from '@/services/account';
import type { Device } from '@/services/device/device';

import { requiredContext } from './requiredContext';

export const [AppContext, useApp] = requiredContext<{
  device: Device;
  account: Account;
}>('AppContext');

export const useOnline = (): boolean => useObserved(useApp().account.online);
