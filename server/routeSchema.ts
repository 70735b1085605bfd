import { z } from 'zod';

import type { AccessRule } from './access';

declare module 'fastify' {
  interface FastifySchema {
    /** Who may call the route. A server with a route that has none does not start. */
    access?: AccessRule;
    /** What the API's reference says of the route. */
    summary?: string;
    /** Whether the body is multipart, with parts named `files`. */
    takesFiles?: boolean;
  }
}

export const idSchema = z.uuid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const songParams = idParams.extend({ songId: idSchema });
