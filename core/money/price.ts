import { z } from 'zod';
import { limits } from '../limits';
import { decimalsOf, majorUnits, signOf } from './currency';

export type ReadPrice = { cents: number } | { error: string };

/** Ways of writing a currency that its code and usual sign leave out. */
const otherSigns: Record<string, string[]> = {
  CHF: ['fr', 'sfr'],
  EUR: ['euro', 'euros'],
  JPY: ['円'],
  CNY: ['元'],
  INR: ['rs'],
};

const plain = (sign: string) =>
  sign.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');

function isSignOf(sign: string, currency: string) {
  const usual = signOf(currency);
  const prefixed = [1, 2].map((letters) => currency.slice(0, letters) + usual);
  return ['', currency, usual, ...prefixed, ...(otherSigns[currency] ?? [])]
    .map(plain)
    .includes(plain(sign));
}

// Groups of three, or India's twos before a last three.
const wholePart = /^(\d*|[1-9]\d{0,2}([ '.,])((\d{3}\2)*|(\d{2}\2)*)\d{3})$/;

/** Each way to read `number`: with its last mark as the decimal one, or not. */
function readingsOf(number: string) {
  const readings: { whole: string; fraction: string }[] = [];
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (mark && !whole!.includes(mark) && wholePart.test(whole!)) {
    readings.push({ whole: whole!.replace(/\D/g, ''), fraction: fraction! });
  }
  if (wholePart.test(number)) {
    readings.push({ whole: number.replace(/\D/g, ''), fraction: '' });
  }
  return readings;
}

/** An amount as a field shows it for editing. `readPrice` reads it back. */
export function priceText(cents: number, currency: string) {
  const decimals = decimalsOf(currency);
  return majorUnits(cents, currency).toFixed(decimals);
}

/** Reads an amount as people type it, into the currency's minor units. */
export function readPrice(typed: string, currency: string): ReadPrice {
  const decimals = decimalsOf(currency);
  const unreadable = {
    error: `Enter an amount, like ${priceText(45 * 10 ** decimals, currency)}`,
  };
  if (typed.length > 40) return unreadable;
  const text = typed
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/(\d)[.,][-–—]+/, '$1') // "45.–" is a round price
    .replace(/(\p{L})\./u, '$1');
  if (/^\D*[-−–(]\D*\d|\d\s*-$/.test(text)) {
    return { error: 'An amount cannot be negative' };
  }

  const [, before, digits, after] =
    /^([^\d.,]*)([.,]?\d[\d '.,]*)(\D*)$/.exec(text) ?? [];
  if (!digits) return unreadable;
  if (!isSignOf(before!, currency) || !isSignOf(after!, currency)) {
    return { error: `Enter the amount in ${currency}` };
  }

  const readings = readingsOf(digits.trim());
  // "1,200" can only be thousands where there are no decimals, and "1.200" is
  // how a currency with three decimals is written.
  const settled = decimals === 0 || (decimals === 3 && digits.includes('.'));
  if (readings.length === 2 && !settled) {
    return {
      error: `Is that ${readings[1]!.whole}? Leave out the separator, or write it like ${priceText(45 * 10 ** decimals, currency)}`,
    };
  }
  const reading = readings.find(({ fraction }) => fraction.length <= decimals);
  if (!reading) {
    if (readings.length === 0) return unreadable;
    return {
      error: `${currency} has ${decimals === 0 ? 'no' : `only ${decimals}`} decimals`,
    };
  }

  const cents = Number(reading.whole + reading.fraction.padEnd(decimals, '0'));
  return cents > limits.amountCents
    ? { error: 'This amount is too large' }
    : { cents };
}

/** A form field that takes a typed amount and gives minor units. */
export const typedPrice = (currency: string) =>
  z.string().transform((typed, context) => {
    const price = readPrice(typed, currency);
    if ('cents' in price) return price.cents;
    context.addIssue({ code: 'custom', message: price.error });
    return z.NEVER;
  });
