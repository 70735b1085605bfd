import { AppState, DeviceEventEmitter } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

/** Sent by `MainActivity.kt`: the audio library reports a lost route only on iOS. */
const ANDROID_HEADPHONES_UNPLUGGED = 'audioBecomingNoisy';

/** Takes the sound from other apps until the returned function is called. */
export function holdAudioFocus(onLost: () => void): () => void {
  AudioManager.observeAudioInterruptions(true);
  const subscriptions: ({ remove: () => void } | undefined)[] = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        onLost();
      }
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        onLost();
      }
    }),
    DeviceEventEmitter.addListener(ANDROID_HEADPHONES_UNPLUGGED, onLost),
    // The app does not ask to play in the background.
    AppState.addEventListener('change', state => {
      if (state === 'background') {
        onLost();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(subscription => subscription?.remove());
    AudioManager.observeAudioInterruptions(false);
  };
}
