/** `npm run dev`: the API, the demo and the app in a browser. */
import { rmSync, watch } from 'node:fs';
import path from 'node:path';

import { devDatabaseUrl } from './api/databases';
import { temporaryFolder } from './api/temporaryFolder';
import { TEST_PASSWORD } from './demo/people';
import { DEMO_ENSEMBLES, seedDemo } from './demo/seed';
import { bundleForBrowser } from './host/bundle';
import { startHost } from './host/host';

const ROOT = path.join(__dirname, '..');
const { DATABASE_URL, PORT }: NodeJS.Dict<string> = process.env;

/** The script is built again for the first page load after an edit. */
function freshScript(): () => Promise<string> {
  let script: Promise<string> | null = null;
  for (const source of ['App.tsx', 'src', 'core', 'dev/browser']) {
    watch(path.join(ROOT, source), { recursive: true }, () => (script = null));
  }
  return () =>
    (script ??= bundleForBrowser({ dev: process.argv.includes('--debug') }));
}

async function storage() {
  if (DATABASE_URL) {
    console.log(
      'Data is kept on the PostgreSQL server at DATABASE_URL, apart from what `npm run serve` uses.',
    );
    return {
      databaseUrl: await devDatabaseUrl(DATABASE_URL),
      mediaDir: path.join(ROOT, '.cache/dev-media'),
    };
  }
  console.log(
    'DATABASE_URL is not set, so data is kept in the in-memory fake and is gone when this stops.',
  );
  const mediaDir = await temporaryFolder();
  process.on('exit', () => rmSync(mediaDir, { recursive: true, force: true }));
  return { mediaDir };
}

async function main() {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit());
  }
  const script = freshScript();
  const options = await storage();
  console.log('Building the app…');
  await script();
  const host = await startHost({
    ...options,
    port: Number(PORT || 8080),
    script,
  });
  await seedDemo(host.apiUrl);

  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}`);
  for (const { ensemble, people } of DEMO_ENSEMBLES) {
    console.log(`  ${ensemble.name}`);
    for (const { email, role, performerLabel } of people) {
      console.log(`    ${email.padEnd(30)}${role} ${performerLabel ?? ''}`);
    }
  }
  console.log(`\nStepoff is at ${host.url}\nIts API is at ${host.apiUrl}`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
