// A stroke's points are serialised once, on arrival. From then on its JSON is only extended and wrapped.
const { EVENTS } = require('@shared-drawing/protocol');

const ACK_MESSAGES = {
  invalid: 'That stroke cannot be used on this canvas.',
  session_full: 'This canvas is full. Save it and start a new one.',
  unknown: 'That stroke is not on this canvas.',
  not_yours: 'You can only undo and redo your own strokes.',
  ahead: 'The server has a different history of this canvas. Load it again from the start.',
};

// `objectJson` must be a non-empty JSON object that ends with its brace.
const extend = (objectJson, fields) => `${objectJson.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;

const storedStroke = ({ drawn, authorId, sessionId }, seq) =>
  extend(drawn, { authorId, sessionId, seq, undone: false, createdAt: new Date().toISOString() });

const eventFrame = ({ type, seq, strokeId, stroke }) =>
  type === EVENTS.commit
    ? `{"type":"${type}","seq":${seq},"stroke":${stroke}}`
    : JSON.stringify({ type, seq, id: strokeId, undone: type === EVENTS.undo });

// The id is the server's own uuid, so it needs no escaping.
const liveFrame = (json, authorId) => `${json.slice(0, -1)},"authorId":"${authorId}"}`;

const ackFrame = (ref, fields) => JSON.stringify({ type: EVENTS.ack, ref, ok: true, ...fields });

const refused = (error, message = ACK_MESSAGES[error]) => ({ ok: false, error, message });

const chatFrame = (message) => JSON.stringify({ type: EVENTS.chatMessage, message });

const presenceFrame = (userId, online) => JSON.stringify({ type: EVENTS.presence, userId, online });

const sessionStartedFrame = ({ session, by }) => JSON.stringify({ type: EVENTS.sessionStarted, session, by });

module.exports = {
  storedStroke,
  eventFrame,
  liveFrame,
  ackFrame,
  refused,
  chatFrame,
  presenceFrame,
  sessionStartedFrame,
};
