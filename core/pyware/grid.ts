import type { Point, SurfaceLine } from '../drill/surface';

import { lastPart } from './fileNames';
import { checkLimit, UnreadableFile } from './refusal';

/** A line in the grid's unit from its center. Positive y is toward the front. */
export type GridLine = { at: number; kind: SurfaceLine['kind']; label: string };

export type Grid = {
  unit: { symbol: string; yards: number };
  stepsPerUnit: Point;
  border: { left: number; back: number; right: number; front: number };
  xLines: GridLine[];
  yLines: GridLine[];
  coverName: string | null;
};

const UNITS = [
  { symbol: 'yd', yards: 1 },
  { symbol: 'm', yards: 1 / 0.9144 },
  { symbol: 'ft', yards: 1 / 3 },
];
const LINE_KINDS: Record<string, GridLine['kind'] | undefined> = {
  MJ: 'major',
  MN: 'minor',
  HS: 'hash',
  HM: 'minorHash',
  TK: 'tick',
};
const NO_LABEL = '`';
const WIDEST_STEPS = 2000;

type Entry = { key: string; rest: string };

function linesOf(entries: Entry[], prefix: 'VT' | 'HZ'): GridLine[] {
  const lines = new Map<string, GridLine>();
  for (const { key, rest } of entries) {
    const kind = key.startsWith(prefix) && LINE_KINDS[key.slice(2)];
    if (kind) {
      const values = rest.split(/\s+/);
      const at = Number(values[0]);
      if (!rest || !(Math.abs(at) <= WIDEST_STEPS)) {
        throw new UnreadableFile('One of the lines of its grid is damaged.');
      }
      const label = values.slice(kind === 'major' ? 2 : 1).join(' ');
      checkLimit(
        'characters in a label, a title or the measures',
        label.length,
      );
      lines.set(`${kind} ${at}`, {
        at,
        kind,
        label: label === NO_LABEL ? '' : label,
      });
    }
  }
  return [...lines.values()];
}

export function readGrid(gridLines: string[]): Grid {
  const entries = gridLines.map(line => ({
    key: line.slice(0, 4),
    rest: line.slice(4).trim(),
  }));
  const valueOf = (key: string) =>
    entries.find(entry => entry.key === key)?.rest;
  const numbersOf = (key: string) =>
    valueOf(key)?.split(/\s+/).map(Number) ?? [];

  const [unitIndex] = numbersOf('UNIT');
  if (!(unitIndex in UNITS)) {
    throw new UnreadableFile('Its grid is not in yards, meters or feet.');
  }
  const [ySteps, yUnits, xSteps, xUnits] = numbersOf('GRID');
  const stepsPerUnit = { x: xSteps / xUnits, y: ySteps / yUnits };
  if (![stepsPerUnit.x, stepsPerUnit.y].every(n => n >= 0.01 && n <= 100)) {
    throw new UnreadableFile('Its grid gives no usable step size.');
  }
  const [left, back, right, front] = numbersOf('BORD');
  const reach = Math.max(
    Math.max(-left, right) * stepsPerUnit.x,
    Math.max(-back, front) * stepsPerUnit.y,
  );
  if (!(left < right && back < front && reach <= WIDEST_STEPS / 2)) {
    throw new UnreadableFile('Its grid has no usable border.');
  }

  const [xLines, yLines] = [linesOf(entries, 'VT'), linesOf(entries, 'HZ')];
  checkLimit(
    'major lines and hashes',
    [...xLines, ...yLines].filter(
      ({ kind }) => kind === 'major' || kind === 'hash',
    ).length,
  );

  const coverName = lastPart(valueOf('COVR') ?? '');
  return {
    unit: UNITS[unitIndex],
    stepsPerUnit,
    border: { left, back, right, front },
    xLines,
    yLines,
    coverName: coverName && coverName !== NO_LABEL ? coverName : null,
  };
}
