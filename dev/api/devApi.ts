import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { createServer } from '@server/app';

import { devParts, type PartOptions } from './devParts';

/**
 * "slow" carries a request out and holds its answer back. "offline" drops the
 * connection and "refused" answers 403, both without carrying it out.
 */
export type FailureMode = 'none' | 'slow' | 'offline' | 'refused';

type RequestFilter = (req: IncomingMessage) => boolean;

export type DevApi = {
  handle: (req: IncomingMessage, res: ServerResponse) => void;
  /** Fails every request from now on, or `only` some. */
  fail: (mode: FailureMode, only?: RequestFilter) => void;
  close: () => Promise<void>;
};

/** The real routes, behind a failure switch. */
export async function createDevApi({
  slowMs = 3000,
  ...options
}: PartOptions & { slowMs?: number }): Promise<DevApi> {
  const app = createServer(await devParts(options), {
    logger: { level: 'error', stream: process.stderr },
  });
  const slowed = new WeakSet<IncomingMessage>();
  let modeOf = (_: IncomingMessage): FailureMode => 'none';

  app.addHook('onSend', async request => {
    if (slowed.has(request.raw)) {
      await sleep(slowMs, undefined, { ref: false });
    }
  });
  await app.ready();

  return {
    handle(req, res) {
      const mode = modeOf(req);
      if (mode === 'offline') {
        req.socket.destroy();
      } else if (mode === 'refused') {
        res.writeHead(403, { 'content-type': 'application/json' });
        res.end(
          JSON.stringify({ message: "You don't have permission to do that." }),
        );
      } else {
        if (mode === 'slow') {
          slowed.add(req);
        }
        app.routing(req, res);
      }
    },
    fail(mode, only = () => true) {
      modeOf = req => (only(req) ? mode : 'none');
    },
    close: () => app.close(),
  };
}
