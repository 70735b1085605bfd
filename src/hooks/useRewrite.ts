import { useState } from 'react';

import { useWorkspace } from '@/store/WorkspaceContext';
import { showBanner } from '@/utils/banner';
import type { RewritePreview } from '@core/contract/showEditing';

import type { ShowEditor } from './useShowEditor';

/** Replacing a song's drill: pick the new export, see what it changes, then apply or discard it. */
export function useRewrite(showId: string, songId: string, editor: ShowEditor) {
  const { api } = useWorkspace();
  const [preview, setPreview] = useState<RewritePreview | null>(null);
  return {
    preview,
    pick: () =>
      editor.uploader.pickAndSend(upload =>
        api.previewRewrite(showId, songId, upload).then(setPreview),
      ),
    apply: async ({ id }: RewritePreview) => {
      await editor.apply(api.applyRewrite(showId, id));
      setPreview(null);
      showBanner('The new drill is on its way to every phone');
    },
    discard: ({ id }: RewritePreview) => {
      setPreview(null);
      // The server drops a preview that is left over by itself.
      api.discardRewrite(showId, id).catch(() => {});
    },
  };
}
