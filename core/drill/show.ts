import { z } from 'zod';

import { pointSchema, surfaceSchema } from './surface';

/** A set. Its counts, measures, notes and times describe the move into it. */
export const drillSetSchema = z.object({
  id: z.string(),
  number: z.string(),
  /** Usually a rehearsal letter. May be empty. */
  title: z.string(),
  /** 0 for an opening set. */
  counts: z.int(),
  /** As the designer typed them. May be empty. */
  measures: z.string(),
  startMeasure: z.int().nullable(),
  endMeasure: z.int().nullable(),
  productionNotes: z.array(z.string()),
  tempoBpm: z.number(),
  /** When count 1 lands, on the audio's clock. */
  startMs: z.int(),
  /** When each count lands, from count 1, if a sync file says so. */
  landingsMs: z.array(z.int()).nullable(),
});
export type DrillSet = z.infer<typeof drillSetSchema>;

/** What it takes to draw somebody through one song, and nothing about who they are. */
export const dotSchema = z.object({
  symbol: z.string(),
  /** `#rrggbb` */
  color: z.string(),
  /** Later symbols and colors, each from a count of the song on. */
  restyles: z.array(
    z.object({ fromCount: z.int(), symbol: z.string(), color: z.string() }),
  ),
  /** Every position in set order, in the form that `packedForm.ts` describes. */
  positions: z.string(),
});
export type Dot = z.infer<typeof dotSchema>;

export const performerSchema = dotSchema.extend({
  id: z.string(),
  label: z.string(),
  /**
   * "blank" (`Unlabeled 1`) and "repeat" (`G1 (2)`) labels are made up by the
   * import, so they never identify a performer in another file.
   */
  labelOrigin: z.enum(['cast', 'blank', 'repeat']),
  section: z.string(),
  /** This performer's sets that the last rewrite changed. `was` is null for a new set. */
  changes: z.array(
    z.object({ setIndex: z.int(), was: pointSchema.nullable() }),
  ),
});
export type Performer = z.infer<typeof performerSchema>;

export const songSchema = z.object({
  id: z.string(),
  index: z.int(),
  title: z.string(),
  /** Shared by the songs that are parts of one export. */
  exportId: z.string(),
  audioPath: z.string().nullable(),
  audioStartMs: z.int(),
  surface: surfaceSchema,
  sets: z.array(drillSetSchema).min(1),
  /** In cast order. */
  performers: z.array(performerSchema),
});
export type Song = z.infer<typeof songSchema>;

/** A moment of a show. Count 0 is the step-off from the set before; `counts` is the set's own dot. */
export type Place = { songIndex: number; setIndex: number; count: number };
