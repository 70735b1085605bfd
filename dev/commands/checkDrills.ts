/** Imports each case under a folder, loose and zipped, and compares it with its `expected.json`. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { UNREADABLE_MESSAGE } from '@core/contract/drillFiles';
import { fileAt, importFiles } from '@dev/api/importFiles';
import { finderZip } from '@dev/api/zips';
import type { ShowFile } from '@dev/demo/shows/showFile';
import { differences } from '@dev/inspect/differences';
import { drillBookOf } from '@dev/inspect/drillBook';
import { Refusal } from '@server/refusal';

const EXPECTED = 'expected.json';
const FAULTS_SHOWN = 10;

type Result = { name: string; faults: string[] };

async function faultsOfImport(files: ShowFile[], expected: unknown) {
  const outcome = await importFiles(files);
  return outcome instanceof Refusal
    ? [outcome.message]
    : differences(expected, drillBookOf(outcome));
}

async function faultsOfRefusal(file: ShowFile) {
  const outcome = await importFiles([file]);
  if (!(outcome instanceof Refusal)) {
    return ['It was imported.'];
  }
  const [message, cause] = outcome.message.split('\n');
  return message === UNREADABLE_MESSAGE && cause
    ? []
    : [`It was refused with: ${outcome.message}`];
}

async function* resultsUnder(folder: string): AsyncGenerator<Result> {
  const name = basename(folder);
  const entries = readdirSync(folder, { withFileTypes: true });
  const readFiles = () =>
    Promise.all(
      entries
        .filter(entry => !entry.isDirectory() && entry.name !== EXPECTED)
        .map(entry => fileAt(join(folder, entry.name))),
    );

  if (name === 'refused') {
    for (const file of await readFiles()) {
      yield {
        name: `${name}/${file.name}`,
        faults: await faultsOfRefusal(file),
      };
    }
  } else if (existsSync(join(folder, EXPECTED))) {
    const expected: unknown = JSON.parse(
      readFileSync(join(folder, EXPECTED), 'utf8'),
    );
    const loose = await readFiles();
    const zipped = [await finderZip(name, loose)];
    for (const [form, files] of Object.entries({ loose, zipped })) {
      yield {
        name: `${name}, ${form}`,
        faults: await faultsOfImport(files, expected),
      };
    }
  }
  for (const entry of entries.filter(each => each.isDirectory())) {
    yield* resultsUnder(join(folder, entry.name));
  }
}

async function checkDrills(folder?: string): Promise<boolean> {
  if (!folder) {
    console.error('Usage: npm run check:drills -- FOLDER');
    return false;
  }
  if (!existsSync(folder)) {
    console.log(`There is no folder ${folder}, so no drill was checked.`);
    return true;
  }
  const tally = { passed: 0, failed: 0 };
  for await (const { name, faults } of resultsUnder(folder)) {
    const verdict = faults.length === 0 ? 'passed' : 'failed';
    tally[verdict]++;
    console.log(
      [`${verdict}  ${name}`, ...faults.slice(0, FAULTS_SHOWN)].join('\n    '),
    );
  }
  console.log(`${tally.passed} passed, ${tally.failed} failed`);
  return tally.passed > 0 && tally.failed === 0;
}

void checkDrills(process.argv[2]).then(passed => {
  process.exitCode = passed ? 0 : 1;
});
