import {
  useCallback,
  useEffect,
  useReducer,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {
  Audio,
  AudioContext,
  AudioManager,
  useAudioTagContext,
} from 'react-native-audio-api';

import type { MusicPlayer } from './device';
import { createMusicTrack, type MusicTrack } from './musicTrack';

/** `<Audio>` tells the duration only to its children. */
function LoadReporter({ report }: Pick<MusicTrack, 'report'>) {
  const { ready, duration } = useAudioTagContext();

  useEffect(() => {
    if (ready && duration > 0) {
      report.onReady(duration * 1000);
    } else if (ready && duration === 0) {
      // On a phone, a missing or damaged file loads without an error.
      report.onError();
    }
  }, [ready, duration, report]);

  return null;
}

type TrackAudioProps = {
  uri: string;
  context: AudioContext;
  track: MusicTrack;
};

function TrackAudio({ uri, context, track }: TrackAudioProps) {
  const { audio, report } = track;
  const reportSeconds = useCallback(
    (seconds: number) => report.onPosition(seconds * 1000),
    [report],
  );

  // `<Audio>` can play again only once it has rendered its end.
  const [endings, countEnding] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (endings > 0) {
      report.onEnded();
    }
  }, [endings, report]);

  return (
    <Audio
      ref={audio}
      source={uri}
      context={context}
      preservesPitch
      onPositionChange={reportSeconds}
      onEnded={countEnding}
      onError={report.onError}
    >
      <LoadReporter report={report} />
    </Audio>
  );
}

function createContext(): AudioContext {
  // This category sounds with the silent switch on.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  return new AudioContext();
}

export function createMusicPlayer(): MusicPlayer {
  let sharedContext: AudioContext | undefined;
  let opened = 0;
  let element: ReactElement | null = null;
  const outputs = new Set<() => void>();

  function show(next: ReactElement | null) {
    element = next;
    outputs.forEach(redraw => redraw());
  }

  function subscribe(redraw: () => void) {
    outputs.add(redraw);
    return () => outputs.delete(redraw);
  }

  function Output() {
    return useSyncExternalStore(subscribe, () => element);
  }

  return {
    Output,
    open(uri, events) {
      const context = (sharedContext ??= createContext());
      const track = createMusicTrack(context, events);
      const own = (
        <TrackAudio key={++opened} uri={uri} context={context} track={track} />
      );
      show(own);

      return {
        ...track.controls,
        close() {
          track.controls.close();
          if (element === own) {
            show(null);
            void context.suspend();
          }
        },
      };
    },
  };
}
