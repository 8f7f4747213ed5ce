import { useCallback, useSyncExternalStore } from 'react';
import { secondsUntil } from '../../utils/countdown';

// Several looks a second, so that timer drift never skips a figure. Only a new figure renders.
const TICK_MS = 250;

function onTick(listener) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

export function useSecondsLeft(deadline = 0) {
  const read = useCallback(() => secondsUntil(deadline, Date.now()), [deadline]);
  return useSyncExternalStore(onTick, read);
}
