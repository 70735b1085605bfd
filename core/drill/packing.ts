import { DIGITS, LINE_FORM, UNITS_PER_STEP } from './packedForm';
import { PATH_TYPES, type PathType } from './track';

const DIGIT_CODES = new TextEncoder().encode(DIGITS);
const LONGEST_NUMBER = 7;
const decoder = new TextDecoder();

/** Packs one performer's positions as they are fitted, with no object made for any of them. */
export class PositionPacker {
  private bytes: Uint8Array;
  private length = 0;
  private x = 0;
  private y = 0;
  private strideX = 0;
  private strideY = 0;

  constructor(expectedSets: number) {
    this.bytes = new Uint8Array(64 + expectedSets * 24);
  }

  head(pathType: PathType, form: number): void {
    this.write(PATH_TYPES.indexOf(pathType) + PATH_TYPES.length * form);
  }

  /** A whole set on the last dot. */
  hold(): void {
    this.head('straight', LINE_FORM);
    this.write(0);
    this.write(0);
  }

  /** A start, a control point or a dot. */
  point(xSteps: number, ySteps: number): void {
    this.writePoint(xSteps, ySteps, false);
  }

  waypoint(countsSinceLast: number, xSteps: number, ySteps: number): void {
    this.write(countsSinceLast);
    this.writePoint(xSteps, ySteps, countsSinceLast === 1);
  }

  text(): string {
    return decoder.decode(this.bytes.subarray(0, this.length));
  }

  private writePoint(xSteps: number, ySteps: number, isStride: boolean): void {
    const dx = (Math.floor(xSteps * UNITS_PER_STEP + 0.5) | 0) - this.x;
    const dy = (Math.floor(ySteps * UNITS_PER_STEP + 0.5) | 0) - this.y;
    this.write(isStride ? dx - this.strideX : dx);
    this.write(isStride ? dy - this.strideY : dy);
    this.x += dx;
    this.y += dy;
    this.strideX = isStride ? dx : 0;
    this.strideY = isStride ? dy : 0;
  }

  private write(value: number): void {
    if (this.length + LONGEST_NUMBER > this.bytes.length) {
      const larger = new Uint8Array(this.bytes.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    const { bytes } = this;
    let at = this.length;
    let rest = (value << 1) ^ (value >> 31);
    for (; rest >>> 5; rest >>>= 5) {
      bytes[at++] = DIGIT_CODES[(rest & 31) | 32];
    }
    bytes[at++] = DIGIT_CODES[rest];
    this.length = at;
  }
}
