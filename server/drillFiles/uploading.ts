import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { DrillFile, UploadQuery } from '@core/contract/drillFiles';
import { sum } from '@core/lists';
import { filesOf, PARSE_VERSION } from '@core/show/show';

import { changeEnsemble, drillFileFor, type Actor } from '../access';
import { claimUpload, withUpload, type Upload } from '../intake/upload';
import { Refusal, UNREADABLE_STATUS } from '../refusal';
import type { Services } from '../services';
import { reviseDrillFile, saveShow } from '../shows/saveShow';
import type { Rows } from '../store/rows';
import type { Transaction } from '../store/store';
import { now } from '../time';

import { deleteShow } from './deletion';

const UNTITLED = 'New show';

const attemptBy = ({ userId }: Actor) => ({
  uploadedBy: userId,
  uploadedAt: now(),
  parseVersion: PARSE_VERSION,
});

/** The library's entry for an upload, made before its first byte so that a dropped one can be retried. */
async function entryFor(tx: Transaction, actor: Actor, query: UploadQuery) {
  const id = query.id?.toLowerCase() ?? randomUUID();
  await tx.lock(`upload ${id}`);
  const [earlier] = await tx.find('drillFiles', { id });
  if (earlier) {
    return { file: await drillFileFor(tx, actor, { id }), isNew: false };
  }
  const file: Rows['drillFiles'] = {
    ...attemptBy(actor),
    id,
    ensembleId: actor.ensembleId,
    title: query.title || UNTITLED,
    blobPath: `shows/${randomUUID()}`,
    filePaths: [],
    audioPaths: [],
    media: [],
    sizeBytes: 0,
    status: 'uploading',
    message: null,
    songCount: 0,
    revision: 0,
  };
  await tx.put('drillFiles', [file]);
  return { file, isNew: true };
}

/** Reads what arrived, and makes the entry ready or failed in one transaction. */
async function finish(
  services: Services,
  actor: Actor,
  blobPath: string,
  { folder, sent }: Upload,
  title = sent[0].name,
): Promise<DrillFile> {
  const { intake, media } = services;
  const outcome = await intake
    .run('importShow', sent)
    .catch((error: unknown) => {
      if (error instanceof Refusal && error.status === UNREADABLE_STATUS) {
        return error;
      }
      throw error;
    });

  return changeEnsemble(services, actor, async tx => {
    const entry = await drillFileFor(tx, actor, { blobPath });
    if (entry.status === 'ready') {
      return entry;
    }
    const file = { ...entry, ...attemptBy(actor) };
    await tx.put('drillFiles', [file]);
    if (outcome instanceof Refusal) {
      return reviseDrillFile(tx, file, {
        status: 'failed',
        message: outcome.message,
        title,
        sizeBytes: sum(sent.map(each => each.sizeBytes)),
        filePaths: await claimUpload(tx, media, folder, sent),
      });
    }
    await claimUpload(tx, media, folder, filesOf(outcome));
    return (await saveShow(tx, { file }, outcome)).file;
  });
}

export async function uploadShow(
  services: Services,
  request: FastifyRequest,
  query: UploadQuery,
): Promise<DrillFile> {
  const { actor, socket } = request;
  const { file, isNew } = await changeEnsemble(services, actor, tx =>
    entryFor(tx, actor, query),
  );
  if (file.status === 'ready') {
    return file;
  }
  const { blobPath } = file;
  try {
    return await withUpload(services, request, { within: blobPath }, upload =>
      finish(services, actor, blobPath, upload, query.title || undefined),
    );
  } catch (error) {
    // If the entry was deleted meanwhile, that is the cause, and this says so.
    await drillFileFor(services.store, actor, { blobPath });
    // Unlike a dropped upload, one that is turned down would fare no better again.
    if (
      isNew &&
      error instanceof Refusal &&
      error.status < 500 &&
      !socket.destroyed
    ) {
      await deleteShow(services, actor, { blobPath, status: 'uploading' });
    }
    throw error;
  }
}
