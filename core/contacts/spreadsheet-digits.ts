const scientific = /^\+?(\d)(?:[.,](\d+))?E\+?(\d{1,2})$/i;
const amount = /^(\+?\d+|[1-9]\d{0,2}([,.'’ ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;

/** "4.47911E+11", or the "447911000000" that it becomes when saved again. */
export const hasLostDigits = (text: string) =>
  scientific.test(text) || /^[1-9]\d{5}0{5,7}$/.test(text);

/**
 * Undoes what a spreadsheet does to digits that it takes for an amount: "9,490",
 * "795550177.0", "7.95550177E+08". Notation that has lost digits stays as it is.
 */
export function plainDigits(cell: string) {
  const text = cell.replace(/^'/, '');
  const [, lead, decimals = '', power] = scientific.exec(text) ?? [];
  const length = Number(power);
  if (lead && decimals.length >= length && !Number(decimals.slice(length))) {
    return lead + decimals.slice(0, length);
  }
  return amount.exec(text)?.[1]?.replace(/[^+\d]/g, '') ?? text;
}
