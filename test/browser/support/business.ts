import {
  homeFields,
  locationOf,
  placeLocation,
} from '@roundbrush/core/places/location';
import {
  clockToMinutes,
  MINUTE_MS,
  toIso,
} from '@roundbrush/core/time/calendar';
import { instantAt } from '@roundbrush/core/time/zone';
import { places } from '../../stand-ins/geography';
import { newAccount } from '../../support/account';

export const TIME_ZONE = 'Europe/London';
/** A Tuesday. The browser's clock starts on it at 08:00, and runs. */
export const TODAY = '2027-01-12';

export const at = (time: string, date = TODAY) =>
  toIso(instantAt(date, clockToMinutes(time), TIME_ZONE));

const sum = (lines, field) =>
  lines.reduce((total, line) => total + line[field], 0);

/** An account that is set up: pounds, Monday to Saturday 09:00–18:00, buffer 15. */
export async function newBusiness(url: string) {
  const account = await newAccount(url);
  const profile = (fields) =>
    account.put('business-profiles', fields, account.user.id);
  await profile({
    name: 'Hair by Robin',
    ...homeFields(placeLocation(places.home)),
    bufferMin: 15,
    currency: 'GBP',
    country: 'GB',
    timeZone: TIME_ZONE,
    mapId: (await account.call('GET', '/map')).map?.id,
  });
  for (const weekday of [1, 2, 3, 4, 5, 6]) {
    await account.put('working-hours', {
      weekday,
      start: '09:00',
      end: '18:00',
    });
  }

  return {
    ...account,
    profile,

    service: (name: string, durationMin: number, priceCents: number) =>
      account.put('services', { name, durationMin, priceCents }),

    client(name: string, place = places.weir, fields = {}) {
      const [firstName, ...rest] = name.split(' ');
      return account.put('clients', {
        firstName,
        lastName: rest.join(' '),
        ...(place && placeLocation(place)),
        ...fields,
      });
    },

    visit(client, start: string, services, fields = {}) {
      const lines = services.map(({ id, name, durationMin, priceCents }) => ({
        serviceId: id,
        nameSnapshot: name,
        durationMin,
        priceCents,
      }));
      return account.put('appointments', {
        clientId: client.id,
        start,
        end: toIso(Date.parse(start) + sum(lines, 'durationMin') * MINUTE_MS),
        services: lines,
        totalCents: sum(lines, 'priceCents'),
        ...locationOf(client),
        address: client.address ?? '',
        status: 'scheduled',
        ...fields,
      });
    },
  };
}
