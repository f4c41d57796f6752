import {
  drivesBody,
  type DrivesReply,
  geocodeBatchBody,
  type GeocodeBatchReply,
  geocodeBody,
  type GeocodeReply,
  legsBody,
  type LegsReply,
  type MapReply,
  type SuggestReply,
} from '@roundbrush/core/api/geography';
import { Router } from 'express';
import { setImmediate } from 'node:timers/promises';
import type { Geography } from '../services/geography';

export function geographyRoutes(geography: Geography) {
  const router = Router();
  // Read before the answers, so that those of a map replaced meanwhile are
  // never taken for the new map's.
  const currentMapId = async () => (await geography.map())?.id ?? null;

  router.get('/map', async (_request, response) => {
    response.json({ map: await geography.map() } satisfies MapReply);
  });

  router.post('/geocode', async (request, response) => {
    const { address, near } = geocodeBody.parse(request.body);
    response.json(await geography.geocode(address, near));
  });

  router.post('/geocode/batch', async (request, response) => {
    const { addresses, near } = geocodeBatchBody.parse(request.body);
    const mapId = await currentMapId();
    const results: GeocodeReply[] = [];
    for (const address of addresses) {
      results.push(await geography.geocode(address, near));
      // The index is read synchronously: let other requests in between.
      await setImmediate();
    }
    response.json({ mapId, results } satisfies GeocodeBatchReply);
  });

  router.post('/suggest', async (request, response) => {
    const { address, near } = geocodeBody.parse(request.body);
    const places = await geography.suggest(address, near);
    response.json({ places } satisfies SuggestReply);
  });

  router.post('/legs', async (request, response) => {
    const { points } = legsBody.parse(request.body);
    const pairs = points.slice(1).map((to, i) => ({ from: points[i]!, to }));
    response.json({ legs: await geography.drives(pairs) } satisfies LegsReply);
  });

  router.post('/drives', async (request, response) => {
    const { pairs } = drivesBody.parse(request.body);
    const mapId = await currentMapId();
    const drives = await geography.drives(pairs);
    response.json({ mapId, drives } satisfies DrivesReply);
  });

  return router;
}
