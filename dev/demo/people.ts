// Made-up words from which sample clients and their records are put together.

export const firstNames =
  'Ada Hélène Tom Ines Noor Maeve Priya Joan Oskar Bea Clara Dot Edith Farah Gwen Hugo Iris June Kit Lena Mabel Nina Olive Pearl Rosa Sam Tess Una Vera Wyn Yara Zoé'.split(
    ' ',
  );

const stems =
  'Ash Black Brad Cald Dray East Fair Green Hart Ing Kings Lang Mars North Oak Pem Rad Stan Thorn Under Wake Whit Yard'.split(
    ' ',
  );
const endings =
  'lock ley ford well ton wood by field worth more croft den'.split(' ');

export const lastNames = stems.flatMap((stem) =>
  endings.map((ending) => stem + ending),
);

export const hairTags = ['Fine', 'Thick', 'Wavy', 'Curly', 'Grey', 'Coloured'];
export const allergens = ['latex', 'PPD', 'fragrance'];

export const accessNotes = [
  'Side gate, then the green door. Park on the drive.',
  'Second floor, no lift. Ring twice.',
  'Key safe by the porch. The dog is friendly.',
  null,
];

export const preferences = [
  'Cooler water. Likes to keep the length.',
  'No hairspray. Parting on the left.',
  'Washes at the kitchen sink; bring the neck rest.',
  null,
];

export const services = [
  { name: 'Cut', durationMin: 30, priceCents: 3000 },
  { name: 'Colour', durationMin: 90, priceCents: 5500 },
  { name: 'Blow-dry', durationMin: 30, priceCents: 2200 },
  { name: 'Shampoo and set', durationMin: 45, priceCents: 2600 },
  { name: 'Fringe trim', durationMin: 15, priceCents: 1000 },
];

/** What a client usually has, by service name. */
export const routines = [
  ['Cut'],
  ['Cut'],
  ['Cut', 'Blow-dry'],
  ['Cut', 'Colour'],
  ['Shampoo and set'],
  ['Blow-dry'],
];

export const shades = ['5.0', '6.1', '6.35', '7.3', '8.1'];

export const colourRemarks = [
  'Roots first, pulled through for the last ten minutes.',
  'A little warm in daylight. Go cooler next time.',
  'Grey at the temples is stubborn: start there.',
];

export const cutRemarks = [
  'Two centimetres off, soft layers round the face.',
  'Kept the fringe longer this time.',
  'Large brush for lift at the crown.',
];
