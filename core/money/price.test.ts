import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from '../limits';
import { majorUnits } from './currency';
import { priceText, readPrice } from './price';

test.each([
  ['38', 'EUR', 3800],
  ['38,5', 'EUR', 3850],
  [',75', 'EUR', 75],
  ['29.90 €', 'EUR', 2990],
  ['2 400,00', 'EUR', 240000],
  ['2.400,10', 'EUR', 240010],
  ['£2,400.10', 'GBP', 240010],
  ["CHF 1'250.–", 'CHF', 125000],
  ['Fr. 45.-', 'CHF', 4500],
  ['US$ 12.', 'USD', 1200],
  ['₹1,25,000', 'INR', 12500000],
  ['¥６,８００', 'JPY', 6800],
  ['12.345', 'KWD', 12345],
])('%s in %s is %i minor units', (text, currency, cents) => {
  expect(readPrice(text, currency)).toEqual({ cents });
});

test.each([
  ['', 'EUR', /Enter an amount/],
  ['ten', 'EUR', /Enter an amount/],
  ['1,2,3', 'EUR', /Enter an amount/],
  ['45 50', 'EUR', /Enter an amount/],
  ['1e3', 'EUR', /Enter an amount/],
  ['€ -8', 'EUR', /negative/],
  ['1,200', 'EUR', /Is that 1200/],
  ['0.125', 'EUR', /only 2 decimals/],
  ['45.5', 'JPY', /no decimals/],
  ['$45', 'EUR', /in EUR/],
  ['99999999999', 'EUR', /too large/],
])('"%s" in %s is refused', (text, currency, message) => {
  expect(readPrice(text, currency).error).toMatch(message);
});

const amounts = fc.integer({ min: 0, max: limits.amountCents });

test('what a field shows reads back the same', () => {
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      (cents, code) => {
        expect(readPrice(priceText(cents, code), code)).toEqual({ cents });
      },
    ),
  );
});

test('an amount written the way of a locale reads right', () => {
  const styles = fc.constantFrom(
    ['fr-FR', 'EUR'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-US', 'USD'],
    ['en-IN', 'INR'],
    ['pt-BR', 'BRL'],
    ['da-DK', 'DKK'],
    ['ja-JP', 'JPY'],
  );
  fc.assert(
    fc.property(amounts, styles, (cents, [locale, currency]) => {
      const text = majorUnits(cents, currency).toLocaleString(locale, {
        style: 'currency',
        currency,
      });
      expect(readPrice(text, currency)).toEqual({ cents });
    }),
  );
});
