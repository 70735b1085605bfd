import { z } from 'zod';

import { requiredName } from './text';

/** What staff see after an import and whenever they edit the show. */
export const showSummarySchema = z.object({
  id: z.uuid(),
  title: z.string(),
  revision: z.int(),
  performerCount: z.int(),
  /** What is missing, skipped or renamed, in a director's words. */
  notices: z.array(z.string()),
  songs: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      /** Songs that share it are parts of one file, and share its audio, sync and rewrites. */
      exportId: z.string(),
      drillName: z.string(),
      audioName: z.string().nullable(),
      /** With a sync file, tempos and the music's start come from it. */
      syncName: z.string().nullable(),
      audioStartMs: z.int(),
      performerCount: z.int(),
      /** The song's first and last measure, as Show Home gives them. May be empty. */
      measures: z.string(),
      pictures: z.array(z.object({ name: z.string(), attached: z.boolean() })),
      sets: z.array(
        z.object({
          id: z.string(),
          number: z.string(),
          counts: z.int(),
          tempoBpm: z.number(),
          staffTempoBpm: z.number().nullable(),
        }),
      ),
    }),
  ),
});
export type ShowSummary = z.infer<typeof showSummarySchema>;
export type SongSummary = ShowSummary['songs'][number];

export const titleSchema = requiredName('Enter a title.', 120);

const TEMPO_RANGE = 'Enter a tempo from 20 to 400.';
export const tempoSchema = z
  .number(TEMPO_RANGE)
  .min(20, TEMPO_RANGE)
  .max(400, TEMPO_RANGE);

const START_RANGE = 'Count 1 must be within an hour of the start of the music.';
/** Negative when the drill starts before the music. */
export const audioStartSchema = z
  .int()
  .min(-3_600_000, START_RANGE)
  .max(3_600_000, START_RANGE);

export const showChangeSchema = z.object({
  title: titleSchema.optional(),
  /** Every song's id, in the new order. */
  songOrder: z.array(z.uuid()).max(1000).optional(),
});
export type ShowChange = z.infer<typeof showChangeSchema>;

export const songChangeSchema = z.object({
  title: titleSchema.optional(),
  audioStartMs: audioStartSchema.optional(),
  /** The tempo from a set on. A null `bpm` takes that change back. */
  tempo: z.object({ setId: z.uuid(), bpm: tempoSchema.nullable() }).optional(),
  /** Removes the song's audio or sync file. */
  detach: z.enum(['audio', 'sync']).optional(),
});
export type SongChange = z.infer<typeof songChangeSchema>;

export const additionQuerySchema = z.object({
  /** The song that audio or a sync file is for. Without it, files are paired by name. */
  songId: z.uuid().optional(),
  /** The designer's picture that an uploaded one stands for, whatever its own name. */
  pictureName: z.string().max(255).optional(),
});
export type AdditionQuery = z.infer<typeof additionQuerySchema>;

/** What replacing an export would change. Nothing changes until it is applied. */
export const rewritePreviewSchema = z.object({
  id: z.uuid(),
  /** Set numbers, in the new drill's numbering. */
  setsAdded: z.array(z.string()),
  /** Set numbers, in the old drill's numbering. */
  setsRemoved: z.array(z.string()),
  performerCount: z.int(),
  performersChanged: z.int(),
  labelsAdded: z.array(z.string()),
  labelsRemoved: z.array(z.string()),
  /** Members whose linked label the new export lacks. Their links stay as they are. */
  brokenLinks: z.array(z.object({ label: z.string(), member: z.string() })),
  notices: z.array(z.string()),
});
export type RewritePreview = z.infer<typeof rewritePreviewSchema>;
