import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createDevApi } from '@dev/api/devApi';

type HostOptions = Parameters<typeof createDevApi>[0] & {
  /** Any free one if left out. */
  port?: number;
  /** Gives the app's script. Without it, only the API is of use. */
  script?: () => Promise<string>;
};

const PAGE = path.join(__dirname, '../browser/index.html');

function send(response: ServerResponse, type: string, body: Promise<string>) {
  body.then(
    text =>
      response
        .writeHead(200, {
          'content-type': `${type}; charset=utf-8`,
          'cache-control': 'no-store',
        })
        .end(text),
    (error: unknown) => {
      console.error(error);
      response.writeHead(500).end();
    },
  );
}

/** Serves the app's page, and the API under /api, on loopback. */
export async function startHost({
  port = 0,
  script,
  ...apiOptions
}: HostOptions) {
  const api = await createDevApi(apiOptions);
  const server = createServer((request, response) => {
    const url = request.url ?? '/';
    if (url.startsWith('/api/')) {
      request.url = url.slice('/api'.length);
      api.handle(request, response);
    } else if (url === '/app.js' && script) {
      send(response, 'text/javascript', script());
    } else if (url.split('?')[0] === '/') {
      send(response, 'text/html', readFile(PAGE, 'utf8'));
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    apiUrl: `${url}/api`,
    api,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await api.close();
    },
  };
}
export type Host = Awaited<ReturnType<typeof startHost>>;
