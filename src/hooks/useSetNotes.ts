import { useShow } from '@/store/ShowContext';
import { useWorkspace } from '@/store/WorkspaceContext';

import { useObserved } from './useObserved';
import { usePlayback } from './usePlayback';

/** The user's notes on the open show, oldest first. */
export function useShowNotes() {
  const { show } = useShow();
  return useObserved(useWorkspace().notes.entries)
    .filter(
      ({ note, unsent }) => note.drillFileId === show.id && unsent !== 'delete',
    )
    .sort(
      (a, b) => Date.parse(a.note.updatedAt) - Date.parse(b.note.updatedAt),
    );
}

/** Those of them that are on the current set. */
export function useSetNotes() {
  const { songs } = useShow().show;
  const setId = usePlayback(
    ({ songIndex, setIndex }) => songs[songIndex].sets[setIndex].id,
  );
  return useShowNotes().filter(({ note }) => note.setId === setId);
}
