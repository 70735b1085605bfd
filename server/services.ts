import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Intake } from './intake/intake';
import type { MediaStorage } from './media/mediaStorage';
import type { ShowCache } from './shows/showCache';
import type { Store } from './store/store';

/** What the rules work with. */
export type Services = {
  store: Store;
  media: MediaStorage;
  intake: Intake;
  shows: ShowCache;
  log: FastifyBaseLogger;
};

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
