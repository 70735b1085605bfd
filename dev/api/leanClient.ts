/** A client for measuring. It leaves answers gzipped, so that it takes little from the server's cores. */
import { Agent, request, type IncomingMessage } from 'node:http';

import type { Session } from '@core/contract/accounts';
import type { DrillFile } from '@core/contract/drillFiles';

export type Body = { type: string; bytes: Buffer };
export type Phone = (
  method: string,
  path: string,
  body?: Body,
) => Promise<Buffer>;

/** Each phone keeps connections of its own. Any answer but a success throws. */
export function phoneOn({ url }: { url: string }, token = ''): Phone {
  const agent = new Agent({ keepAlive: true });
  return async (method, path, body) => {
    const headers = {
      authorization: `Bearer ${token}`,
      'accept-encoding': 'gzip',
      ...(body && { 'content-type': body.type }),
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      request(url + path, { method, headers, agent }, resolve)
        .on('error', reject)
        .end(body?.bytes),
    );
    const bytes = Buffer.concat((await response.toArray()) as Buffer[]);
    if (Number(response.statusCode) >= 300) {
      throw new Error(`${method} ${path}: ${bytes.toString()}`);
    }
    return bytes;
  };
}

export const json = (value: object): Body => ({
  type: 'application/json',
  bytes: Buffer.from(JSON.stringify(value)),
});

export async function multipart(name: string, bytes: Buffer): Promise<Body> {
  const form = new FormData();
  form.append('files', new Blob([new Uint8Array(bytes)]), name);
  const encoded = new Response(form);
  return {
    type: String(encoded.headers.get('content-type')),
    bytes: Buffer.from(await encoded.arrayBuffer()),
  };
}

export const read = async <Answer>(answer: Promise<Buffer>) =>
  JSON.parse((await answer).toString()) as Answer;

export async function signUp(
  server: { url: string },
  email: string,
): Promise<Phone> {
  const account = json({ email, password: 'eight-to-five' });
  const { token } = await read<Session>(
    phoneOn(server)('POST', '/auth/signup', account),
  );
  return phoneOn(server, token);
}

/** Answers the new show's address. */
export async function addShow(director: Phone, upload: Body): Promise<string> {
  const file = await read<DrillFile>(director('POST', '/drill-files', upload));
  if (file.status !== 'ready') {
    throw new Error(String(file.message));
  }
  return `/drill-files/${file.id}`;
}
