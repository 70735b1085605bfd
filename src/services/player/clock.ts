export type Clock = {
  now: () => number;
  /** Gives a function that calls the task off. */
  after: (delayMs: number, task: () => void) => () => void;
};

/** `Date.now` reads the same on the UI thread, where the field is animated from it. */
export const systemClock: Clock = {
  now: () => Date.now(),
  after: (delayMs, task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** How the drill's time runs: it was `timeMs` when the clock read `atMs`. */
export type Motion = {
  timeMs: number;
  atMs: number;
  speed: number;
  /** The step-off, before which nothing is shown even if the music leads. */
  leastMs: number;
  /** Where the drill waits for the music to be heard. */
  mostMs: number;
};

export function runningTime(motion: Motion, nowMs: number): number {
  'worklet';
  return Math.min(
    motion.mostMs,
    motion.timeMs + (nowMs - motion.atMs) * motion.speed,
  );
}

export function shownTime(motion: Motion, nowMs: number): number {
  'worklet';
  return Math.max(motion.leastMs, runningTime(motion, nowMs));
}
