import { createStore, del, get, keys, set } from 'idb-keyval';

import { blobFiles } from './blobFiles';

const store = createStore('stepoff-files', 'files');

export const browserFiles = blobFiles({
  get: path => get<Blob>(path, store),
  set: (path, blob) => set(path, blob, store),
  delete: path => del(path, store),
  keys: () => keys<string>(store),
});
