import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, ApiError } from '../../services/api';
import { loadArtworkRecord } from '../../services/artworks';
import { savedSeq } from '../../services/sessionMarks';
import { sessionsWithQueuedChanges } from '../../sync/changeQueue';
import { useAccount } from '../accountStore';
import { holdSession } from './heldSessions';

function whenInStep({ drawing }, token) {
  return new Promise((resolve) => {
    function check() {
      const { status, content } = drawing.store.getState();
      const isInStep = status === 'online' && content.unsent.length === 0;
      if (!isInStep && status !== 'gone' && useAccount.getState().token === token) return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve();
    }
    const subscriptions = [drawing.store.subscribe(check), useAccount.subscribe(check)];
    check();
  });
}

// Keeps a session open with no screen until its queue is sent and its missed strokes are here.
export async function bringInStep(account, session) {
  const { opening, release } = holdSession(account, session);
  try {
    await whenInStep(await opening, account.token);
  } finally {
    release();
  }
}

export async function sendQueuedChanges(account) {
  const sessions = await sessionsWithQueuedChanges({ storage: AsyncStorage, userId: account.user.id });
  await Promise.all(sessions.map((session) => bringInStep(account, session)));
}

async function isBehind(userId, session) {
  const seq = await savedSeq.read(userId, session.id);
  if ((seq ?? 0) >= session.lastSeq) return false;
  return seq === null || Boolean(await loadArtworkRecord(session.id));
}

// Canvases that the partner drew on and moved on from while we were away belong in our gallery too.
export async function collectClosedSessions(account, pairId) {
  const sessions = await api.listSessions(pairId).catch((error) => {
    // The next connection asks again.
    if (error instanceof ApiError) return [];
    throw error;
  });
  for (const { id, status, sketchId, lastSeq } of sessions) {
    if (status === 'closed' && (await isBehind(account.user.id, { id, lastSeq }))) {
      await bringInStep(account, { id, pairId, sketchId });
    }
  }
}
