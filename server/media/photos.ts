import { posix } from 'node:path';

import type { FastifyRequest } from 'fastify';

import { photoPath } from '@core/contract/notes';

import { changeEnsemble } from '../access';
import { SIZE_LIMITS } from '../intake/allowance';
import { withUpload } from '../intake/upload';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { DAY_MS, fromNow } from '../time';

import { holdUntil } from './looseFiles';

const AWAITS_ITS_NOTE_MS = 30 * DAY_MS;

export const photoFolder = (userId: string): string =>
  posix.dirname(photoPath(userId, ''));

/** The first photo under an id stays, since a path's bytes never change. */
export function savePhoto(
  services: Services,
  request: FastifyRequest,
  photoId: string,
): Promise<void> {
  const { media, intake } = services;
  const { actor } = request;
  const path = photoPath(actor.userId, photoId);
  const place = {
    within: photoFolder(actor.userId),
    limit: SIZE_LIMITS.picture,
  };

  return withUpload(services, request, place, async ({ sent }) => {
    if (sent.length > 1) {
      throw new Refusal(400, 'Send one photo at a time.');
    }
    const prepared = await intake.run('preparePhoto', sent[0]);
    const isNew = await changeEnsemble(services, actor, async tx => {
      if (await media.has(path)) {
        return false;
      }
      await holdUntil(tx, [path], fromNow(AWAITS_ITS_NOTE_MS));
      return true;
    });
    if (isNew) {
      await media.move(prepared.path, path);
    }
  });
}
