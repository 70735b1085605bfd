/**
 * Keeps storage in step with the database, whenever a server stops. A path is
 * listed as loose before anything is written to it. The transaction that starts
 * to use it takes it off the list, and the one that stops puts it back. Only
 * listed paths are ever deleted, so a wrong database cannot empty the folder.
 */
import type { Services } from '../services';
import type { Transaction } from '../store/store';
import { expired } from '../time';

const LONG_AGO = new Date(0).toISOString();

export const holdUntil = (
  tx: Transaction,
  paths: string[],
  expiresAt: string,
) =>
  tx.put(
    'looseFiles',
    paths.map(path => ({ path, expiresAt })),
  );

export const discard = (tx: Transaction, paths: string[]) =>
  holdUntil(tx, paths, LONG_AGO);

/** Answers how many of the paths were loose. */
export const claim = (tx: Transaction, paths: string[]) =>
  tx.remove('looseFiles', { path: paths });

/** Ends a hold early, unless the path has since been claimed or held anew. */
export const release = (tx: Transaction, path: string, expiresAt: string) =>
  tx.update('looseFiles', { path, expiresAt }, { expiresAt: LONG_AGO });

/** Deletes the loose files whose time is up. One that cannot be deleted stays listed for the next sweep. */
export async function sweep({ store, media, log }: Services): Promise<void> {
  for (const { path } of await store.find('looseFiles', expired())) {
    await store
      .transaction(async tx => {
        if ((await tx.remove('looseFiles', { path, ...expired() })) > 0) {
          await media.remove(path);
        }
      })
      .catch((error: unknown) => log.error(error));
  }
}

/** A transaction, and then the deletion of whatever it discarded. */
export async function changeAndSweep<Result>(
  services: Services,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await services.store.transaction(work);
  await sweep(services).catch((error: unknown) => services.log.error(error));
  return result;
}
