import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

// A form of one field. `check` is one of the protocol's; `send` gets the cleaned value and may reject with a message to show.
export function useFieldForm({ initialText = '', check, send, onSent }) {
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState(null);
  const sending = useMutation({ mutationFn: (value) => send(value) });

  function change(nextText) {
    setText(nextText);
    setProblem(null);
    if (sending.isError) sending.reset();
  }

  function submitText(typed) {
    if (sending.isPending) return;
    const checked = check(typed);
    setProblem(checked.problem);
    if (!checked.problem) sending.mutate(checked.value, { onSuccess: onSent });
  }

  return {
    text,
    change,
    submit: () => submitText(text),
    submitText,
    showProblem: setProblem,
    isBusy: sending.isPending,
    error: problem ?? sending.error?.message,
    refusal: sending.error,
  };
}
