import { SPEEDS } from '@/services/player/Player';
import { range } from '@core/lists';

import { seededRandom } from '../../../bench/inputs/random';
import { EIGHTS, playing, songOf, stage } from '../support/stage';

const TEN_MINUTES_MS = 600_000;
const TEMPOS = [132, 76, 184, 97.3, 160];
const LONG_SONG = [
  0,
  ...range(1, 100).map(set => [16, TEMPOS[set % TEMPOS.length]]),
];

/** Plays ten minutes of drill on a struggling phone, and gives the worst frame's distance from `truthMs`. */
function worstDriftMs(speed, songOptions, musicOptions, truthMs) {
  const { between } = seededRandom(1);
  const oneIn = times => between(0, times) < 1;
  const staged = stage({
    songs: [songOf(LONG_SONG, songOptions)],
    timersLateMs: () => between(0, 60),
    lateMs: () => between(0, oneIn(10) ? 300 : 20),
    ...musicOptions,
  });
  const { player, clock, drillMs, drawnCount, now } = staged;
  player.setSpeed(speed);
  player.play();
  const pressedMs = clock.now();
  clock.run(3000);

  let worstMs = 0;
  while (drillMs() < TEN_MINUTES_MS) {
    if (oneIn(1000)) {
      clock.stall(between(0, 3000));
    }
    clock.run(oneIn(20) ? 120 : 17);
    const driftMs = drillMs() - truthMs(staged, clock.now() - pressedMs);
    worstMs = Math.max(worstMs, Math.abs(driftMs));
  }
  clock.run(3000);
  expect(Math.abs(drawnCount() - player.songCountOf(now()))).toBeLessThan(1.25);
  return worstMs;
}

describe.each(SPEEDS)('ten minutes at %d× drift under 50 ms', speed => {
  it.each([1.001, 0.999])('from music whose clock runs at %d', rate => {
    const heardMs = ({ music }) => music.positionMs();
    expect(
      worstDriftMs(speed, {}, { rate, seekMs: 700 }, heardMs),
    ).toBeLessThan(50);
  });

  it('on the silent clock', () => {
    const dueMs = (_, playedMs) => playedMs * speed - 60_000 / 76;
    expect(worstDriftMs(speed, { silent: true }, {}, dueMs)).toBeLessThan(50);
  });
});

it('reports that pile up behind a busy app never pull the drill back', () => {
  const { player, clock, music, drillMs } = playing();
  clock.run(2000);
  const driftsMs = new Set();
  player.state.subscribe(() => driftsMs.add(drillMs() - music.positionMs()));
  clock.stall(3200);
  clock.run(4000);
  expect([...driftsMs]).toEqual([0]);
});

describe.each([
  ['with music', false],
  ['in silence', true],
])('%s', (_, silent) => {
  function landingsAfterPlay(song) {
    const { player, clock, now } = playing({ songs: [song] });
    const pressedMs = clock.now();
    const landingsMs = [0];
    player.state.subscribe(
      () => (landingsMs[player.songCountOf(now())] ??= clock.now() - pressedMs),
    );
    clock.run(10_000);
    return landingsMs;
  }

  it("counts follow at their set's tempo", () => {
    const song = songOf([0, [2, 120], [3, 60], [2, 200]], { silent });
    expect(landingsAfterPlay(song)).toEqual([
      0, 500, 1000, 1500, 2500, 3500, 4500, 4800,
    ]);
  });

  it("counts land on a sync file's entries, even two that share one", () => {
    const song = songOf([0, 5], { silent, startMs: 3000 });
    song.sets[1].landingsMs = [3000, 3410, 5200, 5200, 5633];
    expect(landingsAfterPlay(song)).toEqual([0, 500, 910, 2700, 2701, 3133]);
  });

  it('a change of speed takes effect from that moment, with no jump', () => {
    const { player, music, after, drillMs } = playing({
      songs: [songOf(EIGHTS, { silent })],
    });
    after(2600);
    player.setSpeed(0.5);
    expect(drillMs()).toBe(2100);
    expect([after(1800), drillMs()]).toEqual([[1, 7], 3000]);
    expect(music.positionMs()).toBe(silent ? 0 : 3000);
  });
});

it('a late report from before a change of speed pulls nothing back', () => {
  let lateMs = 0;
  const { player, music, after, drillMs } = playing({ lateMs: () => lateMs });
  after(2400);
  lateMs = 200;
  after(200);
  player.setSpeed(0.75);
  after(120);
  expect(drillMs()).toBeCloseTo(music.positionMs());
});
