import { execFile } from 'node:child_process';

import { buildServer, spawnServer } from '@dev/api/serverProcess';

import { newStorage } from './servers';

/** Runs Node to its end. */
export const runNode = (nodeArguments, env = process.env) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      nodeArguments,
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );

/** Builds the server, and gives each test a database and a media folder on which to start it. */
export function builtServer() {
  const site = {};
  let build;
  let started = [];
  beforeAll(async () => {
    build = await buildServer();
  });
  afterAll(() => build.remove());
  beforeEach(async () => Object.assign(site, await newStorage(true)));
  afterEach(async () => {
    await Promise.all(started.map(server => server.stop('SIGKILL')));
    started = [];
    await site.remove();
  });
  return Object.assign(site, {
    run: (command, env) => runNode([build.main, ...command], env),
    async start(settings = {}) {
      const server = await spawnServer([build.main], {
        DATABASE_URL: site.databaseUrl,
        MEDIA_DIR: site.mediaDir,
        ...settings,
      });
      started.push(server);
      return server;
    },
  });
}
