import {
  changePasswordBody,
  deleteAccountBody,
  resetBody,
  resetRequestBody,
  signInBody,
  signUpBody,
} from '@roundbrush/core/api/accounts';
import { type Request, Router } from 'express';
import { sessionOf } from '../middleware/bearer';
import { jsonBody } from '../middleware/json-body';
import type { Services } from '../services';

const caller = (request: Request, email: string) => ({
  email,
  address: request.ip ?? '',
});

/** The calls that need no token. */
export function signInRoutes({ accounts, resetCodes }: Services) {
  const router = Router();

  router.post('/auth/sign-up', ...jsonBody, async (request, response) => {
    const { email, password } = signUpBody.parse(request.body);
    response.json(await accounts.signUp(caller(request, email), password));
  });

  router.post('/auth/sign-in', ...jsonBody, async (request, response) => {
    const { email, password } = signInBody.parse(request.body);
    response.json(await accounts.signIn(caller(request, email), password));
  });

  router.post('/auth/reset-request', ...jsonBody, async (request, response) => {
    const { email } = resetRequestBody.parse(request.body);
    await resetCodes.request(caller(request, email));
    response.json({});
  });

  router.post('/auth/reset', ...jsonBody, async (request, response) => {
    const { email, code, password } = resetBody.parse(request.body);
    response.json(await accounts.reset(caller(request, email), code, password));
  });

  return router;
}

export function accountRoutes({ accounts, tokens }: Services) {
  const router = Router();

  router.post('/auth/sign-out', async (_request, response) => {
    await tokens.revoke(sessionOf(response));
    response.json({});
  });

  router.post('/account/password', async (request, response) => {
    const { password, newPassword } = changePasswordBody.parse(request.body);
    const owner = caller(request, sessionOf(response).user.email);
    response.json(await accounts.changePassword(owner, password, newPassword));
  });

  router.delete('/account', async (request, response) => {
    const { password } = deleteAccountBody.parse(request.body);
    const owner = caller(request, sessionOf(response).user.email);
    await accounts.remove(owner, password);
    response.json({});
  });

  return router;
}
