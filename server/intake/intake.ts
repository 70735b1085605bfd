import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { codeOf, Refusal, unreadable } from '../refusal';
import { MINUTE_MS } from '../time';

import type { Tasks } from './tasks';
import type { Job, Outcome } from './worker';

/** Does the work of `tasks.ts` on other threads, so that no file holds up a request. */
export type Intake = {
  run<Name extends keyof Tasks>(
    task: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
};

type IntakeOptions = {
  /** `worker.ts`, in a form that Node can load. */
  workerFile: string;
  mediaRoot: string;
  timeLimitMs?: number;
};

/** One core is left for requests, and one long import never holds up every photo. */
const THREADS = Math.max(2, Math.min(4, availableParallelism() - 1));
const HEAP_LIMIT_MB = 1024;

export function startIntake({
  workerFile,
  mediaRoot,
  timeLimitMs = 2 * MINUTE_MS,
}: IntakeOptions): Intake {
  const pool = new Piscina<Job, Outcome>({
    filename: workerFile,
    name: 'work',
    minThreads: 1,
    maxThreads: THREADS,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  return {
    async run(task, ...input) {
      const signal = AbortSignal.timeout(timeLimitMs);
      const outcome = await pool
        .run({ mediaRoot, task, input }, { signal })
        .catch((error: unknown) => {
          if (signal.aborted) {
            // The time includes the wait for a thread, which is all that a photo can have spent it on.
            throw task === 'preparePhoto'
              ? new Refusal(503, 'The server is busy. Try again.')
              : unreadable('Reading it took too long.');
          }
          throw codeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY'
            ? unreadable('Reading it took too much memory.')
            : error;
        });
      if ('refusal' in outcome) {
        throw new Refusal(outcome.refusal.status, outcome.refusal.message);
      }
      return outcome.result as never;
    },
    close: () => pool.destroy(),
  };
}
