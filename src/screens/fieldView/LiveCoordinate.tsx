import { CoordinatePanel } from '@/components/drill/CoordinatePanel';
import { usePlayback } from '@/hooks/usePlayback';
import type { Move } from '@core/drill/move';
import type { Surface } from '@core/drill/surface';

/** A performer's coordinate on the current count. */
export function LiveCoordinate({
  surface,
  move,
}: {
  surface: Surface;
  move: Move;
}) {
  const count = usePlayback(playback => playback.count);
  return (
    <CoordinatePanel
      surface={surface}
      spot={move.spots[Math.min(count, move.counts)]}
    />
  );
}
