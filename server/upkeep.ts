import { sweep } from './media/looseFiles';
import { rereadOldShows } from './rewrites/reread';
import type { Services } from './services';
import { expired, MINUTE_MS } from './time';

const EVERY_MS = 10 * MINUTE_MS;
const EXPIRING = [
  'accessTokens',
  'sessions',
  'signInCodes',
  'rewrites',
] as const;

async function clearExpired(services: Services): Promise<void> {
  for (const table of EXPIRING) {
    await services.store.transaction(tx => tx.remove(table, expired()));
  }
  await sweep(services);
}

/** The work that no request asks for. Any number of servers may do it at once. */
export function scheduleUpkeep(services: Services) {
  let queue = Promise.resolve();
  const enqueue = (chore: typeof clearExpired) => {
    queue = queue
      .then(() => chore(services))
      .catch((error: unknown) => services.log.error(error));
  };
  enqueue(clearExpired);
  enqueue(rereadOldShows);
  const timer = setInterval(enqueue, EVERY_MS, clearExpired).unref();
  return {
    stop() {
      clearInterval(timer);
      return queue;
    },
  };
}
