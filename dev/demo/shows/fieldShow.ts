import { write3da } from '@dev/writer/write3da';
import { writeSnc } from '@dev/writer/writeSnc';

import { accompaniment, steadyLandingsSeconds } from './music';
import type { BandSong } from './northernLights/band';
import { northernLights } from './northernLights/songs';
import type { ShowFile } from './showFile';
import { countsIn } from './vocabulary/chart';

/** "Northern Lights" as its designer would send it: three exports, their music and a sync file. */
export async function fieldShowFiles(): Promise<ShowFile[]> {
  return northernLights().flatMap(({ song, draft }) => [
    { name: `${draft.title}.3da`, bytes: write3da(draft) },
    ...musicFiles(draft.title, song),
  ]);
}

function musicFiles(title: string, song: BandSong): ShowFile[] {
  const name = `${title}.wav`;
  if (!song.tempoBpmFromLetter) {
    const landings = steadyLandingsSeconds(countsIn(song.sets), song.tempoBpm);
    return [{ name, bytes: accompaniment(song.chords, landings) }];
  }
  const seconds = syncSeconds(song);
  return [
    { name, bytes: accompaniment(song.chords, seconds.slice(1)) },
    { name: `${title}.snc`, bytes: writeSnc(name, seconds) },
  ];
}

/** When each count lands, from count 0. */
function syncSeconds(song: BandSong): number[] {
  const seconds = [0];
  let { tempoBpm } = song;
  for (const { title = '', counts } of song.sets) {
    tempoBpm = song.tempoBpmFromLetter?.[title] ?? tempoBpm;
    for (let count = 1; count <= counts; count++) {
      seconds.push(seconds[seconds.length - 1] + 60 / tempoBpm);
    }
  }
  return seconds;
}
