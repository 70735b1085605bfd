const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  'expo',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/__tests__/{core,server,services,dev}/**/*.test.ts',
      ],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { caller: { name: 'jest', isServer: true } },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!uuid)'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/__tests__/{app,device}/**/*.test.{ts,tsx}'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/app/support/libraries.ts',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
      ],
    },
  ],
};
