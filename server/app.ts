import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { enforceAccess } from './access';
import { accountRoutes } from './accounts/routes';
import { answerFailure, shapeAnswers } from './answers';
import { drillFileRoutes } from './drillFiles/routes';
import { ensembleRoutes } from './ensembles/routes';
import { healthRoutes } from './health/routes';
import { UPLOAD_WITHIN_MS } from './intake/receive';
import { mediaRoutes } from './media/routes';
import { memberRoutes } from './members/routes';
import { noteRoutes } from './notes/routes';
import { rewriteRoutes } from './rewrites/routes';
import type { App, Services } from './services';
import { showRoutes } from './shows/routes';
import { createShowCache } from './shows/showCache';
import { syncRoutes } from './sync/routes';
import { scheduleUpkeep } from './upkeep';
import { viewRoutes } from './views/routes';

const RESOURCES = [
  healthRoutes,
  accountRoutes,
  ensembleRoutes,
  memberRoutes,
  drillFileRoutes,
  showRoutes,
  rewriteRoutes,
  mediaRoutes,
  noteRoutes,
  viewRoutes,
  syncRoutes,
];

export type ServerParts = Pick<Services, 'store' | 'media' | 'intake'>;

/** The API. Closing it closes the store and the intake too. */
export function createServer(
  { store, media, intake }: ServerParts,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'> = {},
): App {
  const app = Fastify({
    ...options,
    requestTimeout: UPLOAD_WITHIN_MS,
    frameworkErrors: answerFailure,
  }).withTypeProvider<ZodTypeProvider>();
  const shows = createShowCache(store);
  const services = { store, media, intake, shows, log: app.log };

  app.register(helmet);
  app.register(multipart);
  app.register(rateLimit, { global: false });
  app.register(staticFiles, {
    root: media.root,
    serve: false,
    cacheControl: false,
  });
  shapeAnswers(app);
  enforceAccess(app, store);
  for (const routes of RESOURCES) {
    app.register(async (scope: App) => routes(scope, services));
  }

  const upkeep = scheduleUpkeep(services);
  app.addHook('onClose', async () => {
    await upkeep.stop();
    await Promise.all([intake.close(), store.close()]);
  });
  return app;
}
