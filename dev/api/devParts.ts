import { join } from 'node:path';

import type { ServerParts } from '@server/app';
import { startIntake } from '@server/intake/intake';
import { diskStorage } from '@server/media/mediaStorage';
import { openPostgresStore } from '@server/postgres/postgresStore';

import { createMemoryStore } from './memoryStore';

export type PartOptions = {
  /** Without one, the store is in memory. */
  databaseUrl?: string;
  mediaDir: string;
  /** How long the intake may take over one file. */
  timeLimitMs?: number;
};

/** What the server takes, for running it from source. */
export async function devParts({
  databaseUrl,
  mediaDir,
  timeLimitMs,
}: PartOptions): Promise<ServerParts> {
  const media = diskStorage(mediaDir);
  const workerFile = join(__dirname, 'intakeWorker.js');
  return {
    media,
    store: databaseUrl
      ? await openPostgresStore(databaseUrl)
      : createMemoryStore(),
    intake: startIntake({ workerFile, mediaRoot: media.root, timeLimitMs }),
  };
}
