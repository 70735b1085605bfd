import { z } from 'zod';

/** Text that a person typed. PostgreSQL cannot store the NUL character. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !text.includes('\0'), 'Remove the hidden NUL character.');

/** A short name or title that must not be blank. */
export const requiredName = (whenBlank: string, maxLength = 80) =>
  typedText(maxLength).trim().min(1, whenBlank);
