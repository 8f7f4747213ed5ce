import { readText } from '../files';
import { parseOrNull } from './format';

// A long list is stored in chunks, each small enough to write or parse well within a frame.

const POINTS_PER_CHUNK = 6000;
const POINTS_PER_HEADER = 12;
const REGION_NUMBERS_PER_POINT = 4;

// An item is a stroke, or an unsent change that may carry one.
function weightOf(item) {
  const { points = [], region } = item.stroke ?? item;
  const regionNumbers = (region ?? []).reduce((sum, outline) => sum + outline.length, 0);
  return POINTS_PER_HEADER + points.length + regionNumbers / REGION_NUMBERS_PER_POINT;
}

const labelOf = (item) => item && `${item.stroke?.id ?? item.id}@${item.seq ?? item.order}`;

// How many of the stored chunks the list still begins with.
export function countMatchingChunks(chunks, items) {
  let end = 0;
  const firstChanged = chunks.findIndex((chunk) => {
    const start = end;
    end += chunk.count;
    return labelOf(items[start]) !== chunk.first || labelOf(items[end - 1]) !== chunk.last;
  });
  return firstChanged === -1 ? chunks.length : firstChanged;
}

const countItems = (chunks) => chunks.reduce((sum, chunk) => sum + chunk.count, 0);

// Keeps the stored chunks that still hold, and hands the rest of the list to `write(text) -> file`.
export async function writeChunks(items, stored, write) {
  const chunks = stored.slice(0, countMatchingChunks(stored, items));
  if (chunks.length > 0 && !chunks.at(-1).sealed && countItems(chunks) < items.length) chunks.pop();

  let end = countItems(chunks);
  while (end < items.length) {
    const start = end;
    let weight = 0;
    while (end < items.length && weight < POINTS_PER_CHUNK) weight += weightOf(items[end++]);
    const text = JSON.stringify(items.slice(start, end));
    chunks.push({
      file: await write(text),
      length: text.length,
      count: end - start,
      first: labelOf(items[start]),
      last: labelOf(items[end - 1]),
      sealed: weight >= POINTS_PER_CHUNK,
    });
  }
  return chunks;
}

// Gives null if a chunk is missing or damaged. Each read returns to the event loop.
export async function readChunks(id, chunks) {
  const items = [];
  for (const chunk of chunks) {
    const text = await readText(id, chunk.file);
    const parsed = text?.length === chunk.length ? parseOrNull(text) : null;
    if (parsed?.length !== chunk.count) return null;
    items.push(...parsed);
  }
  return items;
}
