import 'react-native-get-random-values';
// Installs TextDecoder, URL and structuredClone now, not when the first photo is drawn.
import 'expo';

import { STEPOFF_API_URL } from '@env';
import { AppRegistry } from 'react-native';

import { phoneDevice } from '@/services/device/phoneDevice';

import App from './App';
import { name } from './app.json';

function PhoneApp() {
  return <App device={phoneDevice} apiUrl={STEPOFF_API_URL} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
