import type { VisualDraft } from '@dev/writer/write3da';

import type { Spot } from './geometry';

/** A visual's corners in the grid's unit, from its center and size in steps. */
export function corners(
  [x, y]: Spot,
  widthSteps: number,
  depthSteps: number,
  stepLength: number,
): Pick<VisualDraft, 'x1' | 'y1' | 'x2' | 'y2'> {
  return {
    x1: (x - widthSteps / 2) * stepLength,
    y1: (y - depthSteps / 2) * stepLength,
    x2: (x + widthSteps / 2) * stepLength,
    y2: (y + depthSteps / 2) * stepLength,
  };
}
