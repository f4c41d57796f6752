import {
  hasAddress,
  sameAddress,
  visitsToCarry,
} from '@roundbrush/core/clients/carry-address';
import { type Location, locationOf } from '@roundbrush/core/places/location';
import type { Appointment, Client } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import { confirm, showSaved } from '../feedback';
import { useDiary } from '../use-records';
import { update, useSave } from '../use-save';

const moveVisit = (visit: Appointment, to: Location) =>
  update('appointments', visit.id, {
    ...locationOf(to),
    address: to.address ?? '',
  });

/** Offers a changed address to the clients' upcoming visits at the old one. */
export function useCarryAddress() {
  const diary = useDiary();
  const save = useSave();

  return async (
    clientIds: string[],
    change: { from: Location; to: Location },
  ) => {
    const own = clientIds.flatMap((id) =>
      diary.rowsOf('appointments', 'clientId', id),
    );
    const visits = visitsToCarry(own, change, Date.now());
    if (visits.length === 0) return;
    const one = visits.length === 1;
    const agreed = await confirm({
      title: `Update ${count(visits.length, 'upcoming visit')}?`,
      text: `${one ? 'It is' : 'They are'} still booked at the old address. The new one is ${change.to.address ?? 'set by hand'}.`,
      confirmLabel: 'Use the new address',
      cancelLabel: 'Keep the old address',
    });
    if (agreed) await save(visits.map((visit) => moveVisit(visit, change.to)));
  };
}

/**
 * Saves a mended address, with its toast. Given a visit, it mends the visit's
 * whole stop, and each of the stop's clients who lives at that address.
 */
export function useChangeAddress() {
  const diary = useDiary();
  const save = useSave();
  const carry = useCarryAddress();

  const stopOf = (visit: Appointment) =>
    visit.stopId
      ? diary
          .rowsOf('appointments', 'stopId', visit.stopId)
          .filter((other) => other.id === visit.id || sameAddress(other, visit))
      : [visit];

  const residents = (visits: Appointment[], at: Location) =>
    [...new Set(visits.map(({ clientId }) => clientId))].filter((id) => {
      const client = diary.row('clients', id);
      return client && sameAddress(client, at);
    });

  return async (from: Client | Appointment, to: Location) => {
    if (!hasAddress(to))
      throw new Error('Enter an address, or set the place by hand');
    const visits = 'clientId' in from ? stopOf(from) : [];
    const clientIds = 'clientId' in from ? residents(visits, from) : [from.id];
    await save([
      ...visits.map((visit) => moveVisit(visit, to)),
      ...clientIds.map((id) => update('clients', id, locationOf(to))),
    ]);
    await carry(clientIds, { from, to });
    showSaved({ text: 'Address saved' });
  };
}
