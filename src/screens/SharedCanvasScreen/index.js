import { CanvasGate } from '../../components/Workspace/CanvasGate';
import { useOpenedCanvas } from '../../hooks/useOpenedCanvas';
import { reportError } from '../../services/crashReports';
import { useAccount } from '../../stores/accountStore';
import { holdSession } from '../../stores/canvases/heldSessions';
import { bringInStep } from '../../stores/canvases/outbox';
import { SharedWorkspace } from './components/SharedWorkspace';
import { SignedOutNotice } from './components/SignedOutNotice';

function holdForScreen(session) {
  const account = useAccount.getState();
  const { opening, release } = holdSession(account, session);
  let canvas;
  return {
    opening: opening.then((opened) => {
      canvas = opened;
      canvas.keepInGallery();
      return canvas;
    }),
    release() {
      // What is still unsent goes on trying after the screen has closed.
      if (canvas?.drawing.store.getState().content.unsent.length)
        bringInStep(account, session).catch(reportError);
      release();
    },
  };
}

function SessionCanvas({ session }) {
  const opened = useOpenedCanvas(session.id, () => holdForScreen(session));
  return (
    <CanvasGate opened={opened}>
      <SharedWorkspace {...opened} session={session} />
    </CanvasGate>
  );
}

export default function SharedCanvasScreen({ route }) {
  const { sessionId, pairId, sketchId = null } = route.params;
  const token = useAccount((state) => state.token);
  if (!token) return <SignedOutNotice artworkId={sessionId} />;
  return <SessionCanvas key={`${sessionId} ${token}`} session={{ id: sessionId, pairId, sketchId }} />;
}
