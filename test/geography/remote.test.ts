// The mocks answer as Valhalla's and Photon's API documents say.
import { estimateDrive } from '@roundbrush/core/places/point';
import express from 'express';
import { beforeEach, describe, expect, test } from 'vitest';
import { startStandIn } from '../stand-ins/server';
import { newAccount } from '../support/account';
import { geographyWith, kept, serve } from './support';

let calls: express.Request[] = [];
beforeEach(() => void (calls = []));
const recording = () =>
  express().use(express.json(), (request, _response, next) => {
    calls.push(request);
    next();
  });

describe('VALHALLA_URL', async () => {
  const [AT_SEA, ON_AN_ISLAND, BEHIND_A_GATE] = [10.01, 10.02, 10.03];
  const url = await serve(
    recording()
      .post('/roads/locate', ({ body }, response) => {
        response.json(
          body.locations.map(({ lat }) => ({
            edges: lat === AT_SEA ? null : [{ way_id: 1 }],
          })),
        );
      })
      .post(
        '/roads/sources_to_targets',
        ({ body: { sources, targets } }, response) => {
          if (targets.some(({ lat }) => lat === ON_AN_ISLAND)) {
            return response
              .status(400)
              .json({ error_code: 170, status_code: 400 });
          }
          const cell = (from, to) =>
            to.lat === BEHIND_A_GATE
              ? { distance: null, time: null }
              : {
                  distance: 30.5,
                  time: Math.round(1000 * (from.lon + 2 * to.lon)),
                };
          response.json({
            sources_to_targets: sources.map((from) =>
              targets.map((to) => cell(from, to)),
            ),
          });
        },
      ),
  );
  const valhallaUrl = `${url.replace('//', '//salon:s%40fe@')}/roads/`;
  const { drives } = await geographyWith({ valhallaUrl });
  const home = { lat: 10, lng: 0 };

  test('one place against 200, both ways, takes few calls', async () => {
    const places = Array.from({ length: 200 }, (_, i) => ({
      lat: 10,
      lng: (i + 1) / 1000,
    }));
    const answers = await drives(
      places.flatMap((at) => [
        { from: home, to: at },
        { from: at, to: home },
      ]),
    );
    expect(answers.map(({ durationS }) => durationS)).toEqual(
      places.flatMap((_, i) => [2 * (i + 1), i + 1]),
    );
    expect(answers[0]).toMatchObject({ distanceM: 30_500, estimated: false });
    expect(calls).toHaveLength(17);
    expect(calls[1].body).toMatchObject({
      costing: 'auto',
      sources: [{ lat: 10, lon: 0, search_cutoff: 500 }],
    });
    expect(calls[1].get('Authorization')).toBe(`Basic ${btoa('salon:s@fe')}`);
  });

  test('only the places that no road reaches get estimates', async () => {
    const places = [AT_SEA, ON_AN_ISLAND, BEHIND_A_GATE, 10.04].map((lat) => ({
      lat,
      lng: 0.1,
    }));
    expect(await drives(places.map((to) => ({ from: home, to })))).toEqual([
      ...places.slice(0, 3).map((to) => estimateDrive(home, to)),
      { distanceM: 30_500, durationS: 200, estimated: false },
    ]);
  });
});

describe('PHOTON_URL', async () => {
  const feature = (lat, properties) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [-20, lat] },
    properties: { countrycode: 'GB', ...properties },
  });
  const house = { osm_key: 'building', housenumber: '12', street: 'Mill Road' };
  const features = [
    feature(52.1, { ...house, city: 'Ashwick' }),
    feature(52.2, { ...house, city: 'Dunmere', postcode: 'ZZ2 4QA' }),
    feature(52.3, { osm_key: 'highway', name: 'Weir Lane', city: 'Brindle' }),
    feature(52.4, { osm_key: 'amenity', name: 'The Mill', city: 'Brindle' }),
  ];
  const geography = await geographyWith({
    photonUrl: await serve(
      recording().get('/api', ({ query }, response) => {
        response.json({ features: /flat/i.test(query.q) ? [] : features });
      }),
    ),
  });

  test('finds a house, asking near the home base', async () => {
    const q = '12 Mill Rd, Dunmere, ring & wait';
    const { match } = await geography.geocode(q, { lat: 52, lng: -20 });
    expect(match).toEqual({
      label: '12 Mill Road, Dunmere ZZ2 4QA',
      lat: 52.2,
      lng: -20,
      precision: 'house',
    });
    expect(calls[0].query).toMatchObject({
      q,
      lat: '52',
      lon: '-20',
      layer: ['house', 'street'],
    });
    expect((await geography.map())?.credit).toContain('OpenStreetMap');
  });

  test('its results are held to the same rules as the index', async () => {
    const found = async (typed) => (await geography.geocode(typed)).match;
    expect(await geography.geocode('12 Mill Road')).toMatchObject({
      match: null,
      candidates: { length: 2 },
    });
    expect(await found('12 Marmalade Road, Dunmere')).toBeNull();
    expect(await found('Flat 2, 12 Mill Road, Ashwick')).toMatchObject({
      lat: 52.1,
    });
    expect(await found('27 Weir Lane')).toMatchObject({
      label: '27 Weir Lane, Brindle',
      precision: 'street',
    });
    expect(
      await geography.suggest('12 mil', { lat: 53, lng: -20 }),
    ).toMatchObject([{ lat: 52.2 }, { lat: 52.1 }]);
  });
});

test.each([
  ['fails', (_, response) => response.status(502).send('Bad gateway')],
  ['is some other service', (_, response) => response.json({ hello: 1 })],
  ['hangs up', (request) => request.socket.destroy()],
])(
  'an engine that %s gives 503, and records still sync',
  async (_, handler) => {
    const url = await serve(express().use(handler));
    const geography = await geographyWith({ valhallaUrl: url, photonUrl: url });
    const server = kept(await startStandIn({ geography }));
    const account = await newAccount(server.url);
    const { token } = await account.signIn();
    const body = {
      address: '1 Comb Street',
      points: [
        { lat: 1, lng: 1 },
        { lat: 1, lng: 2 },
      ],
    };
    for (const path of ['geocode', 'legs']) {
      const response = await fetch(`${server.url}/api/${path}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          Authorization: `Bearer ${token}`,
        },
        body: JSON.stringify(body),
      });
      expect(response.status).toBe(503);
      expect(await response.json()).toMatchObject({
        error: { code: 'map_unavailable' },
      });
    }
    await account.put('clients', { firstName: 'Ada', lastName: 'Whitlock' });
    expect(await account.rows('clients')).toHaveLength(1);
  },
);
