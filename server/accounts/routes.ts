import {
  accountDeletionSchema,
  codeLoginSchema,
  loginSchema,
  passwordChangeSchema,
  refreshSchema,
  sessionSchema,
  signUpSchema,
} from '@core/contract/accounts';

import { noContent } from '../answers';
import type { App, Services } from '../services';

import {
  changePassword,
  deleteAccount,
  logIn,
  logOut,
  signUp,
} from './accounts';
import { addressCounter, byCaller, byEmail, guessGuard } from './guessing';
import { refreshSession } from './sessions';
import { logInWithCode } from './signInCodes';

export function accountRoutes(app: App, services: Services): void {
  const { store } = services;
  const response = { 200: sessionSchema };
  const signUps = addressCounter(app);
  const guardPassword = guessGuard(app, byEmail);
  const guardCode = guessGuard(app, byEmail);
  const guardOwnPassword = guessGuard(app, byCaller);

  app.post(
    '/auth/signup',
    {
      schema: {
        access: 'anyone',
        summary: 'Makes an account, with the default view and preferences.',
        body: signUpSchema,
        response,
      },
    },
    async request => {
      await signUps.count(request);
      return signUp(store, request.body);
    },
  );

  app.post(
    '/auth/login',
    {
      schema: {
        access: 'anyone',
        summary: 'Starts a session.',
        body: loginSchema,
        response,
      },
    },
    request => guardPassword(request, () => logIn(store, request.body)),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        access: 'anyone',
        summary: 'Gives a new token. The refresh token stays the same.',
        body: refreshSchema,
        response,
      },
    },
    ({ body }) => refreshSession(store, body.refreshToken),
  );

  app.post(
    '/auth/code',
    {
      schema: {
        access: 'anyone',
        summary:
          'Spends a sign-in code, sets a new password and ends all other sessions.',
        body: codeLoginSchema,
        response,
      },
    },
    request => guardCode(request, () => logInWithCode(store, request.body)),
  );

  app.post(
    '/auth/logout',
    { schema: { access: 'signedIn', summary: 'Ends this session.' } },
    async ({ caller }, reply) => {
      await logOut(services, caller);
      return noContent(reply);
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        access: 'signedIn',
        summary: 'Changes the password and ends all other sessions.',
        body: passwordChangeSchema,
      },
    },
    async (request, reply) => {
      await guardOwnPassword(request, () =>
        changePassword(services, request.caller, request.body),
      );
      return noContent(reply);
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        access: 'signedIn',
        summary:
          'Deletes the account, and its ensemble and shows if nobody else is a member.',
        body: accountDeletionSchema,
      },
    },
    async (request, reply) => {
      await guardOwnPassword(request, () =>
        deleteAccount(services, request.caller, request.body.password),
      );
      return noContent(reply);
    },
  );
}
