import { checkInvitationCode } from '@shared-drawing/protocol';
import * as Clipboard from 'expo-clipboard';
import { useRef } from 'react';
import { useFieldForm } from '../../hooks/useFieldForm';
import { useOpenNewPair } from '../../hooks/useOpenNewPair';
import { api } from '../../services/api';
import { codeAfterEdit, findInvitationCode } from '../../utils/invitationText';

export function useJoinState({ linkedCode = '', sketchId }) {
  const { openPair, isOpening } = useOpenNewPair(sketchId);
  const unansweredCodes = useRef(new Set());

  async function join(code) {
    try {
      return await api.join(code);
    } catch (error) {
      if (error.reason === 'unreachable') unansweredCodes.current.add(code);
      // "Used, by you" after a try that got no answer means that the try went through.
      else if (error.details?.pair && unansweredCodes.current.has(code)) return error.details.pair;
      throw error;
    }
  }

  const codeFromLink = findInvitationCode(linkedCode);
  const form = useFieldForm({
    initialText: codeFromLink,
    check: checkInvitationCode,
    send: join,
    onSent: openPair,
  });

  function enter(code) {
    if (code === undefined)
      form.showProblem('There is no code in what you pasted. Copy it again, or type it.');
    else form.change(code);
  }

  async function paste() {
    try {
      enter(findInvitationCode(await Clipboard.getStringAsync()));
    } catch {
      form.showProblem("Pasting isn't allowed here. Type the code instead.");
    }
  }

  const existingPair = form.refusal?.details?.pair;

  return {
    code: form.text,
    error: existingPair ? 'That code has already been used. You two are paired.' : form.error,
    isFromLink: Boolean(codeFromLink),
    isBusy: form.isBusy || isOpening,
    existingPartnerName: existingPair?.partner.displayName,
    edit: (text) => enter(codeAfterEdit(form.text, text)),
    paste,
    join: form.submit,
    openExistingPair: () => openPair(existingPair),
  };
}
