import { EIGHTS, playing, songOf, stage } from '../support/stage';

describe('Play on a set', () => {
  it('shows one preparatory beat, and starts the audio at startMs as count 1 lands', () => {
    const { music, after, drawnCount } = playing({ setIndex: 3 });
    expect(music.seeks).toEqual([8000]);
    expect(after(250)).toEqual([3, 0]);
    expect(drawnCount()).toBe(16.5);
    expect(after(249)).toEqual([3, 0]);
    expect(music.entries).toEqual([]);
    expect(after(1)).toEqual([3, 1]);
    expect(music.entries).toEqual([8000]);
    expect(after(500)).toEqual([3, 2]);
    expect(after(3500)).toEqual([4, 1]);
  });

  it('takes twice as long over that beat at half speed', () => {
    const { player, music, after } = stage();
    player.setSpeed(0.5);
    player.play();
    expect(after(999)).toEqual([1, 0]);
    expect(after(1001)).toEqual([1, 2]);
    expect(music.positionMs()).toBe(500);
  });

  it.each([
    ['a slow seek, which reports its target at once', { seekMs: 700 }],
    ['a file that is still loading', { loadMs: 2050 }],
  ])('waits on count 1 for %s', (_, options) => {
    const { music, after, drawnCount, drillMs } = playing({
      setIndex: 3,
      ...options,
    });
    after(1199);
    expect(drawnCount()).toBe(17);
    expect(after(501)).toEqual([3, 2]);
    expect([drillMs(), music.positionMs()]).toEqual([8500, 8500]);
  });
});

describe('the offset', () => {
  it.each([200, -200, 2000, -2000])(
    'of %d ms shifts every count once',
    offsetMs => {
      const { player, music, after, now } = playing({ setIndex: 2, offsetMs });
      const heardAtDots = new Map();
      player.state.subscribe(() => {
        const { setIndex, count } = now();
        if (count === 8 && !heardAtDots.has(setIndex)) {
          heardAtDots.set(setIndex, music.positionMs());
        }
      });
      after(20_000);
      expect(music.entries).toEqual([4000]);
      expect([...heardAtDots.values()]).toEqual(
        [7500, 11_500, 15_500].map(ms => ms + offsetMs),
      );
    },
  );

  it('shows nothing from before the step-off while the music leads', () => {
    const { music, after, drawnCount } = playing({
      setIndex: 2,
      offsetMs: 2000,
    });
    after(1000);
    expect([music.positionMs(), drawnCount()]).toEqual([5000, 8]);
  });

  it('delays no silent drill', () => {
    const songs = [songOf(EIGHTS, { silent: true })];
    expect(playing({ songs, offsetMs: 2000 }).after(500)).toEqual([1, 1]);
  });
});

it('a drill that starts before its music brings the music in on time', () => {
  const { music, after } = playing({
    songs: [songOf(EIGHTS, { startMs: -1750 })],
  });
  expect(after(2249)).toEqual([1, 4]);
  expect(music.entries).toEqual([]);
  expect(after(251)).toEqual([1, 5]);
  expect([music.entries, music.positionMs()]).toEqual([[0], 250]);
});

describe('zero counts', () => {
  it('in an opening set lead to the first move', () => {
    expect(playing({ setIndex: 0 }).after(500)).toEqual([1, 1]);
  });

  it('in sets along the way take no time', () => {
    const songs = [songOf([0, 4, 0, 0, 4, 0])];
    const { after, isPlaying } = playing({ songs });
    expect(after(2500)).toEqual([4, 1]);
    expect([after(2000), isPlaying()]).toEqual([[4, 4], false]);
    expect(playing({ songs, setIndex: 2 }).after(0)).toEqual([4, 0]);
  });

  it.each([
    ['a song', [0], 0],
    ['what is left of a song', [0, 4, 0], 2],
  ])('in %s leave nothing to play', (_, moves, setIndex) => {
    const { player, music, after, isPlaying } = stage({
      songs: [songOf(moves)],
      setIndex,
    });
    player.setLoop({ firstSet: setIndex, lastSet: setIndex });
    player.play();
    expect(isPlaying()).toBe(false);
    expect([after(5000), music.entries]).toEqual([[setIndex, 0], []]);
  });
});
