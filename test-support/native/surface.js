import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { paintCanvas } from './paintCanvas';

// At 1x a point on this screen is four canvas units, and the page begins at (4, 4).
const LAYOUT = { width: 520, height: 520 };
const TOUCH_EVENTS = { down: 1, move: 2, up: 3 };

export const layOut = (layout = LAYOUT) =>
  fireEvent(screen.getByTestId('drawing-surface'), 'layout', { nativeEvent: { layout } });

/** The event that gesture-handler's native side sends. Each point is a finger. */
export function touch(type, ...points) {
  const { handlerTag, detectorCallbacks } = getByGestureTestId('drawing-gesture');
  const touches = points.map(([x, y], id) => ({ id, x, y }));
  const nativeEvent = {
    handlerTag,
    eventType: TOUCH_EVENTS[type],
    pointerType: PointerType.TOUCH,
    changedTouches: touches,
    allTouches: touches,
  };
  return act(() => detectorCallbacks.jsEventHandler({ nativeEvent }));
}

/** What the surface's last frame shows at these points. */
export async function colorsAt(...points) {
  const at = await paintCanvas(screen.getByTestId('drawing-picture'), LAYOUT);
  return points.map((point) => at(...point));
}
