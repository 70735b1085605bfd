import { createRef, type RefObject } from 'react';
import type { AudioContext, AudioTagHandle } from 'react-native-audio-api';

import { holdAudioFocus } from './audioFocus';
import type { MusicEvents, OpenMusic } from './device';

/**
 * A phone's decoder queues 15 seeks and goes silent for good on one more. It
 * takes none from the queue before the first play, or while a slow seek is
 * under way. So seeks wait for that play, and are this far apart after it.
 */
const SEEK_GAP_MS = 200;

export type MusicTrack = {
  /** The `<Audio>` that plays this track. */
  audio: RefObject<AudioTagHandle | null>;
  /** What that `<Audio>` reports. */
  report: Omit<MusicEvents, 'onInterrupted'>;
  controls: OpenMusic;
};

export function createMusicTrack(
  context: AudioContext,
  events: MusicEvents,
): MusicTrack {
  const audio = createRef<AudioTagHandle>();
  let listener: MusicEvents | null = events;
  let speed = 1;
  let decoding = false;
  let heldSeekMs: number | null = null;
  let seekGap: ReturnType<typeof setTimeout> | undefined;
  let releaseFocus: (() => void) | null = null;

  function sendSeek() {
    if (heldSeekMs === null || !decoding) {
      return;
    }
    audio.current?.seekToTime(heldSeekMs / 1000);
    heldSeekMs = null;
    clearTimeout(seekGap);
    seekGap = setTimeout(() => {
      seekGap = undefined;
      sendSeek();
    }, SEEK_GAP_MS);
  }

  function pause() {
    audio.current?.pause();
    releaseFocus?.();
    releaseFocus = null;
  }

  function interrupt() {
    if (releaseFocus) {
      pause();
      listener?.onInterrupted();
    }
  }

  const controls: OpenMusic = {
    play() {
      releaseFocus ??= holdAudioFocus(interrupt);
      // iOS stops the engine at an interruption, and refuses to start it during a call.
      context.resume().catch(interrupt);
      decoding = true;
      sendSeek();
      audio.current?.setPlaybackRate(speed);
      audio.current?.play();
    },
    pause,
    seek(positionMs) {
      heldSeekMs = positionMs;
      if (seekGap === undefined) {
        sendSeek();
      }
    },
    setSpeed(next) {
      speed = next;
      audio.current?.setPlaybackRate(speed);
    },
    close() {
      listener = null;
      clearTimeout(seekGap);
      pause();
    },
  };

  const report: MusicTrack['report'] = {
    onReady: durationMs => listener?.onReady(durationMs),
    onPosition(positionMs) {
      if (heldSeekMs === null) {
        listener?.onPosition(positionMs);
      }
    },
    onEnded() {
      // The library has put a new decoder in place of the spent one, at normal speed.
      decoding = false;
      pause();
      listener?.onEnded();
    },
    onError() {
      pause();
      listener?.onError();
    },
  };

  return { audio, report, controls };
}
