import { reportError } from '../../services/crashReports';
import { openSharedCanvas } from './sharedCanvas';

const held = new Map();
const lastClosings = new Map();

// The screen and the outbox may want one session at once. They share its canvas, which closes
// when the last of them lets go, and opens again only after it has been saved.
export function holdSession(account, session) {
  const key = `${session.id} ${account.token}`;
  if (!held.has(key)) {
    const opening = Promise.resolve(lastClosings.get(session.id)).then(() =>
      openSharedCanvas(account, session),
    );
    held.set(key, { opening, holders: 0 });
  }
  const entry = held.get(key);
  entry.holders += 1;

  return {
    opening: entry.opening,
    release() {
      entry.holders -= 1;
      if (entry.holders > 0) return;
      held.delete(key);
      // Whoever held a canvas that failed to open has had that error.
      const closing = Promise.allSettled([entry.opening]).then(([{ value: canvas }]) => canvas?.close());
      lastClosings.set(session.id, closing.catch(reportError));
    },
  };
}
