import { StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';

function touchesOf({ changedTouches, pointerType }) {
  const time = performance.now();
  const isStylus = pointerType === PointerType.STYLUS;
  return changedTouches.map(({ id, x, y }) => ({ id, x, y, time, isStylus }));
}

/** Feeds the stage every touch from the moment it lands, on the JavaScript thread where it lives. */
export function TouchArea({ stage, ...viewProps }) {
  const eachTouch = (action) => (event) =>
    touchesOf(event).forEach((touch) => stage.current?.touches[action](touch));

  // Only the raw touches are used. A pan lasts until the last finger lifts, and then ends by itself.
  const gesture = usePanGesture({
    testID: 'drawing-gesture',
    disableReanimated: true,
    minDistance: 0,
    onTouchesDown: eachTouch('down'),
    onTouchesMove: (event) => stage.current?.touches.move(touchesOf(event)),
    onTouchesUp: eachTouch('up'),
    onTouchesCancel: eachTouch('cancel'),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...viewProps} />
    </GestureDetector>
  );
}
