import { memo } from 'react';

import { usePlayback, useStepping } from '@/hooks/usePlayback';
import { useGo } from '@/navigation/useGo';
import { SPEEDS } from '@/services/player/Player';
import { useShow } from '@/store/ShowContext';

import { RoundButton } from '../ActionButton';
import { Segmented } from '../Segmented';

const STEP_BUTTONS = {
  set: [
    { label: 'Previous set', glyph: 'back' },
    { label: 'Next set', glyph: 'forward' },
  ],
  count: [
    { label: 'Previous count', glyph: 'minus' },
    { label: 'Next count', glyph: 'add' },
  ],
} as const;

/** Back, play or pause, and on. */
export const Transport = memo(
  ({ by, wide }: { by: 'set' | 'count'; wide: boolean }) => {
    const { player } = useShow();
    const { hasBefore, hasAfter, step } = useStepping(by);
    const playing = usePlayback(playback => playback.motion !== null);
    const [before, after] = STEP_BUTTONS[by];
    return (
      <>
        <RoundButton
          {...before}
          grow={wide}
          disabled={!hasBefore}
          onPress={() => step(-1)}
        />
        <RoundButton
          label={playing ? 'Pause' : 'Play'}
          glyph={playing ? 'pause' : 'play'}
          look="main"
          onPress={() => (playing ? player.pause() : player.play())}
        />
        <RoundButton
          {...after}
          grow={wide}
          disabled={!hasAfter}
          onPress={() => step(1)}
        />
      </>
    );
  },
);

export const SpeedButton = memo(() => {
  const { player } = useShow();
  const speed = usePlayback(playback => playback.speed);
  const next = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];
  return (
    <RoundButton
      label={`Speed ${speed}×`}
      face={`${speed}×`}
      look={speed === 1 ? 'plain' : 'soft'}
      onPress={() => player.setSpeed(next)}
    />
  );
});

const VIEWS = { DrillBook: 'Book', FieldView: 'Field' };

/** Switches between the drill book and the whole field, keeping the place. */
export const ViewToggle = memo(
  ({ current, compact }: { current: keyof typeof VIEWS; compact: boolean }) => {
    const go = useGo();
    const other = current === 'DrillBook' ? 'FieldView' : 'DrillBook';
    return compact ? (
      <RoundButton
        label={VIEWS[other]}
        face={VIEWS[other]}
        onPress={() => go.popTo(other)}
      />
    ) : (
      <Segmented
        snug
        label="View"
        options={VIEWS}
        value={current}
        onChange={() => go.popTo(other)}
      />
    );
  },
);
