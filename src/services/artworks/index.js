import { checkTitle } from '@shared-drawing/protocol';
import { createSignal } from '../../utils/signal';
import { imageUri, listFolders } from '../files';
import { addToCatalog, readCatalog, removeFromCatalog } from './catalog';
import { ArtworkError, DamagedArtworkError, explainFailure, NewerFormatError } from './errors';
import { addSave, eraseFolder, readNewestWhole, sweep, withFolder } from './folder';
import { isArtworkId } from './format';
import { buildNextSave } from './nextSave';

export * from './errors';

export const THUMBNAIL_SIZE = 512;

const OPEN_FAILED = 'Couldn’t open this artwork. Try again.';

const changes = createSignal();
const lastTurns = new Map();

export const onArtworksChanged = changes.subscribe;

// Work on one artwork runs in the order asked, so a read sees every save before it.
function inTurn(id, failureMessage, work) {
  const turn = (lastTurns.get(id) ?? Promise.resolve()).then(work).catch((error) => {
    throw explainFailure(error, failureMessage);
  });
  // The caller gets the result or the failure; the next turn only waits.
  const ended = () => undefined;
  lastTurns.set(id, turn.then(ended, ended));
  return turn;
}

export const thumbnailUriOf = async ({ id, thumbnailFile }) =>
  thumbnailFile ? imageUri(id, thumbnailFile) : null;

const withThumbnailUri = async (record) => ({ ...record, thumbnailUri: await thumbnailUriOf(record) });

function recordIn(folder) {
  if (folder.lastNumber > 0 && !folder.record) throw new DamagedArtworkError();
  return folder.record;
}

async function publish(folder, save) {
  await addToCatalog(save.record);
  changes.emit();
  await sweep(folder, save);
  return withThumbnailUri(save.record);
}

async function writeSave(id, build, options) {
  if (!isArtworkId(id)) throw new Error(`Not an artwork id: ${id}`);
  const write = async (folder) => [
    folder,
    await addSave(folder, (writePart) => build(folder, writePart), options),
  ];
  return publish(...(await withFolder(id, write, options)));
}

export const saveArtwork = (artwork) =>
  inTurn(artwork.id, 'Couldn’t save this artwork. Try again.', () =>
    writeSave(artwork.id, (folder, writePart) => buildNextSave(artwork, folder, writePart), {
      urgent: artwork.urgent,
    }),
  );

export const renameArtwork = (id, typedTitle) =>
  inTurn(id, 'Couldn’t rename this artwork. Try again.', () =>
    writeSave(id, ({ saves: [save], lastNumber }) => {
      const { value: title, problem } = checkTitle(typedTitle);
      if (problem) throw new ArtworkError(problem);
      if (lastNumber === 0) throw new ArtworkError('This artwork has been deleted.');
      if (!save) throw new DamagedArtworkError();
      return { ...save, record: { ...save.record, title } };
    }),
  );

export const deleteArtwork = (id) =>
  inTurn(id, 'Couldn’t delete this artwork. Try again.', async () => {
    if (!isArtworkId(id)) return;
    await removeFromCatalog(id);
    await eraseFolder(id);
    changes.emit();
  });

export const loadArtworkRecord = (id) =>
  inTurn(id, OPEN_FAILED, async () => {
    const record = await withFolder(id, recordIn);
    return record && withThumbnailUri(record);
  });

// `recovered` says that the newest save was damaged and this is the one before it.
export const loadArtwork = (id) =>
  inTurn(id, OPEN_FAILED, () =>
    withFolder(id, async (folder) => {
      if (folder.lastNumber === 0) return null;
      const { save, content } = await readNewestWhole(folder);
      return {
        ...(await withThumbnailUri(save.record)),
        content,
        recovered: save.number < folder.lastNumber,
      };
    }),
  );

// An artwork that cannot be read still gets a card, so that it can be found and deleted.
async function recatalog(id) {
  let record;
  try {
    record = await inTurn(id, OPEN_FAILED, async () => {
      record = await withFolder(id, recordIn);
      if (record) await addToCatalog(record);
      return record;
    });
  } catch (error) {
    // A full disk can refuse the catalog entry; the record itself is still good.
    record ??= {
      id,
      title: 'Can’t be opened',
      problem: error instanceof NewerFormatError ? 'newer' : 'damaged',
    };
  }
  return record;
}

function newestFirst({ updatedAt: a = '' }, { updatedAt: b = '' }) {
  return Number(a < b) - Number(a > b);
}

// These records have no `thumbnailUri`: a card asks `thumbnailUriOf` when it comes into view.
export async function listArtworks() {
  const ids = (await listFolders()).filter(isArtworkId);
  const cataloged = await readCatalog(ids);
  const records = await Promise.all(cataloged.map((record, index) => record ?? recatalog(ids[index])));
  return records.filter(Boolean).sort(newestFirst);
}
