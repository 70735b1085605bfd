import { syncQuerySchema, syncSchema } from '@core/contract/sync';

import type { App, Services } from '../services';

import { syncFor } from './sync';

export function syncRoutes(app: App, { store }: Services): void {
  app.get(
    '/sync',
    {
      schema: {
        access: 'signedIn',
        summary:
          'Says who the caller is and what they have. Notes come as changes since the `cursor` of an earlier answer.',
        querystring: syncQuerySchema,
        response: { 200: syncSchema },
      },
    },
    ({ caller, query }) => syncFor(store, caller, query.since),
  );
}
