import type { Point } from '@core/drill/surface';
import { sum } from '@core/lists';

import { RULER_DP } from './lens';

type Size = { width: number; height: number };
/** A box by its middle, in dp. */
export type Box = Point & Size;

const CELL_DP = 3;
/** The corner that the field's own buttons cover. */
const TOOLS = { width: 136, height: 38 };

/** Which parts of a view, above its yard numbers, already have something drawn on them. */
export class Occupancy {
  private readonly columns: number;
  private readonly cells: Uint8Array;

  private readonly size: Size;

  constructor({ width, height }: Size) {
    this.size = { width, height: height - RULER_DP };
    this.columns = Math.ceil(width / CELL_DP) + 1;
    this.cells = new Uint8Array(
      this.columns * (Math.ceil(height / CELL_DP) + 1),
    );
    this.take({ ...TOOLS, x: width - TOOLS.width / 2, y: TOOLS.height / 2 });
  }

  /** Whether the box is inside the view, and clear of all that is taken. */
  isFree(box: Box): boolean {
    const inside =
      Math.abs(box.x - this.size.width / 2) <=
        (this.size.width - box.width) / 2 &&
      Math.abs(box.y - this.size.height / 2) <=
        (this.size.height - box.height) / 2;
    return inside && !this.isTaken(box);
  }

  isTaken(box: Box): boolean {
    return this.visit(box, false);
  }

  take(box: Box): void {
    this.visit(box, true);
  }

  /** Takes what lies under a line through these points. */
  takeLine(points: Point[], thickness: number): void {
    points.slice(1).forEach((to, index) => {
      const from = points[index];
      const dabs = Math.min(
        200,
        Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / thickness),
      );
      for (let dab = 0; dab < dabs; dab++) {
        const t = dab / dabs;
        this.take({
          x: from.x + (to.x - from.x) * t,
          y: from.y + (to.y - from.y) * t,
          width: thickness,
          height: thickness,
        });
      }
    });
  }

  /** Marks the box's cells, or else looks for one that is marked. */
  private visit({ x, y, width, height }: Box, mark: boolean): boolean {
    const left = Math.round(Math.max(0, x - width / 2) / CELL_DP);
    const right = Math.round(
      Math.min(this.size.width, x + width / 2) / CELL_DP,
    );
    const top = Math.round(Math.max(0, y - height / 2) / CELL_DP);
    const bottom = Math.round(
      Math.min(this.size.height, y + height / 2) / CELL_DP,
    );
    for (let row = top; row < bottom; row++) {
      for (
        let cell = row * this.columns + left;
        cell < row * this.columns + right;
        cell++
      ) {
        if (mark) {
          this.cells[cell] = 1;
        } else if (this.cells[cell]) {
          return true;
        }
      }
    }
    return false;
  }
}

const LETTER_EMS: [RegExp, number][] = [
  [/\d/, 0.62],
  [/[.\s()]/, 0.34],
  [/[MW]/i, 0.95],
];

/** About how wide bold text comes out, which is near enough to keep labels apart. */
export const textWidth = (text: string, fontSize: number): number =>
  fontSize *
  sum(
    [...text].map(
      letter => LETTER_EMS.find(([kind]) => kind.test(letter))?.[1] ?? 0.72,
    ),
  );
