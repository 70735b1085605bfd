/** The real routes on loopback, started for each test file that imports this. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { foundEnsemble, uploadOf } from '@dev/demo/people';
import { startHost } from '@dev/host/host';

import { drill } from './files';
import { Phone } from './phone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const realNow = Date.now;
let passedMs = 0;
let host;
let mediaDir;
let requests;

export const server = {
  get apiUrl() {
    return host.apiUrl;
  },
  /** Sets the failure switch for the routes ("GET /sync") that fit a pattern or a function. */
  fail(mode, only = /./) {
    host.api.fail(mode, ({ method, url, headers }) => {
      const request = { route: `${method} ${url.split('?')[0]}`, ...headers };
      requests.push(request);
      return only.test ? only.test(request.route) : only(request);
    });
  },
  mend: () => server.fail('none'),
  /** The requests that have come in this test, or since `forget`. */
  heard: pattern => requests.filter(({ route }) => pattern.test(route)),
  forget: () => (requests = []),
};

/** For `fail`: only the first request that fits. */
export function once(pattern) {
  let times = 0;
  return ({ route }) => pattern.test(route) && times++ === 0;
}

/** Moves the server's clock and every phone's on. */
export const pass = ms => (passedMs += ms);

/** Does something with no connection, and lets the syncs that it starts fail. */
export async function offline(phone, work) {
  server.fail('offline');
  await work();
  await expect(phone.sync()).rejects.toThrow("You're offline");
  server.mend();
}

export const newPhone = disk => new Phone(host.apiUrl, disk).launch();
export const phoneOf = async person => (await newPhone()).signIn(person);

/** An ensemble with one show, and a student who is T3 and has it on a phone. */
export async function rehearsal(files = [drill()]) {
  const band = await foundEnsemble(host.apiUrl, {
    name: 'Pride of Testing',
    kind: 'field',
  });
  const { api } = band.director;

  async function addShow(showFiles) {
    const { id } = await band.upload(showFiles);
    const [song] = (await api.summary(id)).songs;
    return { id, songId: song.id, sets: song.sets };
  }

  const [show, student] = await Promise.all([
    addShow(files),
    band.admit({ role: 'student', performerLabel: 'T3' }),
  ]);
  const phone = await phoneOf(student);
  server.forget();
  return {
    band,
    director: api,
    show,
    student,
    phone,
    addShow,
    changeStudent: change => api.changeMember(student.memberId, change),
    /** Replaces the show's song, and gives its new sets. */
    async rewrite(newFiles) {
      const { id } = await api.previewRewrite(
        show.id,
        show.songId,
        uploadOf(newFiles),
      );
      return (await api.applyRewrite(show.id, id)).songs[0].sets;
    },
  };
}

beforeAll(async () => {
  Date.now = () => realNow() + passedMs;
  mediaDir = await mkdtemp(join(tmpdir(), 'stepoff-'));
  host = await startHost({ mediaDir, slowMs: HOUR_MS });
});

beforeEach(() => {
  server.forget();
  server.mend();
});

afterAll(async () => {
  await host.close();
  await rm(mediaDir, { recursive: true, force: true });
});
