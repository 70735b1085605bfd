import { z } from 'zod';

/** A number as people type it: with a decimal comma, any dash for minus, or its unit after it. */
export const typedNumber = z
  .string()
  .normalize('NFKC')
  .overwrite(text =>
    text
      .replace(/(?:bpm|seconds?|secs?|s)\s*$/i, '')
      .trim()
      .replace(/^[-\u2010-\u2015\u2212]\s*/, '-')
      .replace(',', '.'),
  )
  .regex(/^[-+]?(?:\d+\.?\d*|\.\d+)$/, 'Enter a number, like 12.5.')
  .transform(Number);
