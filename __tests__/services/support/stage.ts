import { shownTime } from '@/services/player/clock';
import { Player } from '@/services/player/Player';
import { dotOfSet } from '@core/drill/places';
import { songCountAt } from '@core/drill/timing';

import { testClock } from './testClock';
import { testMusic } from './testMusic';

/** Each set is its counts at 120 bpm, or [counts, bpm]. Count 1 lands at `startMs`. */
export function songOf(
  moves,
  { startMs = 0, file = 'Opener', silent = false } = {},
) {
  let nextMs = startMs;
  const sets = moves.map(move => {
    const [counts, tempoBpm = 120] = [move].flat();
    const set = {
      counts,
      tempoBpm,
      startMs: Math.round(nextMs),
      landingsMs: null,
    };
    nextMs += (counts * 60_000) / tempoBpm;
    return set;
  });
  return { exportId: file, audioPath: silent ? null : `${file}.mp3`, sets };
}

/** An opening set and four moves, whose first counts land at 0, 4000, 8000 and 12,000 ms. */
export const EIGHTS = [0, 8, 8, 8, 8];

/** A player that has rested on a set's dot for a second, as when a show has been opened. */
export function stage({
  songs = [songOf(EIGHTS)],
  setIndex = 1,
  offsetMs = 0,
  timersLateMs,
  ...musicOptions
} = {}) {
  const clock = testClock(timersLateMs);
  const music = testMusic(clock, musicOptions);
  const paths = songs.flatMap(song => song.audioPath ?? []);
  const mediaUris = Object.fromEntries(
    paths.map(path => [path, `file:///${path}`]),
  );
  const player = new Player(
    { show: { songs, mediaUris }, music, clock, audioOffsetMs: () => offsetMs },
    dotOfSet(songs, 0, setIndex),
  );
  const now = player.state.get;
  const drillMs = () => shownTime(now().motion, clock.now());
  player.cueSoon();
  clock.run(1000);

  return {
    player,
    clock,
    music,
    now,
    drillMs,
    isPlaying: () => now().motion !== null,
    /** The song count at which a frame would draw the field. */
    drawnCount: () =>
      songCountAt(player.timelines[now().songIndex].landingsMs, drillMs()),
    /** Lets time pass, and gives the set's index and the count. */
    after(ms) {
      clock.run(ms);
      return [now().setIndex, now().count];
    },
  };
}

/** The same, just after Play is pressed. */
export function playing(options) {
  const staged = stage(options);
  staged.player.play();
  return staged;
}
