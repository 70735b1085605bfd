import { OFFLINE_MESSAGE } from '@/api/ApiError';
import { useObserved } from '@/hooks/useObserved';
import { useOnline } from '@/store/AppContext';
import { useWorkspace } from '@/store/WorkspaceContext';

import { Notice } from './Notice';

/** Says so while the phone is offline or cannot sync. */
export function SyncNotice() {
  const online = useOnline();
  const problem = useObserved(useWorkspace().syncProblem);
  const text = online
    ? problem && `Couldn't sync. ${problem}`
    : `${OFFLINE_MESSAGE}. What is on this phone still works.`;
  return <Notice tone="warning" glyph="offline" text={text} />;
}
