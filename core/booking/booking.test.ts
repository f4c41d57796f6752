import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  scheduleWith,
  visitAt,
  ZONE,
} from '../../test/support/schedules';
import { toIso } from '../time/calendar';
import { bookingOf, newPerson, takesNewTime } from './booking';
import { lineFor, linesAgain, mergeTerms, termsFrom } from './lines';
import { bookingsIn, carryChange, previewOf, repeatsOf } from './repeat';
import { followingVisits } from './series';
import { visitWrites } from './writes';

const cutService = {
  id: 'cut',
  name: 'Cut',
  durationMin: 30,
  priceCents: 3000,
  active: true,
};
const cut = lineFor(cutService, []);
const fringe = {
  serviceId: null,
  nameSnapshot: 'Fringe',
  durationMin: 10,
  priceCents: 500,
};
const location = {
  address: '1 Long Road',
  ...along(0),
  addressStatus: 'house',
};
const cutAt = (from, to, fields = {}) =>
  visitAt(from, to, { services: [cut], totalCents: 3000, ...fields });
const iso = (time, date?) => toIso(at(time, date));
const writesOf = (...bookings) =>
  visitWrites(bookings, () => crypto.randomUUID());
const family = (start) => ({
  people: [newPerson('ada', [cut, fringe]), newPerson('ben', [cut])],
  location,
  start,
  stopId: null,
});

describe('a booking', () => {
  it('puts a family back to back as one stop, each with a bill', () => {
    const [ada, ben] = writesOf(family(at('10:00'))).map(
      (write) => write.fields,
    );
    expect(ada).toMatchObject({
      start: iso('10:00'),
      end: iso('10:40'),
      totalCents: 3500,
      stopId: expect.any(String),
      seriesId: null,
    });
    expect(ben).toMatchObject({
      start: iso('10:40'),
      end: iso('11:10'),
      totalCents: 3000,
      stopId: ada.stopId,
    });
  });

  it('writes only what was edited, even with a hole in the stop or no services', () => {
    const visits = [
      cutAt('09:00', '09:30', { stopId: 's' }),
      visitAt('10:00', '10:45', {
        stopId: 's',
        clientId: 'ben',
        totalCents: 900,
      }),
    ];
    const booking = bookingOf(visits[1], scheduleWith(visits));
    booking.people[1].needsNote = ' Shorter ';
    expect(writesOf(booking).map((write) => write.fields)).toEqual([
      {},
      { needsNote: 'Shorter' },
    ]);
    expect(takesNewTime(booking)).toBe(false);
  });

  it('moves with its snapshots, and without whoever is done', () => {
    const visits = [
      cutAt('09:00', '09:30', { stopId: 's', status: 'done' }),
      cutAt('09:30', '10:00', { stopId: 's' }),
    ];
    const moved = {
      ...bookingOf(visits[1], scheduleWith(visits)),
      start: at('14:00'),
    };
    expect(writesOf(moved)).toEqual([
      {
        id: visits[1].id,
        fields: {
          start: iso('14:00'),
          end: iso('14:30'),
          services: [cut],
          totalCents: 3000,
        },
      },
    ]);
  });
});

describe("a client's terms", () => {
  it('remember the changed figure, and let the other follow the service', () => {
    const old = { ...cut, priceCents: 2500 };
    const terms = [termsFrom(old, { ...old, durationMin: 45 }, cutService, [])];
    expect(linesAgain([old, fringe], [cutService], terms)).toEqual([
      { ...cut, durationMin: 45 },
      fringe,
    ]);
  });

  it('are forgotten once set back', () => {
    const terms = [{ serviceId: 'cut', durationMin: 45, priceCents: null }];
    expect(
      mergeTerms(terms, [
        termsFrom(lineFor(cutService, terms), cut, cutService, terms),
      ]),
    ).toEqual([]);
  });

  it('bring back no service that is no longer offered', () => {
    expect(linesAgain([cut], [{ ...cutService, active: false }], [])).toEqual(
      [],
    );
  });
});

describe('a repeat', () => {
  const first = family(at('10:00', '2027-03-16'));
  const later = repeatsOf(first, { everyWeeks: 2, visits: 3 }, ZONE);

  it('holds the clock time across daylight saving, a stop for each date', () => {
    const visits = writesOf(first, ...later).map((write) => write.fields);
    expect(
      visits
        .filter(({ clientId }) => clientId === 'ada')
        .map(({ start }) => start),
    ).toEqual([
      '2027-03-16T09:00:00.000Z',
      '2027-03-30T08:00:00.000Z',
      '2027-04-13T08:00:00.000Z',
    ]);
    expect(new Set(visits.map((visit) => visit.stopId)).size).toBe(3);
    expect([...new Set(visits.map((visit) => visit.seriesId))]).toEqual([
      expect.any(String),
    ]);
  });

  it('shows clashes with the diary and with itself, until skipped or moved', () => {
    const schedule = scheduleWith([
      visitAt('10:30', '11:30', { date: '2027-03-30' }),
    ]);
    const clashes = (exceptions) =>
      previewOf(first, later, exceptions, schedule).map(
        ({ warnings }) => warnings.length,
      );
    expect(clashes({})).toEqual([1, 0]);
    expect(clashes({ 0: at('14:00', '2027-03-30') })).toEqual([0, 0]);
    expect(clashes({ 0: at('11:15', '2027-04-13') })).toEqual([1, 1]);
    expect(
      bookingsIn(previewOf(first, later, { 0: 'skip' }, schedule)),
    ).toEqual([later[1]]);
  });
});

describe('this and the following', () => {
  const inSeries = (date, fields = {}) =>
    cutAt('10:00', '10:30', { date, seriesId: 'r', ...fields });
  const series = [
    inSeries('2027-03-02'),
    inSeries('2027-03-16'),
    inSeries('2027-03-30', {
      needsNote: 'Wedding',
      services: [{ ...cut, priceCents: 1 }],
    }),
    inSeries('2027-04-13', { status: 'cancelled' }),
    inSeries('2027-04-27', { clientId: 'ben' }),
  ];
  const [before, later] = [1, 2].map((index) =>
    bookingOf(series[index], scheduleWith(series)),
  );

  it("means this client's scheduled visits from here on", () => {
    expect(followingVisits(series[1], series)).toEqual([series[2]]);
  });

  it('carries a move on the wall clock, and nothing else', () => {
    const after = { ...before, start: at('15:00', '2027-03-18') };
    expect(carryChange(before, after, later, ZONE)).toEqual({
      ...later,
      start: at('15:00', '2027-04-01'),
    });
  });

  it('carries new services and a new person, and keeps the time and note', () => {
    const people = [
      { ...before.people[0], lines: [cut, fringe] },
      newPerson('ben', [cut]),
    ];
    expect(
      carryChange(before, { ...before, people }, later, ZONE),
    ).toMatchObject({
      start: later.start,
      people: [
        { lines: [cut, fringe], needsNote: 'Wedding' },
        { clientId: 'ben' },
      ],
    });
  });
});
