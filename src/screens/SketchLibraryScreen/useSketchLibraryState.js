import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePairs } from '../../hooks/usePairs';
import { api } from '../../services/api';
import { rememberPair } from '../../services/pairCache';
import { CATEGORIES, sketches } from '../../sketches';
import { useAccount } from '../../stores/accountStore';
import { sharedCanvasParams } from '../../utils/canvasRoute';

/** With `fixedPairId`, a tap starts the sketch for that pair and asks nothing. */
export function useSketchLibraryState(fixedPairId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const userId = useAccount((state) => state.user?.id);
  const [category, setCategory] = useState(CATEGORIES[0]);
  const [sketch, setSketch] = useState(null);
  const [isAsking, setAsking] = useState(false);
  const [wantsPartner, setWantsPartner] = useState(false);

  // The choice outlasts a visit to Sign-in, and carries on from here if that ends signed in.
  const isChoosingPair = wantsPartner && Boolean(userId);
  const pairs = usePairs({ enabled: isAsking && isChoosingPair });

  const starting = useMutation({
    mutationFn: ({ pairId, sketchId }) => api.startSession(pairId, sketchId),
    onSuccess: (session) => {
      const pair = pairs.data?.find(({ id }) => id === session.pairId);
      if (pair) rememberPair(userId, { ...pair, session });
    },
  });

  function leaveFor(name, params) {
    setAsking(false);
    navigation.navigate(name, params);
  }

  function startFor(pairId, { id: sketchId }) {
    const open = (session) => {
      setAsking(false);
      navigation[fixedPairId ? 'popTo' : 'navigate']('SharedCanvas', sharedCanvasParams(session));
    };
    starting.mutate({ pairId, sketchId }, { onSuccess: open });
  }

  const openStep = isChoosingPair ? 'partner' : 'company';

  return {
    category,
    setCategory,
    shown: sketches.filter((each) => each.category === category),
    pick(picked) {
      setSketch(picked);
      setWantsPartner(false);
      setAsking(true);
      if (fixedPairId) startFor(fixedPairId, picked);
    },
    start: {
      sketch,
      visible: isAsking && isFocused,
      step: fixedPairId ? 'starting' : openStep,
      pairs,
      startingPairId: starting.isPending ? starting.variables.pairId : null,
      problem: starting.error?.message,
      onAlone: () => leaveFor('SoloCanvas', { sketchId: sketch.id }),
      onWithPartner() {
        setWantsPartner(true);
        if (!userId) navigation.navigate('SignIn');
      },
      onPair: (pairId) => startFor(pairId, sketch),
      onRetry: () => startFor(fixedPairId, sketch),
      onInvite: () => leaveFor('Invite', { sketchId: sketch.id }),
      onJoin: () => leaveFor('Join', { sketchId: sketch.id }),
      onClose() {
        starting.reset();
        setAsking(false);
      },
    },
  };
}
