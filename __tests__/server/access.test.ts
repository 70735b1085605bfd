import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES, DEFAULT_VIEW } from '@core/contract/settings';
import { declaredRoutes } from '@dev/api/apiReference';
import { devParts } from '@dev/api/devParts';
import { createServer } from '@server/app';

import { audio, drill, picture } from './support/files';
import {
  clientOf,
  newDirector,
  noteOn,
  PASSWORD,
  previewRewrite,
} from './support/people';
import { newStorage, onEachStore } from './support/servers';

/** Makes each kind of caller, given the director of the ensemble whose things are asked for. */
const CALLERS = {
  director: owner => owner.admit('director'),
  staff: owner => owner.admit('staff'),
  leader: owner => owner.admit('leader', 'B7'),
  student: owner => owner.admit('student', 'T3'),
  pending: owner => owner.admit('pending'),
  async removed(owner) {
    const user = await owner.admit('director');
    await owner.call(`DELETE /members/${user.member.id}`);
    return user;
  },
  otherDirector: (_, server) => newDirector(server),
  signedOut: (_, server) => clientOf(server),
};

const OK = 'ok';
const ANYONE = Object.fromEntries(Object.keys(CALLERS).map(who => [who, OK]));
const SIGNED_IN = { ...ANYONE, signedOut: 401 };
const ADMITTED = { ...SIGNED_IN, pending: 403, removed: 403 };
const STAFF = { ...ADMITTED, leader: 403, student: 403 };
const DIRECTORS = { ...STAFF, staff: 403 };
const ours = statuses => ({ ...statuses, otherDirector: 404 });

const aShow = ({ owner }) =>
  owner.addShow([drill(), drill({ title: 'Closer' }), audio()]);
const withBody = body => () => ({ body });
const withNewId = body => () => ({ id: randomUUID(), body });
const ofMember =
  body =>
  async ({ owner }) => ({ id: (await owner.admit('student')).member.id, body });
const ofShow = body => async scene => {
  const { id, songs } = await aShow(scene);
  return { id, songId: songs[0].id, body };
};
async function ofRewrite(scene) {
  const show = await aShow(scene);
  return {
    id: show.id,
    rewriteId: (await previewRewrite(scene.owner, show, [drill()])).id,
  };
}

