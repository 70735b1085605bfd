import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Readable } from 'node:stream';

import type { Show, StoredFile } from '@core/show/show';
import type { ShowFile } from '@dev/demo/shows/showFile';
import { createAllowance } from '@server/intake/allowance';
import { tasksOn } from '@server/intake/tasks';
import { diskStorage } from '@server/media/mediaStorage';
import { refusalFor, type Refusal } from '@server/refusal';

import { temporaryFolder } from './temporaryFolder';

export const fileAt = async (path: string): Promise<ShowFile> => ({
  name: basename(path),
  bytes: await readFile(path),
});

/** What the server's intake makes of these files as one upload. Nothing is kept. */
export async function importFiles(files: ShowFile[]): Promise<Show | Refusal> {
  const media = diskStorage(await temporaryFolder());
  const tasks = tasksOn(media);
  const allowance = createAllowance(media, tasks.sizeLimitFor);
  try {
    const sent: StoredFile[] = [];
    for (const { name, bytes } of files) {
      sent.push(await allowance.store('upload', name, Readable.from(bytes)));
    }
    return await tasks.importShow(sent);
  } catch (error) {
    const refusal = refusalFor(error);
    if (!refusal) {
      throw error;
    }
    return refusal;
  } finally {
    await media.remove('.');
  }
}
