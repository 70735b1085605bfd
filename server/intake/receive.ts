import type { FastifyRequest } from 'fastify';

import type { StoredFile } from '@core/show/show';

import { Refusal, rethrowUnlessMalformed } from '../refusal';
import type { Services } from '../services';
import { HOUR_MS } from '../time';

import { createAllowance, type SizeLimit } from './allowance';

export const UPLOAD_WITHIN_MS = HOUR_MS;

/** The allowance limits the files. Fields are of no use, and are held in memory. */
const PARSER_LIMITS = { fileSize: Infinity, fields: 20, fieldSize: 1024 };

/** Streams a request's files into a folder. Without a `limit`, each has that of its kind. */
export async function receiveFiles(
  { media, intake }: Services,
  request: FastifyRequest,
  folder: string,
  limit?: SizeLimit,
): Promise<StoredFile[]> {
  const allowance = createAllowance(
    media,
    async head => limit ?? intake.run('sizeLimitFor', head),
  );
  const sent: StoredFile[] = [];
  try {
    const parts = request.isMultipart()
      ? request.files({ limits: PARSER_LIMITS })
      : [];
    for await (const { fieldname, filename = '', file } of parts) {
      if (fieldname !== 'files') {
        throw new Refusal(400, 'Send each file in a part named "files".');
      }
      sent.push(await allowance.store(folder, filename, file));
    }
  } catch (error) {
    // A phone hears a refusal only if the rest of what it sends is taken.
    request.raw.unpipe().resume();
    rethrowUnlessMalformed(error);
    throw new Refusal(400, 'The upload did not arrive whole. Try again.');
  }
  if (sent.length === 0) {
    throw new Refusal(400, 'Pick at least one file.');
  }
  return sent;
}
