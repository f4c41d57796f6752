import type { Point } from '@roundbrush/core/places/point';
import { doubt, SURE_UP_TO } from './doubt';
import { flatTokens, numbersBeside, type TypedNumber } from './house-number';
import { addressOrder } from './label';
import {
  countryWords,
  findPostcode,
  findTown,
  isAtCursor,
  looksLikePostcode,
  postcodeKey,
} from './locality';
import type { Query, Token } from './query';
import type { House, Street } from './street';
import type { NameReading } from './street-name';
import { numberWords, particles, streetKinds } from './vocabulary';
import { hasDigit, isCommon, shortForm } from './words';

/** One way to read the whole of a query as a place on one street. */
export interface Reading {
  street: Street;
  point: Point;
  precision: 'house' | 'street';
  number: string | null;
  postcode: string | null;
  doubt: number;
  /** Whether it may be taken without asking, if it has no equal. */
  sure: boolean;
}

function missingNumberDoubt(typed: TypedNumber, street: Street) {
  if (street.stray) return doubt.strayName;
  // In "58 W Hastings St", the "W" more likely belongs to another street's name.
  const unlikely = street.numbered || typed.tokens.length > 1;
  return unlikely ? doubt.unknownNumber : doubt.unnumberedStreet;
}

function readNumber(query: Query, name: NameReading, street: Street) {
  const { tokens } = query;
  const { before, after } = numbersBeside(tokens, name, street.country);
  const { numberFirst } = addressOrder(street.country);
  const apart = (typed: TypedNumber) =>
    Number(typed.tokens[0]!.part !== tokens[name.start]!.part);

  /** As in "Kornweg, 9490 Vaduz", where no house number is given. */
  const isPostcode = (typed: TypedNumber) => {
    const token = typed.tokens[0]!;
    if (!looksLikePostcode(token.word)) return false;
    if (typed === before) return !numberFirst;
    const followed = tokens[tokens.indexOf(token) + 1]?.part === token.part;
    return (
      numberFirst ||
      token.word.length > 4 ||
      (followed && apart(typed) > 0) ||
      street.postcodes.map(postcodeKey).includes(token.word)
    );
  };

  const sides = (numberFirst ? [before, after] : [after, before])
    .filter((typed) => typed !== undefined)
    .sort((a, b) => apart(a) - apart(b));
  for (const typed of sides) {
    for (const key of [...typed.keys, ...typed.keysLessFlat]) {
      const houses = street.houses(key);
      if (houses.length === 0) continue;
      const whole = typed.keys.includes(key);
      return { typed, houses, doubt: whole ? 0 : doubt.flatInNumber };
    }
    if (isPostcode(typed)) continue;
    return { typed, houses: [], doubt: missingNumberDoubt(typed, street) };
  }
  return { typed: null, houses: [], doubt: doubt.noNumber };
}

/** Whether a word that the map does not account for could name another place. */
function isForeign({ word, remark }: Token, { country }: Street) {
  if (hasDigit(word)) return false;
  return !(
    remark ||
    word.length === 1 ||
    particles.has(word) ||
    numberWords.has(word) ||
    (country && countryWords(country).has(word))
  );
}

/** Weighs what stands around the street's name and number. Null if it rules them out. */
function readRest(
  query: Query,
  name: NameReading,
  numberTokens: Token[],
  street: Street,
) {
  const { tokens } = query;
  const head = tokens.slice(0, name.start);
  let rest = [...head, ...tokens.slice(name.end)];
  const flat = flatTokens(rest);
  const take = (taken: Token[] = []) => {
    rest = rest.filter((token) => !taken.includes(token));
  };
  take(numberTokens);
  const postcode = findPostcode(rest, street.postcodes, query);
  take(postcode?.tokens);
  const town = findTown(rest, street, query);
  take(town?.tokens);
  take([...flat]);

  const foreign = rest.filter((token) => isForeign(token, street));
  const next = tokens[name.end];
  // "Old Weir Lane" and "Weir Road" are other streets than "Weir Lane".
  const [runsOnBefore, runsOnAfter] = [tokens[name.start - 1], next].map(
    (token) =>
      token?.part === tokens[name.start]!.part &&
      rest.includes(token) &&
      (foreign.includes(token) || shortForm(token.word) !== token.word),
  );
  // But "Weir Lane Chorley" may only lack its comma.
  const whole = streetKinds.has(name.words.at(-1)!);
  if (runsOnBefore || (runsOnAfter && (!whole || isCommon(next!.word)))) {
    return null;
  }

  const confirmed = Boolean(town ?? postcode);
  // With no town of ours, a strange word after the street is another town.
  // Before the street, it is more often a house's or a person's name.
  const otherTown =
    runsOnAfter || (!confirmed && foreign.some((t) => !head.includes(t)));

  const otherPostcode =
    !postcode && rest.some(({ word }) => looksLikePostcode(word));
  const wrongPostcode = otherPostcode && street.postcodes.length > 0;
  let total = town?.doubt ?? 0;
  if (foreign.length > 0) total += doubt.unknownWords;
  if (otherTown) total += doubt.otherTown;
  if (rest.some((token) => isAtCursor(token, query))) total += doubt.cutShort;
  if (wrongPostcode) total += doubt.wrongPostcode;
  else if (otherPostcode) total += doubt.uncheckedPostcode;
  return {
    doubt: total,
    postcode: postcode?.key,
    foreign: foreign.length > 0,
    spareNumber: rest.some(({ word }) => /^\d{1,3}\D?$/.test(word)),
    otherTown,
    sure: !otherTown && (confirmed || (foreign.length === 0 && !wrongPostcode)),
  };
}

export function readingsOf(
  query: Query,
  name: NameReading,
  street: Street,
): Reading[] {
  const number = readNumber(query, name, street);
  const rest = readRest(query, name, number.typed?.tokens ?? [], street);
  if (!rest || (rest.otherTown && name.doubt > doubt.rewording)) return [];
  const sure = rest.sure && name.doubt + number.doubt <= SURE_UP_TO;
  // A loose likeness among strange words is chance. So is a likeness to a part
  // of the address that the house number does not stand beside.
  const loose =
    !sure ||
    name.doubt > doubt.rewording ||
    (rest.spareNumber && !number.typed);
  if (rest.foreign && loose && number.houses.length === 0) return [];
  const total = name.doubt + number.doubt + rest.doubt;

  if (number.houses.length > 0) {
    const hasTypedPostcode = ({ postcode }: House) =>
      postcodeKey(postcode ?? '') === rest.postcode;
    const fitting = number.houses.filter(hasTypedPostcode);
    return (fitting.length > 0 ? fitting : number.houses).map((house) => ({
      street,
      point: house,
      precision: 'house',
      number: house.number,
      postcode: house.postcode,
      doubt: total,
      sure,
    }));
  }

  const { keys = [], keysLessFlat = [] } = number.typed ?? {};
  const typed = parseInt([...keys, ...keysLessFlat].at(-1) ?? '');
  const neighbour = typed ? street.neighbour(typed) : undefined;
  const [onlyPostcode = null, another] = street.postcodes;
  return [
    {
      street,
      point: neighbour ?? street,
      precision: 'street',
      number: number.typed?.text ?? null,
      // A neighbour's postcode is not written into somebody's address.
      postcode: another || !street.numbered ? null : onlyPostcode,
      doubt: total,
      sure,
    },
  ];
}
