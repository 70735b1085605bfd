import { z } from 'zod';

import { Refusal } from '../refusal';
import type { App, Services } from '../services';

export function healthRoutes(app: App, { store }: Services): void {
  app.get(
    '/health',
    {
      schema: {
        access: 'anyone',
        summary: 'Answers 503 while the database cannot be reached.',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await store.find('ensembles', { id: [] }).catch(() => {
        throw new Refusal(503, 'The server cannot reach its database.');
      });
      return { status: 'ok' } as const;
    },
  );
}
