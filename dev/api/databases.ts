/** Databases apart from the one that `serve` uses. Each is a schema, which takes no right to create databases. */
import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export async function runSql<Row extends object>(
  url: string,
  statement: string,
): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Makes the schema if need be, and answers an address that sees nothing else. */
async function schemaUrl(serverUrl: string, schema: string): Promise<string> {
  await runSql(serverUrl, `create schema if not exists ${schema}`);
  const [address, query] = serverUrl.split('?');
  const settings = new URLSearchParams(query);
  const options = `${settings.get('options') ?? ''} --search_path=${schema}`;
  settings.set('options', options.trim());
  return `${address}?${settings}`;
}

export async function throwAwayDatabase(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const schema = `stepoff_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await schemaUrl(serverUrl, schema),
    async drop() {
      await runSql(serverUrl, `drop schema ${schema} cascade`);
    },
  };
}

/** Lasts from one `npm run dev` to the next. */
export const devDatabaseUrl = (serverUrl: string): Promise<string> =>
  schemaUrl(serverUrl, 'stepoff_dev');
