import { ByteWriter } from './bytes';

/** A `.snc` file. `seconds` holds when each count lands in the audio, from count 0. */
export function writeSnc(audioPath: string, seconds: number[]): Buffer {
  const out = new ByteWriter();
  out.u16(audioPath.length);
  out.raw(Buffer.from(audioPath, 'utf16le').swap16());
  out.u16(seconds.length);
  seconds.forEach(second => out.f64(second));
  return out.toBuffer();
}
