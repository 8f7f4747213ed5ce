import { LIMITS } from '@shared-drawing/protocol';

// Undo and redo as a textbook has them, for one author.
export function createReferenceHistory() {
  const done = [];
  let undone = [];
  const move = (from, to) => {
    const id = from.pop();
    if (id) to.push(id);
    return id ?? null;
  };
  return {
    visible: () => [...done],
    draw(id) {
      done.push(id);
      undone = [];
    },
    undo: () => (undone.length < LIMITS.undoSteps ? move(done, undone) : null),
    redo: () => move(undone, done),
  };
}
