import { EVENTS } from '@shared-drawing/protocol';

// A change is a commit { type, stroke }, or an undo or redo { type, id }. With a `seq` it is confirmed.
// Content is a log as plain data: `undone` maps a stroke's id to the seq of the undo that hid it,
// and `unsent` lists this author's changes that still wait for a seq.

export const SOLO_AUTHOR = 'solo';

export const isCommit = (change) => change.type === EVENTS.commit;

export const strokeIdOf = (change) => (isCommit(change) ? change.stroke.id : change.id);

export const emptyContent = (authorId) => ({
  authorId,
  strokes: [],
  undone: {},
  lastSeq: 0,
  lastId: null,
  unsent: [],
});

const copyOf = (content) => ({
  ...content,
  strokes: [...content.strokes],
  undone: { ...content.undone },
  unsent: [...content.unsent],
});

function record(content, change, seq) {
  if (isCommit(change)) content.strokes.push({ ...change.stroke, seq });
  else if (change.type === EVENTS.undo) content.undone[change.id] ??= seq;
  else delete content.undone[change.id];
  content.lastSeq = seq;
  content.lastId = strokeIdOf(change);
}

// The content as it would be if every unsent change were confirmed now. That is also its solo copy.
export function withUnsentApplied(content) {
  if (content.unsent.length === 0) return content;
  const applied = { ...copyOf(content), unsent: [] };
  for (const change of content.unsent) record(applied, change, applied.lastSeq + 1);
  return applied;
}

export function pictureOf(content) {
  const { strokes, undone } = withUnsentApplied(content);
  return strokes.filter((stroke) => !undone[stroke.id]);
}

// Changes in place, so that catching up on thousands of strokes costs each only once.
export function createStrokeLog(initial) {
  const content = copyOf(initial);
  const confirmedIds = new Set(content.strokes.map((stroke) => stroke.id));

  return {
    lastSeq: () => content.lastSeq,
    lastId: () => content.lastId,
    unsent: () => content.unsent,
    has: (id) => confirmedIds.has(id),
    snapshot: () => copyOf(content),

    confirm(change, seq) {
      if (seq <= content.lastSeq) return;
      if (isCommit(change)) confirmedIds.add(change.stroke.id);
      // An undo that follows a redo this device never saw must take the newer seq.
      else delete content.undone[change.id];
      record(content, change, seq);
    },

    addUnsent(change) {
      content.unsent.push(change);
    },

    takeUnsent(matches) {
      const taken = content.unsent.filter(matches);
      if (taken.length > 0) content.unsent = content.unsent.filter((change) => !matches(change));
      return taken;
    },
  };
}
