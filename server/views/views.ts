import { LIMITS } from '@core/contract/limits';
import type { CustomView, Preferences } from '@core/contract/settings';

import { changeAccount, type Caller } from '../access';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { inOrder } from '../store/rows';
import type { Reader } from '../store/store';

export const viewsOf = async (
  reader: Reader,
  userId: string,
): Promise<CustomView[]> =>
  inOrder(await reader.find('customViews', { userId }));

export const changeViews = (
  services: Services,
  { userId }: Caller,
  change: (views: CustomView[]) => CustomView[],
) =>
  changeAccount(services, userId, async tx => {
    const views = change(await viewsOf(tx, userId));
    if (views.length > LIMITS.viewsPerUser) {
      throw new Refusal(
        409,
        `You can keep up to ${LIMITS.viewsPerUser} views. Delete one first.`,
      );
    }
    await tx.remove('customViews', { userId });
    await tx.put(
      'customViews',
      views.map((view, index) => ({ ...view, userId, index })),
    );
  });

export const savePreferences = (
  services: Services,
  { userId }: Caller,
  preferences: Preferences,
) =>
  changeAccount(services, userId, tx =>
    tx.put('preferences', [{ ...preferences, userId }]),
  );
