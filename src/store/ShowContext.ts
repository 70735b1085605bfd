import type { SharedValue } from 'react-native-reanimated';

import type { OpenShow } from '@/services/drill/copy';
import type { Player } from '@/services/player/Player';
import type { Perspective } from '@core/contract/settings';
import type { Performer } from '@core/drill/show';

import { requiredContext } from './requiredContext';

/** What the screens of an open show share. */
export type ShowSession = {
  show: OpenShow;
  title: string;
  /** The server has a newer copy, which is not whole on this phone yet. */
  outOfDate: boolean;
  player: Player;
  /** The player's place for the UI thread, with its fraction of a count. */
  songCount: SharedValue<number>;
  /** Whose drill is shown. Null for a student with no link. */
  label: string | null;
  /** Who that is in each song. */
  performers: (Performer | undefined)[];
  /** Absent for students, who see only their own. */
  pick?: (performer: Performer) => void;
  perspective: Perspective;
  flip: () => void;
};

export const [ShowContext, useShow] =
  requiredContext<ShowSession>('ShowContext');
