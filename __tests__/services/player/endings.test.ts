import { EIGHTS, playing, songOf } from '../support/stage';

describe('the end of a song', () => {
  it("stops longer music after the last count's beat, and starts no other song", () => {
    const songs = [songOf(EIGHTS), songOf(EIGHTS, { file: 'Ballad' })];
    const { music, after, now, isPlaying } = playing({ songs, setIndex: 4 });
    expect([after(4499), isPlaying()]).toEqual([[4, 8], true]);
    expect(music.positionMs()).toBe(15_999);
    after(1);
    expect(now()).toMatchObject({
      songIndex: 0,
      setIndex: 4,
      count: 8,
      motion: null,
    });
    expect(music.isPlaying()).toBe(false);
  });

  it('runs on into the next part with no gap in the music or the marching', () => {
    const songs = [songOf([0, 8]), songOf([8, 8], { startMs: 4000 })];
    const { music, after, now, drawnCount } = playing({ songs });
    after(4250);
    expect([now().songIndex, drawnCount()]).toEqual([1, 0.5]);
    expect(after(4250)).toEqual([1, 1]);
    expect([music.entries, music.positionMs()]).toEqual([[0], 8000]);
  });

  it('does not run on out of a loop', () => {
    const songs = [songOf([0, 8]), songOf([8], { startMs: 4000 })];
    const { player, after, now } = playing({ songs });
    player.setLoop({ firstSet: 1, lastSet: 1 });
    expect([after(5000), now().songIndex]).toEqual([[1, 1], 0]);
  });
});

describe('music that is shorter than the drill', () => {
  it.each([
    ['ends along the way', 1, 16_000],
    ['has ended before the set', 3, 8000],
  ])(
    'and %s leaves the drill on time, with no warning',
    (_, setIndex, lastLandingMs) => {
      const { after, now } = playing({ setIndex, durationMs: 5100 });
      expect(after(lastLandingMs - 1)).toEqual([4, 7]);
      expect(after(1)).toEqual([4, 8]);
      expect(now().musicFailed).toBe(false);
    },
  );
});

describe('audio that will not play says so, and the drill runs', () => {
  it('if the file is damaged', () => {
    const songs = [
      songOf(EIGHTS),
      songOf(EIGHTS, { file: 'Ballad', silent: true }),
    ];
    const { player, after, now } = playing({ songs, damaged: true });
    expect([after(4500), now().musicFailed]).toEqual([[2, 1], true]);
    player.seek({ songIndex: 1, setIndex: 1, count: 8 });
    expect(now().musicFailed).toBe(false);
  });

  it('if it breaks down in the middle', () => {
    const { music, after, now } = playing();
    after(2000);
    music.breakDown();
    expect([after(2500), now().musicFailed]).toEqual([[2, 1], true]);
  });

  it('if it has not started in five seconds, until a later try is heard', () => {
    const { player, music, after, now } = playing({ loadMs: 8000 });
    expect([after(5499), now().musicFailed]).toEqual([[1, 1], false]);
    expect([after(2501), now().musicFailed]).toEqual([[1, 6], true]);
    expect(music.entries).toEqual([]);
    player.pause();
    player.play();
    expect([after(1000), now().musicFailed]).toEqual([[1, 8], false]);
  });
});
