import { indoorGrid } from '@dev/writer/grids';
import type { DrillDraft, VisualDraft } from '@dev/writer/write3da';

import { major, minor } from '../music';
import { chart, section } from '../vocabulary/chart';
import { between } from '../vocabulary/geometry';
import { corners } from '../vocabulary/visuals';

import { SETS, SHORELINE } from './sets';

export const TEMPO_BPM = 96;
export const CHORDS = [major('C'), minor('E'), minor('A'), major('F')];
export const FLOOR_PICTURE = 'Low Tide Floor.png';
export const BOAT_PICTURE = 'Rowboat.png';

const STEP_FEET = 2;
const BOAT_LEAVES_ON_COUNT = 44;
const BOAT_DRIFT_COUNTS = 48;

export function lowTide(): DrillDraft {
  const { cast, sheet } = chart({
    stepLength: STEP_FEET,
    groups: { guard: section('G', 'Guard', 16, '#a61e4d') },
    opening: { guard: SHORELINE },
    sets: SETS,
  });
  return {
    title: 'Low Tide',
    author: 'Stepoff',
    tempoBpm: TEMPO_BPM,
    grid: indoorGrid({
      unit: 'feet',
      width: 80,
      depth: 56,
      stepLength: STEP_FEET,
      lineSpacing: 8,
      cover: FLOOR_PICTURE,
    }),
    cast,
    sheet,
    visualsAt: count => [boatAt(count)],
  };
}

/** A cover prop that drifts across the back of the floor. */
function boatAt(count: number): VisualDraft {
  const share = Math.max(
    0,
    Math.min(1, (count - BOAT_LEAVES_ON_COUNT) / BOAT_DRIFT_COUNTS),
  );
  return {
    id: 1,
    ...corners(between([-14, -10], [12, -10.5], share), 7, 3, STEP_FEET),
    rotation: -0.3 + 0.5 * share,
    text: BOAT_PICTURE,
  };
}
