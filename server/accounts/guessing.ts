/** Limits on guessing. A whole band shares its school's address, so an address alone is allowed a great deal. */
import type { FastifyRequest } from 'fastify';

import { quantity } from '@core/words';

import { Refusal } from '../refusal';
import type { App } from '../services';
import { MINUTE_MS } from '../time';

const WINDOW_MS = 15 * MINUTE_MS;
const MOST_TRIES = { accountAtAddress: 10, account: 100, address: 1000 };

type KeyOf = (request: FastifyRequest) => string;

function counter(app: App, max: number, keyGenerator?: KeyOf) {
  const limit = app.createRateLimit({
    max,
    timeWindow: WINDOW_MS,
    ...(keyGenerator && { keyGenerator }),
  });
  return {
    async count(request: FastifyRequest) {
      const state = await limit(request);
      if (!state.isAllowed && state.isExceeded) {
        const wait = quantity(Math.ceil(state.ttl / MINUTE_MS), 'minute');
        throw new Refusal(429, `Too many tries. Try again in ${wait}.`);
      }
    },
    refund: (request: FastifyRequest) => limit(request, { refund: true }),
  };
}

export const addressCounter = (app: App) => counter(app, MOST_TRIES.address);

/**
 * Guards attempts at one kind of secret. Each is counted before it runs, so
 * that many at once gain nothing, and taken off the count if it was right.
 */
export function guessGuard(app: App, accountOf: KeyOf) {
  const counters = [
    counter(
      app,
      MOST_TRIES.accountAtAddress,
      request => `${accountOf(request)} ${request.ip}`,
    ),
    addressCounter(app),
    counter(app, MOST_TRIES.account, accountOf),
  ];
  return async <Result>(
    request: FastifyRequest,
    attempt: () => Promise<Result>,
  ) => {
    for (const each of counters) {
      await each.count(request);
    }
    const result = await attempt();
    await Promise.all(counters.map(each => each.refund(request)));
    return result;
  };
}

export const byCaller: KeyOf = request => request.caller.userId;
export const byEmail: KeyOf = request =>
  (request.body as { email: string }).email;
