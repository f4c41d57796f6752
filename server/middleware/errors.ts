import { limits } from '@roundbrush/core/limits';
import { fieldErrors } from '@roundbrush/core/records/validate';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { invalid, PassingProblem, Problem } from '../problem';
import { EngineDown } from '../services/geography/geography';

const nothingHere = () =>
  new Problem('not_found', 'There is nothing at this address.');

export const notFound: RequestHandler = () => {
  throw nothingHere();
};

/** Null for what is the server's own fault. */
function toProblem(error: unknown): Problem | null {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) return invalid(fieldErrors(error));
  if (error instanceof EngineDown) {
    const message = 'The map is not answering. Try again shortly.';
    return new PassingProblem('map_unavailable', message, 2000);
  }
  // Express and its parsers mark what is the caller's fault with a status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status >= 500) return null;
  if (status === 404) return nothingHere();
  if (status === 413) {
    const megabytes = limits.requestBytes / 1e6;
    return new Problem(
      'too_large',
      `A request may hold ${megabytes} MB at most.`,
    );
  }
  return new Problem(
    'invalid',
    type === 'entity.parse.failed'
      ? 'The body is not a JSON object.'
      : 'This request cannot be read.',
  );
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err, _request, response, _next) => {
    const known = toProblem(err);
    if (!known) log.error({ err }, 'request failed');
    if (response.headersSent) return void response.destroy();
    const problem =
      known ??
      new Problem('internal', 'The server had a problem. Try again shortly.');
    if (problem instanceof PassingProblem) {
      response.set('Retry-After', String(Math.ceil(problem.waitMs / 1000)));
    }
    if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(problem.status).json({ error: problem });
  };
