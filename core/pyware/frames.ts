import type { ByteReader } from './ByteReader';
import { checkLimit, UnreadableFile } from './refusal';
import { VisualCollector, type Visual } from './visuals';

/** Red, green, blue and the symbol's character, a byte each. */
export type StyleChange = { count: number; style: number };

/**
 * An index to the frames, whose spots stay in the file's own bytes. Cast member
 * `m` has their entry for count `c` at `starts[c] + offsets[rows[c] + m]` of `view`.
 */
export type Frames = {
  frameCount: number;
  view: DataView;
  starts: Int32Array;
  /** Frames that list the whole cast in the same order share one row of `offsets`. */
  rows: Int32Array;
  /** For somebody missing from a frame, the offset leads into another frame. */
  offsets: Int32Array;
  /** For each cast member. Empty for one who is on no frame. */
  styles: StyleChange[][];
  visuals: Visual[];
  /** How many ids are on the field but not in the cast. */
  strangerCount: number;
};

// An entry is an id, x, y and a style.
const ENTRY_STYLE = 10;
const ENTRY_BYTES = 14;

/** How many spots any file may call for, beyond one for each byte of its frames. */
const FREE_SPOTS = 50_000;

class FrameCollector {
  readonly starts: Int32Array;
  readonly rows: Int32Array;
  readonly offsets: Int32Array;
  readonly styles: StyleChange[][];
  readonly strangers = new Set<number>();
  private readonly memberById = new Int16Array(0x10000).fill(-1);
  private readonly lastStyles: Float64Array;
  private readonly castSize: number;
  private row = 0;
  private changeCount = 0;

  constructor(castIds: number[], frameCount: number) {
    castIds.forEach((id, member) => (this.memberById[id] = member));
    this.castSize = castIds.length;
    this.starts = new Int32Array(frameCount);
    this.rows = new Int32Array(frameCount);
    this.offsets = new Int32Array(frameCount * this.castSize);
    this.offsets.fill(-1, 0, this.castSize);
    this.styles = castIds.map(() => []);
    this.lastStyles = new Float64Array(this.castSize).fill(NaN);
  }

  readFrame(reader: ByteReader, count: number): void {
    const { offsets, memberById, lastStyles, row } = this;
    const { view } = reader;
    const size = reader.u16() * ENTRY_BYTES;
    const start = reader.claim(size);

    let inPlace = 0;
    for (let offset = 0; offset < size; offset += ENTRY_BYTES) {
      const id = view.getUint16(start + offset);
      const member = memberById[id];
      if (member < 0) {
        this.strangers.add(id);
        continue;
      }
      if (offsets[row + member] === offset) {
        inPlace++;
      }
      const style = view.getInt32(start + offset + ENTRY_STYLE);
      if (style !== lastStyles[member]) {
        this.restyle(member, count, style);
      }
    }

    this.starts[count] = start;
    if (inPlace < this.castSize) {
      this.addRow(view, count, size);
    }
    this.rows[count] = this.row;
  }

  /** Somebody who first shows on a later frame stands there until then. */
  waitAtEntrances(): void {
    const { starts, rows, offsets } = this;
    this.styles.forEach((changes, member) => {
      const first = changes.at(0)?.count ?? 0;
      const entry = starts[first] + offsets[rows[first] + member];
      for (let count = 0; count < first; count++) {
        offsets[rows[count] + member] = entry - starts[count];
      }
    });
  }

  private addRow(view: DataView, count: number, size: number): void {
    const { starts, offsets, memberById, castSize } = this;
    if (count > 0) {
      // Whoever is missing from this frame stays where they last were.
      const back = starts[count] - starts[count - 1];
      this.row += castSize;
      for (let at = this.row; at < this.row + castSize; at++) {
        offsets[at] = offsets[at - castSize] - back;
      }
    }
    for (let offset = 0; offset < size; offset += ENTRY_BYTES) {
      const member = memberById[view.getUint16(starts[count] + offset)];
      if (member >= 0) {
        offsets[this.row + member] = offset;
      }
    }
  }

  private restyle(member: number, count: number, style: number): void {
    checkLimit('color and symbol changes', ++this.changeCount);
    this.lastStyles[member] = style;
    this.styles[member].push({ count, style });
  }
}

/** Reads the PAGE section: everybody's spot on every count. */
export function readFrames(
  reader: ByteReader,
  castIds: number[],
  setCount: number,
): Frames {
  const frameCount = reader.u16();
  if (frameCount === 0 || frameCount * 4 > reader.remaining) {
    throw new UnreadableFile('It is cut short or damaged.');
  }
  checkLimit('counts', frameCount - 1);
  // A spot takes memory whether or not a frame lists it, so a small file could ask for a great deal.
  const spotCount = Math.max(frameCount, setCount) * castIds.length;
  checkLimit('spots', spotCount);
  if (spotCount > reader.remaining + FREE_SPOTS) {
    throw new UnreadableFile('Nearly all of its positions are missing.');
  }

  const performers = new FrameCollector(castIds, frameCount);
  const visuals = new VisualCollector();
  for (let count = 0; count < frameCount; count++) {
    performers.readFrame(reader, count);
    visuals.readFrame(reader, count);
  }
  performers.waitAtEntrances();
  return {
    frameCount,
    view: reader.view,
    starts: performers.starts,
    rows: performers.rows,
    offsets: performers.offsets,
    styles: performers.styles,
    visuals: visuals.visuals,
    strangerCount: performers.strangers.size,
  };
}
