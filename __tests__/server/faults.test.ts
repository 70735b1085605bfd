import { randomInt, randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { runSql } from '@dev/api/databases';

import { audio, drill } from './support/files';
import {
  addNote,
  addPhoto,
  clientOf,
  newDirector,
  previewRewrite,
} from './support/people';
import { builtServer } from './support/processes';
import { describeOnPostgres, eventually } from './support/servers';

describeOnPostgres('the built server', () => {
  const site = builtServer();
  const upload = `/drill-files?id=${randomUUID()}`;
  const connectionName = randomUUID();
  const sql = statement => runSql(site.databaseUrl, statement);
  /** Whichever process is serving now. */
  const server = {};
  let director;
  let show;
  let note;
  let acknowledgedFiles;

  const start = async () =>
    Object.assign(server, await site.start({ PGAPPNAME: connectionName }));

  beforeEach(async () => {
    director = await newDirector(await start());
    show = await director.addShow([drill(), audio()]);
    note = await addNote(director, show, {
      photos: [await addPhoto(director)],
    });
    acknowledgedFiles = site.stored();
  });

  /** Stops the server at its next statement of one kind, such as "insert on sets", and causes a fault there. */
  async function interrupt(statement, request, fault) {
    const key = randomInt(2 ** 31);
    const gate = new Client(site.databaseUrl);
    await gate.connect();
    await gate.query(`
      select pg_advisory_lock(${key});
      create function wait() returns trigger language plpgsql
        as 'begin perform pg_advisory_xact_lock(${key}); return null; end';
      create trigger gate before ${statement} execute function wait()`);
    const answer = request().catch(() => null);
    await eventually(async () => {
      const waiting = await gate.query(
        `select from pg_locks where objid = ${key} and not granted`,
      );
      expect(waiting.rowCount).toBe(1);
    });
    await fault();
    await gate.end();
    return answer;
  }

  const kill = () => server.stop('SIGKILL');

  /** Starts again, late enough that no upload from before could still be running elsewhere. */
  async function restart() {
    await sql(
      `update loose_files set expires_at = expires_at - interval '2 hours'`,
    );
    await start();
  }

  async function expectNothingLostOrLeftOver() {
    expect((await director.call(`GET ${show.path}/parsed`)).songs).toEqual(
      show.songs,
    );
    expect((await director.call('GET /sync')).notes).toEqual([note]);
    expect(await sql('select distinct drill_file_id as id from songs')).toEqual(
      [{ id: show.id }],
    );
    await eventually(() => expect(site.stored()).toEqual(acknowledgedFiles));
  }

  const sendUpload = () => director.send(`POST ${upload}`, [drill(), audio()]);

  test.each([
    [
      'an upload',
      async () => {
        director.startUpload(upload, drill());
        await eventually(() =>
          expect(site.stored()).not.toEqual(acknowledgedFiles),
        );
        await kill();
      },
    ],
    ['a parse', () => interrupt('delete on loose_files', sendUpload, kill)],
    [
      'the saving of a parsed show',
      () => interrupt('insert on positions', sendUpload, kill),
    ],
  ])(
    'killed during %s leaves an upload that can be retried',
    async (_, killMidway) => {
      await killMidway();
      expect(site.stored()).not.toEqual(acknowledgedFiles);
      await restart();
      await expectNothingLostOrLeftOver();
      expect(await director.call('GET /drill-files')).toMatchObject([
        { status: 'uploading' },
        { status: 'ready' },
      ]);
      expect((await sendUpload()).body.status).toBe('ready');
    },
  );

  test('killed during a rewrite keeps the old drill, and can apply it afterward', async () => {
    const { id } = await previewRewrite(director, show, [
      drill({ stops: [-20, 10] }),
    ]);
    const apply = () => director.call(`POST ${show.path}/rewrites/${id}/apply`);
    await interrupt('update on drill_files', apply, kill);
    await restart();
    expect((await director.call(`GET ${show.path}/parsed`)).songs).toEqual(
      show.songs,
    );
    expect((await apply()).songs[0].sets).toHaveLength(2);
    expect(site.stored()).toHaveLength(acknowledgedFiles.length);
  });

  const deleteShow = () => director.send(`DELETE ${show.path}`);

  test("killed while deleting a show's rows keeps all of the show", async () => {
    expect(await interrupt('delete on positions', deleteShow, kill)).toBeNull();
    await restart();
    await expectNothingLostOrLeftOver();
  });

  test("killed before deleting a show's files deletes them when it starts again", async () => {
    await interrupt('delete on loose_files', deleteShow, kill);
    expect(site.stored()).toEqual(acknowledgedFiles);
    await start();
    expect(await director.call('GET /sync')).toMatchObject({
      drillFiles: [],
      notes: [],
    });
    await eventually(() => expect(site.stored()).toEqual([]));
  });

  test('carries on when its connections are dropped, idle or in mid-transaction', async () => {
    const answer = await interrupt('insert on positions', sendUpload, () =>
      sql(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity where application_name = '${connectionName}'`,
      ),
    );
    expect(answer).toMatchObject({
      status: 500,
      body: { message: 'Something went wrong on the server. Try again.' },
    });
    await eventually(async () =>
      expect(await director.status('GET /health')).toBe(200),
    );
    const { body: retried } = await sendUpload();
    expect(retried.status).toBe('ready');
    await director.call(`DELETE /drill-files/${retried.id}`);
    await expectNothingLostOrLeftOver();
  });

  describe('beside a second on the same database and media folder', () => {
    test('has its changes, files and sign-outs seen there at once', async () => {
      const elsewhere = clientOf(await site.start(), director.token);
      expect(await elsewhere.call(`GET /files/${show.audioPaths[0]}`)).toEqual(
        audio().bytes,
      );
      const song = `${show.path}/songs/${show.songs[0].id}`;
      await Promise.all([
        director.call(`PATCH ${song}`, { title: 'Fanfare' }),
        elsewhere.call(`PATCH ${song}`, { audioStartMs: 500 }),
      ]);
      for (const phone of [director, elsewhere]) {
        expect(
          (await phone.call(`GET ${show.path}/parsed`)).songs,
        ).toMatchObject([{ title: 'Fanfare', audioStartMs: 500 }]);
      }
      await director.call('POST /auth/logout');
      expect(await elsewhere.status('GET /sync')).toBe(401);
    });

    test('keeps an upload that is under way while the other starts and sweeps', async () => {
      const { answer, finish } = director.startUpload(upload, drill());
      await eventually(() =>
        expect(site.stored()).not.toEqual(acknowledgedFiles),
      );
      await clientOf(await site.start(), director.token).call(
        `DELETE ${show.path}`,
      );
      finish();
      expect((await answer).body.status).toBe('ready');
      expect(site.stored()).toHaveLength(1);
    });

    test('makes one show of an upload that both receive', async () => {
      const phones = [director, clientOf(await site.start(), director.token)];
      const [first, second] = await Promise.all(
        phones.map(phone => phone.call(`POST ${upload}`, [drill()])),
      );
      expect(second).toEqual(first);
      expect(site.stored(first.blobPath)).toHaveLength(1);
    });
  });
});
