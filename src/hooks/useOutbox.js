import { useEffect } from 'react';
import { reportError } from '../services/crashReports';
import { useAccount } from '../stores/accountStore';
import { sendQueuedChanges } from '../stores/canvases/outbox';
import { recoverSoloDrawings } from '../stores/canvases/soloCanvas';

// Strokes left from before a restart or a sign-in reach their artwork, or the partner, with no canvas open.
export function useOutbox() {
  useEffect(() => void recoverSoloDrawings().catch(reportError), []);

  const token = useAccount((state) => state.token);
  useEffect(() => {
    if (token) sendQueuedChanges(useAccount.getState()).catch(reportError);
  }, [token]);
}
