import type { ApiProblem } from '@roundbrush/core/api/errors';
import type { FieldErrors } from '@roundbrush/core/records/validate';
import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import { z } from 'zod';

const statuses = {
  invalid: 400,
  wrong_code: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  restored: 410,
  too_large: 413,
  missing_parent: 422,
  second_profile: 422,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  map_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof statuses;

/** A refusal or failure that the caller is told about, in words fit to show. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.status = statuses[code];
  }

  toJSON(): ApiProblem {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A problem that passes by itself, after `waitMs`. */
export class PassingProblem extends Problem {
  constructor(
    code: ProblemCode,
    message: string,
    readonly waitMs: number,
  ) {
    super(code, message);
  }
}

export function rateLimited(waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  const message = `Too many attempts. Try again in ${wait}.`;
  return new PassingProblem('rate_limited', message, waitMs);
}

// zod's own words for this are "Invalid input: expected string, received undefined".
z.config({
  customError: ({ input }) =>
    input === undefined ? 'This is missing' : undefined,
});

const FIELDS_NAMED = 20;

export function invalid(errors: FieldErrors) {
  const named = Object.entries(errors).slice(0, FIELDS_NAMED);
  const [field, message] = named[0]!;
  return new Problem(
    'invalid',
    field ? `${message} (${field})` : message,
    Object.fromEntries(named),
  );
}

export const signedOut = () =>
  new Problem('unauthorized', 'Sign in again to go on.');
