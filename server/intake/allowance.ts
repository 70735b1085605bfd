import { randomUUID } from 'node:crypto';

import { LIMITS, MEGABYTE } from '@core/contract/limits';
import { lastPart } from '@core/pyware/fileNames';
import { HEAD_BYTES } from '@core/pyware/identify';
import type { StoredFile } from '@core/show/show';

import type { MediaStorage } from '../media/mediaStorage';
import { Refusal } from '../refusal';

export type SizeLimit = { bytes: number; of: string };

export const SIZE_LIMITS = {
  drill: { bytes: LIMITS.drillBytes, of: 'a drill file' },
  audio: { bytes: LIMITS.audioBytes, of: 'an audio file' },
  picture: { bytes: LIMITS.pictureBytes, of: 'a picture' },
  zip: { bytes: LIMITS.uploadBytes, of: 'a zip' },
  other: { bytes: LIMITS.drillBytes, of: 'a file' },
} satisfies Record<string, SizeLimit>;

const SMALLEST_LIMIT_BYTES = Math.min(
  ...Object.values(SIZE_LIMITS).map(limit => limit.bytes),
);

export const tooManyFiles = (name: string) =>
  new Refusal(
    413,
    `${name} takes this upload past its limit of ${LIMITS.filesPerUpload} files.`,
  );

export function checkSize(
  { name, sizeBytes }: StoredFile,
  limit: SizeLimit,
): void {
  if (sizeBytes > limit.bytes) {
    throw new Refusal(
      413,
      `${name} is too large. The limit for ${limit.of} is ${limit.bytes / MEGABYTE} MB.`,
    );
  }
}

/** Counts an upload's files and bytes as they really arrive, and stops at the first that is too many. */
export function createAllowance(
  media: MediaStorage,
  limitFor: (head: Uint8Array) => Promise<SizeLimit>,
) {
  const used = { files: 0, bytes: 0 };

  function spend(name: string, files: number, bytes: number) {
    used.files += files;
    used.bytes += bytes;
    if (used.files > LIMITS.filesPerUpload) {
      throw tooManyFiles(name);
    }
    if (used.bytes > LIMITS.uploadBytes) {
      throw new Refusal(
        413,
        `${name} takes this upload past its limit of ${LIMITS.uploadBytes / MEGABYTE} MB.`,
      );
    }
  }

  async function* metered(file: StoredFile, content: AsyncIterable<Buffer>) {
    const head = new Uint8Array(HEAD_BYTES);
    let limit: SizeLimit | undefined;
    for await (const chunk of content) {
      chunk.copy(head, Math.min(file.sizeBytes, HEAD_BYTES));
      file.sizeBytes += chunk.length;
      if (file.sizeBytes > SMALLEST_LIMIT_BYTES) {
        limit ??= await limitFor(head);
        checkSize(file, limit);
      }
      spend(file.name, 0, chunk.length);
      yield chunk;
    }
  }

  return {
    /** Counts a file that is stored already. */
    count: (file: StoredFile) => spend(file.name, 1, file.sizeBytes),
    /** Stores a file under a random name. The name that it came with is only ever shown. */
    async store(
      folder: string,
      givenName: string,
      content: AsyncIterable<Buffer>,
    ) {
      const name = lastPart(givenName) || 'Unnamed file';
      const file = { path: `${folder}/${randomUUID()}`, name, sizeBytes: 0 };
      spend(name, 1, 0);
      await media.write(file.path, metered(file, content));
      return file;
    },
  };
}
