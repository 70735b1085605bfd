/** Imports files as one upload, and prints the drill book as JSON. */
import { fileAt, importFiles } from '@dev/api/importFiles';
import { drillBookOf } from '@dev/inspect/drillBook';
import { Refusal } from '@server/refusal';

async function inspect(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    throw new Error('Usage: npm run -s inspect -- FILE...');
  }
  const outcome = await importFiles(await Promise.all(paths.map(fileAt)));
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  console.log(JSON.stringify(drillBookOf(outcome), null, 2));
}

inspect(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
