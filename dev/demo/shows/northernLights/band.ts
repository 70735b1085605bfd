import type { Chord } from '../music';
import { type ChartSet, section } from '../vocabulary/chart';
import type { Spot } from '../vocabulary/geometry';

/** Each group is listed from side 1 to side 2. */
export const BAND = {
  brass: [
    ...section('T', 'Trumpet', 10, '#e03131'),
    ...section('M', 'Mellophone', 4, '#f08c00'),
    ...section('U', 'Tuba', 4, '#8d5524'),
    ...section('B', 'Baritone', 10, '#c9a100'),
  ],
  woodwinds: [
    ...section('F', 'Flute', 8, '#15aabf'),
    ...section('A', 'Alto Sax', 6, '#2f9e44'),
    ...section('N', 'Tenor Sax', 4, '#087f5b'),
    ...section('C', 'Clarinet', 10, '#1c7ed6'),
  ],
  battery: [
    ...section('S', 'Snare', 3, '#495057'),
    ...section('Q', 'Tenor Drums', 2, '#748094'),
    ...section('D', 'Bass Drum', 5, '#364fc7'),
  ],
  guard: section('G', 'Color Guard', 14, '#be4bdb'),
};

export type BandGroup = keyof typeof BAND;

/** In steps, the hashes are at y = ±14 and the sidelines at ±42, with a yard line every 8 in x. */
export type BandSong = {
  name: string;
  tempoBpm: number;
  /** Tempos that start at a rehearsal letter. A song with any gets a sync file. */
  tempoBpmFromLetter?: Partial<Record<string, number>>;
  chords: Chord[];
  /** Words on the field during the set with this rehearsal letter. */
  textBox?: { letter: string; center: Spot; text: string };
  sets: ChartSet<BandGroup>[];
};
