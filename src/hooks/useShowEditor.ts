import { useCallback } from 'react';

import { useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import type {
  AdditionQuery,
  ShowSummary,
  SongChange,
} from '@core/contract/showEditing';

import { useFetched } from './useFetched';
import { useUploader } from './useUploader';

/** A show's summary, and the changes that staff make from it. */
export function useShowEditor(showId: string) {
  const { api, andSync } = useWorkspace();
  const {
    data: summary,
    problem,
    reload,
    replace,
  } = useFetched(useCallback(() => api.summary(showId), [api, showId]));
  const uploader = useUploader();
  const apply = (change: Promise<ShowSummary>) => andSync(change.then(replace));

  return {
    summary,
    problem,
    reload,
    uploader,
    apply,
    rename: (title: string) => apply(api.changeShow(showId, { title })),
    moveSongUp: (index: number) => {
      const songOrder = summary?.songs.map(song => song.id) ?? [];
      songOrder.splice(index - 1, 0, ...songOrder.splice(index, 1));
      apply(api.changeShow(showId, { songOrder })).catch(showFailure);
    },
    changeSong: (songId: string, change: SongChange) =>
      apply(api.changeSong(showId, songId, change)),
    removeSong: (songId: string) => apply(api.removeSong(showId, songId)),
    addFiles: (query: AdditionQuery) =>
      uploader.pickAndSend(upload =>
        apply(api.addFiles(showId, query, upload)),
      ),
  };
}
export type ShowEditor = ReturnType<typeof useShowEditor>;
