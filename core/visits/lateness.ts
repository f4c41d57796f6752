import { MINUTE_MS } from '../time/calendar';

/** Round delays to announce, in minutes. Each ends at a time still to come. */
export function delayChoices(start: number, now: number) {
  const alreadyLate = Math.ceil((now - start) / (5 * MINUTE_MS)) * 5;
  const least = Math.max(10, alreadyLate + 5);
  return [0, 5, 10, 20].map((more) => least + more);
}
