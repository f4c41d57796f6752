import type { Diary } from '@/store/diary/diary';
import { create, type Edit, remove, update } from '@/store/edits';
import type { TableName } from '@roundbrush/core/records/tables';
import { MINUTE_MS, toIso } from '@roundbrush/core/time/calendar';
import type { Dice } from './dice';

/** Makes up saves. No value comes twice, so each can be traced to its edit. */
export function createHairdresser(dice: Dice) {
  let serial = 0;
  const word = () => `w${++serial}`;

  function times() {
    const start = Date.UTC(2031, 2, 1) + ++serial * 300 * MINUTE_MS;
    return { start: toIso(start), end: toIso(start + 45 * MINUTE_MS) };
  }

  const client = () =>
    create('clients', { firstName: word(), lastName: word() }, dice.newId());
  const visit = (clientId: string) =>
    create(
      'appointments',
      {
        clientId,
        ...times(),
        totalCents: 0,
        address: word(),
        status: 'scheduled',
      },
      dice.newId(),
    );
  const payment = (clientId: string, appointmentId: string) =>
    create(
      'payments',
      {
        clientId,
        appointmentId,
        amountCents: ++serial,
        method: 'cash',
        paidOn: '2031-03-03',
      },
      dice.newId(),
    );
  const leg = (toAppointmentId: string) =>
    create(
      'travel-legs',
      {
        date: '2031-03-03',
        fromRef: 'home',
        toAppointmentId,
        distanceM: ++serial,
        durationS: 60,
        computedAt: times().start,
      },
      dice.newId(),
    );

  function newCaller() {
    const caller = client();
    const booking = visit(caller.id);
    return [caller, booking, payment(caller.id, booking.id)];
  }

  return function nextEdits(diary: Diary): Edit[] {
    // Mostly the same few rows, so that the phones get in each other's way.
    const on = (table: TableName, edit: (row: any) => Edit | Edit[]) => () => {
      const rows = [...diary.rows(table)].sort((a, b) =>
        a.id < b.id ? -1 : 1,
      );
      const row = dice.pick(rows.slice(0, dice.pick([2, 99])));
      return row ? [edit(row)].flat() : newCaller();
    };
    const oneField = (...names: string[]) => ({ [dice.pick(names)]: word() });

    return dice.oneOf<Edit[]>([
      [2, () => [client()]],
      [2, newCaller],
      [
        8,
        on('clients', ({ id }) =>
          update('clients', id, oneField('phone', 'preferences', 'address')),
        ),
      ],
      [3, on('clients', ({ id }) => visit(id))],
      [0.6, on('clients', ({ id }) => remove('clients', id))],
      [
        1,
        on('clients', ({ id }) =>
          remove('clients', id, {
            mergeInto: dice.pick(diary.rows('clients')).id,
          }),
        ),
      ],
      [3, on('appointments', ({ id }) => update('appointments', id, times()))],
      [
        3,
        on('appointments', ({ id }) =>
          update('appointments', id, oneField('needsNote', 'address')),
        ),
      ],
      [2, on('appointments', ({ id, clientId }) => payment(clientId, id))],
      [1, on('appointments', ({ id }) => leg(id))],
      [1, on('appointments', ({ id }) => remove('appointments', id))],
      [
        2,
        on('payments', ({ id }) =>
          update('payments', id, { amountCents: ++serial }),
        ),
      ],
      [0.5, on('payments', ({ id }) => remove('payments', id))],
    ]);
  };
}
