import { ByteReader } from './ByteReader';
import { lastPart } from './fileNames';
import { UnreadableFile } from './refusal';

export type SyncTimes = {
  /** The audio file that the designer timed the drill to. */
  audioName: string;
  /** When each count lands, from count 0. */
  landingsMs: number[];
};

const LONGEST_MS = 24 * 60 * 60 * 1000;

export function readSnc(bytes: Uint8Array): SyncTimes {
  const reader = new ByteReader(bytes);
  const path = new TextDecoder('utf-16be').decode(
    reader.bytes(reader.u16() * 2),
  );
  const landingsMs = Array.from(
    { length: reader.u16() },
    () => reader.f64() * 1000,
  );
  if (landingsMs.length < 2) {
    throw new UnreadableFile('It times no counts.');
  }
  const rises = landingsMs.every(
    (ms, count) =>
      Math.abs(ms) < LONGEST_MS &&
      (count === 0 || ms >= landingsMs[count - 1] + 1),
  );
  if (!rises) {
    throw new UnreadableFile('Its counts are not in order of time.');
  }
  return { audioName: lastPart(path), landingsMs };
}
