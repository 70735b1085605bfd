import { preferencesSchema, viewWriteSchema } from '@core/contract/settings';
import { withoutView, withView } from '@core/contract/viewList';

import { noContent } from '../answers';
import { idParams } from '../routeSchema';
import type { App, Services } from '../services';

import { changeViews, savePreferences } from './views';

export function viewRoutes(app: App, services: Services): void {
  const access = 'signedIn';

  app.put(
    '/views/:id',
    {
      schema: {
        access,
        summary:
          'Saves a view, or answers 409 past the limit. Exactly one stays active.',
        params: idParams,
        body: viewWriteSchema,
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      await changeViews(services, caller, views =>
        withView(views, { ...body, id }),
      );
      return noContent(reply);
    },
  );

  app.delete(
    '/views/:id',
    {
      schema: {
        access,
        summary: 'Deletes a view, unless it is the last.',
        params: idParams,
      },
    },
    async ({ caller, params: { id } }, reply) => {
      await changeViews(services, caller, views => withoutView(views, id));
      return noContent(reply);
    },
  );

  app.put(
    '/preferences',
    {
      schema: {
        access,
        summary: 'Saves the preferences.',
        body: preferencesSchema,
      },
    },
    async ({ caller, body }, reply) => {
      await savePreferences(services, caller, body);
      return noContent(reply);
    },
  );
}
