// Every name is invented, so that no real address is ever found here.
import type { Spot } from './sketch';

export interface Village {
  name: string;
  center: Spot;
  /** The way its main street runs, in degrees from east. */
  heading: number;
  /** The main street, then the streets that leave it. */
  streets: [string, ...string[]];
}

export const villages = [
  {
    name: 'Tresswick',
    center: [0, 0],
    heading: 10,
    streets: [
      'Curlwright Street',
      'Pincurl Lane',
      'Bobbinet Road',
      'Lathermill Way',
      'Quiffley Close',
      'Tintwell Gardens',
      'Ringletty Row',
      'Fringemoor Avenue',
      'Snipcote Terrace',
    ],
  },
  {
    name: 'Plaitminster',
    center: [4600, 2900],
    heading: 50,
    streets: [
      'Braidwhistle Street',
      'Pincurl Lane',
      'Hennabrook Road',
      'Wispenny Close',
      'Chignonry Walk',
      'Tuftlark Drive',
      'Marcelwave Crescent',
    ],
  },
  {
    name: 'Combersham',
    center: [-4300, -2400],
    heading: 30,
    streets: [
      'Tanglecomb Street',
      'Bobbinet Road',
      'Rinsewater Lane',
      'Cowlicker Close',
      'Pomadery Way',
      'Bristlefold Rise',
      'Topknotty Grove',
    ],
  },
  {
    name: 'Frizzlecombe',
    center: [-3100, 5200],
    heading: -20,
    streets: [
      'Crimpwell Street',
      'Sudsmere Lane',
      'Kirbigrip Close',
      'Flaxenlock Road',
      'Bouffant Mews',
    ],
  },
  {
    name: 'Snipton Quay',
    center: [9800, -1900],
    heading: -35,
    streets: [
      'Stropmaker Street',
      'Saltspritz Lane',
      'Clipperwhirr Road',
      'Napewind Terrace',
      'Diffuser Wharf',
    ],
  },
  {
    name: 'Little Permley',
    center: [2700, -6100],
    heading: 0,
    streets: [
      'Rollerset Street',
      'Pincurl Lane',
      'Glossamer Close',
      'Foilwrap Road',
      'Tendrilly Way',
    ],
  },
  {
    name: 'Auburnthwaite',
    center: [-9900, 1300],
    heading: 70,
    streets: ['Copperlock Street', 'Balayage Lane', 'Wavelocket Rise'],
  },
] as const satisfies Village[];

type Name = (typeof villages)[number]['name'];
/** A village, and the end of its main street that a road leaves from. */
type Exit = [Name, 'start' | 'end'];

export const countryRoads: [from: Exit, to: Exit, highway: string][] = [
  [['Combersham', 'end'], ['Tresswick', 'start'], 'primary'],
  [['Tresswick', 'end'], ['Plaitminster', 'start'], 'primary'],
  [['Plaitminster', 'end'], ['Snipton Quay', 'start'], 'secondary'],
  [['Frizzlecombe', 'end'], ['Tresswick', 'start'], 'secondary'],
  [['Tresswick', 'end'], ['Little Permley', 'start'], 'secondary'],
  [['Little Permley', 'end'], ['Snipton Quay', 'start'], 'tertiary'],
  [['Auburnthwaite', 'start'], ['Combersham', 'start'], 'secondary'],
  [['Auburnthwaite', 'end'], ['Frizzlecombe', 'start'], 'tertiary'],
];
