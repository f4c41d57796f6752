import { create, minutesAgo } from './calls';

export const newClient = (fields = {}, more = {}) =>
  create('clients', { firstName: 'Zoë', lastName: 'Quill', ...fields }, more);

export const newVisit = (client: { id: string }, inDays = 1, more = {}) =>
  create(
    'appointments',
    {
      clientId: client.id,
      start: minutesAgo(-inDays * 1440),
      end: minutesAgo(-inDays * 1440 - 30),
      services: [
        {
          serviceId: null,
          nameSnapshot: 'Cut',
          durationMin: 30,
          priceCents: 4000,
        },
      ],
      totalCents: 4000,
      address: '27 Weir Lane, Brindle',
      status: 'scheduled',
    },
    more,
  );

/** A new row for every table, parents first. */
export function oneOfEach() {
  const client = newClient({
    accessNotes: 'Door code 7391 🔑 "ring"; -- \\ <b>',
    tags: ['PPD allergy'],
    address: '27 Weir Lane, Brindle',
    lat: 52.044966123456,
    lng: -20,
  });
  const visit = newVisit(client);
  const linked = { clientId: client.id, appointmentId: visit.id };
  return {
    profile: create('business-profiles', {
      name: 'Curl Up',
      baseAddress: '1 Comb Street, Ashwick',
      bufferMin: 15,
      currency: 'EUR',
    }),
    hours: create('working-hours', {
      weekday: 2,
      start: '09:00',
      end: '24:00',
    }),
    blocked: create('blocked-periods', {
      start: '2027-08-01T00:00:00.000Z',
      end: '2027-08-15T00:00:00.000Z',
    }),
    service: create('services', {
      name: 'Colour',
      durationMin: 90,
      priceCents: 5500,
      active: false,
    }),
    client,
    visit,
    leg: create('travel-legs', {
      date: '2027-03-02',
      fromRef: 'home',
      toAppointmentId: visit.id,
      distanceM: 5000,
      durationS: 600,
      computedAt: '2027-03-01T08:00:00.000Z',
    }),
    payment: create('payments', {
      ...linked,
      amountCents: 2_000_000_000,
      method: 'cash',
      paidOn: '2027-03-02',
    }),
    note: create('technical-notes', {
      ...linked,
      date: '2027-03-02',
      text: 'Roots only',
      shade: '6.1',
      developerPct: 1.9,
    }),
    photo: create('gallery-photos', {
      ...linked,
      localPath: 'photos/after.jpg',
      takenAt: '2027-03-02T10:00:00.000Z',
    }),
  };
}

/** Stores one row in every table, and returns the writes by name. */
export async function fillDiary(phone) {
  const diary = oneOfEach();
  const outcomes = await phone.push(...Object.values(diary));
  if (outcomes.some((outcome) => outcome !== 'stored')) {
    throw new Error(`The sample diary was not stored: ${outcomes}`);
  }
  return diary;
}

export const tombstone = ({ id }) => ({ id, deleted: true });
