import { z } from 'zod';

import { StorageFullError, type StorageBackend } from './device/device';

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

/** AsyncStorage passes on SQLite's own words. */
function inPlainWords(error: unknown): never {
  throw String(error).includes('disk is full') ? new StorageFullError() : error;
}

/** Records of one kind, by id, under a prefix. Nothing else touches AsyncStorage. */
export function recordsIn<Value>(
  backend: StorageBackend,
  prefix: string,
  schema: z.ZodType<Value>,
) {
  const keyOf = (id: string) => `${prefix}/${id}`;
  const allIds = async () =>
    (await backend.getAllKeys())
      .filter(key => key.startsWith(keyOf('')))
      .map(key => key.slice(keyOf('').length));

  async function remove(ids: string[]) {
    if (ids.length > 0) {
      await backend.removeMany(ids.map(keyOf));
    }
  }

  return {
    allIds,
    read: async (id: string) =>
      decode((await backend.getMany([keyOf(id)]))[keyOf(id)], schema),
    readAll: async () => {
      const keys = (await allIds()).map(keyOf);
      const values = Object.values(await backend.getMany(keys))
        .map(text => decode(text, schema))
        .filter(value => value !== null);
      return { values, damaged: values.length < keys.length };
    },
    write: async (records: Record<string, Value>) => {
      const texts = Object.entries(records).map(
        ([id, value]) =>
          [
            keyOf(id),
            JSON.stringify({ version: STORAGE_VERSION, value }),
          ] as const,
      );
      if (texts.length > 0) {
        await backend.setMany(Object.fromEntries(texts)).catch(inPlainWords);
      }
    },
    remove,
    keepOnly: async (ids: string[]) =>
      remove((await allIds()).filter(id => !ids.includes(id))),
  };
}
