/** Gives a function that runs tasks one at a time, in the order in which they come. */
export function takingTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Calls that come while the task runs share one more run after it. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const inTurn = takingTurns();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
