/** The native half of react-native-audio-api, with the habits of its C++. */
import { NativeModules } from 'react-native';

const SEEK_QUEUE_SIZE = 15;

export const SONG_PATH = '/app/Documents/stepoff/opener.mp3';
export const SONG_SECONDS = 180;

const idleEngine = () => ({
  running: false,
  onCall: false,
  focused: false,
  decoder: undefined,
});
export const engine = { ...idleEngine(), category: '' };
export const resetEngine = () => Object.assign(engine, idleEngine());

const listeners = new Map();
let lastListener = 0;

export function emitSystemEvent(name, event) {
  [...listeners.values()]
    .filter(listener => listener.name === name)
    .forEach(({ callback }) => callback(event));
}

function createFileSource({ source, playbackRate, preservesPitch }) {
  let started = false;
  let paused = true;
  let queuedSeeks = 0;

  engine.decoder = {
    duration: source === SONG_PATH ? SONG_SECONDS : 0,
    playbackRate,
    preservesPitch,
    seeks: [],
    connect() {},
    disconnect() {},
    start() {
      started = true;
      paused = false;
    },
    pause() {
      paused = true;
    },
    seekToTime(seconds) {
      queuedSeeks += started ? 0 : 1;
      this.seeks.push(seconds);
    },
    isSounding: () =>
      engine.running && !paused && queuedSeeks <= SEEK_QUEUE_SIZE,
    reach(value) {
      listeners.get(this.onPositionChanged)?.callback({ value });
    },
    end() {
      paused = true;
      listeners.get(this.onEnded)?.callback({});
    },
  };
  return engine.decoder;
}

NativeModules.AudioAPIModule = {
  getDevicePreferredSampleRate: () => 48_000,
  setAudioSessionOptions(category) {
    engine.category = category;
  },
  observeAudioInterruptions(_kind, enabled) {
    engine.focused = enabled;
  },
  install() {
    global.AudioEventEmitter = {
      addAudioEventListener(name, callback) {
        const id = String(++lastListener);
        listeners.set(id, { name, callback });
        return id;
      },
      removeAudioEventListener: (_name, id) => listeners.delete(id),
    };
    global.createAudioContext = () => ({
      destination: {},
      currentTime: 0,
      createFileSource,
      async resume() {
        if (engine.onCall) {
          throw new Error('Failed to resume audio context.');
        }
        engine.running = true;
      },
      async suspend() {
        engine.running = false;
      },
    });
  },
};