/** For each route: what each caller gets, and how to make a request that is right in every other way. */
const ROUTES = {
  'GET /health': [ANYONE],
  'POST /auth/signup': [
    ANYONE,
    () => ({
      body: { email: `${randomUUID()}@school.example`, password: PASSWORD },
    }),
  ],
  'POST /auth/login': [
    ANYONE,
    ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }),
  ],
  'POST /auth/refresh': [
    ANYONE,
    ({ owner }) => ({ body: { refreshToken: owner.refreshToken } }),
  ],
  'POST /auth/code': [
    ANYONE,
    async ({ owner }) => {
      const { member, email } = await owner.admit('student');
      const { code } = await owner.call(
        `POST /members/${member.id}/sign-in-code`,
      );
      return { body: { email, code, password: PASSWORD } };
    },
  ],
  'POST /auth/logout': [SIGNED_IN],
  'POST /auth/password': [
    SIGNED_IN,
    withBody({ currentPassword: PASSWORD, newPassword: PASSWORD }),
  ],
  'DELETE /account': [SIGNED_IN, withBody({ password: PASSWORD })],
  'POST /ensembles': [
    {
      ...SIGNED_IN,
      director: 409,
      staff: 409,
      leader: 409,
      student: 409,
      otherDirector: 409,
    },
    withBody({ name: 'Winter Guard', kind: 'indoor' }),
  ],
  'POST /ensembles/join': [
    SIGNED_IN,
    ({ owner }) => ({ body: { inviteCode: owner.inviteCode } }),
  ],
  'POST /ensembles/invite-code': [DIRECTORS],
  'GET /members': [DIRECTORS],
  'PATCH /members/:id': [ours(DIRECTORS), ofMember({ role: 'staff' })],
  'DELETE /members/:id': [ours(DIRECTORS), ofMember()],
  'POST /members/:id/sign-in-code': [ours(DIRECTORS), ofMember()],
  'GET /performers': [DIRECTORS],
  'GET /drill-files': [ADMITTED],
  'POST /drill-files': [STAFF, withBody([drill()])],
  'GET /drill-files/:id/parsed': [ours(ADMITTED), ofShow()],
  'GET /drill-files/:id/backdrop': [ours(ADMITTED), ofShow()],
  'DELETE /drill-files/:id': [ours(STAFF), ofShow()],
  'GET /drill-files/:id/summary': [ours(STAFF), ofShow()],
  'PATCH /drill-files/:id': [ours(STAFF), ofShow({ title: 'Ours' })],
  'PATCH /drill-files/:id/songs/:songId': [
    ours(STAFF),
    ofShow({ title: 'Ours' }),
  ],
  'DELETE /drill-files/:id/songs/:songId': [ours(STAFF), ofShow()],
  'POST /drill-files/:id/files': [ours(STAFF), ofShow([audio('Closer.wav')])],
  'POST /drill-files/:id/songs/:songId/rewrites': [
    ours(STAFF),
    ofShow([drill()]),
  ],
  'POST /drill-files/:id/rewrites/:rewriteId/apply': [ours(STAFF), ofRewrite],
  'DELETE /drill-files/:id/rewrites/:rewriteId': [ours(STAFF), ofRewrite],
  'GET /files/*': [
    ours(ADMITTED),
    async scene => ({ '*': (await aShow(scene)).audioPaths[0] }),
  ],
  'PUT /photos/:photoId': [
    ADMITTED,
    async () => ({ photoId: randomUUID(), body: [await picture('photo.png')] }),
  ],
  'PUT /notes/:id': [
    { ...ADMITTED, otherDirector: 410 },
    async scene => ({ id: randomUUID(), body: noteOn(await aShow(scene)) }),
  ],
  'DELETE /notes/:id': [ADMITTED, withNewId()],
  'PUT /views/:id': [SIGNED_IN, withNewId(DEFAULT_VIEW)],
  'DELETE /views/:id': [SIGNED_IN, withNewId()],
  'PUT /preferences': [SIGNED_IN, withBody(DEFAULT_PREFERENCES)],
  'GET /sync': [SIGNED_IN],
};

/** After these routes, the callers are no longer what they were. */
const CHANGES_CALLERS = /logout|account|ensembles/;

test('the table has every route of the server', async () => {
  const routes = (await declaredRoutes()).map(
    ({ method, url }) => `${method} ${url}`,
  );
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());
});

test('a server does not start with a route that has no access rule', async () => {
  const storage = await newStorage(false);
  const app = createServer(await devParts(storage));
  app.register(async scope => scope.get('/forgotten', () => 'open'));
  await expect(app.ready()).rejects.toThrow(
    'GET /forgotten declares no access rule',
  );
  await app.close();
  await storage.remove();
});

onEachStore(server => {
  let scene;

  async function newScene() {
    const owner = await newDirector(server);
    const callers = await Promise.all(
      Object.entries(CALLERS).map(async ([who, make]) => [
        who,
        await make(owner, server),
      ]),
    );
    return { owner, callers };
  }

  test.each(Object.keys(ROUTES))('%s', async route => {
    const [expected, prepare = () => ({})] = ROUTES[route];
    const current = scene ?? (await newScene());
    scene = CHANGES_CALLERS.test(route) ? undefined : current;

    const statuses = {};
    let request;
    for (const [who, caller] of current.callers) {
      request ??= await prepare(current);
      const address = route.replace(
        /:\w+|\*/g,
        name => request[name.replace(':', '')],
      );
      const { status, body } = await caller.send(address, request.body);
      statuses[who] = status < 300 ? OK : status;
      if (status >= 300) {
        expect(body).toEqual({ message: expect.any(String) });
      } else if (!route.startsWith('GET')) {
        request = undefined;
      }
    }
    expect(statuses).toEqual(expected);
  });
});
