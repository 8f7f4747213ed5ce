import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from '../services/api';
import { rememberPair } from '../services/pairCache';
import { useAccount } from '../stores/accountStore';
import { showToast } from '../stores/toastStore';
import { sharedCanvasParams } from '../utils/canvasRoute';

// The last step of Invite and Join: puts the pair's canvas, with the sketch if one was chosen, in the screen's place.
export function useOpenNewPair(sketchId) {
  const navigation = useNavigation();
  const userId = useAccount((state) => state.user?.id);

  const { mutate, isIdle } = useMutation({
    mutationFn: async (pair) => (sketchId ? api.startSession(pair.id, sketchId) : pair.session),
    onError: () => showToast("You are paired, but the sketch didn't open. Pick it again."),
  });

  const openPair = useCallback(
    (pair) =>
      mutate(pair, {
        onSettled: (session = pair.session) => {
          rememberPair(userId, { ...pair, session });
          navigation.replace('SharedCanvas', sharedCanvasParams(session));
        },
      }),
    [mutate, navigation, userId],
  );

  return { openPair, isOpening: !isIdle };
}
