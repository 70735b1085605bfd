import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeedButton } from '@/components/drill/controls';
import { Row, Stack } from '@/components/Stack';
import { Text, TextScale } from '@/components/Text';
import { usePlayback, useStepping } from '@/hooks/usePlayback';
import { useShow } from '@/store/ShowContext';
import { space } from '@/theme/theme';
import { measuresText } from '@core/drill/measures';

import { Scrubber } from './Scrubber';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({
  timeline: { marginTop: 'auto' },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});

/** Set, count and measures. For a screen reader it is also the slider, and steps by counts. */
function Readout({ songIndex }: { songIndex: number }) {
  const { show, player } = useShow();
  const { step } = useStepping('count');
  const set = usePlayback(
    playback => show.songs[playback.songIndex].sets[playback.setIndex],
  );
  const count = usePlayback(playback => playback.count);
  const counts = set.counts > 0 ? `Count ${count}/${set.counts}` : 'Start';
  return (
    <View
      accessible
      // iOS makes nothing adjustable of role="slider".
      accessibilityRole="adjustable"
      aria-label="Timeline"
      aria-valuemin={0}
      aria-valuemax={player.timelines[songIndex].landingsMs.length - 1}
      aria-valuenow={player.songCountOf(player.state.get())}
      aria-valuetext={`Set ${set.number}, count ${count} of ${set.counts}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.readout}
    >
      <Text kind="smallFigure">{`Set ${set.number}`}</Text>
      <Text kind="smallFigure">{counts}</Text>
      <Text kind="smallFigure" tone="muted" numberOfLines={1}>
        {measuresText(set) || 'm. –'}
      </Text>
    </View>
  );
}

export const Timeline = memo(({ songIndex }: { songIndex: number }) => (
  <Stack gap="none" style={styles.timeline}>
    <Readout songIndex={songIndex} />
    <Row>
      <Scrubber songIndex={songIndex} />
      <TextScale value={1}>
        <SpeedButton />
      </TextScale>
    </Row>
  </Stack>
));
