import { act, render } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import {
  emitSystemEvent,
  engine,
  resetEngine,
  SONG_PATH,
  SONG_SECONDS,
} from './support/nativeAudio';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => null,
}));

const { createMusicPlayer } = require('@/services/device/music');

let player;
let music;
let events;

async function open(path = SONG_PATH) {
  events = {
    onReady: jest.fn(),
    onPosition: jest.fn(),
    onEnded: jest.fn(),
    onInterrupted: jest.fn(),
    onError: jest.fn(),
  };
  await act(async () => {
    music = player.open(`file://${path}`, events);
  });
}

const play = () => act(async () => music.play());
const scrub = () =>
  act(() => {
    for (let second = 1; second <= 40; second++) {
      music.seek(second * 1000);
    }
  });

beforeEach(async () => {
  jest.useFakeTimers();
  resetEngine();
  player = createMusicPlayer();
  render(<player.Output />);
  await open();
});
afterEach(() => act(() => music.close()));

test('opens paused, tells its length and ignores the silent switch', () => {
  expect(events.onReady.mock.calls).toEqual([[SONG_SECONDS * 1000]]);
  expect(engine.decoder.isSounding()).toBe(false);
  expect(engine.category).toBe('playback');
});

test('a damaged file is an error, though the library loads it', async () => {
  act(() => music.close());
  await open('/app/Documents/stepoff/damaged.mp3');
  expect(events.onError).toHaveBeenCalledTimes(1);
  expect(events.onReady).not.toHaveBeenCalled();
});

test('reports positions, and takes the sound from other apps only while playing', async () => {
  expect(engine.focused).toBe(false);
  await play();
  act(() => engine.decoder.reach(0.25));
  expect(events.onPosition.mock.calls).toEqual([[250]]);
  expect(engine.focused).toBe(true);

  act(() => music.pause());
  expect(engine.decoder.isSounding()).toBe(false);
  expect(engine.focused).toBe(false);
});

test('still sounds after paging through many sets before the first play', async () => {
  for (let set = 1; set <= 30; set++) {
    act(() => {
      music.seek(set * 1000);
      jest.advanceTimersByTime(1000);
    });
  }
  await play();
  expect(engine.decoder.isSounding()).toBe(true);
  expect(engine.decoder.seeks).toEqual([30]);
});

test('thins out the seeks of a scrub, and hides positions until the last is sent', async () => {
  await play();
  scrub();
  act(() => engine.decoder.reach(1.25));
  act(() => jest.advanceTimersByTime(1000));
  expect(engine.decoder.seeks).toEqual([1, 40]);
  expect(events.onPosition).not.toHaveBeenCalled();
});

test('loops from inside onEnded, at the same speed and pitch', async () => {
  events.onEnded.mockImplementation(() => {
    music.seek(8000);
    music.play();
  });
  music.setSpeed(0.5);
  await play();
  await act(async () => engine.decoder.end());

  expect(engine.decoder).toMatchObject({
    seeks: [8],
    playbackRate: 0.5,
    preservesPitch: true,
  });
  expect(engine.decoder.isSounding()).toBe(true);
  act(() => engine.decoder.reach(8.25));
  expect(events.onPosition).toHaveBeenLastCalledWith(8250);
  expect(events.onReady).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a phone call',
    () => {
      engine.running = false;
      emitSystemEvent('interruption', { type: 'began', shouldResume: false });
    },
  ],
  [
    'unplugging on iOS',
    () => emitSystemEvent('routeChange', { reason: 'OldDeviceUnavailable' }),
  ],
  [
    'unplugging on Android',
    () => DeviceEventEmitter.emit('audioBecomingNoisy'),
  ],
  [
    'leaving the app',
    () => AppState.addEventListener.mock.lastCall[1]('background'),
  ],
])(
  '%s pauses the music, which can be played again',
  async (_name, interrupt) => {
    await play();
    act(() => void interrupt());
    expect(events.onInterrupted).toHaveBeenCalledTimes(1);
    expect(engine.decoder.isSounding()).toBe(false);

    await play();
    expect(engine.decoder.isSounding()).toBe(true);
  },
);

test('connecting a speaker does not pause the music', async () => {
  await play();
  emitSystemEvent('routeChange', { reason: 'NewDeviceAvailable' });
  expect(engine.decoder.isSounding()).toBe(true);
});

test('play during a call is reported as an interruption', async () => {
  engine.onCall = true;
  await play();
  expect(events.onInterrupted).toHaveBeenCalledTimes(1);
});

test('closing stops the engine and the events', async () => {
  await play();
  act(() => {
    music.close();
    engine.decoder.reach(1);
    emitSystemEvent('interruption', { type: 'began', shouldResume: false });
  });
  expect(engine).toMatchObject({ running: false, focused: false });
  expect(events.onPosition).not.toHaveBeenCalled();
  expect(events.onInterrupted).not.toHaveBeenCalled();
});
