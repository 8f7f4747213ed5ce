import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export function useUndoKeys({ undo, redo }) {
  const isFocused = useIsFocused();

  const onKeyDown = useEffectEvent((event) => {
    const isShortcut = (event.ctrlKey || event.metaKey) && !event.altKey && event.key.toLowerCase() === 'z';
    // A text field has its own undo.
    if (!isShortcut || event.target.closest('input, textarea, [role=dialog]')) return;
    event.preventDefault();
    (event.shiftKey ? redo : undo)();
  });

  useEffect(() => {
    if (!isFocused) return;
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [isFocused]);
}
