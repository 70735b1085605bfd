import { useState } from 'react';
import { v4 as newId } from 'uuid';

import { useGo } from '@/navigation/useGo';
import { useStanding, useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import { withoutExtension } from '@core/pyware/fileNames';

import { useObserved } from './useObserved';
import { useUploader } from './useUploader';

export function useLibrary() {
  const go = useGo();
  const { api, drill, sync, andSync } = useWorkspace();
  const { drillFiles } = useStanding();
  const holdings = useObserved(drill.holdings);
  const uploader = useUploader();
  const [uploadingId, setUploadingId] = useState<string>();
  const [refreshing, setRefreshing] = useState(false);

  /** With the id of a failed or unfinished upload, the new one takes its place. */
  const addFile = (retriedId?: string) =>
    uploader.pickAndSend(async (upload, names) => {
      const id = retriedId ?? newId();
      setUploadingId(id);
      const title = withoutExtension(
        names.find(name => /\.(3d.|zip)$/i.test(name)) ?? names[0],
      );
      try {
        const file = await andSync(api.uploadShow({ id, title }, upload));
        if (file.status === 'ready' && go.isFocused()) {
          go.navigate('ShowSummary', { showId: file.id });
        }
      } catch (error) {
        if (upload.signal.aborted && !retriedId) {
          // If this fails, the upload stays listed as unfinished and can be deleted from there.
          await andSync(api.deleteShow(id)).catch(() => {});
        }
        throw error;
      }
    });

  return {
    // An upload that is still running has its own panel, and is not yet an unfinished one.
    shows: drillFiles
      .filter(file => !(uploader.sending && file.id === uploadingId))
      .map(file => ({ file, holding: holdings[file.id] ?? {} })),
    uploader,
    addFile,
    deleteShow: (id: string) => andSync(api.deleteShow(id)),
    refreshing,
    refresh: () => {
      setRefreshing(true);
      void sync()
        .catch(showFailure)
        .finally(() => setRefreshing(false));
    },
  };
}
