import { straightLineM } from '@roundbrush/core/places/point';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cachedMap } from '../../dev/map/cached-map';
import { extractBlocks } from '../../dev/map/write-extract';
import { drawManyCountries } from './many-countries';
import { geographyWith } from './support';

const map = drawManyCountries();
const { geocode, suggest } = await geographyWith({
  fallbackMapDir: await cachedMap(Buffer.concat(extractBlocks(map.elements))),
});
const labels = (places) => places.map(({ label }) => label);
const nearDunmere = map.pointAt([20_000, 0]);

describe.each(
  Object.entries({
    '27 Weir Lane, Brindle ZZ1 8NG': [
      '27 WEIR LN',
      'Brindle, Weir Lane 27',
      '27 Wier Lane, Brindle',
      '27 Weir Lnae Brindel',
      '27 weir lane zz18ng',
      'No. 27, Weir Lane',
      'Flat 25, 27 Weir Lane',
      'flat 25 27 weir lane',
      '27 Weir Lane #29',
      '2nd floor, 27 Weir Lane',
      'Rose Cottage, 27 Weir Lane, Brindle, Lancashire, ZZ1 8NG',
      '27 Weir Lane, United Kingdom',
      '27 Weir Lane (side gate, mind the dog)',
      '27 Weir Lane\nBrindle\nZZ1 8NG',
    ],
    '27A Weir Lane, Brindle ZZ1 8NG': ['27a weir lane', '27 A Weir Lane'],
    '31-35 Weir Lane, Brindle ZZ1 8NG': ['33 Weir Lane'],
    '42 Weir Lane, Brindle ZZ1 8NG': ['42 Weir Lane'],
    '12 Mill Road, Dunmere ZZ2 4QA': [
      '12 Mill Rd, ZZ2',
      '12 mill road dunmere',
    ],
    "2 St John's Close, Brindle ZZ1 8NG": ['2 saint johns cl'],
    '3 Top Road, Brindle ZZ1 8NG': ['Top Road 3'],
    'Mühlbachstraße 17, 09876 Oberwinkel an der Aach': [
      'muehlbachstr.17',
      'Muhlbach Strasse 17, Oberwinkel',
      'Mühlbachstrae 17',
      'Mühlbachstraße 17/5, D-09876 Oberwinkel, Deutschland',
      'mühlbcahstr 17 5. stock oberwinkel',
      'Mühlbachstraße 17 Top 5',
    ],
    'Mühlbachstraße 19 b, 09876 Oberwinkel an der Aach': ['Mühlbachstr. 19b/3'],
    'Kölner Straße 4, 09876 Oberwinkel an der Aach': ['Koelnerstr 4 09876'],
    'Im Hasenfeld 9, 09876 Oberwinkel an der Aach': ['Hasenfeld 9'],
    "12 bis Rue de l'Église, 99120 Saint-Éloi-sur-Brume": [
      '12bis r de l eglise st eloi',
      '12 bis, rue de l’Église, Bât. B, 99120, France',
    ],
    '3 Boulevard du 8 Mai 1945, 99120 Saint-Éloi-sur-Brume': [
      '3 bd du 8 mai 1945',
    ],
    '115 114th Street, Larkfield 00427': [
      '115 114 St',
      '115 114th St Apt 34, Larkfield, NY 00427-1234, USA',
    ],
    '100 West 5th Avenue, Larkfield 00427': ['100 W Fifth Ave'],
    '82-02 Clover Place, Larkfield 00427': [
      '82-2 Clover Pl',
      '82 02 clover pl',
    ],
    '17 Banksia Parade, Wombarra Creek 0999': ['3/17 Banksia Pde'],
    'Via Giuseppe Tardini 8, 99100 Borgolento': ['Via G. Tardini, 8'],
    'Łąkowa 6, 99-123 Żółwiowo': ['ul. Lakowa 6/4, 99-123 Zolwiowo'],
    'улица Садовая 4 с1, Тихоречье 999001': ['Садовая ул., д. 4 с1, кв. 13'],
    'Kiln Row 4, Farthing': ['4 Kiln Row'],
    'Abbey Yard 1, Farthing': ['1 Abbey Yard'],
    'Upcott 58, Farthing': ['Upcott 58'],
  }),
)('%s', (label, spellings) => {
  test.each([label, ...spellings])('is found as %j', async (typed) => {
    const { match } = await geocode(typed);
    expect(match).toMatchObject({ label, precision: 'house' });
    expect(labels(await suggest(typed))[0]).toBe(label);
  });
});

test.each([
  '',
  ' , ',
  '27',
  'Brindle',
  '27 Weir Road, Brindle',
  '27 Old Weir Lane, Brindle',
  '27 Weir Lane Close',
  '99 Weir Lane, Hamburg',
  '27 Wier Lane, Hamburg',
  '27 ZZ1 8NG',
  '9 Marmalade Lane, Upcott, Farthing',
  '27 Marmalade Lane, Brindle',
  '34 116th Street',
  `"; DROP TABLE houses; -- * % \\`,
])('nothing is found for %j', async (typed) => {
  expect(await geocode(typed)).toEqual({ match: null, candidates: [] });
});

