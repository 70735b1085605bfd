import { z } from 'zod';

import { userSchema } from './accounts';
import { drillFileSchema } from './drillFiles';
import { ensembleSchema } from './ensembles';
import { memberSchema } from './members';
import { noteSchema } from './notes';
import { customViewSchema, preferencesSchema } from './settings';

export const syncQuerySchema = z.object({
  /** The `cursor` of the last answer. Without it, every note is sent. */
  since: z.string().max(100).optional(),
});

/** Notes come as changes since the cursor. Everything else is small, and comes whole. */
export const syncSchema = z.object({
  cursor: z.string(),
  /** Lets a phone with a wrong clock date its notes rightly. */
  serverTime: z.iso.datetime(),
  user: userSchema,
  member: memberSchema.nullable(),
  ensemble: ensembleSchema.nullable(),
  drillFiles: z.array(drillFileSchema),
  notes: z.array(noteSchema),
  deletedNoteIds: z.array(z.uuid()),
  views: z.array(customViewSchema).min(1),
  preferences: preferencesSchema,
});
export type SyncAnswer = z.infer<typeof syncSchema>;
