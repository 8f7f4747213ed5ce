// The native half of AsyncStorage. Like the real one it answers later, and in order.
import { Platform } from 'react-native';

// Android stores a larger entry, but its database cursor cannot read it back.
const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;

export const storage = { entries: new Map(), isFull: false };

function answer(callback, work) {
  Promise.resolve()
    .then(work)
    .then(
      (result) => callback(null, result),
      ({ message }) => callback({ message }),
    );
}

function read(key) {
  const value = storage.entries.get(key) ?? null;
  if (Platform.OS === 'android' && new TextEncoder().encode(value ?? '').length > ANDROID_ENTRY_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return [key, value];
}

function write([key, value]) {
  if (storage.isFull) throw new Error('database or disk is full');
  storage.entries.set(key, value);
}

export default {
  multiGet: (keys, callback) => answer(callback, () => keys.map(read)),
  multiSet: (pairs, callback) => answer(callback, () => pairs.forEach(write)),
  multiRemove: (keys, callback) => answer(callback, () => keys.forEach((key) => storage.entries.delete(key))),
  getAllKeys: (callback) => answer(callback, () => [...storage.entries.keys()]),
  clear: (callback) => answer(callback, () => storage.entries.clear()),
};
