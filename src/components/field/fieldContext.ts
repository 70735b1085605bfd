import type { DerivedValue } from 'react-native-reanimated';

import { requiredContext } from '@/store/requiredContext';

import type { Lens, Viewport } from './lens';

/** What every layer of a field draws by. It changes whenever React draws the field again. */
export const [SightContext, useSight] = requiredContext<{
  lens: Lens;
  viewport: Viewport;
}>('SightContext');

/** What the moving parts read on the UI thread. It stays the same through a song. */
export type LiveField = {
  liveLens: DerivedValue<Lens>;
  songCount: DerivedValue<number>;
  setCounts: number[];
};
export const [LiveContext, useLive] = requiredContext<LiveField>('LiveContext');
