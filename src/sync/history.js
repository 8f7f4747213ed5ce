import { LIMITS } from '@shared-drawing/protocol';
import { withUnsentApplied } from './strokeLog';

// The author's undo and redo stacks, the next step last. They follow from the log alone, so they
// survive a restart and are the same on each of the author's devices.
export function historyOf(content) {
  const { authorId, strokes, undone } = withUnsentApplied(content);
  const mine = strokes.filter((stroke) => stroke.authorId === authorId);
  const newestSeq = mine.at(-1)?.seq ?? 0;

  // Whatever was undone before the newest stroke was drawn stays gone.
  const redoable = mine
    .filter((stroke) => undone[stroke.id] > newestSeq)
    .sort((a, b) => undone[a.id] - undone[b.id]);

  const visible = mine.filter((stroke) => !undone[stroke.id]);
  const stepsLeft = LIMITS.undoSteps - redoable.length;
  return { undoable: stepsLeft > 0 ? visible.slice(-stepsLeft) : [], redoable };
}
