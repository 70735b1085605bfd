import { v4 as newId } from 'uuid';

import { observable, sameJson } from '@/utils/observable';
import { photoPath } from '@core/contract/notes';

import { fileNameOf, keepOnly, type Locker } from '../locker';

/** The photos of a user's notes, each known by its path on the server. `paths` are those that the notes have. */
export async function openAlbum(locker: Locker, paths: string[]) {
  const { files } = locker;
  const folder = locker.folder('photos');
  const fileOf = (path: string) => `${folder}/${fileNameOf(path)}`;
  const uris = observable<Record<string, string | undefined>>({}, sameJson);

  async function list(path: string) {
    const uri = await files.uriOf(fileOf(path));
    uris.set({ ...uris.get(), [path]: uri });
  }

  const held = await files.list(folder);
  await Promise.all(
    paths.filter(path => held.includes(fileNameOf(path))).map(list),
  );

  return {
    uris,
    /** Keeps a photo that was just picked, and gives its path. */
    addPicked: async (uri: string) => {
      const path = photoPath(locker.userId, newId());
      await files.copyIn(uri, fileOf(path));
      await list(path);
      return path;
    },
    addFetched: async (path: string, bytes: Uint8Array) => {
      const partial = `${fileOf(path)}.part`;
      await files.remove(partial);
      await files.appendBytes(partial, bytes);
      await files.move(partial, fileOf(path));
      await list(path);
    },
    keepOnly: (kept: string[]) => {
      uris.set(Object.fromEntries(kept.map(path => [path, uris.get()[path]])));
      return keepOnly(files, folder, kept.map(fileNameOf));
    },
  };
}
