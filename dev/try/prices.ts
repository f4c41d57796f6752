import { readFile } from 'node:fs/promises';
import { readPrice } from '@roundbrush/core/money/price';

interface PriceCase {
  id: string;
  text: string;
  currency: string;
}

export async function run(path: string) {
  const cases: PriceCase[] = JSON.parse(await readFile(path, 'utf8'));
  return Object.fromEntries(
    cases.map(({ id, text, currency }) => {
      const price = readPrice(text, currency);
      return [id, 'cents' in price ? price.cents : null];
    }),
  );
}
