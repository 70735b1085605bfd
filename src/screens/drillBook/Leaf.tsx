import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { FieldControls } from '@/components/drill/FieldStage';
import { useSetAt } from '@/hooks/usePlayback';
import { useSettings } from '@/hooks/useSettings';
import { useShow } from '@/store/ShowContext';
import { pageSentence } from '@core/drill/pageWords';
import type { Place } from '@core/drill/show';

import { BookPage } from './BookPage';

type Props = {
  place: Place;
  open: boolean;
  controls: Ref<FieldControls>;
  turn: (step: 1 | -1) => void;
};

const styles = StyleSheet.create({
  // A phone's UI thread may paint any commit, even one that a layout effect replaces.
  unseen: { opacity: 0 },
  closed: { display: 'none' },
});

/** A page of the book. One that is not open is laid out once, unseen, and kept ready. */
export function Leaf({ place, open, controls, turn }: Props) {
  const { player } = useShow();
  const { wording } = useSettings().preferences;
  const at = useSetAt(place.songIndex, place.setIndex);
  const [laidOut, setLaidOut] = useState(open ? at : null);
  useLayoutEffect(() => setLaidOut(at), [at]);

  const field = useRef<FieldControls>(null);
  useImperativeHandle(open ? controls : null, () => ({
    zoomBy: zoom => field.current?.zoomBy(zoom),
    fit: () => field.current?.fit(),
  }));

  const sentence = useMemo(
    () => (at.page ? pageSentence(at.song.surface, at.page, wording) : ''),
    [at, wording],
  );
  useEffect(() => {
    // A page that turns by itself would be read out over the music.
    if (open && sentence && !player.state.get().motion) {
      AccessibilityInfo.announceForAccessibility(sentence);
    }
  }, [open, sentence, player]);

  return (
    <View
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        !open && (laidOut === at ? styles.closed : styles.unseen),
      ]}
    >
      <BookPage at={at} sentence={sentence} controls={field} turn={turn} />
    </View>
  );
}
