import { BEZIER_FORM, DIGITS, UNITS_PER_STEP } from './packedForm';
import type { Dot, DrillSet } from './show';
import { KNOT_SIZE, PATH_TYPES, RECORD_HEAD, type Track } from './track';

const DIGIT_VALUES = Uint8Array.from({ length: 128 }, (_, code) =>
  DIGITS.indexOf(String.fromCharCode(code)),
);

class Unpacker {
  x = 0;
  y = 0;
  private cursor = 0;
  private strideX = 0;
  private strideY = 0;

  constructor(private readonly text: string) {}

  read(): number {
    let value = 0;
    for (let shift = 0, more = 32; more; shift += 5) {
      const digit = DIGIT_VALUES[this.text.charCodeAt(this.cursor++)];
      value |= (digit & 31) << shift;
      more = digit & 32;
    }
    return (value >>> 1) ^ -(value & 1);
  }

  readPoint(isStride: boolean): void {
    const dx = this.read() + (isStride ? this.strideX : 0);
    const dy = this.read() + (isStride ? this.strideY : 0);
    this.x += dx;
    this.y += dy;
    this.strideX = isStride ? dx : 0;
    this.strideY = isStride ? dy : 0;
  }

  /** Puts `lead` and the last point read at `at`, and gives the place after them. */
  put(track: Track, at: number, lead: number): number {
    track[at] = lead;
    track[at + 1] = this.x / UNITS_PER_STEP;
    track[at + 2] = this.y / UNITS_PER_STEP;
    return at + KNOT_SIZE;
  }
}

type Sets = readonly Pick<DrillSet, 'counts'>[];

let scratch = new Float64Array(0);

/** Unpacks as many sets as are given. */
export function unpack(text: string, sets: Sets): Track {
  // A waypoint takes at least as many characters as it gives numbers.
  const room =
    1 + sets.length * (1 + RECORD_HEAD + 2 * KNOT_SIZE) + text.length;
  if (scratch.length < room) {
    scratch = new Float64Array(room * 2);
  }
  const track = scratch;
  const packed = new Unpacker(text);
  let at = sets.length + 1;

  packed.readPoint(false);
  for (let setIndex = 0; setIndex < sets.length; setIndex++) {
    const record = at;
    const head = packed.read();
    const pathType = head % PATH_TYPES.length;
    const form = (head - pathType) / PATH_TYPES.length;
    track[setIndex] = record;
    at = packed.put(track, record + RECORD_HEAD, 0);
    if (form === BEZIER_FORM) {
      packed.readPoint(false);
      packed.put(track, record, pathType);
    } else {
      track[record] = pathType;
      track[record + 1] = NaN;
      track[record + 2] = NaN;
    }
    for (let left = form - BEZIER_FORM, count = 0; left > 0; left--) {
      const counts = packed.read();
      count += counts;
      packed.readPoint(counts === 1);
      at = packed.put(track, at, count);
    }
    packed.readPoint(false);
    at = packed.put(track, at, sets[setIndex].counts);
  }
  track[sets.length] = at;
  return track.slice(0, at);
}

const tracks = new WeakMap<Dot, Track>();

/** A dot's track through its song, unpacked on first use. */
export function trackOf(dot: Dot, sets: Sets): Track {
  let track = tracks.get(dot);
  if (!track) {
    track = unpack(dot.positions, sets);
    tracks.set(dot, track);
  }
  return track;
}
