/** How requests are validated, and how every failure becomes `{message}`. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { Refusal, refusalFor } from './refusal';
import type { App } from './services';

const TRY_UPDATING = 'If this keeps happening, update the app.';

/** For the rules that have no words of their own, since no form lets a user break them. */
const inPlainWords: z.core.$ZodErrorMap = ({ path }) =>
  `The request's ${path?.join('.') || 'content'} is missing or not valid. ${TRY_UPDATING}`;

function generalRefusal({ statusCode = 500 }: FastifyError): Refusal {
  if (statusCode >= 500) {
    return new Refusal(500, 'Something went wrong on the server. Try again.');
  }
  return new Refusal(
    statusCode,
    statusCode === 413
      ? 'That is too much to send at once.'
      : `The server could not make sense of the request. ${TRY_UPDATING}`,
  );
}

export function answerFailure(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, message } = refusalFor(error) ?? generalRefusal(error);
  if (status >= 500) {
    request.log.error({ req: request, err: error }, error.message);
  }
  void reply
    .code(status)
    .headers(error.headers ?? {})
    .send({ message });
}

export const noContent = (reply: FastifyReply) => reply.code(204).send();

export function shapeAnswers(app: App): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input, { error: inPlainWords });
    return error
      ? { error: new Refusal(400, error.issues[0].message) }
      : { value: data };
  });
  // Axios gives this type to a POST with no body. No route takes such a form.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => {});
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((_, reply) =>
    reply
      .code(404)
      .send({ message: 'The server has nothing at that address.' }),
  );
  // Phones keep their own copies, and no cache on the way may keep one for the next user.
  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
