/** The app's entry point in a browser, where it is handed stand-ins for what only a phone has. */
import { AppRegistry } from 'react-native';

import type { Device } from '@/services/device/device';
import { createMusicPlayer } from '@/services/device/music';
import { records } from '@/services/device/records';
import { showBanner } from '@/utils/banner';

import App from '../../App';

import { browserFiles } from './files';
import { browserPickers } from './pickers';
import { browserTokens } from './tokens';

const device: Device = {
  tokens: browserTokens,
  records,
  files: browserFiles,
  pickers: browserPickers,
  music: createMusicPlayer(),
  setKeepAwake: awake => document.body.toggleAttribute('data-awake', awake),
  openSettings: () =>
    showBanner("On a phone, this opens Stepoff's system settings."),
};

AppRegistry.registerComponent('Stepoff', () => () => (
  <App device={device} apiUrl={`${window.location.origin}/api`} />
));
AppRegistry.runApplication('Stepoff', {
  rootTag: document.getElementById('root'),
});
