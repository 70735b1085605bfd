import axios, { AxiosError } from 'axios';

import { createConnection } from '@/api/connection';
import { userApi } from '@/api/routes';
import { uploadOf } from '@dev/demo/people';

import { drill } from './support/files';
import { until } from './support/phone';
import {
  newPhone,
  once,
  pass,
  phoneOf,
  rehearsal,
  server,
} from './support/world';

const IMPATIENT = { timeoutMs: 400 };

describe('with no connection', () => {
  it('fails uploads, deletes and member changes at the first try', async () => {
    const { band, show, student } = await rehearsal();
    const phone = await phoneOf(band.director);
    const { api } = phone.app;
    server.forget();
    server.fail('offline');
    for (const change of [
      () => api.uploadShow({}, uploadOf([drill()])),
      () => api.deleteShow(show.id),
      () => api.changeMember(student.memberId, { role: 'leader' }),
    ]) {
      await expect(change()).rejects.toThrow("You're offline");
    }
    expect(server.heard(/./)).toHaveLength(3);
    expect(phone.account.online.get()).toBe(false);

    server.mend();
    await phone.sync();
    expect(phone.account.online.get()).toBe(true);
  });
});

describe('a 403', () => {
  it('says so, and neither refreshes nor signs out', async () => {
    const { phone, show } = await rehearsal();
    await expect(phone.app.api.deleteShow(show.id)).rejects.toThrow(
      "You don't have permission to do that. Only directors and staff can.",
    );
    expect(server.heard(/./)).toHaveLength(1);
    expect(phone.state.status).toBe('signedIn');
  });

  it('shows as the problem of a sync, until one works', async () => {
    const { phone } = await rehearsal();
    const { syncSoon, syncProblem } = phone.app;
    server.fail('refused');
    syncSoon();
    await until(syncProblem, Boolean);
    expect(syncProblem.get()).toBe("You don't have permission to do that.");
    server.mend();
    await phone.sync();
    expect(syncProblem.get()).toBeNull();
  });
});

describe('a timeout', () => {
  it('is retried twice, keeps the note in the queue and makes no duplicate', async () => {
    const { phone, show, student } = await rehearsal();
    await phone.launch(IMPATIENT);
    server.fail('slow', /PUT \/notes/);
    await phone.write(show, 'Guide right');
    await until(phone.app.notes.entries, ([entry]) => entry.problem);
    expect(server.heard(/PUT \/notes/)).toHaveLength(3);
    expect(phone.entries).toMatchObject([
      {
        unsent: 'save',
        problem: 'The server took too long to answer. Try again.',
      },
    ]);

    server.mend();
    await phone.sync();
    expect(phone.entries).toMatchObject([{ unsent: null, problem: null }]);
    expect((await student.api.sync()).notes).toHaveLength(1);
  });

  it('fails no change that the first try made', async () => {
    const phone = await (await newPhone()).launch(IMPATIENT);
    const login = { email: 'dana@school.example', password: 'first-password' };
    server.fail('slow', once(/signup/));
    await phone.account.signUp(login);

    server.fail('slow', once(/password/));
    await phone.app.api.changePassword({
      currentPassword: login.password,
      newPassword: 'next-password',
    });
    const second = await phoneOf({ ...login, password: 'next-password' });
    expect(second.state.status).toBe('signedIn');
  });

  it('fails no removal of a member that the first try made', async () => {
    const { band, student, director } = await rehearsal();
    const phone = await (await phoneOf(band.director)).launch(IMPATIENT);
    server.fail('slow', once(/DELETE/));
    await phone.app.api.removeMember(student.memberId);
    expect(await director.members()).toMatchObject([{ role: 'director' }]);
  });
});

describe("a phone's own network errors", () => {
  const { adapter } = axios.defaults;
  afterEach(() => {
    axios.defaults.adapter = adapter;
    jest.restoreAllMocks();
  });

  function failingWith(code, afterMs) {
    const network = jest.fn(async config => {
      pass(afterMs);
      throw new AxiosError('Network Error', code, config);
    });
    axios.defaults.adapter = network;
    const { send, online } = createConnection({ apiUrl: server.apiUrl });
    return { api: userApi(send), online, network };
  }

  it("are a timeout when Android's comes that late, and each retry waits longer", async () => {
    const { api, online, network } = failingWith('ERR_NETWORK', 15_000);
    const timers = jest.spyOn(global, 'setTimeout');
    jest.spyOn(Math, 'random').mockReturnValue(0);
    await expect(api.shows()).rejects.toThrow('took too long');
    expect(network).toHaveBeenCalledTimes(3);
    expect(timers.mock.calls.map(([, delayMs]) => delayMs)).toEqual([200, 400]);
    expect(online.get()).toBe(true);
  });

  it('mean offline when they come sooner', async () => {
    const { api, online, network } = failingWith('ERR_NETWORK', 2000);
    await expect(api.shows()).rejects.toThrow("You're offline");
    expect(network).toHaveBeenCalledTimes(1);
    expect(online.get()).toBe(false);
  });

  it('add no song twice when the system times an upload out', async () => {
    const { api, network } = failingWith('ETIMEDOUT', 60_000);
    await expect(api.addFiles('show', {}, uploadOf([drill()]))).rejects.toThrow(
      'took too long',
    );
    expect(network).toHaveBeenCalledTimes(1);
  });
});

describe('an upload that is under way', () => {
  it.each([
    ['Cancel', (_, canceling) => canceling.abort()],
    ['signing out', app => app.signOut()],
  ])('stops at %s', async (_, stop) => {
    const { band, show } = await rehearsal();
    const { app } = await phoneOf(band.director);
    const canceling = new AbortController();
    const arrived = new Promise(resolve =>
      server.fail(
        'slow',
        ({ route }) => route === 'POST /drill-files' && !resolve(),
      ),
    );
    const upload = { ...uploadOf([drill()]), signal: canceling.signal };
    const outcome = app.api
      .uploadShow({ id: show.id }, upload)
      .catch(error => error);
    await arrived;
    await stop(app, canceling);
    expect(await outcome).toMatchObject({ kind: 'canceled' });
  });
});
