import { diskStorage } from '../media/mediaStorage';
import { refusalFor } from '../refusal';

import { tasksOn, type Tasks } from './tasks';

export type Job = { mediaRoot: string; task: keyof Tasks; input: unknown[] };

/** An error loses its class between threads, so a refusal travels as data. */
export type Outcome =
  { result: unknown } | { refusal: { status: number; message: string } };

export async function work({ mediaRoot, task, input }: Job): Promise<Outcome> {
  try {
    const run = tasksOn(diskStorage(mediaRoot))[task] as (
      ...all: unknown[]
    ) => unknown;
    return { result: await run(...input) };
  } catch (error) {
    const refusal = refusalFor(error);
    if (!refusal) {
      throw error;
    }
    return { refusal: { status: refusal.status, message: refusal.message } };
  }
}
