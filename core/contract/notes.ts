import { z } from 'zod';

import { LIMITS } from './limits';
import { typedText } from './text';

const strokeSchema = z.object({
  /** [x, y] in steps on the surface, so that a stroke survives a change of perspective. */
  points: z
    .array(z.tuple([z.number(), z.number()]))
    .min(1)
    .max(LIMITS.pointsPerStroke),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  /** In dp. */
  width: z.number().positive().max(40),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const noteWriteSchema = z.object({
  drillFileId: z.uuid(),
  setId: z.uuid(),
  text: typedText(LIMITS.noteCharacters),
  /** Paths under `/files`, from `photoPath`. */
  photos: z
    .array(z.string().max(200))
    .max(
      LIMITS.photosPerNote,
      `A note holds up to ${LIMITS.photosPerNote} photos.`,
    ),
  diagram: z
    .object({ strokes: z.array(strokeSchema).max(LIMITS.strokesPerDiagram) })
    .nullable()
    .default(null),
  updatedAt: z.iso.datetime({ offset: true }),
});
export type NoteWrite = z.infer<typeof noteWriteSchema>;

export const noteSchema = noteWriteSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  /** The number of the set that the note was written on, if a rewrite removed that set. */
  movedFromSet: z.string().nullable(),
});
export type Note = z.infer<typeof noteSchema>;

/** Where `PUT /photos/:id` stores a photo. The phone can name it before it is sent. */
export const photoPath = (userId: string, photoId: string): string =>
  `photos/${userId}/${photoId}.jpg`;
