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

export const DAMAGED_MESSAGE = 'The download came out damaged. Try again.';

export const partialOf = (name: string): string => `${name}.part`;

/** Fetches a file in ranges, from where it last stopped. It gets its name only once it is whole. */
export async function download(
  api: UserApi,
  files: FileStore,
  { path, sizeBytes, to, onProgress }: Download,
) {
  if ((await files.sizeOf(to)) === sizeBytes) {
    return;
  }
  const partial = partialOf(to);
  let first = (await files.sizeOf(partial)) ?? 0;
  while (first !== sizeBytes) {
    onProgress(first);
    const last = Math.min(first + MEGABYTE, sizeBytes) - 1;
    const bytes =
      first < sizeBytes ? await api.fileBytes(path, { first, last }) : null;
    if (bytes?.length !== last - first + 1) {
      await files.remove(partial);
      throw new Error(DAMAGED_MESSAGE);
    }
    await files.appendBytes(partial, bytes);
    first = last + 1;
  }
  await files.move(partial, to);
}
