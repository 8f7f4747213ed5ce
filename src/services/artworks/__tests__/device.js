import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from '../../../../test-support/fakes/fileSystem';
import { sampleContent } from '../../../../test-support/sampleArtworks';
import { saveArtwork } from '..';

jest.mock('expo-file-system', () => require('../../../../test-support/fakes/fileSystem'));

// On the same device as the files, so that a kill stops it too.
jest.mock('@react-native-async-storage/async-storage', () => {
  const { disk: device } = require('../../../../test-support/fakes/fileSystem');
  const entries = new Map();
  return {
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: async (key, value) => device.step(() => entries.set(key, value)),
    removeItem: async (key) => device.step(() => entries.delete(key)),
    clear: async () => entries.clear(),
  };
});

export { disk, AsyncStorage };

export async function wipeDevice(options) {
  disk.reset(options);
  await AsyncStorage.clear();
}

export const folderOf = (id) => `/app/Documents/artworks/${id}`;

export const pathsIn = (id) => [...disk.files.keys()].filter((path) => path.startsWith(`${folderOf(id)}/`));

export const save = (id, strokeCount, more) =>
  saveArtwork({
    id,
    title: `Title of ${id}`,
    kind: 'solo',
    content: sampleContent(strokeCount),
    thumbnail: new Uint8Array(500).fill(strokeCount),
    ...more,
  });
