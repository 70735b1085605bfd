import { checkLimit, UnreadableFile } from './refusal';

const utf8 = new TextDecoder();

/** Reads big-endian values in order, and refuses to read past the end. */
export class ByteReader {
  readonly view: DataView;
  private offset = 0;

  constructor(private readonly source: Uint8Array) {
    this.view = new DataView(source.buffer, source.byteOffset, source.length);
  }

  get remaining(): number {
    return this.source.length - this.offset;
  }

  /** Steps over `size` bytes, and gives where in `view` they start. */
  claim(size: number): number {
    if (size < 0 || size > this.remaining) {
      throw new UnreadableFile('It is cut short or damaged.');
    }
    this.offset += size;
    return this.offset - size;
  }

  bytes(size: number): Uint8Array {
    const start = this.claim(size);
    return this.source.subarray(start, start + size);
  }

  u8(): number {
    return this.view.getUint8(this.claim(1));
  }

  u16(): number {
    return this.view.getUint16(this.claim(2));
  }

  u32(): number {
    return this.view.getUint32(this.claim(4));
  }

  i32(): number {
    return this.view.getInt32(this.claim(4));
  }

  f64(): number {
    return this.view.getFloat64(this.claim(8));
  }

  tag(): string {
    return utf8.decode(this.bytes(4));
  }

  /** Text, trimmed. Its size counts its own two bytes. */
  text(): string {
    const size = this.u16() - 2;
    return size === 0
      ? ''
      : utf8
          .decode(this.bytes(size))
          .replaceAll('\0', '')
          .replace(/\r\n?/g, '\n')
          .trim();
  }

  shortText(): string {
    const text = this.text();
    checkLimit('characters in a label, a title or the measures', text.length);
    return text;
  }
}
