import { strokeIdOf } from './strokeLog';

// The 1 is the stored format's version.
const accountPrefix = (userId) => `queue:1:${userId}:`;

const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

// Unsent changes on disk, one a key, because Android caps the size of an entry.
// `storage` is AsyncStorage or its like. Each change has an `order` that sorts it among the others.
export function createChangeQueue({ storage, userId, session }) {
  const prefix = `${accountPrefix(userId)}${session.id}:`;
  const keyOf = (change) => `${prefix}${change.order}:${strokeIdOf(change)}`;

  // One at a time, so that whatever a kill leaves behind is an unbroken run of changes.
  let lastWrite = Promise.resolve();
  function inTurn(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    async load() {
      const entries = await storage.multiGet(await keysUnder(storage, prefix));
      return entries.filter(([, json]) => json !== null).map(([, json]) => JSON.parse(json).change);
    },
    add: (change) => inTurn(() => storage.setItem(keyOf(change), JSON.stringify({ session, change }))),
    remove: (changes) => inTurn(() => storage.multiRemove(changes.map(keyOf))),
    settled: () => Promise.allSettled([lastWrite]),
  };
}

export async function sessionsWithQueuedChanges({ storage, userId }) {
  const keys = await keysUnder(storage, accountPrefix(userId));
  const oneKeyEach = new Map(keys.map((key) => [key.split(':')[3], key]));
  const entries = await storage.multiGet([...oneKeyEach.values()]);
  return entries.filter(([, json]) => json !== null).map(([, json]) => JSON.parse(json).session);
}
