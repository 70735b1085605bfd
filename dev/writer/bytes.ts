const INITIAL_CAPACITY_BYTES = 4096;

/** A growing buffer of big-endian numbers. A value that does not fit its field throws. */
export class ByteWriter {
  private buffer = Buffer.alloc(INITIAL_CAPACITY_BYTES);
  private length = 0;

  /** Makes room for this many more bytes. */
  reserve(bytes: number): void {
    if (this.length + bytes > this.buffer.length) {
      const grown = Buffer.alloc(
        Math.max(this.length + bytes, this.buffer.length * 2),
      );
      this.buffer.copy(grown, 0, 0, this.length);
      this.buffer = grown;
    }
  }

  u8(value: number): void {
    this.reserve(1);
    this.length = this.buffer.writeUInt8(value, this.length);
  }

  u16(value: number): void {
    this.reserve(2);
    this.length = this.buffer.writeUInt16BE(value, this.length);
  }

  u24(value: number): void {
    this.reserve(3);
    this.length = this.buffer.writeUIntBE(value, this.length, 3);
  }

  i32(value: number): void {
    this.reserve(4);
    this.length = this.buffer.writeInt32BE(value, this.length);
  }

  f64(value: number): void {
    this.reserve(8);
    this.length = this.buffer.writeDoubleBE(value, this.length);
  }

  raw(bytes: Buffer): void {
    this.reserve(bytes.length);
    this.length += bytes.copy(this.buffer, this.length);
  }

  /** UTF-8 after a size that counts its own two bytes. */
  text(value: string): void {
    const bytes = Buffer.from(value, 'utf8');
    this.u16(bytes.length + 2);
    this.raw(bytes);
  }

  /** A four-letter tag, the size of whatever `writeBody` writes, and that body. */
  section(tag: string, writeBody?: () => void): void {
    this.raw(Buffer.from(tag, 'latin1'));
    const sizeOffset = this.length;
    this.i32(0);
    const bodyOffset = this.length;
    writeBody?.();
    this.buffer.writeUInt32BE(this.length - bodyOffset, sizeOffset);
  }

  toBuffer(): Buffer {
    return this.buffer.subarray(0, this.length);
  }
}
