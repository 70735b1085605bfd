import { writeWav } from './writeWav';

const SAMPLE_RATE_HZ = 8000;
const CLICK_PITCH_HZ = 1000;
const CLICK_MS = 20;
const CLICK_LEVEL = 0.8;

const samplesIn = (ms: number) => Math.round((ms * SAMPLE_RATE_HZ) / 1000);

/** A WAV file that is silent but for a click that starts, at its loudest, on each landing. */
export function clickTrack(landingsMs: number[], durationMs: number): Buffer {
  const click = new Float32Array(samplesIn(CLICK_MS)).map(
    (_, index, { length }) =>
      CLICK_LEVEL *
      (1 - index / length) *
      Math.cos((2 * Math.PI * CLICK_PITCH_HZ * index) / SAMPLE_RATE_HZ),
  );
  const samples = new Float32Array(samplesIn(durationMs));
  for (const start of landingsMs.map(samplesIn)) {
    if (start >= 0 && start < samples.length) {
      samples.set(click.subarray(0, samples.length - start), start);
    }
  }
  return writeWav(samples, SAMPLE_RATE_HZ);
}
