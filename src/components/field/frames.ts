/** What a field is framed on before the user moves it. */
import {
  frontToBackLandmark,
  sideToSideLandmark,
} from '@core/drill/coordinates';
import { boundsOf } from '@core/drill/geometry';
import type { Page } from '@core/drill/page';
import type { Bounds, Surface } from '@core/drill/surface';
import { locate } from '@core/drill/timing';
import { spotAt, type Track } from '@core/drill/track';

import { atLeast, cornersOf } from './lens';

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

/** Everybody, on each of these song counts. */
export function formFrame(
  tracks: Track[],
  setCounts: number[],
  songCounts: number[],
): Bounds {
  const forms = songCounts.map(songCount => {
    const { setIndex, count } = locate(setCounts, songCount);
    return boundsOf(tracks.map(track => spotAt(track, setIndex, count)));
  });
  return atLeast(boundsOf(forms.flatMap(cornersOf)), 20);
}
