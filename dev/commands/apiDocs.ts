/** Writes the API's reference to `docs/api.md`, or to the file named. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { apiReference } from '@dev/api/apiReference';

const filepath = join(__dirname, '../../docs/api.md');

async function writeApiDocs(target = filepath): Promise<void> {
  const style = await resolveConfig(filepath);
  await writeFile(
    target,
    await format(await apiReference(), { ...style, filepath }),
  );
}

void writeApiDocs(process.argv[2]);
