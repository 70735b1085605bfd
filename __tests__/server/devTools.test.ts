import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';

import { UNREADABLE_MESSAGE } from '@core/contract/drillFiles';
import { createDevApi } from '@dev/api/devApi';

import { drill, textFile } from './support/files';
import { newDirector } from './support/people';
import { runNode } from './support/processes';
import { eventually, newStorage } from './support/servers';

const ROOT = join(__dirname, '../..');

let storage;
beforeAll(async () => {
  storage = await newStorage(false);
});
afterAll(() => storage.remove());

const run = (command, ...rest) =>
  runNode(['--import', 'tsx', join(ROOT, 'dev/commands', command), ...rest]);

function saved(folder, { name, bytes }) {
  const path = join(storage.mediaDir, folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return path;
}

test('docs/api.md is current', async () => {
  const fresh = join(storage.mediaDir, 'api.md');
  await run('apiDocs.ts', fresh);
  expect(readFileSync(join(ROOT, 'docs/api.md'), 'utf8')).toBe(
    readFileSync(fresh, 'utf8'),
  );
});

test('inspect prints the drill book, or a refusal with exit code 1', async () => {
  const [good, bad] = await Promise.all(
    [drill(), textFile('Bad.3da')].map(file =>
      run('inspect.ts', saved('inspect', file)),
    ),
  );
  expect(JSON.parse(good.stdout).songs[0].performers[0].sets[1]).toMatchObject({
    sideToSide: 'Side 1: On 35',
    stepSize: '8 to 5',
  });
  expect(bad).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: `${UNREADABLE_MESSAGE}\nBad.3da: It is not a .3da export.\n`,
  });
});

test('check:drills counts what passes and fails, and lets an absent folder go', async () => {
  for (const [folder, title] of [
    ['cases/right', 'Opener'],
    ['cases/wrong', 'Closer'],
  ]) {
    saved(folder, drill());
    saved(
      folder,
      textFile('expected.json', JSON.stringify({ songs: [{ title }] })),
    );
  }
  [drill(), textFile('Bad.3da'), textFile('Empty.3da', '')].forEach(file =>
    saved('cases/refused', file),
  );
  expect(
    await Promise.all(
      ['cases', 'absent'].map(folder =>
        run('checkDrills.ts', join(storage.mediaDir, folder)),
      ),
    ),
  ).toMatchObject([
    { exitCode: 1, stdout: expect.stringMatching(/\n4 passed, 3 failed\n$/) },
    { exitCode: 0, stdout: expect.stringMatching(/^There is no folder/) },
  ]);
});

describe('the failure switch', () => {
  let api;
  let host;
  let director;
  beforeAll(async () => {
    api = await createDevApi({ mediaDir: storage.mediaDir, slowMs: 600_000 });
    host = createServer(api.handle).listen(0, '127.0.0.1');
    await once(host, 'listening');
    director = await newDirector({
      url: `http://127.0.0.1:${host.address().port}`,
    });
  });
  afterAll(() => {
    host.close().closeAllConnections();
    return api.close();
  });

  const library = () => director.call('GET /drill-files');
  function uploadWhile(mode) {
    api.fail(mode, req => req.method === 'POST');
    return director
      .status('POST /drill-files', [drill()])
      .catch(() => 'dropped');
  }

  test.each([
    ['offline', 'dropped'],
    ['refused', 403],
  ])('set to %s carries nothing out', async (mode, outcome) => {
    expect(await uploadWhile(mode)).toBe(outcome);
    expect(await library()).toEqual([]);
  });

  test('set to slow carries a request out and holds back its answer', async () => {
    const answered = jest.fn();
    uploadWhile('slow').then(answered);
    await eventually(async () =>
      expect(await library()).toMatchObject([{ status: 'ready' }]),
    );
    expect(await uploadWhile('none')).toBe(200);
    expect(answered).not.toHaveBeenCalled();
  });
});
