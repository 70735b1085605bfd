/** `npm test`: unit, component and API tests in Jest, then whole flows in Chromium. */
import { spawnSync } from 'node:child_process';

const { CI, DATABASE_URL }: NodeJS.Dict<string> = process.env;
const LEFT_OUT =
  'DATABASE_URL is not set, so the PostgreSQL tests were left out and the in-memory fake stood in.';

const passes = (program: string, ...args: string[]) =>
  spawnSync(process.execPath, [require.resolve(program), ...args], {
    stdio: 'inherit',
  }).status === 0;

if (CI === 'true' && !DATABASE_URL) {
  console.error(
    'DATABASE_URL is not set. Under CI=true the PostgreSQL tests may not be left out.',
  );
  process.exit(1);
}
const results = [
  passes('jest/bin/jest'),
  passes('@playwright/test/cli', 'test'),
];
if (!DATABASE_URL) {
  console.log(LEFT_OUT);
}
process.exit(results.every(Boolean) ? 0 : 1);
