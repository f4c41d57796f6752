import symbolOf from 'currency-symbol-map';

// ISO 4217's minor units. Intl's differ between phones and between versions,
// and a stored amount must mean the same on all of them.
const withoutDecimals =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const withThreeDecimals = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string) {
  if (withoutDecimals.includes(currency)) return 0;
  return withThreeDecimals.includes(currency) ? 3 : 2;
}

export const majorUnits = (cents: number, currency: string) =>
  cents / 10 ** decimalsOf(currency);

export const signOf = (currency: string) => symbolOf(currency) ?? currency;
