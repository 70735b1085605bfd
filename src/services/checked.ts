import type { z } from 'zod';

/** Throws the first broken rule, in its own words. A record that broke one would read back as damaged. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  given: unknown,
): Value {
  const { success, data, error } = schema.safeParse(given);
  if (!success) {
    throw new Error(error.issues[0].message);
  }
  return data;
}
