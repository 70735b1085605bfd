const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@': './src',
          '@core': './core',
          '@server': './server',
          '@dev': './dev',
        },
      },
    ],
  ],
  overrides: [
    {
      // The plugin inlines every `process.env` value that it meets, so it sees one file.
      test: file => file === path.join(__dirname, 'index.js'),
      plugins: [
        ['module:react-native-dotenv', { allowlist: ['STEPOFF_API_URL'] }],
      ],
    },
  ],
};
