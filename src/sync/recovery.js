import { EVENTS } from '@shared-drawing/protocol';
import { emptyContent, isCommit, pictureOf, SOLO_AUTHOR, withUnsentApplied } from './strokeLog';

const byOrder = (a, b) => a.order - b.order;

// What to carry on from when a session is opened: the last save and the queue, either of which may be older.
export function resumeContent({ userId, saved = emptyContent(userId), queued }) {
  const queuedIds = new Set(queued.filter(isCommit).map(({ stroke }) => stroke.id));
  // Sending a stroke twice is harmless, but a stale undo from the save could overrule a later redo.
  const onlySaved = saved.unsent.filter(
    (change) => isCommit(change) && change.stroke.authorId === userId && !queuedIds.has(change.stroke.id),
  );
  const unsent = [...onlySaved, ...queued].sort(byOrder);
  return { ...saved, authorId: userId, unsent };
}

// A solo change's order is its seq. A stroke goes by its id, because two windows may have given out the same seq.
export function resumeSoloContent({ saved = emptyContent(SOLO_AUTHOR), queued }) {
  const savedIds = new Set(saved.strokes.map(({ id }) => id));
  const isNew = (change) =>
    isCommit(change) ? !savedIds.has(change.stroke.id) : change.order > saved.lastSeq;
  return withUnsentApplied({ ...saved, unsent: queued.filter(isNew).sort(byOrder) });
}

// Two windows' copies of one session as one picture: the further on, with what only the other shows on top.
export function combineContents(own, other) {
  const [ahead, behind] = other.lastSeq > own.lastSeq ? [other, own] : [own, other];
  const base = withUnsentApplied(ahead);
  const known = new Set(base.strokes.map(({ id }) => id));
  const extra = pictureOf(behind).filter(({ id }) => !known.has(id));
  return withUnsentApplied({ ...base, unsent: extra.map((stroke) => ({ type: EVENTS.commit, stroke })) });
}

// The changes that bring a server restored from a backup up to what this author had done.
// Their old seqs serve as their order, which puts them before everything still unsent.
export function changesLostBy(server, device) {
  const onServer = new Set(server.strokes.map(({ id }) => id));
  const changes = [];
  for (const stroke of device.strokes.filter(({ authorId }) => authorId === device.authorId)) {
    const { id, seq } = stroke;
    if (!onServer.has(id)) changes.push({ type: EVENTS.commit, stroke, order: seq });
    if (device.undone[id] && !server.undone[id])
      changes.push({ type: EVENTS.undo, id, order: device.undone[id] });
    if (server.undone[id] && !device.undone[id])
      changes.push({ type: EVENTS.redo, id, order: device.lastSeq + 1 });
  }
  return changes.sort(byOrder);
}

// Only their author can send those again, and may never come back to do it.
export function lostPartnerStrokes(server, device) {
  const onServer = new Set(server.strokes.map(({ id }) => id));
  return pictureOf(device).some(({ id, authorId }) => authorId !== device.authorId && !onServer.has(id));
}
