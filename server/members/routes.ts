import {
  castEntrySchema,
  memberChangeSchema,
  memberSchema,
  signInCodeSchema,
} from '@core/contract/members';

import { noContent } from '../answers';
import { idParams as params } from '../routeSchema';
import type { App, Services } from '../services';

import {
  changeMember,
  dismissMember,
  listCast,
  listMembers,
  signInCodeFor,
} from './members';

export function memberRoutes(app: App, services: Services): void {
  const access = 'manageMembers';

  app.get(
    '/members',
    {
      schema: {
        access,
        summary: 'Lists the members, with those who are waiting first.',
        response: { 200: memberSchema.array() },
      },
    },
    ({ actor }) => listMembers(services.store, actor),
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        access,
        summary:
          'Changes a role or a link. A label is stored as the cast spells it.',
        params,
        body: memberChangeSchema,
        response: { 200: memberSchema },
      },
    },
    ({ actor, params: { id }, body }) =>
      changeMember(services, actor, id, body),
  );

  app.delete(
    '/members/:id',
    {
      schema: {
        access,
        summary: 'Removes any member but the last director.',
        params,
      },
    },
    async ({ actor, params: { id } }, reply) => {
      await dismissMember(services, actor, id);
      return noContent(reply);
    },
  );

  app.post(
    '/members/:id/sign-in-code',
    {
      schema: {
        access,
        summary:
          'Issues a one-time code for an admitted member who is no director. A change of role voids it.',
        params,
        response: { 200: signInCodeSchema },
      },
    },
    ({ actor, params: { id } }) => signInCodeFor(services, actor, id),
  );

  app.get(
    '/performers',
    {
      schema: {
        access,
        summary: "Lists the labels in all of the ensemble's shows.",
        response: { 200: castEntrySchema.array() },
      },
    },
    ({ actor }) => listCast(services.store, actor),
  );
}
