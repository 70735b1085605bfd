import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AdditionQuery } from '@core/contract/showEditing';
import { addFiles } from '@core/show/editing';
import { importShow } from '@core/show/importShow';
import { rewriteSong } from '@core/show/rewrite';
import type { Show, StoredFile, UploadedFile } from '@core/show/show';

import type { MediaStorage } from '../media/mediaStorage';

import { sizeLimitFor } from './formats';
import { preparePhoto } from './pictures';
import { sortUpload, type SortedFile } from './sortUpload';

/** Everything that looks inside an uploaded file. */
export function tasksOn(media: MediaStorage) {
  const readable = (files: SortedFile[]): UploadedFile[] =>
    files.map(file => ({
      ...file,
      read: () => readFileSync(join(media.root, file.path)),
    }));

  return {
    sizeLimitFor,
    preparePhoto: (sent: StoredFile) => preparePhoto(media, sent),
    sortUpload: (sent: StoredFile[]) => sortUpload(media, sent),
    importShow: async (sent: StoredFile[]) => {
      const { files, packageName } = await sortUpload(media, sent);
      return importShow(readable(files), randomUUID, packageName);
    },
    addFiles: (show: Show, files: SortedFile[], query: AdditionQuery) =>
      addFiles(show, readable(files), query, randomUUID),
    rewriteSong: (show: Show, songId: string, files: SortedFile[]) =>
      rewriteSong(show, songId, readable(files), randomUUID),
  };
}

export type Tasks = ReturnType<typeof tasksOn>;
