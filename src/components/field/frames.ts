/** What a field is framed on before the user moves it. */
import {
  frontToBackLandmark,
  sideToSideLandmark,
} from '@core/drill/coordinates';
import { boundsOf } from '@core/drill/geometry';
import type { Page } from '@core/drill/page';
import type { Bounds, Surface } from '@core/drill/surface';
import { spotAt, type Track } from '@core/drill/track';

import { atLeast } from './lens';

/** A page's paths, with the two lines that its coordinate is measured from. */
export function pageFrame(
  surface: Surface,
  { move, next }: Page,
  withNext: boolean,
): Bounds {
  const landmarks = {
    x: sideToSideLandmark(surface, move.dot.x).atSteps,
    y: frontToBackLandmark(surface, move.dot.y).atSteps,
  };
  return atLeast(
    boundsOf([
      ...move.spots,
      ...((withNext && next?.move.spots) || []),
      landmarks,
    ]),
    9,
  );
}

/** Everybody through the move into a set. */
export const formFrame = (
  tracks: Track[],
  setIndex: number,
  counts: number,
): Bounds =>
  atLeast(
    boundsOf(
      [0, counts / 2, counts].flatMap(count =>
        tracks.map(track => spotAt(track, setIndex, count)),
      ),
    ),
    20,
  );
