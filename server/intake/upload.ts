import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { StoredFile } from '@core/show/show';

import {
  changeAndSweep,
  claim,
  discard,
  holdUntil,
  release,
} from '../media/looseFiles';
import type { MediaStorage } from '../media/mediaStorage';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Transaction } from '../store/store';
import { fromNow, MINUTE_MS } from '../time';

import type { SizeLimit } from './allowance';
import { receiveFiles, UPLOAD_WITHIN_MS } from './receive';

/** The files of one request, in a folder of their own. */
export type Upload = { folder: string; sent: StoredFile[] };

const ABANDONED_AFTER_MS = UPLOAD_WITHIN_MS + 15 * MINUTE_MS;

/** Receives a request's files. They are deleted afterward, unless `work` claims their folder or holds it. */
export async function withUpload<Result>(
  services: Services,
  request: FastifyRequest,
  { within, limit }: { within: string; limit?: SizeLimit },
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const folder = `${within}/${randomUUID()}`;
  const expiresAt = fromNow(ABANDONED_AFTER_MS);
  await services.store.transaction(tx => holdUntil(tx, [folder], expiresAt));
  try {
    const sent = await receiveFiles(services, request, folder, limit);
    return await work({ folder, sent });
  } finally {
    await changeAndSweep(services, tx => release(tx, folder, expiresAt)).catch(
      (error: unknown) => services.log.error(error),
    );
  }
}

/** Keeps those of `files` that are in an upload's folder, discards the rest of it, and answers what is kept. */
export async function claimUpload(
  tx: Transaction,
  media: MediaStorage,
  folder: string,
  files: StoredFile[],
): Promise<string[]> {
  if ((await claim(tx, [folder])) === 0) {
    throw new Refusal(409, 'That upload has expired. Send the files again.');
  }
  const paths = await media.list(folder);
  // A file's path gains its extension once its kind is known.
  const isKept = (path: string) =>
    files.some(file => path.startsWith(file.path));
  await discard(
    tx,
    paths.filter(path => !isKept(path)),
  );
  return paths.filter(isKept);
}
