import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteArtwork, loadArtworkRecord, saveArtwork, StaleArtworkError } from '../../services/artworks';
import { createChangeQueue, sessionsWithQueuedChanges } from '../../sync/changeQueue';
import { createSoloDrawing } from '../../sync/drawing';
import { resumeSoloContent } from '../../sync/recovery';
import { SOLO_AUTHOR } from '../../sync/strokeLog';
import { newId } from '../../utils/newId';
import { defaultTitle } from './artworkCopies';
import { createAutosave } from './autosave';
import { loadForEditing } from './loadForEditing';

// Changes wait in a queue until a save holds them, so a crash or a reload between autosaves loses nothing.
const SOLO_QUEUES = { storage: AsyncStorage, userId: SOLO_AUTHOR };

async function loadDrawing(artworkId) {
  if (!artworkId) return { queued: [], stored: null };
  // The queue first: a change leaves it only after it is in the artwork.
  const queued = await createChangeQueue({ ...SOLO_QUEUES, session: { id: artworkId } }).load();
  return { queued, stored: await loadForEditing(artworkId) };
}

// `onKept` gets the id under which the drawing can be found again.
export async function openSoloCanvas({ artworkId, sketchId: chosenSketchId, onKept }) {
  const { stored, queued } = await loadDrawing(artworkId);
  const sketchId = stored ? stored.sketchId : chosenSketchId;
  const title = stored?.title ?? defaultTitle(sketchId);
  let id = stored || queued.length > 0 ? artworkId : newId();
  const openQueue = () => createChangeQueue({ ...SOLO_QUEUES, session: { id, sketchId } });
  let queue = openQueue();
  let unsaved = queued;

  const drawing = createSoloDrawing({
    newId,
    content: resumeSoloContent({ saved: stored?.content, queued }),
    onChange(change) {
      unsaved.push(change);
      queue.add(change).catch(autosave.reportQueueProblem);
      onKept?.(id);
    },
  });

  function dequeue(changes) {
    const gone = new Set(changes);
    unsaved = unsaved.filter((change) => !gone.has(change));
    return changes.length > 0 ? queue.remove(changes) : undefined;
  }

  // Another window has changed this artwork, so ours carries on as a second one, and its queue with it.
  function branchOff() {
    const [oldQueue, moving] = [queue, [...unsaved]];
    id = newId();
    queue = openQueue();
    Promise.all(moving.map(queue.add))
      .then(() => oldQueue.remove(moving))
      .catch(autosave.reportQueueProblem);
  }

  async function write(changes) {
    const triedId = id;
    const covered = unsaved.filter(({ order }) => order <= changes.content.lastSeq);
    const save = () => saveArtwork({ id, title, kind: 'solo', sketchId, ...changes });
    await save().catch(async (error) => {
      if (!(error instanceof StaleArtworkError)) throw error;
      if (id === triedId) branchOff();
      await save();
      onKept?.(id);
    });
    await dequeue(covered);
  }

  const autosave = createAutosave({
    drawing,
    sketchId,
    stored,
    write,
    readRecord: () => loadArtworkRecord(id),
  });

  return {
    drawing,
    autosave,
    sketchId,
    async close() {
      const endedBlank = !stored && drawing.store.getState().strokes.length === 0;
      if (endedBlank) {
        autosave.stop();
        await deleteArtwork(id);
      }
      if (endedBlank || (await autosave.finish())) await dequeue(unsaved);
    },
  };
}

export async function recoverSoloDrawings() {
  const interrupted = await sessionsWithQueuedChanges(SOLO_QUEUES);
  await Promise.all(
    interrupted.map(async ({ id, sketchId }) => (await openSoloCanvas({ artworkId: id, sketchId })).close()),
  );
}
