import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { MEGABYTE } from '@core/contract/limits';
import { sum } from '@core/lists';
import type { Show } from '@core/show/show';

import { drillFileFor, showIsGone, type Actor } from '../access';
import { Refusal } from '../refusal';
import type { Rows } from '../store/rows';
import type { Store } from '../store/store';

import { readShow } from './showRows';

/** One revision of a show. */
export type OpenShow = { file: Rows['drillFiles']; show: Show };

const CACHE_BYTES = 64 * MEGABYTE;
const ROW_BYTES = 500;

/** Makes each value once, however many ask for it at the same time. */
function memo<Value extends object>(bytesOf: (value: Value) => number) {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytesOf,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: make }) => make(),
  });
  return (key: string, make: () => Promise<Value>) =>
    cache.forceFetch(key, { context: make });
}

const roughBytesOf = ({ show }: OpenShow) =>
  sum(
    show.songs.flatMap(song => [
      song.sets.length * ROW_BYTES,
      ...song.performers.map(each => ROW_BYTES + each.positions.length),
    ]),
  );

/** A phone may use a deleted show's id again, but no other show has its folder. */
const revisionKey = ({ blobPath, revision }: Rows['drillFiles']) =>
  `${blobPath} ${revision}`;

/** Shows, and what is sent of them. A revision never changes, so no server has to tell another to forget one. */
export function createShowCache(store: Store) {
  const shows = memo(roughBytesOf);
  const bodies = memo<Buffer>(body => body.length);

  /** The revision that `file` names, or a later one. */
  const load = (file: Rows['drillFiles']) =>
    shows(revisionKey(file), () =>
      store.transaction(async tx => {
        await tx.lock(file.ensembleId);
        const [latest] = await tx.find('drillFiles', {
          blobPath: file.blobPath,
        });
        if (!latest) {
          throw showIsGone();
        }
        return { file: latest, show: await readShow(tx, latest) };
      }),
    );

  return {
    load,
    async open(actor: Actor, id: string): Promise<OpenShow> {
      const file = await drillFileFor(store, actor, { id });
      if (file.status !== 'ready') {
        throw new Refusal(
          409,
          'That upload holds no drill yet. Send it again.',
        );
      }
      return load(file);
    },
    /** Some part of a show as gzipped JSON. `name` must tell it from the other parts. */
    gzipped: ({ file }: OpenShow, name: unknown[], part: () => object) =>
      bodies(`${revisionKey(file)} ${JSON.stringify(name)}`, () =>
        promisify(gzip)(JSON.stringify(part())),
      ),
  };
}

export type ShowCache = ReturnType<typeof createShowCache>;
