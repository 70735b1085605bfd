import { NativeModules } from 'react-native';

import { disk, nativeError, resetDisk } from './support/nativeDisk';

const keychain = new Map();
NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: async (options, username, password) =>
    keychain.set(options.service, { ...options, username, password }),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => keychain.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }) =>
    keychain.delete(service),
};

const { tokens } = require('@/services/device/tokens');

const SESSION = { token: 'short-lived', refreshToken: 'long-lived' };

beforeEach(async () => {
  resetDisk('ios');
  await tokens.write(SESSION);
});

test('a session is kept in the keystore alone, for this device alone', async () => {
  expect(await tokens.read()).toEqual(SESSION);
  expect([...keychain.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
  expect(disk.files.size).toBe(0);
});

test('signing out removes it', async () => {
  await tokens.clear();
  expect(keychain.size).toBe(0);
  expect(await tokens.read()).toBeNull();
});

test('a reinstalled app drops the session that the Keychain kept', async () => {
  resetDisk('ios');
  expect(await tokens.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('an entry that cannot be decrypted reads as signed out', async () => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    nativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore'),
  );
  expect(await tokens.read()).toBeNull();
});

test('an entry of another shape reads as signed out', async () => {
  await tokens.write({ token: 7 });
  expect(await tokens.read()).toBeNull();
});
