/** Which of a grid's lines spots are measured from, and what marchers call them. */
import type { Grid, GridLine } from './grid';

export type NamedLine = GridLine & { name: string | null };

/** `edges` are the goal lines and sidelines of a field, or the edges of a floor. */
export type Markings = {
  edges: Grid['border'];
  xLines: NamedLine[];
  yLines: NamedLine[];
};

const GOAL_LINE_YARDS = 50;
const SIDELINE_YARDS = 80 / 3;

const near = (a: number, b: number) => Math.abs(a - b) < 0.005;
const tidy = (distance: number) => Math.round(Math.abs(distance) * 100) / 100;
const isMajor = (line: GridLine) => line.kind === 'major';
const unmeasured = (line: GridLine): NamedLine => ({
  ...line,
  name: null,
  label: '',
});

const withMajorsAt = (lines: GridLine[], places: number[]): GridLine[] => [
  ...lines,
  ...[...new Set(places)]
    .filter(at => !lines.some(line => isMajor(line) && near(line.at, at)))
    .map(at => ({ at, kind: 'major' as const, label: '' })),
];

/** By how far apart the pair is: high school hashes are widest, professional narrowest. */
function hashPair(yardsFromMiddle: number): string {
  if (yardsFromMiddle > 7.7) {
    return 'high school';
  }
  return yardsFromMiddle > 4.7 ? 'college' : 'pro';
}

function hashName(hash: GridLine, lines: GridLine[], middle: number): string {
  if (near(hash.at, middle)) {
    return 'center hash';
  }
  const halfOf = (line: GridLine) => (line.at > middle ? 'front' : 'back');
  const pairOf = (line: GridLine) => hashPair(Math.abs(line.at - middle));
  const rivals = lines.filter(
    line =>
      line !== hash && line.kind === 'hash' && halfOf(line) === halfOf(hash),
  );
  if (rivals.length === 0) {
    return `${halfOf(hash)} hash`;
  }
  const pair = rivals.some(rival => pairOf(rival) === pairOf(hash))
    ? `${tidy(hash.at - middle)} yd`
    : pairOf(hash);
  return `${halfOf(hash)} ${pair} hash`;
}

export function fieldMarkings({ border, xLines, yLines }: Grid): Markings {
  const left = Math.max(border.left, -GOAL_LINE_YARDS);
  const right = Math.min(border.right, GOAL_LINE_YARDS);
  const sideline = (sign: number, edge: number) => {
    const hashes = yLines.filter(line => line.kind === 'hash');
    const outerHash = Math.max(0, ...hashes.map(hash => hash.at * sign));
    const gap = (line: GridLine) => Math.abs(line.at * sign - SIDELINE_YARDS);
    const outer = yLines.filter(
      line => isMajor(line) && line.at * sign > outerHash,
    );
    return outer.sort((a, b) => gap(a) - gap(b)).at(0)?.at ?? edge;
  };
  const front = sideline(1, border.front);
  const back = sideline(-1, border.back);

  const isYardLine = (line: GridLine) =>
    isMajor(line) && tidy(line.at) <= GOAL_LINE_YARDS;
  const nameYardLine = (line: GridLine): NamedLine => {
    const yard = tidy(GOAL_LINE_YARDS - Math.abs(line.at));
    return yard === 0
      ? { ...line, name: 'goal line', label: 'G' }
      : { ...line, name: `${yard}`, label: `${yard}` };
  };
  const nameAcross = (line: GridLine): string | null => {
    if (line.kind === 'hash') {
      return hashName(line, yLines, (front + back) / 2);
    }
    if (isMajor(line) && (line.at === front || line.at === back)) {
      return line.at === front ? 'front sideline' : 'back sideline';
    }
    return null;
  };

  return {
    edges: { left, back, right, front },
    xLines: withMajorsAt(
      xLines,
      xLines.some(isYardLine) ? [] : [left, 0, right],
    ).map(line => (isYardLine(line) ? nameYardLine(line) : unmeasured(line))),
    yLines: withMajorsAt(
      yLines.filter(
        line =>
          !isMajor(line) || !(near(line.at, front) || near(line.at, back)),
      ),
      [front, back],
    ).map(line => ({ ...unmeasured(line), name: nameAcross(line) })),
  };
}

/** One direction of a floor: its lines, its two edges, and where its distances are taken from. */
type FloorAxis = {
  given: GridLine[];
  edges: number[];
  origin: number;
  /** Tells apart two lines that would share a name, where no side number does. */
  halfOf: (line: GridLine) => string;
};

function nameFloorLines(
  { given, edges, origin, halfOf }: FloorAxis,
  unitSymbol: string,
): NamedLine[] {
  const lines = withMajorsAt(given, given.some(isMajor) ? [] : [...edges, 0]);
  const distanceOf = (line: GridLine) => tidy(line.at - origin);
  const nameOf = (line: GridLine): string => {
    if (line.label) {
      const shared = lines.some(
        other => other !== line && isMajor(other) && other.label === line.label,
      );
      const name = /\bline\b/i.test(line.label)
        ? line.label
        : `line ${line.label}`;
      return shared ? `${halfOf(line)}${name}` : name;
    }
    if (edges.some(edge => near(edge, line.at))) {
      return `${halfOf(line)}edge`;
    }
    return near(line.at, 0)
      ? 'center line'
      : `${distanceOf(line)} ${unitSymbol} line`;
  };
  return lines.map(line =>
    isMajor(line)
      ? {
          ...line,
          name: nameOf(line),
          label: line.label || `${distanceOf(line)}`,
        }
      : unmeasured(line),
  );
}

export function floorMarkings({
  border,
  unit,
  xLines,
  yLines,
}: Grid): Markings {
  const { left, right, front, back } = border;
  const sideToSide: FloorAxis = {
    given: xLines,
    edges: [left, right],
    origin: 0,
    halfOf: () => '',
  };
  const frontToBack: FloorAxis = {
    given: yLines,
    edges: [front, back],
    origin: front,
    halfOf: line => (line.at > (front + back) / 2 ? 'front ' : 'back '),
  };
  return {
    edges: border,
    xLines: nameFloorLines(sideToSide, unit.symbol),
    yLines: nameFloorLines(frontToBack, unit.symbol),
  };
}
