import { createFile, listFiles, readText, removeFiles, removeFolder } from '../files';
import { readChunks } from './chunks';
import { DamagedArtworkError } from './errors';
import {
  damageMarkName,
  decodeSave,
  encodeSave,
  filesOf,
  isArtworkId,
  isSaveName,
  numberOf,
  partName,
  saveName,
} from './format';

// One artwork's folder holds numbered saves. A save exists once its save file does, which is written last.

const saveNumbersIn = (names) =>
  names
    .filter(isSaveName)
    .map(numberOf)
    .sort((a, b) => b - a);

// `saves` are those not known to be damaged, newest first. `record` also comes from a damaged one.
async function openFolder(id, options) {
  const names = isArtworkId(id) ? await listFiles(id) : [];
  const numbers = saveNumbersIn(names);
  const readable = [];
  for (const number of numbers) {
    const save = decodeSave(number, await readText(id, saveName(number), options));
    if (save) readable.push(save);
  }
  const saves = readable.filter((save) => !names.includes(damageMarkName(save.number)));
  return {
    id,
    names,
    saves,
    lastNumber: numbers[0] ?? 0,
    damagedNumbers: numbers.filter((number) => !saves.some((save) => save.number === number)),
    record: (saves[0] ?? readable[0])?.record ?? null,
  };
}

const isOvertaken = async ({ id, lastNumber }) => (saveNumbersIn(await listFiles(id))[0] ?? 0) !== lastNumber;

// Runs `work` on the folder, and again if it failed because another browser tab saved meanwhile.
export async function withFolder(id, work, options) {
  const folder = await openFolder(id, options);
  try {
    return await work(folder);
  } catch (error) {
    if (isArtworkId(id) && (await isOvertaken(folder))) return withFolder(id, work, options);
    throw error;
  }
}

// The newest save that is whole. A damaged one is marked, so that no later save builds on it.
export async function readNewestWhole(folder) {
  for (const save of folder.saves) {
    const strokes = await readChunks(folder.id, save.strokes);
    const unsent = strokes && (await readChunks(folder.id, save.unsent));
    if (unsent) return { save, content: { ...save.state, strokes, unsent } };
    if (await isOvertaken(folder)) break;
    await createFile(folder.id, damageMarkName(save.number), '');
  }
  throw new DamagedArtworkError();
}

// `build(writePart)` writes the new parts and describes the save. A failure leaves the folder as it was.
export async function addSave(folder, build, options) {
  const number = folder.lastNumber + 1;
  const written = [];
  async function writePart(ending, data) {
    const name = partName(number, ending);
    await createFile(folder.id, name, data, options);
    written.push(name);
    return name;
  }
  try {
    const save = { ...(await build(writePart)), number };
    await createFile(folder.id, saveName(number), encodeSave(save), options);
    return save;
  } catch (error) {
    await removeFiles(folder.id, written);
    throw error;
  }
}

// Keeps the new save, the one before it, and everything up to a damaged one, which may yet be repaired.
export function sweep(folder, newSave) {
  const lastDamaged = Math.max(0, ...folder.damagedNumbers);
  const needed = new Set([newSave, ...folder.saves.slice(0, 1)].flatMap(filesOf));
  const isSpare = (name) => numberOf(name) > lastDamaged && numberOf(name) <= newSave.number;
  const spare = folder.names.filter((name) => isSpare(name) && !needed.has(name));
  // Save files go first, so that a kill never leaves one without its parts.
  return removeFiles(folder.id, [...spare.filter(isSaveName), ...spare.filter((name) => !isSaveName(name))]);
}

export async function eraseFolder(id) {
  const oldestFirst = saveNumbersIn(await listFiles(id)).reverse();
  await removeFiles(id, oldestFirst.map(saveName));
  await removeFolder(id);
}
