// These two need their native halves in order to load.
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
