import { LIMITS, MEGABYTE } from '@core/contract/limits';
import { sum } from '@core/lists';

import type { PickedFile } from '../device/device';

// The phone goes by a file's name. The server goes by its content, and has the last word.
const KINDS = [
  { name: /\.3d[ajuz]$/i, what: 'A drill file', most: LIMITS.drillBytes },
  {
    name: /\.(wav|mp3|flac|ogg|m4a|aac)$/i,
    what: 'An audio file',
    most: LIMITS.audioBytes,
  },
  {
    name: /\.(png|jpe?g|gif|webp|tiff?)$/i,
    what: 'A picture',
    most: LIMITS.pictureBytes,
  },
];

const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

/** Throws, before anything is sent, if the server would refuse these files for their size. */
export function checkUploadLimits(files: PickedFile[]): void {
  if (files.length > LIMITS.filesPerUpload) {
    throw new Error(`Pick at most ${LIMITS.filesPerUpload} files at once.`);
  }
  for (const { name, sizeBytes } of files) {
    const kind = KINDS.find(each => each.name.test(name));
    if (kind && sizeBytes > kind.most) {
      throw new Error(
        `${name} is ${megabytes(sizeBytes)}. ${kind.what} can be up to ${megabytes(kind.most)}.`,
      );
    }
  }
  const totalBytes = sum(files.map(file => file.sizeBytes));
  if (totalBytes > LIMITS.uploadBytes) {
    throw new Error(
      `That is ${megabytes(totalBytes)} in all. One upload can be up to ${megabytes(LIMITS.uploadBytes)}.`,
    );
  }
}
