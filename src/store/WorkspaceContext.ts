import { useObserved } from '@/hooks/useObserved';
import type { SignedIn } from '@/services/account';
import type { Standing } from '@/services/workspace';
import { can, type Ability } from '@core/contract/members';

import { requiredContext } from './requiredContext';

export const [WorkspaceContext, useWorkspace] =
  requiredContext<SignedIn>('WorkspaceContext');

export const useStanding = (): Standing => useObserved(useWorkspace().standing);

export const useCan = (ability: Ability): boolean =>
  can(useStanding().member?.role, ability);
