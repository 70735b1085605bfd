import { useEffect } from 'react';

import { useOnline } from '@/store/AppContext';
import { useStanding, useWorkspace } from '@/store/WorkspaceContext';

import { useAppState } from './useAppState';

const USUAL_INTERVAL_MS = 30_000;
const WAITING_INTERVAL_MS = 5000;

/** Syncs at launch, on coming to the front, and on a timer that runs faster while the user waits for something. */
export function useSyncSchedule(): void {
  const { syncSoon } = useWorkspace();
  const online = useOnline();
  const { member } = useStanding();
  const waiting = !online || member?.role === 'pending';

  useEffect(syncSoon, [syncSoon]);
  useAppState('active', syncSoon);
  useEffect(() => {
    const timer = setInterval(
      syncSoon,
      waiting ? WAITING_INTERVAL_MS : USUAL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [syncSoon, waiting]);
}
