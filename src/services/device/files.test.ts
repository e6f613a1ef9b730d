import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './files';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    static pickFileAsync = async () => ({ result: new Entry({ uri: 'picked' }, 'backup.json') });
    create() {}
    async write(text) {
      mockFiles.set(this.uri, text);
    }
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'cache' } } };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  mockFiles.clear();
});

it('shares the written file as JSON', async () => {
  await deviceFiles.shareJsonFile('backup.json', '{}');
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('deletes the file when the iOS share sheet closes', async () => {
  await deviceFiles.shareJsonFile('backup.json', '{}');
  expect(mockFiles.size).toBe(0);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no share sheet'));
  await expect(deviceFiles.shareJsonFile('backup.json', '{}')).rejects.toThrow();
  expect(mockFiles.size).toBe(0);
});

it('gives the receiving Android app 10 minutes to read the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceFiles.shareJsonFile('backup.json', '{}');
  expect(mockFiles.size).toBe(1);
  jest.advanceTimersByTime(600_000);
  expect(mockFiles.size).toBe(0);
});

it.each([
  ['ios', false],
  ['android', true],
])('after release on %s, the picked file exists: %s', async (platform, exists) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockFiles.set('picked/backup.json', '{}');
  (await deviceFiles.pickFile()).release();
  expect(mockFiles.has('picked/backup.json')).toBe(exists);
});
