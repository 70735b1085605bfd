import type {
  DrillDraft,
  SheetRowDraft,
  VisualDraft,
} from '@dev/writer/write3da';

import { chart } from '../vocabulary/chart';
import { corners } from '../vocabulary/visuals';

import { AURORA } from './aurora';
import { BAND, type BandSong } from './band';
import { FIRST_LIGHT, SUNRISE } from './firstLight';
import { SOLAR_STORM } from './solarStorm';

const STEP_YARDS = 5 / 8;

const PLATFORMS: VisualDraft[] = [-1, 1].map((side, index) => ({
  id: index + 1,
  ...corners([side * 40, -31], 14, 5, STEP_YARDS),
  rotation: side * 0.26,
}));

/** The show's songs in order. Each opens on the set that closed the one before. */
export function northernLights(): { song: BandSong; draft: DrillDraft }[] {
  let opening = SUNRISE;
  let firstSet = 1;
  return [FIRST_LIGHT, AURORA, SOLAR_STORM].map(song => {
    const { cast, sheet, closing } = chart({
      stepLength: STEP_YARDS,
      groups: BAND,
      opening,
      sets: song.sets,
    });
    const draft: DrillDraft = {
      title: `Northern Lights - ${song.name}`,
      author: 'Stepoff',
      tempoBpm: song.tempoBpm,
      firstSet,
      cast,
      sheet,
      visualsAt: count => [...PLATFORMS, ...textBoxesAt(count, song, sheet)],
    };
    opening = closing;
    firstSet += song.sets.filter(set => !set.subSet).length;
    return { song, draft };
  });
}

function textBoxesAt(
  count: number,
  { textBox }: BandSong,
  sheet: SheetRowDraft[],
): VisualDraft[] {
  const letter = sheet.find(row => row.count >= count)?.title;
  if (!textBox || textBox.letter !== letter) {
    return [];
  }
  return [
    {
      id: PLATFORMS.length + 1,
      ...corners(textBox.center, 40, 4, STEP_YARDS),
      text: textBox.text,
    },
  ];
}
