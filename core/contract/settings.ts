import { z } from 'zod';

import { WORDINGS } from '../drill/coordinates';

import { requiredName } from './text';

export const NEAREST_RANGE = { min: 1, max: 30 } as const;
export const SCALE_RANGE = { min: 0.75, max: 2 } as const;
export const AUDIO_OFFSET_RANGE_MS = { min: -2000, max: 2000 } as const;

const scale = z.number().min(SCALE_RANGE.min).max(SCALE_RANGE.max);

export const viewWriteSchema = z.object({
  name: requiredName('Name this view.', 40),
  layout: z.enum(['standard', 'oneLeft', 'oneRight']),
  neighbors: z.enum(['all', 'section', 'nearest', 'none']),
  nearestN: z.int().min(NEAREST_RANGE.min).max(NEAREST_RANGE.max),
  labelStyle: z.enum(['label', 'symbol', 'both']),
  symbolScale: scale,
  fontScale: scale,
  /** Saving an active view makes the others inactive. */
  active: z.boolean(),
});
export type ViewWrite = z.infer<typeof viewWriteSchema>;

export const customViewSchema = viewWriteSchema.extend({ id: z.uuid() });
export type CustomView = z.infer<typeof customViewSchema>;

/** The view that every new account starts with. */
export const DEFAULT_VIEW: ViewWrite = {
  name: 'Standard',
  layout: 'standard',
  neighbors: 'all',
  nearestN: 6,
  labelStyle: 'label',
  symbolScale: 1,
  fontScale: 1,
  active: true,
};

const perspectiveSchema = z.enum(['performer', 'director']);
export type Perspective = z.infer<typeof perspectiveSchema>;

export const preferencesSchema = z.object({
  /** Null until the user chooses: staff then start on the director side, others on the performer side. */
  perspective: perspectiveSchema.nullable(),
  wording: z.enum(WORDINGS),
  gridLines: z.boolean(),
  /** Positive makes the drill later, for speakers that lag. */
  audioOffsetMs: z
    .int()
    .min(AUDIO_OFFSET_RANGE_MS.min)
    .max(AUDIO_OFFSET_RANGE_MS.max),
  keepAwake: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  perspective: null,
  wording: 'insideOutside',
  gridLines: true,
  audioOffsetMs: 0,
  keepAwake: true,
};
