import type { UserApi } from '@/api/routes';
import { MEGABYTE } from '@core/contract/limits';

import type { FileStore } from '../device/device';

type Download = {
  path: string;
  sizeBytes: number;
  to: string;
  /** Called before each range. Throwing stops the download, which can be taken up later. */
  onProgress: (bytes: number) => void;
};

/** Fetches a file in ranges, from where it last stopped. It gets its name only once it is whole. */
export async function download(
  api: UserApi,
  files: FileStore,
  { path, sizeBytes, to, onProgress }: Download,
) {
  if ((await files.sizeOf(to)) === sizeBytes) {
    return;
  }
  const partial = `${to}.part`;
  let first = (await files.sizeOf(partial)) ?? 0;
  while (first !== sizeBytes) {
    onProgress(first);
    const last = Math.min(first + MEGABYTE, sizeBytes) - 1;
    const bytes =
      first < sizeBytes ? await api.fileBytes(path, { first, last }) : null;
    if (bytes?.length !== last - first + 1) {
      await files.remove(partial);
      throw new Error('The download came out damaged. Try again.');
    }
    await files.appendBytes(partial, bytes);
    first = last + 1;
  }
  await files.move(partial, to);
}
