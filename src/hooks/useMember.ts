import { useState } from 'react';

import { useGo } from '@/navigation/useGo';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import type { Member, MemberChange, SignInCode } from '@core/contract/members';

import { useTask } from './useTask';

/** What a director can do with one member. */
export function useMember(listed: Member) {
  const go = useGo();
  const { api, syncSoon } = useWorkspace();
  const [member, setMember] = useState(listed);
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);
  // The member may be the director, whose own screens then change with the sync.
  const changing = useTask((change: MemberChange, onChanged?: () => void) =>
    api
      .changeMember(member.id, change)
      .then(setMember)
      .then(onChanged)
      .then(syncSoon, showFailure),
  );

  return {
    member,
    busy: changing.busy,
    change: changing.run,
    remove: async () => {
      await api.removeMember(member.id);
      go.goBack();
      syncSoon();
    },
    signInCode,
    issueSignInCode: () =>
      void api.issueSignInCode(member.id).then(setSignInCode, showFailure),
    hideSignInCode: () => setSignInCode(null),
  };
}
