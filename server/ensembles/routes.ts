import {
  ensembleSchema,
  joinSchema,
  newEnsembleSchema,
} from '@core/contract/ensembles';

import { byCaller, guessGuard } from '../accounts/guessing';
import type { App, Services } from '../services';

import { createEnsemble, joinEnsemble, renewInviteCode } from './ensembles';

export function ensembleRoutes(app: App, services: Services): void {
  const response = { 200: ensembleSchema };
  const guardInviteCode = guessGuard(app, byCaller);

  app.post(
    '/ensembles',
    {
      schema: {
        access: 'signedIn',
        summary: 'Makes an ensemble, with the caller as its director.',
        body: newEnsembleSchema,
        response,
      },
    },
    ({ caller, body }) => createEnsemble(services, caller, body),
  );

  app.post(
    '/ensembles/join',
    {
      schema: {
        access: 'signedIn',
        summary:
          'Joins as pending. An admitted member gets 409, unless alone in an ensemble with no shows.',
        body: joinSchema,
        response,
      },
    },
    request =>
      guardInviteCode(request, () =>
        joinEnsemble(services, request.caller, request.body.inviteCode),
      ),
  );

  app.post(
    '/ensembles/invite-code',
    {
      schema: {
        access: 'manageMembers',
        summary: 'Replaces the invite code.',
        response,
      },
    },
    ({ actor }) => renewInviteCode(services, actor),
  );
}
