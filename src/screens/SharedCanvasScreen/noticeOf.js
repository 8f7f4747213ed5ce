import { fullCanvasNotice } from '../../components/Workspace/fullCanvasNotice';
import { findSketch } from '../../sketches';

const KEPT_IN_COPY = 'Your extra strokes are in a solo copy in Gallery.';

function newerSessionText({ newerSession: { session, by }, userId, partnerName }) {
  const what = findSketch(session.sketchId)?.title ?? 'a new canvas';
  if (!by) return `You two have moved on to ${what}.`;
  return `${by === userId ? 'You' : partnerName} started ${what}.`;
}

// The one banner that matters most now, if any.
export function noticeOf(state) {
  if (state.newerSession) {
    return { text: newerSessionText(state), action: { label: 'Join', onPress: state.joinNewerSession } };
  }
  if (state.isFull) return fullCanvasNotice(state.startNewCanvas, state.refusal ? KEPT_IN_COPY : undefined);
  if (state.refusal) return { tone: 'warning', text: `The server refused a stroke. ${KEPT_IN_COPY}` };
  return null;
}
