import type { Booking } from '@roundbrush/core/booking/booking';
import { mergeTerms } from '@roundbrush/core/booking/lines';
import { visitWrites } from '@roundbrush/core/booking/writes';
import { useDiary } from '../use-records';
import { create, newId, update, useSave } from '../use-save';

/** Stores a booking with its later dates and its clients' terms, all or nothing. */
export function useSaveBooking() {
  const diary = useDiary();
  const save = useSave();

  return function saveBooking(first: Booking, later: Booking[]) {
    const visits = visitWrites([first, ...later], newId).map((write) =>
      write.id === null
        ? create('appointments', write.fields)
        : update('appointments', write.id, write.fields),
    );
    const terms = first.people.flatMap(({ clientId, newTerms }) => {
      const client = diary.row('clients', clientId);
      if (!client || newTerms.length === 0) return [];
      return update('clients', clientId, {
        serviceTerms: mergeTerms(client.serviceTerms, newTerms),
      });
    });
    return save([...visits, ...terms]);
  };
}
