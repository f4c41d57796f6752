// Made-up towns whose addresses are written as in different countries.
import { sketch } from '../../dev/map/sketch';
import { drawStreet } from './support';

const towns = [
  [
    'GB',
    'Brindle',
    'ZZ1 8NG',
    {
      'Weir Lane': ['25', '27', '27A', '29', '31-35', '40;42'],
      'Mill Road': ['10', '12', '14'],
      'Hill Road': ['10', '12', '14', '16'],
      "St John's Close": ['1', '2', '3'],
      'Top Road': ['1', '2', '3'],
    },
  ],
  ['GB', 'Dunmere', 'ZZ2 4QA', { 'Mill Road': ['12', '50', '52'] }],
  [
    'DE',
    'Oberwinkel an der Aach',
    '09876',
    {
      Mühlbachstraße: ['5', '17', '19 b'],
      'Kölner Straße': ['2', '4', '6'],
      'Im Hasenfeld': ['7', '9', '11'],
      'Alte Poststraße': ['1', '3', '5'],
    },
  ],
  [
    'FR',
    'Saint-Éloi-sur-Brume',
    '99120',
    {
      "Rue de l'Église": ['12', '12 bis', '14'],
      'Boulevard du 8 Mai 1945': ['3', '8', '9'],
    },
  ],
  [
    'US',
    'Larkfield',
    '00427',
    {
      '114th Street': ['34', '115', '200'],
      '115th Street': ['34', '114', '201'],
      'West 5th Avenue': ['100', '102', '104'],
      'East 5th Avenue': ['100', '101', '103'],
      'Clover Place': ['82-02', '82-04', '82-06', '90-30', '90-32', '90-94'],
    },
  ],
  ['AU', 'Wombarra Creek', '0999', { 'Banksia Parade': ['3', '17', '19'] }],
  ['IT', 'Borgolento', '99100', { 'Via Giuseppe Tardini': ['8', '10', '12'] }],
  ['PL', 'Żółwiowo', '99-123', { Łąkowa: ['4', '6', '8'] }],
  ['RU', 'Тихоречье', '999001', { 'улица Садовая': ['4', '4 с1', '13/3'] }],
] as const;

export function drawManyCountries() {
  const map = sketch({ lat: 45, lng: -30 });
  for (const [i, [country, city, postcode, streets]] of towns.entries()) {
    for (const [row, [name, numbers]] of Object.entries(streets).entries()) {
      drawStreet(map, [i * 20_000, row * 200], name, [...numbers], {
        'addr:country': country,
        'addr:city': city,
        'addr:postcode': postcode,
      });
    }
  }

  // A mapper's slip, which must not catch everyone who makes the same one.
  map.node([700, 15], { 'addr:housenumber': '61', 'addr:street': 'Wier Lane' });

  // A village where nothing is tagged with its town.
  const north = 30_000;
  map.node([0, north], { place: 'village', name: 'Farthing' });
  drawStreet(map, [0, north], 'Drovers Way', []);
  map.node([0, north + 900], {
    'addr:housenumber': '58',
    'addr:place': 'Upcott',
  });
  const streetless = drawStreet(map, [0, north + 300], 'Kiln Row', ['4'], {
    'addr:street': '',
  });
  const outline = map.way(
    [
      [0, 0],
      [30, 0],
      [30, 30],
      [0, 30],
      [0, 0],
    ].map(([e, n]) => [e, north + 600 + n]),
  );
  map.elements.push(
    {
      type: 'relation',
      id: 1,
      tags: { type: 'associatedStreet', name: 'Kiln Row' },
      members: streetless.map((ref) => ({ type: 'node', ref, role: 'house' })),
    },
    {
      type: 'relation',
      id: 2,
      tags: {
        type: 'multipolygon',
        'addr:housenumber': '1',
        'addr:street': 'Abbey Yard',
      },
      members: [{ type: 'way', ref: outline, role: 'outer' }],
    },
  );
  return map;
}
