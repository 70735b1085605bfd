import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import {
  backdropSchema,
  drillFileSchema,
  parsedDrillSchema,
  uploadQuerySchema,
} from '@core/contract/drillFiles';

import { drillFilesFor } from '../access';
import { noContent } from '../answers';
import { idParams } from '../routeSchema';
import type { App, Services } from '../services';

import { deleteShow } from './deletion';
import { backdropFor, parsedFor } from './shares';
import { uploadShow } from './uploading';

async function sendGzipped(reply: FastifyReply, json: Buffer) {
  const accepted = reply.request.headers['accept-encoding'] ?? '';
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  return negotiate(accepted, ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(json)
    : reply.send(await promisify(gunzip)(json));
}

export function drillFileRoutes(app: App, services: Services): void {
  const { store, shows } = services;

  app.get(
    '/drill-files',
    {
      schema: {
        access: 'readDrill',
        summary:
          'Lists the shows, newest first. Only directors and staff see uploading and failed ones.',
        response: { 200: drillFileSchema.array() },
      },
    },
    ({ actor }) => drillFilesFor(store, actor),
  );

  app.post(
    '/drill-files',
    {
      schema: {
        access: 'manageDrill',
        summary:
          'Imports the files as one show, and answers it ready or failed. The same `id` again retries one that is not ready.',
        querystring: uploadQuerySchema,
        takesFiles: true,
        response: { 200: drillFileSchema },
      },
    },
    request => uploadShow(services, request, request.query),
  );

  app.get(
    '/drill-files/:id/parsed',
    {
      schema: {
        access: 'readDrill',
        summary:
          'Sends the drill. A student gets only their own performer, or none if not linked.',
        params: idParams,
        response: { 200: parsedDrillSchema },
      },
    },
    async ({ actor, params }, reply) =>
      sendGzipped(reply, await parsedFor(shows, actor, params.id)),
  );

  app.get(
    '/drill-files/:id/backdrop',
    {
      schema: {
        access: 'readDrill',
        summary: 'Sends everybody as unlabeled dots.',
        params: idParams,
        response: { 200: backdropSchema },
      },
    },
    async ({ actor, params }, reply) =>
      sendGzipped(reply, await backdropFor(shows, actor, params.id)),
  );

  app.delete(
    '/drill-files/:id',
    {
      schema: {
        access: 'manageDrill',
        summary: 'Deletes a show with its files, notes and photos.',
        params: idParams,
      },
    },
    async ({ actor, params }, reply) => {
      await deleteShow(services, actor, params);
      return noContent(reply);
    },
  );
}
