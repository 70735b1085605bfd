import {
  rewritePreviewSchema,
  showSummarySchema,
} from '@core/contract/showEditing';

import { noContent } from '../answers';
import { idParams, idSchema, songParams } from '../routeSchema';
import type { App, Services } from '../services';

import { applyRewrite, discardRewrite, previewRewrite } from './rewrites';

export function rewriteRoutes(app: App, services: Services): void {
  const access = 'manageDrill';
  const rewriteParams = idParams.extend({ rewriteId: idSchema });

  app.post(
    '/drill-files/:id/songs/:songId/rewrites',
    {
      schema: {
        access,
        summary:
          "Previews the replacement of a song's export. It can be applied for a day.",
        params: songParams,
        takesFiles: true,
        response: { 200: rewritePreviewSchema },
      },
    },
    request => previewRewrite(services, request, request.params),
  );

  app.post(
    '/drill-files/:id/rewrites/:rewriteId/apply',
    {
      schema: {
        access,
        summary:
          'Applies a preview, or answers 409 if the show has changed since.',
        params: rewriteParams,
        response: { 200: showSummarySchema },
      },
    },
    ({ actor, params }) => applyRewrite(services, actor, params),
  );

  app.delete(
    '/drill-files/:id/rewrites/:rewriteId',
    {
      schema: { access, summary: 'Discards a preview.', params: rewriteParams },
    },
    async ({ actor, params }, reply) => {
      await discardRewrite(services, actor, params);
      return noContent(reply);
    },
  );
}
