import { range } from '@core/lists';

import { EIGHTS, playing, songOf, stage } from '../support/stage';

const dot = (setIndex, songIndex = 0) => ({ songIndex, setIndex, count: 8 });
const twoSongs = [songOf(EIGHTS), songOf(EIGHTS, { file: 'Ballad' })];

describe('stopping', () => {
  it.each([
    ['Pause', ({ player }) => player.pause()],
    ['a phone call', ({ music }) => music.interrupt()],
  ])(
    'for %s keeps the count and runs no timer, and Play goes on',
    (_, stop) => {
      const staged = playing();
      const { player, clock, music, after } = staged;
      after(1700);
      stop(staged);
      expect(after(60_000)).toEqual([1, 3]);
      expect([music.isPlaying(), clock.waiting()]).toEqual([false, 0]);
      player.play();
      expect(after(500)).toEqual([1, 4]);
      expect(music.entries).toEqual([0, 1500]);
    },
  );

  it('on a dot goes on into the next set', () => {
    const { player, after } = playing();
    expect(after(4100)).toEqual([1, 8]);
    player.pause();
    player.play();
    expect(after(500)).toEqual([2, 1]);
  });

  it('keeps the count that the field shows, though timers are late', () => {
    const { player, clock, after } = playing();
    after(1100);
    clock.stall(5000);
    after(1500);
    player.pause();
    expect(after(0)).toEqual([1, 5]);
  });

  it('for good lets go of the music and of every timer', () => {
    const { player, clock, music, after } = playing();
    after(1700);
    player.release();
    expect([music.isOpen(), clock.waiting()]).toEqual([false, 0]);
  });
});

describe('seeking', () => {
  it('while playing steps off into that set, and ignores reports from before', () => {
    let lateMs = 0;
    const { player, music, after } = playing({
      setIndex: 4,
      lateMs: () => lateMs,
    });
    after(1400);
    lateMs = 700;
    after(200);
    lateMs = 0;
    player.seek(dot(2));
    expect([after(0), music.isPlaying()]).toEqual([[2, 0], false]);
    expect(after(1000)).toEqual([2, 2]);
    expect(music.entries).toEqual([12_000, 4000]);
  });

  it("to another song plays that song's music, and ends the loop", () => {
    const { player, music, after, now } = playing({ songs: twoSongs });
    player.setLoop({ firstSet: 1, lastSet: 2 });
    player.seek(dot(2, 1));
    expect(after(1000)).toEqual([2, 2]);
    expect(music.opened).toEqual(['file:///Opener.mp3', 'file:///Ballad.mp3']);
    expect(now()).toMatchObject({ songIndex: 1, loop: null });
  });

  it('through pages moves the music only once they rest', () => {
    const { player, music, after } = stage();
    for (const setIndex of [2, 3, 4]) {
      player.seek(dot(setIndex));
      after(100);
    }
    after(100);
    expect([music.seeks, music.entries]).toEqual([[0, 12_000], []]);
  });
});

describe('scrubbing while playing', () => {
  it('is silent under the finger, and plays on from where it lifts', () => {
    const { player, music, after, now } = playing();
    after(1000);
    for (const songCount of range(3, 19)) {
      player.scrub(songCount + 0.2, false);
      after(200);
    }
    expect(now()).toMatchObject({ setIndex: 3, count: 3, scrubbing: true });
    expect([music.isPlaying(), music.seeks]).toEqual([false, [0]]);
    player.scrub(23.8, true);
    expect(after(500)).toEqual([4, 1]);
    expect(music.entries).toEqual([0, 12_000]);
  });

  it.each([32, 40])('to count %d of 32 stays at the end', songCount => {
    const { player, after, isPlaying } = playing();
    player.scrub(songCount, true);
    expect([after(1000), isPlaying()]).toEqual([[4, 8], false]);
  });

  it('starts nothing if the app goes to the background before the finger lifts', () => {
    const { player, after, isPlaying } = playing();
    player.scrub(10, false);
    player.pause();
    player.scrub(10, true);
    expect([after(1000), isPlaying()]).toEqual([[2, 2], false]);
  });
});

describe('a loop', () => {
  it('repeats its sets, each time from a preparatory beat', () => {
    const { player, music, after } = playing();
    player.setLoop({ firstSet: 2, lastSet: 3 });
    expect(after(8499)).toEqual([3, 8]);
    expect([after(1), music.isPlaying()]).toEqual([[2, 0], false]);
    expect(after(9000)).toEqual([2, 1]);
    expect(music.entries).toEqual([4000, 4000, 4000]);
    player.setLoop(null);
    expect(after(8000)).toEqual([4, 1]);
  });

  it.each([
    ['seeking', player => player.seek({ ...dot(4), count: 2 })],
    ['scrubbing', player => player.scrub(26, true)],
  ])('ends on %s out of it while playing', (_, leave) => {
    const { player, after, now } = playing();
    player.setLoop({ firstSet: 1, lastSet: 2 });
    leave(player);
    expect([after(500), now().loop]).toEqual([[4, 3], null]);
  });

  it("starts over after a pause on the song's last dot", () => {
    const { player, after } = playing();
    player.setLoop({ firstSet: 3, lastSet: 4 });
    expect(after(8100)).toEqual([4, 8]);
    player.pause();
    player.play();
    expect(after(500)).toEqual([3, 1]);
  });

  it('on the opening set alone takes in the first move', () => {
    const { player, music, after } = stage({ setIndex: 0 });
    player.setLoop({ firstSet: 0, lastSet: 0 });
    player.play();
    expect(after(5500)).toEqual([1, 2]);
    expect(music.entries).toEqual([0, 0]);
  });
});
