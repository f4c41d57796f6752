import { expect } from '@playwright/test';

/** The parts of the booking form, and the usual ways through it. */
export function bookingForm(app, business) {
  const times = (group) => app.role('radiogroup', group).getByRole('radio');
  const client = (name: string) => app.button(new RegExp(`^${name}`));
  return {
    client,
    best: times('Best times'),
    chips: times('Free times'),
    chip: (time: string | RegExp) => app.role('radio', time),
    day: (name: string) => app.role('radio', new RegExp(`^${name}`)),
    service: (name: string) => app.role('checkbox', name),
    summary: app.page.getByTestId('booking-summary'),

    async openFor(name: string) {
      await app.tap('New appointment');
      await client(name).click();
    },

    async pickTime(time: string) {
      await app.tap('Other time');
      await app.pickTime(time);
    },

    /** Waits until the server's scheduled visits, by start, are like these. */
    async expectScheduled(visits) {
      const scheduled = async () =>
        (await business.rows('appointments'))
          .filter(({ status }) => status === 'scheduled')
          .sort((a, b) => a.start.localeCompare(b.start));
      await expect.poll(scheduled).toMatchObject(visits);
      return scheduled();
    },
  };
}

/** Counts the taps that reach the page from now on. */
export async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  return () => page.evaluate(() => globalThis.taps);
}
