import { serverUrl } from '../config/server';
import { authorizedSocket } from './authorizedSocket';

export function openSessionSocket({ sessionId, token, onOpen, onText, onClose }) {
  const url = `${serverUrl.replace(/^http/, 'ws')}/sessions/${encodeURIComponent(sessionId)}/socket`;
  const socket = authorizedSocket(url, token);
  socket.onopen = () => onOpen();
  socket.onmessage = ({ data }) => onText(data);
  // An error is always followed by a close.
  socket.onclose = ({ code }) => onClose(code);
  return {
    send: (text) => socket.readyState === socket.OPEN && socket.send(text),
    close: () => socket.close(),
  };
}
