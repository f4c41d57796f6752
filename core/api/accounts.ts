import { z } from 'zod';
import { email as anyEmail } from '../records/fields';

const email = anyEmail.toLowerCase();

// bcrypt ignores whatever follows the 72nd byte.
const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters')
  .refine(
    (value) => new TextEncoder().encode(value).length <= 72,
    'This password is too long: use at most 72 bytes (an accented letter takes 2)',
  );

const knownPassword = z.string().min(1, 'Enter your password').max(1000);

export const signUpBody = z.object({ email, password: newPassword });
export const signInBody = z.object({ email, password: knownPassword });
export const resetRequestBody = z.object({ email });

export const resetBody = z.object({
  email,
  code: z.string().trim().min(1, 'Enter the code from the e-mail').max(64),
  password: newPassword,
});

export const changePasswordBody = z.object({
  password: knownPassword,
  newPassword,
});

export const deleteAccountBody = z.object({ password: knownPassword });

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

/** The answer to sign-up, sign-in, a reset and a change of password. */
export interface SignedIn {
  token: string;
  user: User;
}
