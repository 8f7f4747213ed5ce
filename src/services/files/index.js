import { Directory, File, Paths } from 'expo-file-system';

// Folders of files that are written once and never changed. index.web.js is the browser's twin.
// `urgent` calls finish within the current JavaScript task, for when the app is about to be suspended.

const NEARLY_FULL_BYTES = 5 * 1024 * 1024;

const root = () => new Directory(Paths.document, 'artworks');
const folderAt = (folder) => new Directory(root(), folder);
const fileAt = (folder, name) => new File(folderAt(folder), name);
const entriesOf = (directory) => (directory.exists ? directory.list() : []);

function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const listFolders = async () =>
  entriesOf(root())
    .filter((entry) => entry instanceof Directory)
    .map((entry) => entry.name);

export const listFiles = async (folder) => entriesOf(folderAt(folder)).map((entry) => entry.name);

export async function readText(folder, name, { urgent } = {}) {
  const file = fileAt(folder, name);
  if (!file.exists) return null;
  try {
    return urgent ? file.textSync() : await file.text();
  } catch {
    // iOS refuses bytes that are not UTF-8. A file that really cannot be read throws again here.
    return new TextDecoder().decode(file.bytesSync());
  }
}

export async function writeWhole(file, data, { urgent } = {}) {
  if (urgent) file.writeSync(data);
  else await file.write(data);
  // On a full disk Android writes as many bytes as fit and reports no error.
  if (typeof data !== 'string' && file.size < data.length) throw new Error('The file was cut short.');
}

// The file appears whole or not at all.
export async function createFile(folder, name, data, options) {
  folderAt(folder).create({ intermediates: true, idempotent: true });
  const partName = `${name}.part`;
  try {
    const part = fileAt(folder, partName);
    await writeWhole(part, data, options);
    part.rename(name);
  } catch (error) {
    removeIfPresent(fileAt(folder, partName));
    throw error;
  }
}

export async function removeFiles(folder, names) {
  for (const name of names) removeIfPresent(fileAt(folder, name));
}

export const removeFolder = async (folder) => removeIfPresent(folderAt(folder));

export const imageUri = async (folder, name) => fileAt(folder, name).uri;

// The system words its errors in the user's language, so ask the disk instead.
export const isOutOfSpace = () => Paths.availableDiskSpace < NEARLY_FULL_BYTES;
