import { Linking, NativeModules } from 'react-native';

import './support/nativeAudio';
import './support/nativeDisk';

let awake = false;
Object.assign(NativeModules, {
  RNDocumentPicker: {},
  RNKeychainManager: {},
  ReactNativeKCKeepAwake: {
    activate: () => (awake = true),
    deactivate: () => (awake = false),
  },
});

const { phoneDevice } = require('@/services/device/phoneDevice');

test('keeps the screen awake until told otherwise', () => {
  phoneDevice.setKeepAwake(true);
  expect(awake).toBe(true);
  phoneDevice.setKeepAwake(false);
  expect(awake).toBe(false);
});

test("opens the app's page in the system settings", () => {
  phoneDevice.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
