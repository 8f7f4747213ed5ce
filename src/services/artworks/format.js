import { NewerFormatError } from './errors';

// The names and shapes of what is stored; docs/storage.md describes them.

export const FORMAT = 1;

export const isArtworkId = (id) => typeof id === 'string' && /^[\w-]{1,100}$/.test(id);

// Every name starts with the number of the save that wrote it.
export const numberOf = (name) => Number.parseInt(name, 10);
export const saveName = (number) => `${number}.save.json`;
export const damageMarkName = (number) => `${number}.damaged`;
export const isSaveName = (name) => name === saveName(numberOf(name));

// The random part keeps two tabs, or a retry after a kill, from choosing the same name.
export const partName = (number, ending) => `${number}.${Math.random().toString(36).slice(2, 10)}.${ending}`;

export const filesOf = (save) => [
  saveName(save.number),
  save.record.thumbnailFile,
  ...[...save.strokes, ...save.unsent].map((chunk) => chunk.file),
];

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const isRecord = (record) =>
  ['id', 'title', 'kind', 'createdAt', 'updatedAt'].every((field) => typeof record?.[field] === 'string');

const isChunkList = (chunks) =>
  Array.isArray(chunks) && chunks.every((chunk) => typeof chunk?.file === 'string' && chunk.count > 0);

export const encodeSave = ({ record, state, strokes, unsent }) =>
  JSON.stringify({ format: FORMAT, record, state, strokes, unsent });

// Gives null for a damaged file.
export function decodeSave(number, text) {
  const save = parseOrNull(text);
  if (save?.format > FORMAT) throw new NewerFormatError();
  const isWhole =
    save?.format === FORMAT &&
    isRecord(save.record) &&
    Number.isInteger(save.state?.lastSeq) &&
    isChunkList(save.strokes) &&
    isChunkList(save.unsent);
  return isWhole ? { ...save, number } : null;
}
