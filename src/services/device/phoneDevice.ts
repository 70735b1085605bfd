import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';

import type { Device } from './device';
import { files } from './files';
import { createMusicPlayer } from './music';
import { pickFiles } from './pickFiles';
import { pickPhotos } from './pickPhotos';
import { records } from './records';
import { tokens } from './tokens';

export const phoneDevice: Device = {
  tokens,
  records,
  files,
  pickers: { pickFiles, pickPhotos },
  music: createMusicPlayer(),
  setKeepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
  openSettings: () => void Linking.openSettings(),
};
