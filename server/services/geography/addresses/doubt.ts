/**
 * How much each departure from the map counts against a reading of an address.
 * The reading with the least doubt wins.
 */
export const doubt = {
  /** The map has next to no house numbers on this street. */
  unnumberedStreet: 1,
  /** "Lauf" for "Lauf an der Pegnitz". */
  townCutShort: 2,
  /** While typing: a word cut short with more after it, or a stray last letter. */
  cutShort: 2,
  /** The map has no postcode to compare the typed one with. */
  uncheckedPostcode: 2,
  /** "17" for "17/3". */
  flatInNumber: 2,
  /** A district, or the nearest town where the map names another. */
  nearbyPlace: 4,
  /** Words in another order, or "de la" added or left out. */
  rewording: 4,
  /** The map has house numbers on this street, but not this one. */
  unknownNumber: 5,
  /** "Weir" for "Weir Lane". */
  kindLeftOut: 7,
  noNumber: 8,
  townTypo: 8,
  typo: 10,
  wrongPostcode: 10,
  /** A county, or a house's name. */
  unknownWords: 10,
  /** No such number, under a name that may be a mapper's slip for another. */
  strayName: 12,
  /** A postcode in place of the street's name. */
  postcodeOnly: 15,
  /** "Via Garibaldi" for "Via Giuseppe Garibaldi". */
  wordLeftOut: 15,
  /** A town that the map does not know here: a postal town, or the wrong one. */
  otherTown: 20,
} as const;

/** Readings this close to the best one are offered beside it as a choice. */
export const EQUAL_WITHIN = 1;

/** With more doubt than this in street and number, a place is only offered. */
export const SURE_UP_TO = 14;
