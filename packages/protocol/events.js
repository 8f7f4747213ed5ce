const EVENTS = {
  sync: 'sync',
  batch: 'stroke.batch',
  cancel: 'stroke.cancel',
  commit: 'stroke.commit',
  undo: 'stroke.undo',
  redo: 'stroke.redo',
  chatSend: 'chat.send',
  chatMessage: 'chat.message',
  heartbeat: 'heartbeat',
  ack: 'ack',
  presence: 'presence',
  sessionStarted: 'session.started',
};

const CLOSE_CODES = { signedOut: 4401, noSession: 4404 };

const TOOLS = ['pen', 'marker', 'pencil', 'spray', 'fill', 'eraser'];

module.exports = { EVENTS, CLOSE_CODES, TOOLS };
