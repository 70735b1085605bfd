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
};
