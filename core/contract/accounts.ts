import { z } from 'zod';

import { typedText } from './text';

/** Codes leave out 0, 1, I, L and O, which are misread on a whiteboard. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SIGN_IN_CODE_LENGTH = 10;

/** A code as typed: case, spaces and dashes don't matter. */
export const typedCode = (length: number) =>
  typedText(40)
    .normalize('NFKC')
    .overwrite(code => code.replace(/[\s\u200b\u2010-\u2015\u2212-]/g, ''))
    .toUpperCase()
    .length(length, `The code has ${length} letters and digits.`);

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'That email address is too long.', abort: true })
  .check(z.email('Enter an email address, like name@school.edu.'));

const givenPassword = z
  .string()
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const signUpSchema = z.object({
  email,
  password: newPassword,
  name: typedText(80).trim().optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const loginSchema = z.object({ email, password: givenPassword });
export type Login = z.infer<typeof loginSchema>;

/** Signing in with a one-time code sets a new password. */
export const codeLoginSchema = z.object({
  email,
  code: typedCode(SIGN_IN_CODE_LENGTH),
  password: newPassword,
});
export type CodeLogin = z.infer<typeof codeLoginSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(200) });

export const passwordChangeSchema = z.object({
  currentPassword: givenPassword,
  newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountDeletionSchema = z.object({ password: givenPassword });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  name: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;
