import { z } from 'zod';

/** A number as people type it: with a decimal comma, any dash for minus, or its unit after it. */
export const typedNumber = z
  .string()
  .normalize('NFKC')
  .overwrite(text =>
    text
      .replace(/\s|(?:bpm|seconds?|secs?|s)\s*$/gi, '')
      .replace(/^[\u2010-\u2015\u2212]/, '-')
      .replace(',', '.'),
  )
  .regex(/^[-+]?(?:\d+\.?\d*|\.\d+)$/, 'Enter a number, like 12.5.')
  .transform(Number);
