import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, toIso } from '../time/calendar';
import { draftOfSpan, spanOfDraft, wholeDay } from './blocked-period';

test('a holiday over a clock change runs from midnight to midnight', () => {
  const holiday = { ...wholeDay('2027-03-27'), lastDate: '2027-03-29' };
  expect(
    Object.values(spanOfDraft(holiday, 'Europe/Paris')).map(toIso),
  ).toEqual(['2027-03-26T23:00:00.000Z', '2027-03-29T22:00:00.000Z']);
});

test('opening a period and saving it again changes nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Europe/Paris', 'America/Santiago', 'Pacific/Auckland'),
      fc.record({
        allDay: fc.boolean(),
        startMin: fc.nat(1439),
        endMin: fc.nat(1440),
      }),
      fc.nat(400),
      fc.integer({ min: 1, max: 30 }),
      (zone, times, offset, days) => {
        const firstDate = addDays('2027-01-01', offset);
        const span = spanOfDraft(
          { ...times, firstDate, lastDate: addDays(firstDate, days) },
          zone,
        );
        expect(spanOfDraft(draftOfSpan(span, zone), zone)).toEqual(span);
      },
    ),
  );
});
