import {
  additionQuerySchema,
  showChangeSchema,
  showSummarySchema,
  songChangeSchema,
} from '@core/contract/showEditing';
import { changeShow, changeSong, removeSong } from '@core/show/editing';

import { idParams, songParams } from '../routeSchema';
import type { App, Services } from '../services';

import { addToShow, editShow, summarize } from './editing';

export function showRoutes(app: App, services: Services): void {
  const access = 'manageDrill';
  const response = { 200: showSummarySchema };

  app.get(
    '/drill-files/:id/summary',
    {
      schema: {
        access,
        summary: 'Says what the show holds and what it lacks.',
        params: idParams,
        response,
      },
    },
    async ({ actor, params }) =>
      summarize(await services.shows.open(actor, params.id)),
  );

  app.patch(
    '/drill-files/:id',
    {
      schema: {
        access,
        summary: 'Renames the show or reorders its songs.',
        params: idParams,
        body: showChangeSchema,
        response,
      },
    },
    ({ actor, params, body }) =>
      editShow(services, actor, params.id, show => changeShow(show, body)),
  );

  app.patch(
    '/drill-files/:id/songs/:songId',
    {
      schema: {
        access,
        summary: "Changes a song's title or timing.",
        params: songParams,
        body: songChangeSchema,
        response,
      },
    },
    ({ actor, params, body }) =>
      editShow(services, actor, params.id, show =>
        changeSong(show, params.songId, body),
      ),
  );

  app.delete(
    '/drill-files/:id/songs/:songId',
    {
      schema: {
        access,
        summary: 'Removes a song and all notes on it.',
        params: songParams,
        response,
      },
    },
    ({ actor, params }) =>
      editShow(services, actor, params.id, show =>
        removeSong(show, params.songId),
      ),
  );

  app.post(
    '/drill-files/:id/files',
    {
      schema: {
        access,
        summary: 'Adds songs, audio, sync files or pictures.',
        params: idParams,
        querystring: additionQuerySchema,
        takesFiles: true,
        response,
      },
    },
    request => addToShow(services, request, request.params.id, request.query),
  );
}
