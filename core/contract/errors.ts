import { z } from 'zod';

/** The body of every refusal. `message` is written for the user. */
export const refusalSchema = z.object({ message: z.string() });
