import { createStore, delMany, get, keys, promisifyRequest } from 'idb-keyval';

// The browser's twin of index.js: one IndexedDB entry a file, keyed [folder, name].

const store = createStore('shared-drawing', 'artworks');
const objectUrls = new Map();

export const listFolders = async () => [...new Set((await keys(store)).map(([folder]) => folder))];

export async function listFiles(folder) {
  // An array sorts after every string, so this range spans all names.
  const range = IDBKeyRange.bound([folder], [folder, []]);
  const found = await store('readonly', (entries) => promisifyRequest(entries.getAllKeys(range)));
  return found.map(([, name]) => name);
}

export const readText = async (folder, name) => (await get([folder, name], store)) ?? null;

// `add` refuses a name that is taken, which settles a race between two tabs.
export const createFile = (folder, name, data) =>
  store('readwrite', (entries) => {
    entries.add(data, [folder, name]);
    return promisifyRequest(entries.transaction);
  });

export async function removeFiles(folder, names) {
  await delMany(
    names.map((name) => [folder, name]),
    store,
  );
  for (const path of names.map((name) => `${folder}/${name}`)) {
    if (objectUrls.has(path)) URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  }
}

export const removeFolder = async (folder) => removeFiles(folder, await listFiles(folder));

export async function imageUri(folder, name) {
  const path = `${folder}/${name}`;
  if (!objectUrls.has(path)) {
    const bytes = await get([folder, name], store);
    if (!bytes) return null;
    objectUrls.set(path, URL.createObjectURL(new Blob([bytes], { type: 'image/png' })));
  }
  return objectUrls.get(path);
}

export const isOutOfSpace = (error) => error?.name === 'QuotaExceededError';
