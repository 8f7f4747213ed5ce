import { useEffect, useEffectEvent, useState } from 'react';

const HOLD_MS = 400;
const REPEAT_MS = 120;

// Props for a button that acts once on a tap and again and again while held, until `act` returns nothing.
export function useRepeatingPress(act) {
  const [isHeld, setHeld] = useState(false);
  const repeat = useEffectEvent(() => act() || setHeld(false));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(repeat, REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: HOLD_MS,
    onPress: () => act(),
    onLongPress: () => setHeld(Boolean(act())),
    onPressOut: () => setHeld(false),
  };
}
