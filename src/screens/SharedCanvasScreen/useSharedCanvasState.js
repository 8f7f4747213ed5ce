import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePairs } from '../../hooks/usePairs';
import { api } from '../../services/api';
import { reportError } from '../../services/crashReports';
import { useAccount } from '../../stores/accountStore';
import { collectClosedSessions } from '../../stores/canvases/outbox';
import { showToast } from '../../stores/toastStore';
import { sharedCanvasParams } from '../../utils/canvasRoute';

// Nothing here changes with each stroke, so drawing does not render the screen.
const selectSituation = ({ status, isPartnerOnline, newerSession, refusal, isFull, strokes }) => ({
  status,
  isPartnerOnline,
  newerSession,
  refusal,
  isFull,
  isBlank: strokes.length === 0,
});

export function useSharedCanvasState({ drawing }, { pairId }) {
  const navigation = useNavigation();
  const { newerSession, isBlank, ...situation } = useStore(drawing.store, useShallow(selectSituation));
  const userId = useAccount((state) => state.user?.id);
  const partner = usePairs().data?.find(({ id }) => id === pairId)?.partner;
  const isOnline = situation.status === 'online';

  const moveTo = (session) => navigation.setParams(sharedCanvasParams(session));

  const newCanvas = useMutation({
    mutationFn: () => api.startSession(pairId),
    onSuccess: moveTo,
    onError: (error) => showToast(error.message),
  });

  // Only once in step is a canvas known to be blank.
  const sessionToFollow = isOnline && isBlank ? newerSession?.session : undefined;
  const follow = useEffectEvent(() => drawing.isPenDown() || moveTo(sessionToFollow));
  useEffect(() => {
    if (sessionToFollow) follow();
  }, [sessionToFollow]);

  useEffect(() => {
    if (isOnline) collectClosedSessions(useAccount.getState(), pairId).catch(reportError);
  }, [isOnline, pairId]);

  // Said once, or a link that keeps dropping would keep covering the page. The header goes on showing it.
  const hasReassured = useRef(false);
  useEffect(() => {
    if (situation.status !== 'offline' || hasReassured.current) return;
    hasReassured.current = true;
    showToast('No connection. Keep drawing: your strokes are sent when it returns.');
  }, [situation.status]);

  return {
    ...situation,
    userId,
    partnerName: partner?.displayName ?? 'Partner',
    newerSession,
    joinNewerSession: () => moveTo(newerSession.session),
    startNewCanvas: () => newCanvas.isPending || newCanvas.mutate(),
    pickSketch: () => navigation.navigate('SketchLibrary', { pairId }),
  };
}