test.each([
  ['12 Mill Road', [/Dunmere/, /Brindle/]],
  ['12 Mill Road, Brindle ZZ2 4QA', [/Dunmere/, /Brindle/]],
  ['12 Pill Road, Brindle', [/12 Mill Road/, /12 Hill Road/]],
  ['100 5th Avenue', [/West/, /East/]],
  ['Poststraße 3', [/Alte Poststraße 3/]],
  ['27 Weir Lane, AB9 9XY', [/27 Weir Lane/]],
  ['27 Weir Lane, Chorley', [/27 Weir Lane, Brindle/]],
  ['100 W 5th Ave NY 00427', [/100 West 5th Avenue/]],
  ['50 zz24qa', [/50 Mill Road, Dunmere/]],
  ['ZZ2 4QA, 50', [/50 Mill Road, Dunmere/]],
])('%j is offered as a choice, nearest first', async (typed, offered) => {
  const { match, candidates } = await geocode(typed, nearDunmere);
  expect(match).toBeNull();
  expect(labels(candidates)).toEqual(
    offered.map((l) => expect.stringMatching(l)),
  );
});

test.each([
  ['99 Weir Lane', '99 Weir Lane, Brindle ZZ1 8NG'],
  ['Weir Lane, Brindle', 'Weir Lane, Brindle ZZ1 8NG'],
  ['16 Mill Road, Brindle', '16 Mill Road, Brindle ZZ1 8NG'],
  ['90-31 Clover Place', '90-31 Clover Place, Larkfield 00427'],
  [
    'Im Hasenfeld, 09876 Oberwinkel',
    'Im Hasenfeld, 09876 Oberwinkel an der Aach',
  ],
  ['7b Drovers Way, Farthing', 'Drovers Way 7b, Farthing'],
])('%j is placed on its street, and keeps its number', async (typed, label) => {
  const { match } = await geocode(typed);
  expect(match).toMatchObject({ label, precision: 'street' });
  expect((await geocode(label)).match).toEqual(match);
});

test('an unknown number is placed at the nearest known one', async () => {
  const unknown = await geocode('54 Mill Road, Dunmere');
  const known = await geocode('52 Mill Road, Dunmere');
  expect(straightLineM(unknown.match!, known.match!)).toBe(0);
});

test.each([
  ['27 weir l', [/^27 Weir Lane/]],
  ['27 wei', [/^27 Weir Lane/]],
  ['12 mil', [/Dunmere/, /Brindle/]],
  ['12 mill road b', [/Brindle/, /Dunmere/]],
  ['12 mill road bri', [/Brindle/]],
  ['mühlb 17', [/^Mühlbachstraße 17/]],
  ['rue de l eg', [/^Rue de l'Église/]],
  ['zz2 4qa', [/^Mill Road, Dunmere/]],
  ['2', []],
])('%j is completed, nearest first', async (typed, offered) => {
  expect(labels(await suggest(typed, nearDunmere))).toEqual(
    offered.map((label) => expect.stringMatching(label)),
  );
});

test.each([
  '27 Weir Lane, Brindle ZZ1 8NG',
  '100 West 5th Avenue, Larkfield 00427',
  "12 bis Rue de l'Église, 99120 Saint-Éloi-sur-Brume",
  'Kölner Straße 4, 09876 Oberwinkel an der Aach',
])('once %j is suggested, typing on never loses it', async (label) => {
  let seen = false;
  for (let length = 1; length <= label.length; length++) {
    const typed = label.slice(0, length);
    const offered = labels(await suggest(typed)).includes(label);
    expect(offered || !seen, typed).toBe(true);
    seen ||= offered;
  }
  expect(seen).toBe(true);
});

test('no single slip in a street name matters', () => {
  const name = 'Banksia Parade';
  const slip = fc.record({
    at: fc.nat(name.length - 2),
    letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
    kind: fc.nat(3),
  });
  return fc.assert(
    fc.asyncProperty(slip, async ({ at, letter, kind }) => {
      const [a, b] = name.slice(at);
      const slipped = [b, letter + b, a + letter + b, b + a][kind];
      const typed = name.slice(0, at) + slipped + name.slice(at + 2);
      const { match } = await geocode(`19 ${typed}, Wombarra Creek`);
      expect(match?.label, typed).toMatch(/^19 Banksia Parade/);
    }),
  );
});

test('any text at all gets an answer', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (noise) => {
      const typed = `27 Weir Lane, Brindle, ${noise}`;
      expect(labels((await geocode(typed)).candidates)).toEqual([
        '27 Weir Lane, Brindle ZZ1 8NG',
      ]);
      expect((await suggest(noise)).length).toBeLessThanOrEqual(6);
    }),
  ));
