/** Offered to a new business. Prices are the hairdresser's own to give. */
export const commonServices = [
  { name: 'Cut', durationMin: 30 },
  { name: 'Cut and blow-dry', durationMin: 60 },
  { name: 'Blow-dry', durationMin: 30 },
  { name: 'Colour', durationMin: 90 },
  { name: 'Root touch-up', durationMin: 60 },
  { name: 'Highlights', durationMin: 120 },
  { name: 'Shampoo and set', durationMin: 45 },
  { name: 'Perm', durationMin: 120 },
  { name: 'Child’s trim', durationMin: 20 },
  { name: 'Updo', durationMin: 60 },
];
