import { write3da } from '@dev/writer/write3da';

import {
  BOAT_PICTURE,
  CHORDS,
  FLOOR_PICTURE,
  lowTide,
  TEMPO_BPM,
} from './lowTide/drill';
import { boatPicture, floorPicture } from './lowTide/pictures';
import { SETS } from './lowTide/sets';
import { accompaniment, steadyLandingsSeconds } from './music';
import type { ShowFile } from './showFile';
import { countsIn } from './vocabulary/chart';

/** "Low Tide" as its designer would send it: the export, its music, the floor cover and a cover prop. */
export async function indoorShowFiles(): Promise<ShowFile[]> {
  const draft = lowTide();
  const landings = steadyLandingsSeconds(countsIn(SETS), TEMPO_BPM);
  const [floor, boat] = await Promise.all([floorPicture(), boatPicture()]);
  return [
    { name: `${draft.title}.3da`, bytes: write3da(draft) },
    { name: `${draft.title}.wav`, bytes: accompaniment(CHORDS, landings) },
    { name: FLOOR_PICTURE, bytes: floor },
    { name: BOAT_PICTURE, bytes: boat },
  ];
}
