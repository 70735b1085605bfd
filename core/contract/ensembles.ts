import { z } from 'zod';

import { typedCode } from './accounts';
import { requiredName } from './text';

export const INVITE_CODE_LENGTH = 6;

export const newEnsembleSchema = z.object({
  name: requiredName("Enter your ensemble's name."),
  kind: z.enum(['field', 'indoor']),
});
export type NewEnsemble = z.infer<typeof newEnsembleSchema>;

export const ensembleSchema = newEnsembleSchema.extend({
  id: z.uuid(),
  /** Null for everybody but directors. */
  inviteCode: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Ensemble = z.infer<typeof ensembleSchema>;

export const joinSchema = z.object({
  inviteCode: typedCode(INVITE_CODE_LENGTH),
});
export type Join = z.infer<typeof joinSchema>;
