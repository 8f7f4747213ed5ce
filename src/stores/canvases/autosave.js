import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { StorageFullError, THUMBNAIL_SIZE } from '../../services/artworks';
import { reportError } from '../../services/crashReports';
import { renderThumbnail } from './artworkCopies';

const AUTOSAVE_MS = 10_000;
const QUEUE_FULL =
  'This device is out of storage. Your strokes stay on screen; free up some space to keep them safe.';

// Saves a drawing every ten seconds, on backgrounding, on request and on closing.
// `write({ content, thumbnail, urgent })` stores it. `store` holds `problem`, why the last save failed.
export function createAutosave({ drawing, sketchId, stored, write, readRecord }) {
  const store = createStore(() => ({ problem: null }));
  const revisionOf = ({ lastSeq, lastId, unsent }) =>
    [lastSeq, lastId, unsent.length, unsent.at(-1)?.order].join();
  let savedRevision = stored && revisionOf(stored.content);
  let thumbnailRevision = stored?.thumbnailUri && savedRevision;
  let surface = null;

  function reportProblem(error) {
    if (!(error instanceof StorageFullError)) reportError(error);
    store.setState({ problem: error.message });
  }

  // Resolves to false if the drawing could not be saved.
  async function save({
    urgent = false,
    drawThumbnail = () => surface?.current?.thumbnailPng(THUMBNAIL_SIZE),
  } = {}) {
    const { content, strokes } = drawing.store.getState();
    const revision = revisionOf(content);
    if (!savedRevision && strokes.length === 0) return true;
    try {
      const thumbnail = (revision !== thumbnailRevision && drawThumbnail()) || null;
      if (revision !== savedRevision || thumbnail) await write({ content, thumbnail, urgent });
      savedRevision = revision;
      if (thumbnail) thumbnailRevision = revision;
      store.setState({ problem: null });
      return true;
    } catch (error) {
      reportProblem(error);
      return false;
    }
  }

  // The strokes alone are quick to save. Encoding a thumbnail would stall a line, so it waits for a lull.
  function saveInPassing() {
    const isLull = !thumbnailRevision || revisionOf(drawing.store.getState().content) === savedRevision;
    return save(isLull && drawing.liveStrokes().length === 0 ? {} : { drawThumbnail: () => null });
  }

  const timer = setInterval(saveInPassing, AUTOSAVE_MS);
  const backgrounding = AppState.addEventListener('change', (state) => {
    // After the other listeners, because the surface hands in a line in progress on this same event.
    if (state !== 'active') queueMicrotask(() => save({ urgent: true }));
  });

  async function addThumbnail() {
    const before = await readRecord();
    const thumbnail = await renderThumbnail(drawing.store.getState().content, sketchId);
    // Meanwhile the artwork may have been deleted, or opened again and changed.
    const after = await readRecord();
    if (after && after.updatedAt === before?.updatedAt) await save({ drawThumbnail: () => thumbnail });
  }

  function stop() {
    clearInterval(timer);
    backgrounding.remove();
  }

  return {
    store,
    save,
    stop,
    reportProblem,
    reportQueueProblem: (cause) => reportProblem(new Error(QUEUE_FULL, { cause })),
    showOn(surfaceRef) {
      surface = surfaceRef;
    },

    // The strokes go first; a thumbnail that the screen could not give follows.
    async finish() {
      stop();
      const saved = await save();
      if (saved && savedRevision && thumbnailRevision !== savedRevision) addThumbnail().catch(reportError);
      return saved;
    },
  };
}
