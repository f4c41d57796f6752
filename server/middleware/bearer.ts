import type { RequestHandler, Response } from 'express';
import type { Session, Tokens } from '../services/accounts/tokens';

export const requireToken =
  (tokens: Tokens): RequestHandler =>
  async (request, response, next) => {
    const header = request.get('Authorization') ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
    response.locals.session = await tokens.authenticate(token);
    next();
  };

/** For routes behind `requireToken`. */
export const sessionOf = (response: Response): Session =>
  response.locals.session;
