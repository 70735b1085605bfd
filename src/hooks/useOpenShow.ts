import { useEffect, useState } from 'react';

import { messageOf } from '@/api/ApiError';
import type { Bookmark } from '@/services/drill/bookmarks';
import { shareOf, type OpenShow } from '@/services/drill/copy';
import { useStanding, useWorkspace } from '@/store/WorkspaceContext';

import { useObserved } from './useObserved';

type Opened = { show: OpenShow; bookmark: Bookmark | null; share: string };

/** A show from the phone's cache. It opens again by itself when a newer copy arrives. */
export function useOpenShow(showId: string) {
  const { drill, bookmarks } = useWorkspace();
  const { drillFiles, member } = useStanding();
  const { copy, progress, problem } = useObserved(drill.holdings)[showId] ?? {};
  const [opened, setOpened] = useState<Opened | null>(null);
  const [openingProblem, setOpeningProblem] = useState<string>();

  useEffect(() => {
    let wanted = true;
    if (copy) {
      Promise.all([drill.open(copy), bookmarks.read(copy.id)]).then(
        ([show, bookmark]) =>
          wanted && setOpened(show && { show, bookmark, share: copy.share }),
        (error: unknown) => setOpeningProblem(messageOf(error)),
      );
    }
    return () => {
      wanted = false;
    };
  }, [copy, drill, bookmarks]);

  return {
    file: drillFiles.find(each => each.id === showId),
    // What was opened for another role or link is no longer this member's to see.
    opened: opened?.share === shareOf(member) ? opened : null,
    revision: copy?.revision,
    progress,
    problem: problem ?? openingProblem,
  };
}
