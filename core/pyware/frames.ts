import type { ByteReader } from './ByteReader';
import { checkLimit, UnreadableFile } from './refusal';
import { VisualCollector, type Visual } from './visuals';

/** Red, green, blue and the symbol's character, a byte each. */
export type StyleChange = { count: number; style: number };

export type Frames = {
  frameCount: number;
  castSize: number;
  /** x and y of cast member `m` on count `c`, at `2 * (c * castSize + m)`, in the file's units. */
  spots: Int32Array;
  /** For each cast member. Empty for one who is on no frame. */
  styles: StyleChange[][];
  visuals: Visual[];
  /** How many ids are on the field but not in the cast. */
  strangerCount: number;
};

const ENTRY_BYTES = 14;

class FrameCollector {
  readonly spots: Int32Array;
  readonly styles: StyleChange[][];
  readonly strangers = new Set<number>();
  private readonly memberById = new Int16Array(0x10000).fill(-1);
  private readonly lastStyles: Float64Array;
  private readonly rowSize: number;
  private changeCount = 0;

  constructor(castIds: number[], frameCount: number) {
    castIds.forEach((id, member) => (this.memberById[id] = member));
    this.rowSize = castIds.length * 2;
    this.spots = new Int32Array(frameCount * this.rowSize);
    this.styles = castIds.map(() => []);
    this.lastStyles = new Float64Array(castIds.length).fill(NaN);
  }

  readFrame(reader: ByteReader, count: number): void {
    const { spots, memberById, lastStyles, rowSize } = this;
    const { view } = reader;
    const row = count * rowSize;
    // Whoever is missing from this frame stays where they last were.
    spots.copyWithin(row, Math.max(0, row - rowSize), row);

    const size = reader.u16() * ENTRY_BYTES;
    const start = reader.claim(size);
    for (let at = start; at < start + size; at += ENTRY_BYTES) {
      const member = memberById[view.getUint16(at)];
      if (member < 0) {
        this.strangers.add(view.getUint16(at));
        continue;
      }
      spots[row + member * 2] = view.getInt32(at + 2);
      spots[row + member * 2 + 1] = view.getInt32(at + 6);
      const style = view.getInt32(at + 10);
      if (style !== lastStyles[member]) {
        this.restyle(member, count, style);
      }
    }
  }

  private restyle(member: number, count: number, style: number): void {
    checkLimit('color and symbol changes', ++this.changeCount);
    this.lastStyles[member] = style;
    if (this.styles[member].push({ count, style }) === 1) {
      this.waitAtEntrance(member, count);
    }
  }

  /** Somebody who first shows on a later frame stands there until then. */
  private waitAtEntrance(member: number, count: number): void {
    const entrance = count * this.rowSize + member * 2;
    for (let at = member * 2; at < entrance; at += this.rowSize) {
      this.spots.copyWithin(at, entrance, entrance + 2);
    }
  }
}

/** Reads the PAGE section: everybody's spot on every count. */
export function readFrames(reader: ByteReader, castIds: number[]): Frames {
  const frameCount = reader.u16();
  if (frameCount === 0 || frameCount * 4 > reader.remaining) {
    throw new UnreadableFile('It is cut short or damaged.');
  }
  checkLimit('counts', frameCount - 1);
  checkLimit('spots', frameCount * castIds.length);

  const performers = new FrameCollector(castIds, frameCount);
  const visuals = new VisualCollector();
  for (let count = 0; count < frameCount; count++) {
    performers.readFrame(reader, count);
    visuals.readFrame(reader, count);
  }
  return {
    frameCount,
    castSize: castIds.length,
    spots: performers.spots,
    styles: performers.styles,
    visuals: visuals.visuals,
    strangerCount: performers.strangers.size,
  };
}
