import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import {
  DamagedArtworkError,
  deleteArtwork,
  loadArtworkRecord,
  saveArtwork,
  StaleArtworkError,
} from '../../services/artworks';
import { onOnlineChange, onWake } from '../../services/connectivity';
import { reportError } from '../../services/crashReports';
import { savedSeq } from '../../services/sessionMarks';
import { openSessionSocket } from '../../services/sessionSocket';
import { createChangeQueue } from '../../sync/changeQueue';
import { combineContents, resumeContent } from '../../sync/recovery';
import { createSharedDrawing } from '../../sync/sharedDrawing';
import { pictureOf } from '../../sync/strokeLog';
import { newId } from '../../utils/newId';
import { expireSignIn, useAccount } from '../accountStore';
import { defaultTitle, saveSoloCopy } from './artworkCopies';
import { createAutosave } from './autosave';
import { loadForEditing } from './loadForEditing';

// The server has every confirmed stroke, so a damaged copy is simply fetched again.
const loadUnlessDamaged = (id) =>
  loadForEditing(id).catch((error) => {
    if (error instanceof DamagedArtworkError) return null;
    throw error;
  });

// A session's drawing, joined to the server, the queue and its artwork.
// `ending` holds `soloCopyId` once the session is gone and its picture is safe (null if it was blank).
export async function openSharedCanvas({ token, user }, session) {
  const { id, pairId, sketchId } = session;
  const queue = createChangeQueue({ storage: AsyncStorage, userId: user.id, session });
  const [stored, queued, seqOnceSaved] = await Promise.all([
    loadUnlessDamaged(id),
    queue.load(),
    savedSeq.read(user.id, id),
  ]);
  const title = stored?.title ?? defaultTitle(sketchId);
  const ending = createStore(() => ({ soloCopyId: undefined }));
  let belongsInGallery = Boolean(stored) || seqOnceSaved === null;
  let rebasesSaved = 0;
  let retiring = null;

  const drawing = createSharedDrawing({
    content: resumeContent({ userId: user.id, saved: stored?.content, queued }),
    queue,
    newId,
    openSocket: (handlers) => openSessionSocket({ sessionId: id, token, ...handlers }),
    keepCopy: (content, copyId) => saveSoloCopy({ id: copyId, title, sketchId, content }),
    onStorageError: (cause) => autosave.reportQueueProblem(cause),
  });

  async function write(changes) {
    if (!belongsInGallery || retiring) return;
    const { timesRebased } = drawing.store.getState();
    const rewound = timesRebased > rebasesSaved;
    try {
      await saveArtwork({ id, title, kind: 'shared', sketchId, sessionId: id, pairId, rewound, ...changes });
    } catch (error) {
      // Another window has saved more of the same session, and the queue holds what is unsent.
      if (!(error instanceof StaleArtworkError)) throw error;
    }
    rebasesSaved = timesRebased;
    await savedSeq.write(user.id, id, changes.content.lastSeq);
  }

  const autosave = createAutosave({
    drawing,
    sketchId,
    stored,
    write,
    readRecord: () => loadArtworkRecord(id),
  });

  // Nothing is removed until the solo copy is on disk.
  async function continueAsSolo() {
    // Another window may have saved strokes that this one never saw, and the server no longer has.
    const saved = (await loadUnlessDamaged(id))?.content;
    const own = drawing.store.getState().content;
    const content = saved ? combineContents(own, saved) : own;
    const copy = pictureOf(content).length > 0 ? await saveSoloCopy({ title, sketchId, content }) : null;
    await queue.remove([...own.unsent, ...(saved?.unsent ?? [])]);
    // The session of another account on this device is not gone, only closed to this one.
    if (!stored || stored.content.authorId === user.id) await deleteArtwork(id);
    ending.setState({ soloCopyId: copy?.id ?? null });
  }

  function followStatus() {
    const { status } = drawing.store.getState();
    if (status === 'signedOut' && useAccount.getState().token === token) expireSignIn();
    if (status !== 'gone' || retiring || drawing.isPenDown()) return;
    if (autosave.store.getState().problem) return;
    retiring = continueAsSolo().catch((error) => {
      // It is tried again once a save has worked.
      retiring = null;
      autosave.reportProblem(error);
    });
  }

  const subscriptions = [
    drawing.store.subscribe(followStatus),
    drawing.onLive(followStatus),
    autosave.store.subscribe(followStatus),
    onWake(drawing.wake),
    // Losing the network is also a reason to test the socket at once.
    onOnlineChange((isOnline) => isOnline || drawing.wake()),
  ];

  return {
    drawing,
    autosave,
    ending,
    sketchId,
    // Opening a canvas brings back an artwork that was deleted; catching up in the background does not.
    keepInGallery() {
      belongsInGallery = true;
    },
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([drawing.close(), retiring, autosave.finish()]).catch(reportError);
    },
  };
}
