const REPORT_EVERY_MS = 250;

/**
 * Behaves as a phone's music player does. A seek reports its target at once,
 * takes `seekMs`, and does not begin before the first play. Reports come in
 * order, `lateMs()` after they were true. `rate` is its clock against the phone's.
 */
export function testMusic(
  clock,
  {
    durationMs = 3_600_000,
    loadMs = 50,
    seekMs = 0,
    rate = 1,
    lateMs = () => 0,
    damaged = false,
  } = {},
) {
  let events = null;
  let [speed, fromPositionMs, fromMs, deliveredMs] = [1, 0, 0, 0];
  let [playing, decoding] = [false, false];
  let stopReports = () => {};

  const positionMs = () =>
    Math.min(
      durationMs,
      fromPositionMs +
        (playing ? Math.max(0, clock.now() - fromMs) * speed * rate : 0),
    );

  function mark() {
    fromPositionMs = positionMs();
    fromMs = Math.max(fromMs, clock.now());
  }

  function tell(event, value, delayMs = 0) {
    const listener = events;
    deliveredMs = Math.max(deliveredMs, clock.now() + delayMs);
    clock.onAppThread(
      deliveredMs,
      () => listener === events && listener?.[event](value),
    );
  }

  function reportSoon() {
    stopReports = clock.at(clock.now() + REPORT_EVERY_MS, () => {
      if (positionMs() < durationMs) {
        tell('onPosition', positionMs(), lateMs());
        reportSoon();
      } else {
        decoding = false;
        stopWith('onEnded');
      }
    });
  }

  function pause() {
    mark();
    playing = false;
    stopReports();
  }

  function stopWith(event) {
    pause();
    tell(event);
  }

  const controls = {
    pause,
    play() {
      pause();
      fromMs = decoding ? fromMs : clock.now() + seekMs;
      [playing, decoding] = [true, true];
      music.entries.push(fromPositionMs);
      reportSoon();
    },
    seek(targetMs) {
      [fromPositionMs, fromMs] = [targetMs, clock.now() + seekMs];
      music.seeks.push(targetMs);
      tell('onPosition', targetMs);
    },
    setSpeed(next) {
      mark();
      speed = next;
    },
    close() {
      pause();
      events = null;
    },
  };

  const music = {
    opened: [],
    seeks: [],
    /** Where each play began. */
    entries: [],
    positionMs,
    isPlaying: () => playing,
    isOpen: () => events !== null,
    interrupt: () => stopWith('onInterrupted'),
    breakDown: () => stopWith('onError'),
    open(uri, listener) {
      if (events) {
        throw new Error('Close one file before opening the next.');
      }
      [events, fromPositionMs, decoding] = [listener, 0, false];
      music.opened.push(uri);
      tell(damaged ? 'onError' : 'onReady', durationMs, loadMs);
      return controls;
    },
  };
  return music;
}
