import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

// Saves as the screen goes, and gives the dialog to show if leaving would lose unsaved strokes.
export function useLeaveGuard(autosave, surface) {
  const navigation = useNavigation();
  const problem = useStore(autosave.store, (state) => state.problem);
  const [leaving, setLeaving] = useState(null);

  // A layout effect ends while the surface is still there to give its thumbnail.
  useLayoutEffect(() => {
    autosave.showOn(surface);
    return () => void autosave.save();
  }, [autosave, surface]);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (await autosave.save()) navigation.dispatch(action);
    else setLeaving(action);
  });

  const stay = () => setLeaving(null);
  return {
    visible: Boolean(leaving),
    title: 'This drawing isn’t saved',
    message: problem,
    onClose: stay,
    actions: [
      { label: 'Stay here', onPress: stay },
      { label: 'Leave without saving', kind: 'text', onPress: () => navigation.dispatch(leaving) },
    ],
  };
}
