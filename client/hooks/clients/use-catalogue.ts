import { cataloguer } from '@roundbrush/core/clients/catalogue';
import type { Person } from '@roundbrush/core/clients/duplicates';
import type { Country } from '@roundbrush/core/contacts/phone';
import { useEffect } from 'react';
import { type Diary, useDiary, useProfile, useRows } from '../use-records';

const cataloguers = new WeakMap<Diary, ReturnType<typeof cataloguer>>();

function cataloguerOf(diary: Diary, country: Country) {
  let kept = cataloguers.get(diary);
  if (!kept || kept.country !== country) {
    kept = cataloguer(country);
    cataloguers.set(diary, kept);
  }
  return kept;
}

export const useCatalogue = () =>
  cataloguerOf(useDiary(), useProfile().country).read(useRows('clients'));

/** The other clients that `person` may be, or live with. */
export const useMatches = (person: Person, ownId: string) =>
  useCatalogue()
    .matches(person)
    .filter((match) => match.person.id !== ownId);

// Lets the screen that is opening paint first.
const START_AFTER_MS = 150;
const ROWS_A_SLICE = 200;

/** Files the clients in short slices, so that no screen has to wait for it. */
export function useCatalogueKeeper() {
  const diary = useDiary();
  const clients = useRows('clients');
  const { country } = useProfile();

  useEffect(() => {
    let timer = setTimeout(function work() {
      const done = cataloguerOf(diary, country).prepare(clients, ROWS_A_SLICE);
      if (!done) timer = setTimeout(work, 0);
    }, START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [diary, clients, country]);
}
