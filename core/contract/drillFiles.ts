import { z } from 'zod';

import { dotSchema, songSchema } from '../drill/show';

import { typedText } from './text';

export const UNREADABLE_MESSAGE =
  'This file could not be read. Re-export it from the design program.';

/** One show in the library. */
export const drillFileSchema = z.object({
  id: z.uuid(),
  ensembleId: z.uuid(),
  title: z.string(),
  /** The folder of the show's stored files. */
  blobPath: z.string(),
  audioPaths: z.array(z.string()),
  sizeBytes: z.int(),
  /** Null once that account is deleted. */
  uploadedBy: z.uuid().nullable(),
  uploadedAt: z.iso.datetime(),
  parseVersion: z.int(),
  status: z.enum(['uploading', 'ready', 'failed']),
  /** Why it failed: the re-export message, then the cause on a second line where it is known. */
  message: z.string().nullable(),
  songCount: z.int(),
  /** Rises with every change to the show, so that a phone can tell that its copy is old. */
  revision: z.int(),
  /** The audio and pictures that a phone downloads from `/files`. A path's bytes never change. */
  media: z.array(z.object({ path: z.string(), sizeBytes: z.int() })),
});
export type DrillFile = z.infer<typeof drillFileSchema>;

export const uploadQuerySchema = z.object({
  /** Chosen by the phone, so that sending an upload again makes no duplicate. */
  id: z.uuid().optional(),
  /** What the library calls the upload until its files are read. */
  title: typedText(255).trim().optional(),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

/** A member's share of a show. A student's songs hold only their own performer. */
export const parsedDrillSchema = z.object({
  revision: z.int(),
  songs: z.array(songSchema).min(1),
});
export type ParsedDrill = z.infer<typeof parsedDrillSchema>;

const backdropDotSchema = dotSchema.extend({ inSection: z.boolean() });
export type BackdropDot = z.infer<typeof backdropDotSchema>;

/** The rest of the ensemble as a student sees it: unlabeled dots, not in cast order. */
export const backdropSchema = z.object({
  revision: z.int(),
  songs: z.array(
    z.object({ songId: z.string(), dots: z.array(backdropDotSchema) }),
  ),
});
export type Backdrop = z.infer<typeof backdropSchema>;
