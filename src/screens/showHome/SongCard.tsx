import { useState } from 'react';

import { SetButtons } from '@/components/drill/SetList';
import { Glyph } from '@/components/Glyph';
import { usePanelStyles } from '@/components/Panel';
import { Row, Stack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useGo } from '@/navigation/useGo';
import { useShow } from '@/store/ShowContext';
import { joined } from '@/utils/joined';
import { setSpanText } from '@/utils/setSpan';
import { measureSpanText } from '@core/drill/measures';
import { dotOfSet } from '@core/drill/places';
import { listOf } from '@core/words';

/** A song, which unfolds into its sets. */
export function SongCard({ songIndex }: { songIndex: number }) {
  const go = useGo();
  const { panel, padded } = usePanelStyles();
  const { show, player, performers } = useShow();
  const [open, setOpen] = useState(false);
  const song = show.songs[songIndex];
  const changed =
    performers[songIndex]?.changes.map(
      ({ setIndex }) => song.sets[setIndex].number,
    ) ?? [];

  return (
    <>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[panel, padded]}
      >
        <Row gap="md">
          <Text kind="figure" tone="accent">
            {songIndex + 1}
          </Text>
          <Stack gap="none" fill>
            <Text kind="strong">{song.title}</Text>
            <Text kind="small" tone="muted">
              {joined(
                setSpanText(song.sets),
                measureSpanText(song.sets) || 'no measures given',
              )}
            </Text>
            {changed.length > 0 && (
              <Row>
                <Tag tone="warning" label={`Changed: ${listOf(changed, 5)}`} />
              </Row>
            )}
          </Stack>
          <Glyph name={open ? 'up' : 'down'} tone="muted" size={18} />
        </Row>
      </Tappable>
      {open && (
        <SetButtons
          songIndex={songIndex}
          onPick={(_, setIndex) => {
            player.seek(dotOfSet(show.songs, songIndex, setIndex));
            go.navigate('DrillBook');
          }}
        />
      )}
    </>
  );
}
