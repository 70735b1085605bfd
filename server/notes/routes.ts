import { LIMITS, MEGABYTE } from '@core/contract/limits';
import { noteSchema, noteWriteSchema } from '@core/contract/notes';

import { noContent } from '../answers';
import { idParams } from '../routeSchema';
import type { App, Services } from '../services';

import { deleteNote, saveNote } from './notes';

const POINT_BYTES = 50;
/** Room for the fullest diagram that the contract allows. */
const bodyLimit =
  MEGABYTE + LIMITS.strokesPerDiagram * LIMITS.pointsPerStroke * POINT_BYTES;

export function noteRoutes(app: App, services: Services): void {
  app.put(
    '/notes/:id',
    {
      bodyLimit,
      schema: {
        access: 'readDrill',
        summary:
          'Saves a note, and answers the version with the later `updatedAt`. 410 if the note, its song or its show was deleted; 409 if a photo has not been sent.',
        params: idParams,
        body: noteWriteSchema,
        response: { 200: noteSchema },
      },
    },
    ({ actor, params, body }) => saveNote(services, actor, params.id, body),
  );

  app.delete(
    '/notes/:id',
    {
      schema: {
        access: 'readDrill',
        summary: 'Deletes a note for good, even one that has not arrived yet.',
        params: idParams,
      },
    },
    async ({ actor, params }, reply) => {
      await deleteNote(services, actor, params.id);
      return noContent(reply);
    },
  );
}
