/** A clock that moves only when it is told to. The app's timers fire `lateMs()` after they are due. */
export function testClock(lateMs = () => 0) {
  let nowMs = Date.UTC(2026, 8, 1);
  let busyUntilMs = 0;
  let queue = [];

  function at(dueMs, task) {
    const entry = { dueMs, task };
    queue = [...queue, entry].sort((a, b) => a.dueMs - b.dueMs);
    return () => (queue = queue.filter(each => each !== entry));
  }

  function onAppThread(dueMs, task) {
    let callOff = at(
      dueMs,
      () => (callOff = at(Math.max(nowMs, busyUntilMs), task)),
    );
    return () => callOff();
  }

  return {
    now: () => nowMs,
    after: (delayMs, task) => onAppThread(nowMs + delayMs + lateMs(), task),
    /** Runs a task on time, as the audio's own thread does. */
    at,
    onAppThread,
    /** Keeps the app's thread busy from now on. */
    stall: ms => (busyUntilMs = nowMs + ms),
    waiting: () => queue.length,
    run(ms) {
      const endMs = nowMs + ms;
      while (queue[0]?.dueMs <= endMs) {
        const { dueMs, task } = queue.shift();
        nowMs = dueMs;
        task();
      }
      nowMs = endMs;
    },
  };
}
