import { isOnPage, pointsOfMove } from '../pageEdge';
import { toCanvas } from '../view';
import { distance, TAP_SLOP } from './touches';

// Screens report whole points or pixels. Steps shorter than this would show them as a staircase.
const SHORTEST_STEP = 2;

/** Turns one touch into a stroke of `drawing`. See createTouchMachine for what a mark is. */
export function createMarks({ drawing, camera, getBrush, sketchRegionAt, findFillRegion }) {
  function pointOf(touch) {
    const { x, y } = toCanvas(camera.view, camera.screen, touch);
    return [x, y];
  }

  function beginLine({ stayInside, ...brush }, first) {
    let pen = null;
    let recorded = first;
    let latest = first;
    let previous = pointOf(first);

    function add([x, y], isInside, time) {
      if (!pen && !isInside) return;
      pen ??= drawing.startStroke({ ...brush, region: stayInside ? sketchRegionAt([x, y]) : null });
      pen.addPoint(x, y, time);
    }

    function record(touch) {
      const next = pointOf(touch);
      for (const { point, isInside } of pointsOfMove(previous, next)) add(point, isInside, touch.time);
      previous = next;
      recorded = touch;
    }

    add(previous, isOnPage(previous), first.time);
    return {
      extend(touch) {
        latest = touch;
        if (distance(touch, recorded) >= SHORTEST_STEP) record(touch);
      },
      finish() {
        if (recorded !== first && distance(latest, recorded) > 0) record(latest);
        pen?.finish();
      },
      cancel: () => pen?.cancel(),
    };
  }

  function beginFill({ tool, color, size }, first) {
    let point = pointOf(first);

    function fill(region) {
      if (!region) return;
      const pen = drawing.startStroke({ tool, color, size, region });
      pen.addPoint(...point, first.time);
      pen.finish();
    }

    return {
      // A finger that rolls a little still fills where it landed; one that slides, where it lifts.
      extend: (touch) => (point = pointOf(distance(touch, first) > TAP_SLOP ? touch : first)),
      finish: () => isOnPage(point) && findFillRegion(point, fill),
      // Nothing is painted before the finger lifts.
      cancel() {},
    };
  }

  return (touch) => {
    const brush = getBrush();
    return brush.tool === 'fill' ? beginFill(brush, touch) : beginLine(brush, touch);
  };
}
