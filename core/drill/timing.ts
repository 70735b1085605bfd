/**
 * Counts and time. A song count runs on through a song's sets: 0 is where
 * everybody stands before its first move, and fractions lie between landings.
 */
import type { DrillSet } from './show';

export const beatMs = (tempoBpm: number): number => 60_000 / tempoBpm;

export type Timeline = {
  /** The song count of each set's dot. */
  setCounts: number[];
  /** When each song count lands. Count 0 is one beat before count 1. */
  landingsMs: number[];
};

export function timelineOf(sets: DrillSet[]): Timeline {
  const firstMove = sets.find(set => set.counts > 0) ?? sets[0];
  const landingsMs = [firstMove.startMs - beatMs(firstMove.tempoBpm)];
  const setCounts = sets.map(set => {
    for (let index = 0; index < set.counts; index++) {
      landingsMs.push(
        set.landingsMs?.[index] ?? set.startMs + index * beatMs(set.tempoBpm),
      );
    }
    return landingsMs.length - 1;
  });
  return { setCounts, landingsMs };
}

/** The first of the rising `values` that reaches `target`, or else the last. */
export function firstReaching(values: number[], target: number): number {
  'worklet';
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < target) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The song count from which the move into a set steps off. */
export function stepOffCount(setCounts: number[], setIndex: number): number {
  'worklet';
  return setIndex > 0 ? setCounts[setIndex - 1] : 0;
}

/** The set whose move holds a song count, and the count within it. */
export function locate(setCounts: number[], songCount: number) {
  'worklet';
  const setIndex = firstReaching(setCounts, songCount);
  return { setIndex, count: songCount - stepOffCount(setCounts, setIndex) };
}

/** The song count at a time, held at the song's ends. */
export function songCountAt(landingsMs: number[], timeMs: number): number {
  'worklet';
  const next = firstReaching(landingsMs, timeMs);
  if (next === 0 || timeMs >= landingsMs[next]) {
    return next;
  }
  const gapMs = landingsMs[next] - landingsMs[next - 1];
  return next - (landingsMs[next] - timeMs) / gapMs;
}
