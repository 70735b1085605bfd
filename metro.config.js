const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const isPhone = ({ platform }) => platform === 'android' || platform === 'ios';

const envFile = path.join(__dirname, '.env');
const { STEPOFF_API_URL: apiUrl = '' } = {
  ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))),
  ...process.env,
};
// Babel prefers this to any file, so the address that is checked is the one that is inlined.
process.env.STEPOFF_API_URL = apiUrl;

function checkApiUrl({ dev }) {
  const schemes = dev ? ['http://', 'https://'] : ['https://'];
  if (!URL.canParse(apiUrl) || !schemes.some(s => apiUrl.startsWith(s))) {
    throw new Error(
      `Set STEPOFF_API_URL to the server's ${schemes.join(' or ')} address. It is "${apiUrl}".`,
    );
  }
}

module.exports = mergeConfig(defaults, {
  // Metro would otherwise reuse an index.js that holds an earlier address.
  cacheVersion: apiUrl,
  serializer: {
    getPolyfills: options => [
      ...defaults.serializer.getPolyfills(options),
      // Expo's fetch needs a global ReadableStream.
      ...(isPhone(options) ? [require.resolve('expo/virtual/streams.js')] : []),
    ],
  },
  transformer: {
    getTransformOptions(entryFiles, options, ...rest) {
      if (isPhone(options)) {
        checkApiUrl(options);
      }
      return defaults.transformer.getTransformOptions(
        entryFiles,
        options,
        ...rest,
      );
    },
  },
});
