import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { throwAwayDatabase } from '@dev/api/databases';
import { devParts } from '@dev/api/devParts';
import { temporaryFolder } from '@dev/api/temporaryFolder';
import { createServer } from '@server/app';

const { DATABASE_URL } = process.env;

export const describeOnPostgres = DATABASE_URL ? describe : describe.skip;

/** A media folder and, on PostgreSQL, a database. */
export async function newStorage(onPostgres) {
  const mediaDir = await temporaryFolder();
  const database = onPostgres ? await throwAwayDatabase(DATABASE_URL) : null;
  return {
    mediaDir,
    databaseUrl: database?.url,
    /** The files on disk, or those under one folder. */
    stored: (folder = '') =>
      readdirSync(mediaDir, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => relative(mediaDir, join(entry.parentPath, entry.name)))
        .filter(path => path.startsWith(folder))
        .sort(),
    async remove() {
      await database?.drop();
      await rm(mediaDir, { recursive: true });
    },
  };
}

export async function startServer(storage) {
  const parts = await devParts(storage);
  const app = createServer(parts);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { ...storage, ...parts, url, close: () => app.close() };
}

/** Runs the tests against a server on each store. */
export function onEachStore(tests) {
  for (const [name, suite] of [
    ['in memory', describe],
    ['on PostgreSQL', describeOnPostgres],
  ]) {
    suite(name, () => {
      const server = {};
      beforeAll(async () => {
        Object.assign(
          server,
          await startServer(await newStorage(name === 'on PostgreSQL')),
        );
      });
      afterEach(() => jest.restoreAllMocks());
      afterAll(async () => {
        await server.close();
        await server.remove();
      });
      tests(server);
    });
  }
}

/** Moves the clock of a server in this process, until the test ends. */
export function letMinutesPass(minutes) {
  const later = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

/** Waits for an assertion to hold. */
export async function eventually(assertion, triesLeft = 1000) {
  try {
    await assertion();
  } catch (error) {
    if (triesLeft === 0) {
      throw error;
    }
    await sleep(20);
    await eventually(assertion, triesLeft - 1);
  }
}
