import { join } from 'node:path';

import { issueSignInCode } from './accounts/signInCodes';
import { createServer } from './app';
import { startIntake } from './intake/intake';
import { diskStorage } from './media/mediaStorage';
import { openPostgresStore } from './postgres/postgresStore';
import { codeOf } from './refusal';
import { databaseSettings, readSettings, serverSettings } from './settings';

const USAGE = `Usage:
  npm run serve                          Serves the API.
  npm run serve -- sign-in-code EMAIL    Issues a one-time sign-in code.`;

function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

const openDatabase = (url: string) =>
  openPostgresStore(url).catch((error: Error) => {
    throw new Error(
      `The database at DATABASE_URL could not be opened: ${error.message || codeOf(error)}`,
    );
  });

async function serve(): Promise<void> {
  const settings = readSettings(serverSettings);
  const media = diskStorage(settings.MEDIA_DIR);
  const store = await openDatabase(settings.DATABASE_URL);
  const intake = startIntake({
    workerFile: join(__dirname, 'worker.js'),
    mediaRoot: media.root,
  });
  const app = createServer(
    { store, media, intake },
    { logger: { level: settings.LOG_LEVEL }, trustProxy: settings.TRUST_PROXY },
  );
  const address = await app.listen({
    host: settings.HOST,
    port: settings.PORT,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().catch(exitWith));
  }
  console.log(`Stepoff is serving at ${address}`);
}

/** For a director who forgot their password, since nobody in the app may issue their code. */
async function printSignInCode(typedEmail: string): Promise<void> {
  const email = typedEmail.trim().toLowerCase();
  const store = await openDatabase(readSettings(databaseSettings).DATABASE_URL);
  const [user] = await store.find('users', { email });
  if (!user) {
    throw new Error(`No account has the email ${email}.`);
  }
  const { code, expiresAt } = await store.transaction(tx =>
    issueSignInCode(tx, user.id),
  );
  await store.close();
  console.log(
    `Sign-in code for ${email}: ${code}\nIt works once, until ${expiresAt}.`,
  );
}

async function main([command, ...rest]: string[]): Promise<void> {
  if (command === undefined) {
    return serve();
  }
  if (command === 'sign-in-code' && rest.length === 1) {
    return printSignInCode(rest[0]);
  }
  throw new Error(USAGE);
}

main(process.argv.slice(2)).catch(exitWith);
