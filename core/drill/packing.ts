/**
 * Positions as they are stored and sent: differences in ten-thousandths of a
 * step, written as base64 VLQ. The text opens with the starting spot. Each set
 * then gives its head (path type + 3 × form), its control point or waypoints,
 * and its dot. Form 0 is a line, 1 a Bézier, and 1 + n has n waypoints.
 */
import type { Dot, DrillSet } from './show';
import type { Point } from './surface';
import { PATH_TYPES, type Position, type Track } from './track';

const UNITS_PER_STEP = 10_000;
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGIT_VALUES = Uint8Array.from({ length: 128 }, (_, code) =>
  DIGITS.indexOf(String.fromCharCode(code)),
);

export function packPositions(start: Point, positions: Position[]): string {
  let text = '';
  let x = 0;
  let y = 0;
  const write = (value: number) => {
    let rest = (value << 1) ^ (value >> 31);
    do {
      text += DIGITS[(rest & 31) | (rest >>> 5 ? 32 : 0)];
      rest >>>= 5;
    } while (rest);
  };
  const writePoint = (point: Point) => {
    const nextX = Math.round(point.x * UNITS_PER_STEP);
    const nextY = Math.round(point.y * UNITS_PER_STEP);
    write(nextX - x);
    write(nextY - y);
    x = nextX;
    y = nextY;
  };

  writePoint(start);
  for (const position of positions) {
    const { control, waypoints = [] } = position;
    const form = control ? 1 : waypoints.length && waypoints.length + 1;
    write(PATH_TYPES.indexOf(position.pathType) + PATH_TYPES.length * form);
    if (control) {
      writePoint(control);
    }
    waypoints.forEach((waypoint, index) => {
      write(waypoint.count - (index ? waypoints[index - 1].count : 0));
      writePoint(waypoint);
    });
    writePoint(position);
  }
  return text;
}

function unpack(text: string, sets: Pick<DrillSet, 'counts'>[]): Track {
  const numbers = new Array<number>(sets.length + 1).fill(0);
  let cursor = 0;
  let x = 0;
  let y = 0;
  const read = () => {
    let value = 0;
    for (let shift = 0, more = 32; more; shift += 5) {
      const digit = DIGIT_VALUES[text.charCodeAt(cursor++)];
      value |= (digit & 31) << shift;
      more = digit & 32;
    }
    return (value >>> 1) ^ -(value & 1);
  };
  const readPoint = () => {
    x += read();
    y += read();
  };
  const pushKnot = (count: number) =>
    numbers.push(count, x / UNITS_PER_STEP, y / UNITS_PER_STEP);

  readPoint();
  sets.forEach((set, setIndex) => {
    const record = numbers.length;
    const head = read();
    const form = Math.floor(head / PATH_TYPES.length);
    numbers[setIndex] = record;
    numbers.push(head % PATH_TYPES.length, NaN, NaN);
    pushKnot(0);
    if (form === 1) {
      readPoint();
      numbers[record + 1] = x / UNITS_PER_STEP;
      numbers[record + 2] = y / UNITS_PER_STEP;
    }
    for (let left = form - 1, count = 0; left > 0; left--) {
      count += read();
      readPoint();
      pushKnot(count);
    }
    readPoint();
    pushKnot(set.counts);
  });
  numbers[sets.length] = numbers.length;
  return new Float64Array(numbers);
}

const tracks = new WeakMap<object, Track>();

/** A dot's track through its song, unpacked on first use. */
export function trackOf(
  dot: Pick<Dot, 'positions'>,
  sets: Pick<DrillSet, 'counts'>[],
): Track {
  let track = tracks.get(dot);
  if (!track) {
    track = unpack(dot.positions, sets);
    tracks.set(dot, track);
  }
  return track;
}
