/** The text of `docs/api.md`, from the server's routes and the contract's schemas. */
import { tmpdir } from 'node:os';

import type { RouteOptions } from 'fastify';
import { z } from 'zod';

import * as accounts from '@core/contract/accounts';
import * as drillFiles from '@core/contract/drillFiles';
import * as ensembles from '@core/contract/ensembles';
import * as members from '@core/contract/members';
import * as notes from '@core/contract/notes';
import * as settings from '@core/contract/settings';
import * as showEditing from '@core/contract/showEditing';
import * as sync from '@core/contract/sync';
import * as show from '@core/drill/show';
import * as surface from '@core/drill/surface';
import { capitalized } from '@core/words';
import { createServer } from '@server/app';

import { devParts } from './devParts';

const INTRODUCTION = `# API

Generated from the server's routes and the schemas in \`core/contract\`, which also hold each field's
limits. To bring it up to date, run \`npx tsx dev/commands/apiDocs.ts\`.

Requests and answers are JSON. "Files" means a multipart body with each file in a part named \`files\`. A
route with no answer listed gives 204. Send the token as \`Authorization: Bearer TOKEN\`.

## Refusals

Every refusal is \`{"message": "…"}\`, in words for the user.

| Status | Meaning |
|---|---|
| 400 | The request is not valid, or the current password is wrong |
| 401 | The token is bad or has expired. On a route for anyone, the credentials are wrong |
| 403 | The caller's role does not allow it |
| 404 | It is not there, or it is somebody else's |
| 409 | It cannot be done as things stand |
| 410 | The note, or the drill that it is on, was deleted |
| 413 | It is past a [limit](server.md#limits) |
| 422 | A file could not be read |
| 429 | There were too many wrong guesses |
| 507 | The server's storage is full |`;

const TYPE_NAMES = new Map<unknown, string>(
  [
    accounts,
    drillFiles,
    ensembles,
    members,
    notes,
    settings,
    showEditing,
    sync,
    show,
    surface,
  ]
    .flatMap(module => Object.entries<unknown>(module))
    .filter(([, value]) => value instanceof z.ZodObject)
    .map(([name, schema]) => [
      schema,
      capitalized(name.replace(/Schema$/, '')),
    ]),
);

/** Every route that the server declares. */
export async function declaredRoutes(): Promise<RouteOptions[]> {
  const routes: RouteOptions[] = [];
  const app = createServer(await devParts({ mediaDir: tmpdir() }));
  app.addHook('onRoute', route => void routes.push(route));
  await app.ready();
  await app.close();
  return routes.filter(route => route.method !== 'HEAD');
}

/** A schema as a TypeScript type. Named schemas inside it are added to `mentioned`. */
function typeOf(schema: unknown, mentioned: Set<unknown>): string {
  const name = TYPE_NAMES.get(schema);
  if (name) {
    mentioned.add(schema);
  }
  return name ?? spelledOut(schema, mentioned);
}

function spelledOut(schema: unknown, mentioned: Set<unknown>): string {
  const inner = (part: unknown) => typeOf(part, mentioned);
  const oneOf = (values: unknown[]) =>
    values.map(value => JSON.stringify(value)).join(' | ');
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'object': {
      const fields = Object.entries(def.shape).map(
        ([key, field]) =>
          `${key}${z.safeParse(field, undefined).success ? '?' : ''}: ${inner(field)}`,
      );
      return `{ ${fields.join('; ')} }`;
    }
    case 'array':
      return `${inner(def.element)}[]`;
    case 'tuple':
      return `[${def.items.map(inner).join(', ')}]`;
    case 'optional':
    case 'default':
      return inner(def.innerType);
    case 'nullable':
      return `${inner(def.innerType)} | null`;
    case 'enum':
      return oneOf(Object.values(def.entries));
    case 'literal':
      return oneOf(def.values);
    default:
      return def.type;
  }
}

function entryOf(
  { method, url, schema = {} }: RouteOptions,
  mentioned: Set<unknown>,
) {
  const {
    access = 'anyone',
    summary,
    querystring,
    body,
    takesFiles,
    response,
  } = schema;
  const code = (part: unknown) =>
    part ? `\`${typeOf(part, mentioned)}\`` : '';
  const who =
    access === 'anyone' || access === 'signedIn'
      ? { anyone: 'anyone', signedIn: 'anyone signed in' }[access]
      : members.roleSchema.options
          .filter(role => members.can(role, access))
          .join(', ');
  const takes = [
    takesFiles && 'files',
    code(body),
    querystring && `the query ${code(querystring)}`,
  ].filter(Boolean);
  const answer = code(Object.values(response ?? {})[0]);
  return [
    `- **\`${String(method)} ${url}\`** (${who}). ${summary}`,
    takes.length > 0 && `Takes ${takes.join(' and ')}.`,
    answer && `Answers ${answer}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export async function apiReference(): Promise<string> {
  const mentioned = new Set<unknown>();
  const routes = (await declaredRoutes()).map(route =>
    entryOf(route, mentioned),
  );
  const types: string[] = [];
  // The set grows as its types mention others.
  for (const schema of mentioned) {
    types.push(
      `type ${TYPE_NAMES.get(schema)} = ${spelledOut(schema, mentioned)};`,
    );
  }
  const page = [
    INTRODUCTION,
    '## Routes',
    routes.join('\n'),
    '## Types',
    ['```ts', ...types, '```'].join('\n'),
  ];
  return page.join('\n\n');
}
