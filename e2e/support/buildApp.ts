import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { temporaryFolder } from '@dev/api/temporaryFolder';
import { bundleForBrowser } from '@dev/host/bundle';

/** Builds the production script once. Workers find it at APP_SCRIPT. */
export default async function buildApp() {
  const script = await bundleForBrowser({ dev: false });
  const folder = await temporaryFolder();
  process.env.APP_SCRIPT = join(folder, 'app.js');
  await writeFile(process.env.APP_SCRIPT, script);
  return () => rm(folder, { recursive: true });
}
