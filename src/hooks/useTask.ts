import { useRef, useState } from 'react';

import { isKind, messageOf } from '@/api/ApiError';

/** Something that the user starts and waits for. It runs once at a time, and keeps why it failed. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function run(...args: Args): void {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblem(null);
    void work(...args)
      .catch((error: unknown) =>
        setProblem(isKind(error, 'canceled') ? null : messageOf(error)),
      )
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return { run, busy, problem };
}
