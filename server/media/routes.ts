import { z } from 'zod';

import { mayDownload } from '../access';
import { noContent } from '../answers';
import { Refusal } from '../refusal';
import type { App, Services } from '../services';

import { savePhoto } from './photos';

export function mediaRoutes(app: App, services: Services): void {
  app.get(
    '/files/*',
    {
      schema: {
        access: 'readDrill',
        summary:
          "Sends a stored file, or a `Range` of it: a show's audio and pictures, or the caller's own photo. Directors and staff also get the exports and sync files.",
        params: z.object({ '*': z.string() }),
      },
    },
    async ({ actor, params: { '*': path } }, reply) => {
      if (!(await mayDownload(services.store, actor, path))) {
        throw new Refusal(404, 'That file is no longer on the server.');
      }
      return reply.sendFile(path);
    },
  );

  app.put(
    '/photos/:photoId',
    {
      schema: {
        access: 'readDrill',
        summary:
          'Stores one photo at `photos/USER_ID/PHOTO_ID.jpg`: upright, downsized and with no metadata.',
        params: z.object({ photoId: z.uuid() }),
        takesFiles: true,
      },
    },
    async (request, reply) => {
      await savePhoto(services, request, request.params.photoId);
      return noContent(reply);
    },
  );
}
