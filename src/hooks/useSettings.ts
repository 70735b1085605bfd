import { useStanding, useWorkspace } from '@/store/WorkspaceContext';
import { can } from '@core/contract/members';
import type { Perspective } from '@core/contract/settings';

import { useObserved } from './useObserved';

export function useSettings() {
  const { views, preferences } = useObserved(useWorkspace().settings.current);
  return {
    views,
    preferences,
    view: views.find(view => view.active) ?? views[0],
  };
}

/** The side that a show opens on: the user's choice, or else where their role stands. */
export function useDefaultPerspective(): Perspective {
  const { preferences } = useSettings();
  const { member } = useStanding();
  return (
    preferences.perspective ??
    (can(member?.role, 'manageDrill') ? 'director' : 'performer')
  );
}
