import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { usePlayback } from '@/hooks/usePlayback';
import type { Performer, Song } from '@core/drill/show';
import { spotAt } from '@core/drill/track';
import { trackOf } from '@core/drill/unpacking';

/** A performer's coordinate on the current count. */
export function LiveCoordinate({
  song,
  performer,
}: {
  song: Song;
  performer: Performer;
}) {
  const setIndex = usePlayback(playback => playback.setIndex);
  const count = usePlayback(playback => playback.count);
  return (
    <CoordinatePanel
      surface={song.surface}
      spot={spotAt(trackOf(performer, song.sets), setIndex, count)}
    />
  );
}
