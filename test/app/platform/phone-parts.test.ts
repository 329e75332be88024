import NetInfo from '@react-native-community/netinfo';
import { shareAsync } from 'expo-sharing';
import { Appearance } from 'react-native';
import { phoneParts } from '@/platform/phone-parts';

const mockKeychain = new Map();
const mockDisk = new Map();

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key) => mockKeychain.get(key)?.secret ?? null,
  setItemAsync: async (key, secret, options) => mockKeychain.set(key, { secret, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-file-system', () => {
  function Entry(parent, name) {
    const uri = `${parent.uri}/${name}`;
    const within = [...mockDisk.keys()].filter((path) => path.startsWith(uri));
    return {
      uri,
      exists: within.length > 0,
      create: () => mockDisk.set(uri, ''),
      write: (text) => mockDisk.set(uri, text),
      delete: () => within.forEach((path) => mockDisk.delete(path)),
    };
  }
  return { Paths: { cache: { uri: 'file:///cache' } }, File: Entry, Directory: Entry };
});

const launch = () => phoneParts('https://machiakari.test');

test('tokens are kept apart in the keychain, and cannot move to another device', async () => {
  const { vault, revocations } = launch().member;
  await vault.write('current');
  await revocations.write('signed out');
  await vault.clear();
  expect([await vault.read(), await revocations.read()]).toEqual([null, 'signed out']);
  expect([...mockKeychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);
});

test('a network of unknown state counts as connected, and no outside server is asked about it', () => {
  const heard = jest.fn();
  launch().watchNetwork(heard);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) listener({ isConnected });
  expect(heard.mock.calls.flat()).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a file goes to the share sheet, and is off the phone after the next launch', async () => {
  mockDisk.set('file:///cache/other', 'kept');
  await launch().member.offerFile({ name: 'mine.json', type: 'application/json', text: '{}' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([mockDisk.get(uri), options]).toEqual(['{}', { mimeType: 'application/json' }]);

  launch();
  expect([...mockDisk.values()]).toEqual(['kept']);
});

test('what the system draws follows a chosen theme, and is handed back to the system', () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  ['dark', 'system'].forEach(launch().setNativeTheme);
  expect(setScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
});
