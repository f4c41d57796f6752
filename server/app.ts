import compression from 'compression';
import cors from 'cors';
import express, { Router } from 'express';
import { constants } from 'node:zlib';
import type { Logger } from 'pino';
import { requireToken } from './middleware/bearer';
import { answerErrors, notFound } from './middleware/errors';
import { jsonBody } from './middleware/json-body';
import { logRequests } from './middleware/request-log';
import { neverCached, securityHeaders } from './middleware/security-headers';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { geographyRoutes } from './routes/geography';
import { syncRoutes } from './routes/sync';
import { tableRoutes } from './routes/tables';
import { webAppRoutes } from './routes/web-app';
import type { Services } from './services';
import type { Settings } from './settings';

function apiRoutes(services: Services) {
  const api = Router();
  api.get('/health', async (_request, response) => {
    await services.checkHealth();
    response.json({ status: 'ok' });
  });
  return api.use(
    signInRoutes(services),
    requireToken(services.tokens),
    jsonBody,
    syncRoutes(services.sync),
    tableRoutes(services.sync),
    accountRoutes(services),
    geographyRoutes(services.geography),
    notFound,
  );
}

export function createApp(settings: Settings, services: Services, log: Logger) {
  const origins = settings.CORS_ORIGINS;
  return express()
    .set('trust proxy', settings.TRUST_PROXY)
    .set('etag', false)
    .use(
      securityHeaders,
      // The lightest levels shrink a pull about sixfold at little cost.
      compression({
        level: 1,
        chunkSize: 256 * 1024,
        brotli: {
          chunkSize: 256 * 1024,
          params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
        },
        threshold: '4kb',
      }),
    )
    .use(
      '/api',
      logRequests(log),
      cors({
        origin: origins.includes('*') ? '*' : origins,
        exposedHeaders: 'Retry-After',
        maxAge: 7200,
      }),
      neverCached,
      apiRoutes(services),
    )
    .use(webAppRoutes(settings.WEB_DIR), notFound)
    .use(answerErrors(log));
}
