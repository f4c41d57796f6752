import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, since a path or a query may hold anything. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - started),
          user: response.locals.session?.user.id,
        },
        'request',
      ),
    );
    next();
  };
