import { z } from 'zod';

import { requiredName } from './text';

export const roleSchema = z.enum([
  'director',
  'staff',
  'leader',
  'student',
  'pending',
]);
export type Role = z.infer<typeof roleSchema>;

const ROLES_BY_ABILITY = {
  readDrill: ['director', 'staff', 'leader', 'student'],
  seeEveryPerformer: ['director', 'staff', 'leader'],
  manageDrill: ['director', 'staff'],
  manageMembers: ['director'],
} satisfies Record<string, Role[]>;
export type Ability = keyof typeof ROLES_BY_ABILITY;

/** The server enforces this; the app asks it in order to hide what would be refused. */
export const can = (role: Role | undefined, ability: Ability): boolean =>
  ROLES_BY_ABILITY[ability].some(allowed => allowed === role);

export const memberSchema = z.object({
  id: z.uuid(),
  ensembleId: z.uuid(),
  userId: z.uuid(),
  role: roleSchema,
  performerLabel: z.string().nullable(),
  email: z.string(),
  name: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

const performerLabelSchema = requiredName('Enter a label, like T3.');

export const memberChangeSchema = z.object({
  role: roleSchema.optional(),
  /** Null removes the link. */
  performerLabel: performerLabelSchema.nullable().optional(),
});
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const signInCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.iso.datetime(),
});
export type SignInCode = z.infer<typeof signInCodeSchema>;

/** A label that a member can be linked to, from any of the ensemble's shows. */
export const castEntrySchema = z.object({
  label: z.string(),
  section: z.string(),
});
export type CastEntry = z.infer<typeof castEntrySchema>;
