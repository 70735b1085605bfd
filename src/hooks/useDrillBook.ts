import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useShow } from '@/store/ShowContext';
import { joined } from '@/utils/joined';
import { measuresText } from '@core/drill/measures';
import { changeText, pageSentence } from '@core/drill/pageWords';
import { quantity } from '@core/words';

import { usePageField } from './usePageField';
import { useCurrentSet, useStepping } from './usePlayback';
import { useSettings } from './useSettings';

export function useDrillBook() {
  const { player } = useShow();
  const current = useCurrentSet();
  const { song, set, page } = current;
  const { surface } = song;
  const { wording } = useSettings().preferences;

  const sentence = useMemo(
    () => (page ? pageSentence(surface, page, wording) : undefined),
    [surface, page, wording],
  );
  useEffect(() => {
    // A page that turns by itself would be read out over the music.
    if (sentence && !player.state.get().motion) {
      AccessibilityInfo.announceForAccessibility(sentence);
    }
  }, [sentence, player]);

  return {
    title: joined(`Set ${set.number}`, set.title),
    subtitle:
      set.counts > 0
        ? joined(quantity(set.counts, 'count'), measuresText(set))
        : `Start of ${song.title}`,
    surface,
    page,
    sentence,
    change: page && changeText(surface, page, wording),
    field: usePageField(current, 'book'),
    turn: useStepping('set').step,
  };
}
