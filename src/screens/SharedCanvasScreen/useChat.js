import { checkChatText, LIMITS } from '@shared-drawing/protocol';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../../services/api';
import { reportError } from '../../services/crashReports';
import { lastReadMessage } from '../../services/sessionMarks';

// A message may arrive on the socket while the history that holds it is on its way.
function merge(history = [], arrived) {
  const byId = new Map([...history, ...arrived].map((message) => [message.id, message]));
  const inOrder = [...byId.values()].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  return inOrder.slice(-LIMITS.chatHistory);
}

function countUnread(messages, lastReadId, userId) {
  const unseen = messages.slice(messages.findIndex(({ id }) => id === lastReadId) + 1);
  return unseen.filter(({ authorId }) => authorId !== userId).length;
}

export function useChat({ drawing, sessionId, userId, isOnline }) {
  const [isOpen, setOpen] = useState(false);
  const [arrived, setArrived] = useState([]);
  // Undefined until the device's mark is read; null if nothing was ever read.
  const [lastReadId, setLastReadId] = useState(undefined);
  // Kept here, so that closing the sheet does not lose it.
  const [draft, setDraft] = useState('');
  const [problem, setProblem] = useState(null);
  const [isSending, setSending] = useState(false);

  // Enabling it again after a reconnect fetches it again.
  const history = useQuery({
    queryKey: ['messages', sessionId],
    queryFn: () => api.listMessages(sessionId),
    enabled: isOnline,
  });
  const messages = useMemo(() => merge(history.data, arrived), [history.data, arrived]);
  const newestId = messages.at(-1)?.id;
  const add = (message) => setArrived((before) => merge(before, [message]));

  useEffect(() => drawing.onChat(add), [drawing]);

  useEffect(() => {
    lastReadMessage.read(userId, sessionId).then((id) => setLastReadId((known) => known ?? id), reportError);
  }, [userId, sessionId]);

  if (isOpen && newestId && newestId !== lastReadId) setLastReadId(newestId);
  useEffect(() => {
    if (lastReadId) lastReadMessage.write(userId, sessionId, lastReadId).catch(reportError);
  }, [userId, sessionId, lastReadId]);

  const checked = checkChatText(draft);
  const canSend = isOnline && !isSending && Boolean(checked.value);

  async function send() {
    if (!canSend) return;
    setSending(true);
    setProblem(null);
    try {
      add(await drawing.sendChat(checked.value));
      // Whatever was typed meanwhile is the start of the next message.
      setDraft((now) => (now.startsWith(draft) ? now.slice(draft.length) : now));
    } catch (error) {
      setProblem(error.message);
    }
    setSending(false);
  }

  return {
    isOpen,
    open: () => setOpen(true),
    close: () => setOpen(false),
    messages,
    history,
    unread: lastReadId === undefined ? 0 : countUnread(messages, lastReadId, userId),
    draft,
    setDraft,
    problem: problem ?? (draft.trim() ? checked.problem : null),
    canSend,
    send,
  };
}
