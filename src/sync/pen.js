import { CANVAS_SIZE, LIMITS } from '@shared-drawing/protocol';

const onPage = (coordinate) => Math.round(Math.min(Math.max(coordinate, 0), CANVAS_SIZE) * 10) / 10;

// Records one line from touch-down to lift. A line too long for one stroke carries on as the next.
export function createPen({ newStroke, onGrow, onFinish, onCancel }) {
  let stroke = newStroke();
  let startedAt = 0;
  let lifted = false;

  function append(x, y, timeMs) {
    if (stroke.points.length === 0) startedAt = timeMs;
    const earliest = stroke.points.at(-1)?.[2] ?? 0;
    stroke.points.push([x, y, Math.max(Math.round(timeMs - startedAt), earliest)]);
  }

  const lift = (report) => () => {
    if (!lifted && stroke.points.length > 0) report(stroke);
    lifted = true;
  };

  return {
    addPoint(rawX, rawY, timeMs) {
      const x = onPage(rawX);
      const y = onPage(rawY);
      const last = stroke.points.at(-1);
      if (lifted || (last?.[0] === x && last[1] === y)) return;
      if (stroke.points.length === LIMITS.pointsPerStroke) {
        onFinish(stroke);
        stroke = newStroke();
        append(last[0], last[1], timeMs);
      }
      append(x, y, timeMs);
      onGrow(stroke);
    },
    finish: lift(onFinish),
    cancel: lift(onCancel),
  };
}
