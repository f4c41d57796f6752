import { syncBody } from '@roundbrush/core/api/sync';
import { limits } from '@roundbrush/core/limits';
import { Router } from 'express';
import { z } from 'zod';
import { sessionOf } from '../middleware/bearer';
import type { Sync } from '../services/sync';
import { parseCursor } from '../services/sync/cursor';
import { changesJson, sendJoined } from './stored-json';

// Each write is checked by itself later, so that a bad one stops no other.
const envelope = syncBody.extend({
  writes: z
    .array(z.looseObject({ writeId: z.string().max(200) }))
    .max(
      limits.writesPerSync,
      `Send at most ${limits.writesPerSync} writes in one call`,
    ),
});

export function syncRoutes(sync: Sync) {
  const router = Router();

  router.post('/sync', async (request, response) => {
    const { user } = sessionOf(response);
    const { writes, sentAt, ...body } = envelope.parse(request.body);
    const cursor = parseCursor(body.cursor);
    if (await sync.detectRestore(user.id, cursor)) {
      response.json({ restored: true });
      return;
    }
    const results = await sync.push(user.id, writes, Date.parse(sentAt));
    const { rows, ...page } = await sync.pull(user.id, cursor);
    sendJoined(
      response,
      { changes: changesJson(rows) },
      { restored: false, results, ...page },
    );
  });

  router.get('/sync/essentials', async (_request, response) => {
    const rows = await sync.essentials(sessionOf(response).user.id);
    sendJoined(response, { changes: changesJson(rows) });
  });

  return router;
}
