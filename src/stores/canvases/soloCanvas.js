import { deleteArtwork, loadArtworkRecord, saveArtwork, StaleArtworkError } from '../../services/artworks';
import { createSoloDrawing } from '../../sync/drawing';
import { newId } from '../../utils/newId';
import { defaultTitle } from './artworkCopies';
import { createAutosave } from './autosave';
import { loadForEditing } from './loadForEditing';

// `onSaved` gets the artwork's id, which is new after the first save.
export async function openSoloCanvas({ artworkId, sketchId: chosenSketchId, onSaved }) {
  const stored = artworkId ? await loadForEditing(artworkId) : null;
  const sketchId = stored ? stored.sketchId : chosenSketchId;
  const title = stored?.title ?? defaultTitle(sketchId);
  const drawing = createSoloDrawing({ newId, content: stored?.content });
  let id = stored?.id ?? newId();
  let isClosed = false;

  async function write(changes) {
    try {
      await saveArtwork({ id, title, kind: 'solo', sketchId, ...changes });
    } catch (error) {
      if (!(error instanceof StaleArtworkError)) throw error;
      // Another window has changed this artwork, so ours carries on as a second one.
      id = newId();
      await saveArtwork({ id, title, kind: 'solo', sketchId, ...changes });
    }
    if (!isClosed) onSaved(id);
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
      isClosed = true;
      const endedBlank = !stored && drawing.store.getState().strokes.length === 0;
      if (!endedBlank) return autosave.finish();
      autosave.stop();
      await deleteArtwork(id);
    },
  };
}
