import { isCutOff } from '@/api/ApiError';

/**
 * Runs the steps of a sync in order. One that fails holds up no other, unless
 * the phone is cut off. The first failure is thrown at the end.
 */
export async function tryEach(steps: (() => Promise<unknown>)[]) {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
      if (isCutOff(error)) {
        break;
      }
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
