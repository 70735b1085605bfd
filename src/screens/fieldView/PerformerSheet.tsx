import { MoveFacts } from '@/components/drill/MoveFacts';
import { Tile, Tiles } from '@/components/Tiles';
import { Tray } from '@/components/Tray';
import { usePlayback } from '@/hooks/usePlayback';
import { useGo } from '@/navigation/useGo';
import { joined } from '@/utils/joined';
import type { Page } from '@core/drill/page';
import type { Song } from '@core/drill/show';

import { LiveCoordinate } from './LiveCoordinate';

/** The performer who was tapped: where they are on this count, and how they march this set. */
export function PerformerSheet({
  song,
  page,
  onClose,
}: {
  song: Song;
  page: Page;
  onClose: () => void;
}) {
  const go = useGo();
  const count = usePlayback(playback => playback.count);
  const { performer, set, move } = page;
  const open = (screen: 'DrillBook' | 'CoordinateSheet') => () => {
    onClose();
    go.navigate(screen, undefined, { pop: true });
  };
  return (
    <Tray
      title={joined(performer.label, performer.section)}
      subtitle={joined(
        `Set ${set.number}`,
        set.counts > 0 && `count ${count} of ${set.counts}`,
      )}
      onClose={onClose}
    >
      <LiveCoordinate song={song} performer={performer} />
      {move.counts > 0 && <MoveFacts move={move} />}
      <Tiles>
        <Tile
          title="Drill Book View"
          glyph="book"
          onPress={open('DrillBook')}
        />
        <Tile
          title="Coordinate Sheet"
          glyph="sheet"
          onPress={open('CoordinateSheet')}
        />
      </Tiles>
    </Tray>
  );
}
