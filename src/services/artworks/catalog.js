import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT, isRecord, parseOrNull } from './format';

// A copy of each artwork's record, so that the gallery needs one read and no file.
// The files are the truth: an entry that is missing or damaged is made again from them.

const keyOf = (id) => `artwork:${id}`;

// One record or null for each id.
export async function readCatalog(ids) {
  if (ids.length === 0) return [];
  const texts = new Map(await AsyncStorage.multiGet(ids.map(keyOf)));
  return ids.map((id) => {
    const entry = parseOrNull(texts.get(keyOf(id)));
    return entry?.format === FORMAT && isRecord(entry.record) ? entry.record : null;
  });
}

export const addToCatalog = (record) =>
  AsyncStorage.setItem(keyOf(record.id), JSON.stringify({ format: FORMAT, record }));

export const removeFromCatalog = (id) => AsyncStorage.removeItem(keyOf(id));
