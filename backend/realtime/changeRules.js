const { EVENTS } = require('@shared-drawing/protocol');
const { storedStroke } = require('./outgoingFrames');

const strokeKey = (sessionId, strokeId) => `${sessionId}/${strokeId}`;

// Why a change makes no new event: { refusal }, or the { seq } of the event that already did the same.
function settle(change, history, head, strokeLimit) {
  const isOwn = history?.commit.authorId === change.authorId;
  if (change.type === EVENTS.commit) {
    if (history) return isOwn ? { seq: history.commit.seq } : { refusal: 'invalid' };
    return head.strokeCount >= strokeLimit ? { refusal: 'session_full' } : null;
  }
  if (!history) return { refusal: 'unknown' };
  if (!isOwn) return { refusal: 'not_yours' };
  const isUndone = history.latest.type === EVENTS.undo;
  return isUndone === (change.type === EVENTS.undo) ? { seq: history.latest.seq } : null;
}

// Decides a group of commits, undos and redos against what is stored. A store calls it inside its
// transaction and writes `events` and `heads`. Each change gets one outcome: { seq, event } if it is new,
// { seq } if it is a repeat, { refusal }, or { isGone } if its session is.
function decideChanges(changes, stored, strokeLimit) {
  const events = [];
  const heads = new Map();
  const histories = new Map();

  const outcomes = changes.map((change) => {
    const { type, sessionId, strokeId, authorId } = change;
    const head = heads.get(sessionId) ?? stored.headOf(sessionId);
    if (!head) return { isGone: true };

    const key = strokeKey(sessionId, strokeId);
    const history = histories.get(key) ?? stored.historyOf(sessionId, strokeId);
    const settled = settle(change, history, head, strokeLimit);
    if (settled) return settled;

    const seq = head.lastSeq + 1;
    const isCommit = type === EVENTS.commit;
    const event = {
      sessionId,
      seq,
      type,
      strokeId,
      authorId,
      stroke: isCommit ? storedStroke(change, seq) : null,
    };
    events.push(event);
    heads.set(sessionId, { lastSeq: seq, strokeCount: head.strokeCount + (isCommit ? 1 : 0) });
    histories.set(key, { commit: history?.commit ?? event, latest: event });
    return { seq, event };
  });

  return { outcomes, events, heads };
}

module.exports = { decideChanges, strokeKey };
