import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export type StorageBackend = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** Stored with every record. A release that changes a record's shape raises it and migrates in `decode`. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  value: z.unknown(),
});

/** Null for a record that is absent or damaged. */
function decode<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).value);
  } catch {
    return null;
  }
}

/** Records of one kind, by id, under a prefix. Nothing else touches AsyncStorage. */
export function recordsIn<Value>(
  backend: StorageBackend,
  prefix: string,
  schema: z.ZodType<Value>,
) {
  const keyOf = (id: string) => `${prefix}/${id}`;
  const allKeys = async () =>
    (await backend.getAllKeys()).filter(key => key.startsWith(keyOf('')));
  return {
    read: async (id: string) =>
      decode((await backend.getMany([keyOf(id)]))[keyOf(id)], schema),
    readAll: async () => {
      const texts = Object.values(await backend.getMany(await allKeys()));
      const values = texts
        .map(text => decode(text, schema))
        .filter(value => value !== null);
      return { values, damaged: values.length < texts.length };
    },
    write: (records: Record<string, Value>) =>
      backend.setMany(
        Object.fromEntries(
          Object.entries(records).map(([id, value]) => [
            keyOf(id),
            JSON.stringify({ version: STORAGE_VERSION, value }),
          ]),
        ),
      ),
    remove: (ids: string[]) => backend.removeMany(ids.map(keyOf)),
    removeAll: async () => backend.removeMany(await allKeys()),
  };
}
