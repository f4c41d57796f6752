import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  roadDrive,
  scheduleWith,
  visitAt,
} from '../../test/support/schedules';
import { moveStop } from './move';
import { routeOf } from './route';
import { stopsOf } from './stops';

const route = (visits, changes?) =>
  routeOf(stopsOf(visits), scheduleWith([], changes));
const nowhere = { lat: null, lng: null };

describe('a day of driving', () => {
  it('flags a gap shorter than drive plus buffer, and not an equal one', () => {
    const first = visitAt('09:00', '10:00', along(10));
    const conflictAt = (start) =>
      route([first, visitAt(start, '12:00', along(35))]).legs[1].conflict;
    expect(conflictAt('10:30')).toEqual({
      neededMin: 40,
      gapMin: 30,
      shortMin: 10,
    });
    expect(conflictAt('10:40')).toBeNull();
  });

  it('starts from home, and keeps the drive home out of the total', () => {
    const { legs, total, wayHome } = route([
      visitAt('09:00', '10:00', along(7.2)),
      visitAt('11:00', '12:00', along(10.4)),
    ]);
    expect(legs[0]).toMatchObject({
      from: null,
      conflict: null,
      leaveBy: at('08:52'),
    });
    expect(total).toMatchObject({
      minutes: 8 + 4,
      partial: false,
      estimated: false,
    });
    expect(wayHome.homeBy).toBe(at('12:11'));
  });

  it('gives cancelled visits and no-shows no leg', () => {
    const visits = ['cancelled', 'no_show'].map((status) =>
      visitAt('09:00', '10:00', { status }),
    );
    expect(route(visits)).toMatchObject({ legs: [], wayHome: null });
  });

  it('leaves both legs of a stop with no place unknown, and still wants the buffer', () => {
    const { legs, total } = route([
      visitAt('09:00', '10:00', along(5)),
      visitAt('10:10', '11:00', nowhere),
      visitAt('11:15', '12:00', along(9)),
    ]);
    expect(legs.map((leg) => leg.drive?.durationS)).toEqual([
      300,
      undefined,
      undefined,
    ]);
    expect(legs.map((leg) => leg.conflict?.shortMin)).toEqual([
      undefined,
      5,
      undefined,
    ]);
    expect(total).toMatchObject({ minutes: 5, partial: true });
  });

  it('says when the total holds an estimate', () => {
    const drive = (from, to) => ({ ...roadDrive(from, to), estimated: true });
    expect(
      route([visitAt('09:00', '10:00', along(5))], { drive }).total.estimated,
    ).toBe(true);
  });

  it('drives on from the visit that ends last', () => {
    const long = visitAt('09:00', '12:00', along(5));
    const { legs } = route([
      long,
      visitAt('10:00', '10:30', along(20)),
      visitAt('12:10', '13:00', along(5)),
    ]);
    expect(legs[1].overlapMin).toBe(30);
    expect(legs[2].from.visits).toEqual([long]);
    expect(legs[2].conflict.shortMin).toBe(5);
  });
});

describe('stops', () => {
  const together = { stopId: 'family' };

  it('joins visits booked together, and no others', () => {
    const pair = (fields) => [
      visitAt('09:00', '09:30', fields),
      visitAt('09:30', '10:00', fields),
    ];
    expect(route(pair(together)).legs).toHaveLength(1);
    expect(route(pair({})).legs[1].conflict.shortMin).toBe(15);
  });

  it('splits a stop only once its hole holds another visit', () => {
    const family = [
      visitAt('09:00', '09:30', together),
      visitAt('12:00', '12:30', together),
    ];
    expect(stopsOf(family)).toHaveLength(1);
    expect(stopsOf([...family, visitAt('10:30', '11:00')])).toHaveLength(3);
  });

  it('moves as one', () => {
    const family = [
      visitAt('09:00', '09:30', together),
      visitAt('09:30', '10:15', together),
    ];
    const moved = moveStop(family, at('14:00')).map(({ fields }) =>
      [fields.start, fields.end].map(Date.parse),
    );
    expect(moved).toEqual([
      [at('14:00'), at('14:30')],
      [at('14:30'), at('15:15')],
    ]);
  });
});
