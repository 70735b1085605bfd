import { z } from 'zod';

const PORT_RANGE = 'Set PORT to a number from 0 to 65535.';
const PROXY_FORM =
  'Set TRUST_PROXY to the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8, with commas between.';

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string(
      "Set DATABASE_URL to PostgreSQL's address, like postgres://user:password@host/stepoff.",
    )
    .regex(/^postgres(?:ql)?:\/\//),
});

export const serverSettings = databaseSettings.extend({
  MEDIA_DIR: z.string('Set MEDIA_DIR to the folder that keeps uploaded files.'),
  PORT: z.coerce.number(PORT_RANGE).int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_FORM),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['error', 'info'], 'Set LOG_LEVEL to error or info.')
    .default('error'),
});

/** Reads the environment, in which an empty value counts as none. The error names every setting that is wrong. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(issue => issue.message).join('\n'));
  }
  return data;
}
