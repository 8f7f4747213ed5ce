import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useEffect } from 'react';
import { serverUrl } from '../../config/server';
import { useOpenNewPair } from '../../hooks/useOpenNewPair';
import { api } from '../../services/api';
import { reportError } from '../../services/crashReports';
import { canShareText, shareText } from '../../services/shareText';
import { showToast } from '../../stores/toastStore';
import { invitationLink, invitationMessage } from '../../utils/invitationText';
import { useInvitation } from './useInvitation';
import { useSecondsLeft } from './useSecondsLeft';

async function copy(text, confirmation) {
  const isCopied = await Clipboard.setStringAsync(text).catch(reportError);
  showToast(isCopied ? confirmation : "Couldn't copy. Read the code out instead.");
}

async function share(message) {
  if (!canShareText()) return copy(message, 'Invitation copied. Paste it into a message.');
  try {
    await shareText(message);
  } catch (error) {
    reportError(error);
    showToast("Couldn't share. Copy the code instead.");
  }
}

function phaseOf({ invitation, openError, secondsLeft }) {
  if (!invitation) return openError ? 'failed' : 'opening';
  if (invitation.pair) return 'accepted';
  if (invitation.status === 'expired') return 'expired';
  if (invitation.status !== 'open') return 'withdrawn';
  return secondsLeft > 0 ? 'open' : 'expired';
}

export function useInviteState(sketchId) {
  const navigation = useNavigation();
  const { invitation, openError, isOutOfTouch, open, refresh } = useInvitation();
  const secondsLeft = useSecondsLeft(invitation?.deadline);
  const { openPair, isOpening } = useOpenNewPair(sketchId);
  const { id, code, pair } = invitation ?? {};

  useEffect(() => {
    if (pair && !isOpening) openPair(pair);
  }, [pair, isOpening, openPair]);

  const cancelling = useMutation({
    mutationFn: async () => {
      await api.cancelInvitation(id);
      return (await refresh()).data;
    },
    onError: (error) => showToast(`The code still works. ${error.message}`),
  });

  function leaveUnlessAccepted(latest) {
    // The partner may have joined in the moment before the cancellation.
    if (latest?.pair) return;
    showToast('Invitation cancelled');
    navigation.goBack();
  }

  return {
    phase: cancelling.isPending ? 'open' : phaseOf({ invitation, openError, secondsLeft }),
    code,
    link: invitationLink(serverUrl, code),
    partnerName: pair?.partner.displayName,
    secondsLeft,
    openError,
    isOutOfTouch,
    isCancelling: cancelling.isPending,
    open,
    share: () => share(invitationMessage(serverUrl, code)),
    copy: () => copy(code, 'Code copied'),
    cancel: () => cancelling.mutate(undefined, { onSuccess: leaveUnlessAccepted }),
    showPairs: () => navigation.popTo('Tabs', { screen: 'Together' }),
  };
}
