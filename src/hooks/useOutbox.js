import { useEffect } from 'react';
import { reportError } from '../services/crashReports';
import { useAccount } from '../stores/accountStore';
import { sendQueuedChanges } from '../stores/canvases/outbox';

// Strokes left from before a restart or a sign-in reach the partner without their canvas being opened.
export function useOutbox() {
  const token = useAccount((state) => state.token);
  useEffect(() => {
    if (token) sendQueuedChanges(useAccount.getState()).catch(reportError);
  }, [token]);
}
