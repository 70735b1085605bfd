import { useRef, useState } from 'react';

import type { Upload } from '@/api/routes';
import { checkUploadLimits } from '@/services/drill/uploadLimits';
import { useApp } from '@/store/AppContext';
import { useWorkspace } from '@/store/WorkspaceContext';
import { listOf } from '@core/words';

import { useTask } from './useTask';

/** Has the user pick files and hands them to `send`, with progress and a way to cancel. */
export function useUploader() {
  const { device, account } = useApp();
  const { api } = useWorkspace();
  const [sending, setSending] = useState<{
    name: string;
    share: number;
  } | null>(null);
  const canceling = useRef<AbortController>(null);

  const task = useTask(
    async (send: (upload: Upload, names: string[]) => Promise<unknown>) => {
      // A small call fails fast when offline, and renews the token before a long upload needs it.
      if (!account.online.get()) {
        await api.shows();
      }
      const files = await device.pickers.pickFiles();
      if (files.length === 0) {
        return;
      }
      checkUploadLimits(files);

      const names = files.map(file => file.name);
      const onProgress = (share: number) =>
        setSending(now => now && { ...now, share });
      const { signal } = (canceling.current = new AbortController());
      setSending({ name: listOf(names, 2), share: 0 });
      try {
        await api.shows();
        await send(
          { form: await device.files.formOf(files), signal, onProgress },
          names,
        );
      } finally {
        setSending(null);
      }
    },
  );

  return {
    pickAndSend: task.run,
    busy: task.busy,
    problem: task.problem,
    sending,
    cancel: () => canceling.current?.abort(),
  };
}
export type Uploader = ReturnType<typeof useUploader>;
