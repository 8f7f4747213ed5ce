import { checkTitle } from '@shared-drawing/protocol';
import { countMatchingChunks, writeChunks } from './chunks';
import { StaleArtworkError } from './errors';

const UNTITLED = 'Untitled';

// A shared drawing has one order, the server's. Two copies of a solo one can part ways.
function isStale({ kind, content }, previous) {
  if (content.lastSeq < previous.state.lastSeq) return true;
  return kind === 'solo' && countMatchingChunks(previous.strokes, content.strokes) < previous.strokes.length;
}

// Writes what the artwork has that the folder lacks, and describes the save that results.
export async function buildNextSave(artwork, folder, writePart) {
  const { id, title, kind, sketchId = null, sessionId = null, pairId = null, thumbnail, rewound } = artwork;
  const { strokes, unsent = [], ...state } = artwork.content;
  const previous = rewound ? undefined : folder.saves[0];
  if (previous && isStale(artwork, previous)) throw new StaleArtworkError();

  const present = new Set(folder.names);
  const writeList = (items, stored = []) =>
    writeChunks(items, stored.every(({ file }) => present.has(file)) ? stored : [], (text) =>
      writePart('json', text),
    );
  const now = new Date().toISOString();

  return {
    state,
    strokes: await writeList(strokes, previous?.strokes),
    unsent: await writeList(unsent, previous?.unsent),
    record: {
      id,
      title: folder.record?.title ?? checkTitle(title ?? '').value ?? UNTITLED,
      kind,
      sketchId,
      sessionId,
      pairId,
      thumbnailFile: thumbnail ? await writePart('png', thumbnail) : (folder.record?.thumbnailFile ?? null),
      createdAt: folder.record?.createdAt ?? now,
      updatedAt: now,
    },
  };
}
