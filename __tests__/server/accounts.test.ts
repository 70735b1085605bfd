import { DEFAULT_PREFERENCES, DEFAULT_VIEW } from '@core/contract/settings';
import { range } from '@core/lists';

import {
  addNote,
  addPhoto,
  clientOf,
  newDirector,
  PASSWORD,
  refusal,
  signUp,
} from './support/people';
import { letMinutesPass, onEachStore } from './support/servers';

const DAY_MINUTES = 24 * 60;

onEachStore(server => {
  const stranger = clientOf(server);
  const logIn = (email, password = PASSWORD) =>
    stranger.send('POST /auth/login', { email, password });
  const refresh = ({ refreshToken }) =>
    stranger.send('POST /auth/refresh', { refreshToken });
  const syncStatus = ({ token }) => clientOf(server, token).status('GET /sync');

  describe('signing up', () => {
    test('gives an account with the default view and preferences', async () => {
      const user = await signUp(server, '  Ana Ruiz ');
      expect(await user.call('GET /sync')).toEqual({
        cursor: expect.any(String),
        serverTime: expect.any(String),
        user: { id: expect.any(String), email: user.email, name: 'Ana Ruiz' },
        member: null,
        ensemble: null,
        drillFiles: [],
        notes: [],
        deletedNoteIds: [],
        views: [{ ...DEFAULT_VIEW, id: expect.any(String) }],
        preferences: DEFAULT_PREFERENCES,
      });
    });

    test('makes one account for an email, whatever its case and spaces', async () => {
      const statuses = await Promise.all(
        ['sam@school.example', ' SAM@School.example '].map(email =>
          stranger.status('POST /auth/signup', { email, password: PASSWORD }),
        ),
      );
      expect(statuses.sort()).toEqual([200, 409]);
      expect((await logIn('Sam@school.example ')).status).toBe(200);
    });

    test.each([
      [{ email: 'sam', password: PASSWORD }, /^Enter an email address/],
      [{ email: 'a@school.example', password: 'short' }, /^Use at least 8/],
      [{ email: 'a@school.example', password: PASSWORD, name: 'a\0' }, /NUL/],
      [{ email: 'a@school.example' }, /password is missing/],
    ])('refuses %j in plain words', async (body, words) => {
      expect(await stranger.send('POST /auth/signup', body)).toMatchObject(
        refusal(400, words),
      );
    });

    test('stores no password or token as it was given', async () => {
      const user = await signUp(server);
      const rows = JSON.stringify(
        await Promise.all(
          ['users', 'sessions', 'accessTokens'].map(table =>
            server.store.find(table, {}),
          ),
        ),
      );
      expect(rows).toContain('$argon2id$');
      for (const secret of [PASSWORD, user.token, user.refreshToken]) {
        expect(rows).not.toContain(secret);
      }
    });
  });

  describe('a session', () => {
    test('outlasts a week offline, a lost reply and refreshes at once', async () => {
      const user = await signUp(server);
      letMinutesPass(7 * DAY_MINUTES);
      expect(await syncStatus(user)).toBe(401);
      await refresh(user);
      for (const { body } of await Promise.all(
        range(1, 3).map(() => refresh(user)),
      )) {
        expect(await syncStatus(body)).toBe(200);
      }
    });

    test('ends after a year without use', async () => {
      const user = await signUp(server);
      letMinutesPass(366 * DAY_MINUTES);
      expect((await refresh(user)).status).toBe(401);
    });

    test('does not take one kind of token for the other', async () => {
      const user = await signUp(server);
      expect(await syncStatus({ token: user.refreshToken })).toBe(401);
      expect((await refresh({ refreshToken: user.token })).status).toBe(401);
    });

    test('ends at sign-out, on that phone only', async () => {
      const user = await signUp(server);
      const { body: otherPhone } = await logIn(user.email);
      await user.send('POST /auth/logout', undefined, {
        'content-type': 'application/x-www-form-urlencoded',
      });
      expect(await syncStatus(user)).toBe(401);
      expect((await refresh(user)).status).toBe(401);
      expect(await syncStatus(otherPhone)).toBe(200);
    });

    test('ends when the password is changed on another phone', async () => {
      const user = await signUp(server);
      const { body: otherPhone } = await logIn(user.email);
      const change = currentPassword =>
        user.status('POST /auth/password', {
          currentPassword,
          newPassword: 'six-to-five',
        });
      expect(await change('a guess')).toBe(400);
      expect(await change(PASSWORD)).toBe(204);
      expect(await syncStatus(user)).toBe(200);
      expect(await syncStatus(otherPhone)).toBe(401);
      expect((await refresh(otherPhone)).status).toBe(401);
      expect((await logIn(user.email)).status).toBe(401);
      expect((await logIn(user.email, 'six-to-five')).status).toBe(200);
    });
  });

  describe('a sign-in code', () => {
    async function issued() {
      const director = await newDirector(server);
      const student = await director.admit('student');
      const member = `/members/${student.member.id}`;
      const { code } = await director.call(`POST ${member}/sign-in-code`);
      const spend = (email = student.email) =>
        stranger.send('POST /auth/code', {
          email,
          code: ` ${code.toLowerCase()}`,
          password: 'six-to-five',
        });
      return { director, student, member, spend };
    }

    test('works once for its own member, sets the password and ends other sessions', async () => {
      const { director, student, spend } = await issued();
      expect((await spend(director.email)).status).toBe(401);
      expect(await syncStatus((await spend()).body)).toBe(200);
      expect(await syncStatus(student)).toBe(401);
      expect((await logIn(student.email, 'six-to-five')).status).toBe(200);
      expect((await spend()).status).toBe(401);
    });

    test.each([
      ['half an hour', () => letMinutesPass(31)],
      [
        'a promotion',
        ({ director, member }) =>
          director.call(`PATCH ${member}`, { role: 'director' }),
      ],
      [
        'a removal',
        ({ director, member }) => director.call(`DELETE ${member}`),
      ],
      [
        'a newer code',
        ({ director, member }) => director.call(`POST ${member}/sign-in-code`),
      ],
    ])('is void after %s', async (_, happen) => {
      const scene = await issued();
      await happen(scene);
      expect((await scene.spend()).status).toBe(401);
    });

    test.each(['director', 'pending'])(
      'is not issued for the role %s',
      async role => {
        const director = await newDirector(server);
        const { member } = await director.admit(role);
        expect(
          await director.status(`POST /members/${member.id}/sign-in-code`),
        ).toBe(409);
      },
    );
  });

  describe('deleting an account', () => {
    const deleteAccount = (user, password = PASSWORD) =>
      user.send('DELETE /account', { password });

    test('removes its notes and photos, and leaves its uploads with the ensemble', async () => {
      const director = await newDirector(server);
      const successor = await director.admit('director');
      const show = await director.addShow();
      const photo = await addPhoto(director);
      await addNote(director, show, { photos: [photo] });

      expect((await deleteAccount(director, 'a guess')).status).toBe(400);
      expect((await deleteAccount(director)).status).toBe(204);
      expect(await syncStatus(director)).toBe(401);
      expect((await logIn(director.email)).status).toBe(401);
      expect(server.stored()).not.toContain(photo);
      expect(
        await server.store.find('notes', { drillFileId: show.id }),
      ).toEqual([]);
      expect(await successor.call('GET /drill-files')).toMatchObject([
        { status: 'ready', uploadedBy: null },
      ]);
    });

    test('is refused to the last director of other members', async () => {
      const director = await newDirector(server);
      await director.admit('student');
      expect(await deleteAccount(director)).toMatchObject(
        refusal(409, /needs a director/),
      );
      expect(await syncStatus(director)).toBe(200);
    });

    test('takes along an ensemble that has nobody else', async () => {
      const director = await newDirector(server);
      const show = await director.addShow();
      await deleteAccount(director);
      expect(server.stored(show.blobPath)).toEqual([]);
      expect(
        await server.store.find('ensembles', { id: show.ensembleId }),
      ).toEqual([]);
    });
  });

  describe('guessing', () => {
    test.each([
      ['POST /auth/login', 401, { password: 'a guess' }],
      ['POST /auth/code', 401, { code: 'AAAAAAAAAA', password: PASSWORD }],
      [
        'POST /auth/password',
        400,
        { currentPassword: 'a guess', newPassword: PASSWORD },
      ],
      ['DELETE /account', 400, { password: 'a guess' }],
      ['POST /ensembles/join', 404, { inviteCode: '000000' }],
    ])(
      'at %s is stopped after ten tries, for a while',
      async (route, wrong, guess) => {
        const user = await signUp(server);
        const attempt = () =>
          user.status(route, { email: user.email, ...guess });
        const statuses = await Promise.all(range(1, 12).map(attempt));
        expect(statuses.sort()).toEqual([...Array(10).fill(wrong), 429, 429]);
        letMinutesPass(16);
        expect(await attempt()).toBe(wrong);
      },
    );

    test('is limited in a way that lets 300 students in at once from one address', async () => {
      const director = await newDirector(server);
      await Promise.all(
        range(1, 300).map(async () => {
          const student = await signUp(server);
          await student.call('POST /auth/login', {
            email: student.email,
            password: PASSWORD,
          });
          await student.send('POST /ensembles/join', { inviteCode: '000000' });
          await student.call('POST /ensembles/join', {
            inviteCode: director.inviteCode,
          });
        }),
      );
      expect(await director.call('GET /members')).toHaveLength(301);
    }, 120_000);
  });
});
