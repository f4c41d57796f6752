import { deleteBody, putBody } from '@roundbrush/core/api/sync';
import { tableNames } from '@roundbrush/core/records/tables';
import { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import { sessionOf } from '../middleware/bearer';
import { Problem } from '../problem';
import type { Sync } from '../services/sync';
import { parseCursor } from '../services/sync/cursor';
import { rowsJson, sendJoined } from './stored-json';

const listQuery = z.object({ cursor: z.string().optional() });
const bodies = { put: putBody, delete: deleteBody };

function tableNamed(name: string) {
  const table = tableNames.find((known) => known === name);
  if (table) return table;
  throw new Problem(
    'not_found',
    `There is no such table. Use one of: ${tableNames.join(', ')}.`,
  );
}

/** One table or one row at a time, on the same rules as `POST /sync`. */
export function tableRoutes(sync: Sync) {
  const router = Router();

  router.get('/tables/:table', async (request, response) => {
    const { user } = sessionOf(response);
    const table = tableNamed(request.params.table);
    const cursor = parseCursor(listQuery.parse(request.query).cursor);
    if (await sync.detectRestore(user.id, cursor)) {
      throw new Problem(
        'restored',
        'The server was restored from a backup. List again with no cursor.',
      );
    }
    const { rows, ...page } = await sync.pull(user.id, cursor, table);
    sendJoined(response, { rows: rowsJson(rows) }, page);
  });

  const writeOne =
    (kind: 'put' | 'delete'): RequestHandler<{ table: string; id: string }> =>
    async ({ params, body }, response) => {
      const target = { table: tableNamed(params.table), id: params.id };
      const write = { ...bodies[kind].parse(body), kind, ...target };
      const results = await sync.push(sessionOf(response).user.id, [write]);
      const result = results[0]!;
      if (result.outcome === 'refused') throw result.error;
      const { outcome, row } = result;
      if (outcome !== 'conflict') {
        response.json({ row });
        return;
      }
      const error = new Problem(
        'conflict',
        'deleted' in row
          ? 'This was deleted on another device.'
          : 'A newer change from another device was kept.',
      );
      response.status(error.status).json({ error, row });
    };

  router.put('/tables/:table/:id', writeOne('put'));
  router.delete('/tables/:table/:id', writeOne('delete'));

  return router;
}
