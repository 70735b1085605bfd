/** axios over React Native's own XMLHttpRequest and FormData, down to the native call. */
import { NativeModules, DeviceEventEmitter } from 'react-native';

import './support/nativeDisk';

global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);

const axios = require('axios');

const { files } = require('@/services/device/files');

const REQUEST_ID = 1;

function answerWith(body) {
  const requests = [];
  NativeModules.Networking.sendRequest.mockImplementation(
    (request, onCreated) => {
      requests.push(request);
      onCreated(REQUEST_ID);
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [
        REQUEST_ID,
        200,
        {},
        request.url,
      ]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null]);
    },
  );
  return requests;
}

test('an upload names its files by address and leaves the boundary to the phone', async () => {
  const requests = answerWith('{}');
  const form = await files.formOf([
    { uri: 'file:///app/Caches/1/picked', name: 'Part 1.3da' },
  ]);
  await axios.post('https://stepoff.invalid/drill-files', form);

  const [{ headers, data }] = requests;
  expect(headers).not.toHaveProperty('content-type');
  expect(data.formData).toMatchObject([
    {
      uri: 'file:///app/Caches/1/picked',
      headers: {
        'content-disposition':
          'form-data; name="files"; filename="Part%201.3da"',
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});

test('a download arrives as bytes', async () => {
  answerWith('AP+ABw==');
  const { data } = await axios.get('https://stepoff.invalid/files/song.mp3', {
    responseType: 'arraybuffer',
  });
  expect([...new Uint8Array(data)]).toEqual([0, 255, 128, 7]);
});
