import { createConnection } from '@/api/connection';

import { emptyDisk } from './support/disk';
import { photo, widthsOf } from './support/files';
import {
  DAY_MS,
  HOUR_MS,
  newPhone,
  offline,
  pass,
  phoneOf,
  rehearsal,
  server,
} from './support/world';

const REFRESH = /POST \/auth\/refresh/;

/** A new password ends the user's other sessions. */
async function endSessionsOf(person) {
  const password = 'a-new-password';
  await person.api.changePassword({
    currentPassword: person.password,
    newPassword: password,
  });
  return { ...person, password };
}

describe('a token that has run out', () => {
  it('is refreshed once for all the calls that meet it', async () => {
    const { phone } = await rehearsal();
    const { token } = phone.disk.session;
    pass(2 * HOUR_MS);
    const answers = await Promise.all([1, 2, 3, 4].map(phone.app.api.shows));
    expect(answers.map(shows => shows.length)).toEqual([1, 1, 1, 1]);
    expect(server.heard(REFRESH)).toHaveLength(1);
    expect(phone.disk.session.token).not.toBe(token);
  });

  it('leads to Sign in when its one refresh is refused', async () => {
    const { phone, student } = await rehearsal();
    await endSessionsOf(student);
    await Promise.allSettled([1, 2, 3].map(phone.app.api.shows));
    expect(server.heard(REFRESH)).toHaveLength(1);
    expect(phone.state).toEqual({
      status: 'signedOut',
      reason: 'You were signed out. Sign in again: your notes are safe.',
    });
    expect(phone.disk.session).toBeNull();
  });

  it.each([
    ['slow', 'took too long'],
    ['offline', "You're offline"],
    ['refused', 'permission'],
  ])('signs nobody out when the refresh is %s', async (mode, words) => {
    const { phone } = await rehearsal();
    await phone.launch({ timeoutMs: 300 });
    pass(7 * DAY_MS);
    server.fail(mode, REFRESH);
    await expect(phone.sync()).rejects.toThrow(words);
    server.mend();
    expect(await phone.app.api.shows()).toHaveLength(1);
  });

  it('fails no call when the keystore will not take the new one', async () => {
    const { phone } = await rehearsal();
    phone.stores.tokens.write = () => Promise.reject(new Error('Locked'));
    pass(2 * HOUR_MS);
    expect(await phone.app.api.shows()).toHaveLength(1);
  });
});

describe('unsent notes go out after the next sign-in', () => {
  it.each([
    ['the session ended', (_, student) => endSessionsOf(student)],
    [
      'the keystore lost its token',
      (disk, student) => Object.assign(disk, { session: null }) && student,
    ],
  ])('when %s, and somebody else used the phone meanwhile', async (_, lose) => {
    const { phone, show, student, band } = await rehearsal();
    const photos = [await photo(31)];
    await offline(phone, () => phone.write(show, 'Mine', { photos }));
    const returning = await lose(phone.disk, student);
    await phone.launch();
    await phone.app?.sync().catch(() => {});
    expect(phone.state.status).toBe('signedOut');

    await phone.signIn(
      await band.admit({ role: 'student', performerLabel: 'B7' }),
    );
    expect(phone.texts).toEqual([]);
    expect(await phone.labelsIn(show)).toEqual(['B7']);
    expect(server.heard(/PUT/)).toEqual([]);
    await phone.app.signOut();

    await phone.launch();
    await phone.signIn(returning);
    const second = await phoneOf(returning);
    expect(await widthsOf(await second.photosOf('Mine'))).toEqual([31]);
  });
});

describe('signing out', () => {
  it('leaves nothing on the phone, even offline and with writes still coming', async () => {
    const { phone, show } = await rehearsal();
    const { signOut, bookmarks } = phone.app;
    server.fail('offline');
    const saving = phone.write(show, 'Mine', { photos: [await photo(31)] });
    await signOut();
    await saving;
    await bookmarks.write({
      [show.id]: { setId: 'any', count: null, picked: null },
    });
    expect(phone.state).toEqual({ status: 'signedOut' });
    expect(phone.disk).toEqual(emptyDisk());
  });

  it('is not undone by a refreshed token that the keystore is slow to take', async () => {
    const { phone } = await rehearsal();
    const { write } = phone.stores.tokens;
    let finishWrite;
    phone.stores.tokens.write = session =>
      new Promise(resolve => (finishWrite = () => resolve(write(session))));
    pass(2 * HOUR_MS);
    await phone.app.api.shows();

    const leaving = phone.app.signOut();
    await new Promise(setImmediate);
    finishWrite();
    await leaving;
    expect(phone.disk.session).toBeNull();
  });

  it('ends the session on the server, though its token has run out', async () => {
    const { phone } = await rehearsal();
    const { send } = createConnection({ apiUrl: server.apiUrl });
    const refresh = {
      method: 'POST',
      url: '/auth/refresh',
      data: phone.disk.session,
    };
    pass(2 * HOUR_MS);
    await phone.app.signOut();

    // The phone does not wait for the server.
    const refreshOften = async () => {
      for (let tries = 0; tries < 100; tries++) {
        await send(refresh);
      }
    };
    await expect(refreshOften()).rejects.toThrow('Your session has ended.');
  });
});

describe('signing in', () => {
  it('says why it failed', async () => {
    const { student } = await rehearsal();
    const phone = await newPhone();
    await expect(
      phone.signIn({ ...student, password: 'wrong' }),
    ).rejects.toThrow("don't match");
    server.fail('offline');
    await expect(phone.signIn(student)).rejects.toThrow("You're offline");
    expect(phone.disk).toEqual(emptyDisk());
  });

  it('works with a code that a dropped try has spent, and with no wrong one', async () => {
    const { student, director } = await rehearsal();
    const { code } = await director.issueSignInCode(student.memberId);
    const given = { email: student.email, code, password: 'a-new-password' };
    const { account } = await newPhone();
    await expect(
      account.signInWithCode({ ...given, code: 'AAAAAAAAAA' }),
    ).rejects.toThrow(/code/);

    server.fail('offline', /GET \/sync/);
    await expect(account.signInWithCode(given)).rejects.toThrow(
      "You're offline",
    );
    server.mend();
    await account.signInWithCode(given);
    expect(account.state.get().status).toBe('signedIn');
  });
});
