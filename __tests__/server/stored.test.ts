import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runSql } from '@dev/api/databases';

import sample from '../stored/server-v1/answers.json';

import { drill } from './support/files';
import { addNote, clientOf, PASSWORD, previewRewrite } from './support/people';
import { describeOnPostgres, newStorage, startServer } from './support/servers';

const FOLDER = join(__dirname, '../stored/server-v1');

describeOnPostgres('what the first release stored', () => {
  let server;
  beforeEach(async () => {
    const storage = await newStorage(true);
    await runSql(
      storage.databaseUrl,
      readFileSync(join(FOLDER, 'database.sql'), 'utf8'),
    );
    cpSync(join(FOLDER, 'media'), storage.mediaDir, { recursive: true });
    // Closing waits for the upgrade that the first start begins.
    await (await startServer(storage)).close();
    server = await startServer(storage);
  });
  afterEach(async () => {
    await server.close();
    await server.remove();
  });

  const storedBytes = path => readFileSync(join(FOLDER, 'media', path));
  async function logIn({ email }) {
    const { token } = await clientOf(server).call('POST /auth/login', {
      email,
      password: PASSWORD,
    });
    return clientOf(server, token);
  }

  test.each(['director', 'student'])(
    'gives the %s the same answers',
    async role => {
      const user = await logIn(sample[role]);
      for (const [route, answer] of Object.entries(sample[role].answers)) {
        expect(await user.call(route)).toMatchObject(answer);
      }
    },
  );

  test('still has its audio, floor cover and photo', async () => {
    const student = await logIn(sample.student);
    const { drillFiles, notes } = await student.call('GET /sync');
    const paths = [
      ...drillFiles[0].media.map(file => file.path),
      ...notes[0].photos,
    ];
    expect(paths).toHaveLength(3);
    for (const path of paths) {
      expect(await student.call(`GET /files/${path}`)).toEqual(
        storedBytes(path),
      );
    }
  });

  test('takes a note on a retired set, and finds no change in the same drill', async () => {
    const director = await logIn(sample.director);
    const path = `/drill-files/${sample.showId}`;
    const show = { path, ...(await director.call(`GET ${path}/summary`)) };
    expect(
      await addNote(director, show, { setId: sample.retiredSetId }),
    ).toMatchObject({ movedFromSet: '3' });
    expect(
      await previewRewrite(director, show, [
        drill({ stops: [-20, -15, 0, 10] }),
      ]),
    ).toMatchObject({ setsAdded: [], performersChanged: 0 });
  });
});
