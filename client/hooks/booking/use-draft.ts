import type { Calendar } from '@roundbrush/core/booking/availability';
import type { Person } from '@roundbrush/core/booking/booking';
import { linesAgain } from '@roundbrush/core/booking/lines';
import { usualRepeat } from '@roundbrush/core/booking/repeat';
import type { Location } from '@roundbrush/core/places/location';
import { references } from '@roundbrush/core/records/tables';
import { dequal } from 'dequal';
import { useState } from 'react';
import { useNow } from '../use-now';
import { useDiary } from '../use-records';
import {
  type BookingRequest,
  type Draft,
  firstDraft,
  personFor,
} from './draft';

const entered = ({ people, location, start, repeat }: Draft) => [
  people,
  location,
  start,
  repeat,
];

/** The booking form's state, and the ways to change it. */
export function useDraft(request: BookingRequest, calendar: Calendar) {
  const diary = useDiary();
  const now = useNow();
  const [untouched, setUntouched] = useState(() =>
    firstDraft(request, diary, calendar, now),
  );
  const [draft, setDraft] = useState(untouched);
  const { people } = draft;

  function change(changes: Partial<Draft>) {
    // Skips and moves belong to the dates that they were made for.
    const newDates = ['start', 'following'].some((key) => key in changes);
    setDraft((last) => ({
      ...last,
      ...(newDates && { exceptions: {} }),
      ...changes,
    }));
  }

  const changePerson = (index: number, changes: Partial<Person>) =>
    setDraft((last) => ({
      ...last,
      people: last.people.map((person, at) =>
        at === index ? { ...person, ...changes } : person,
      ),
    }));

  /** Services that were picked by hand stay, at the new client's terms. */
  function linesAfterSwap({ clientId, visit, lines }: Person, chosen: Person) {
    if (visit) return lines;
    if (dequal(lines, personFor(diary, clientId, now).lines))
      return chosen.lines;
    const terms = diary.row('clients', chosen.clientId)?.serviceTerms ?? [];
    return linesAgain(lines, diary.rows('services'), terms);
  }

  /** Puts a client at a place in the stop. One past the last adds a person. */
  function chooseClient(index: number, clientId: string) {
    if (people.some((person) => person.clientId === clientId)) return;
    const chosen = personFor(diary, clientId, now);
    const replaced = people[index];
    if (replaced) {
      const lines = linesAfterSwap(replaced, chosen);
      changePerson(index, { clientId, lines, newTerms: [] });
    } else {
      change({ people: [...people, chosen] });
      // One tap on a name is not worth a question on the way out.
      if (index === 0) setUntouched({ ...untouched, people: [chosen] });
    }
  }

  /** Someone already booked keeps their visit, as a stop of its own. */
  function removePerson(index: number, location: Location) {
    const rest = people.filter((_, at) => at !== index);
    const unmoved = draft.start === draft.opened?.start && rest[0]?.visit;
    change({
      people: rest.map((person) => ({ ...person, pauseMin: 0 })),
      stopId: people[index]?.visit ? null : draft.stopId,
      ...(unmoved && { start: Date.parse(unmoved.start) }),
      // The stop stays where it is, though the next person may live elsewhere.
      ...(index === 0 && !rest[0]?.visit && { location }),
    });
  }

  /** Payments, notes and photos of a visit belong to its client. */
  const canChangeClient = ({ visit }: Person) =>
    !visit ||
    references.every(
      ({ table, field }) =>
        field !== 'appointmentId' ||
        diary.rowsOf(table, field, visit.id).length === 0,
    );

  function setRepeating(on: boolean) {
    const history = diary.rowsOf(
      'appointments',
      'clientId',
      people[0]?.clientId,
    );
    change({ repeat: on ? usualRepeat(history) : null, exceptions: {} });
  }

  return {
    draft,
    unsaved: !dequal(entered(draft), entered(untouched)),
    change,
    changePerson,
    chooseClient,
    removePerson,
    canChangeClient,
    setRepeating,
  };
}

export type DraftForm = ReturnType<typeof useDraft>;
