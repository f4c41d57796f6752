import express, { Router } from 'express';
import { extname, join } from 'node:path';

/** Serves the app's single-page web build. */
export function webAppRoutes(root: string) {
  const router = Router();

  // These files have their hash in their name. Their paths mirror the packages
  // that they came from, dot folders included.
  for (const folder of ['_expo', 'assets']) {
    router.use(
      `/${folder}`,
      express.static(join(root, folder), {
        dotfiles: 'allow',
        fallthrough: false,
        immutable: true,
        maxAge: '1y',
      }),
    );
  }

  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-cache');
    next();
  }, express.static(root));

  router.get('/{*screen}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root });
  });

  return router;
}
