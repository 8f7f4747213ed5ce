import { EVENTS, LIMITS } from '@shared-drawing/protocol';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../utils/signal';
import { historyOf } from './history';
import { createPen } from './pen';
import { createStrokeLog, emptyContent, pictureOf, SOLO_AUTHOR, withUnsentApplied } from './strokeLog';

export function stateOf(content) {
  const applied = withUnsentApplied(content);
  const { undoable, redoable } = historyOf(applied);
  return {
    content,
    strokes: pictureOf(applied),
    nextUndo: undoable.at(-1) ?? null,
    nextRedo: redoable.at(-1) ?? null,
    isFull: applied.strokes.length >= LIMITS.strokesPerSession,
  };
}

// What solo and shared drawing have in common. `submit` puts a change into the log and the store.
export function createDrawing({ store, newId, submit, live = createSignal(), relay, othersLive }) {
  const inProgress = new Map();

  function end(stroke, conclude) {
    inProgress.delete(stroke.id);
    conclude();
    live.emit();
  }

  function step(type, stroke) {
    if (stroke) submit({ type, id: stroke.id });
    return stroke;
  }

  return {
    store,
    onLive: live.subscribe,
    liveStrokes: () => [...(othersLive?.() ?? []), ...inProgress.values()],
    isPenDown: () => inProgress.size > 0,
    undo: () => step(EVENTS.undo, store.getState().nextUndo),
    redo: () => step(EVENTS.redo, store.getState().nextRedo),

    startStroke: ({ tool, color, size, region }) =>
      createPen({
        newStroke: () => ({
          id: newId(),
          authorId: store.getState().content.authorId,
          tool,
          color,
          size,
          ...(region && { region }),
          points: [],
        }),
        onGrow(stroke) {
          if (!inProgress.has(stroke.id)) inProgress.set(stroke.id, { ...stroke, isMine: true });
          relay?.grow(stroke);
          live.emit();
        },
        onFinish: (stroke) =>
          end(stroke, () => {
            relay?.finish(stroke);
            submit({ type: EVENTS.commit, stroke: { ...stroke, createdAt: new Date().toISOString() } });
          }),
        onCancel: (stroke) => end(stroke, () => relay?.cancel(stroke)),
      }),
  };
}

// With no server to wait for, each change is confirmed as it is made.
export function createSoloDrawing({ newId, content = emptyContent(SOLO_AUTHOR), onChange }) {
  const log = createStrokeLog(content);
  const store = createStore(() => stateOf(content));
  return createDrawing({
    store,
    newId,
    submit(change) {
      log.confirm(change, log.lastSeq() + 1);
      onChange?.({ ...change, order: log.lastSeq() });
      store.setState(stateOf(log.snapshot()));
    },
  });
}
