/** What the server is measured against: the same framework, with no database and no rules. */
const { createWriteStream } = require('node:fs');
const { join } = require('node:path');
const { pipeline } = require('node:stream/promises');

const staticFiles = require('@fastify/static');
const fastify = require('fastify');

const { ROOT, HOST, PORT } = process.env;

fastify()
  .register(staticFiles, { root: ROOT })
  .addContentTypeParser('*', async () => {})
  .post('/', async request => {
    await pipeline(
      request.raw,
      createWriteStream(join(ROOT, 'upload'), { flush: true }),
    );
    return {};
  })
  .listen({ host: HOST, port: PORT })
  .then(address => console.log(`Static files are serving at ${address}`));
