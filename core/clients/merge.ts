import type { Country } from '../contacts/phone';
import { type Location, locationOf, statusOf } from '../places/location';
import { dayPart } from '../records/schemas';
import type { Fields } from '../records/tables';
import { fold } from '../text/fold';
import { weekdays } from '../time/calendar';
import { hasAddress, sameAddress } from './carry-address';
import { joinedNotes } from './form';
import { fullName } from './name';
import { withOtherNumbers } from './numbers';
import { distinctTags } from './tag-list';

type ClientFields = Fields<'clients'>;
export type Terms = ClientFields['serviceTerms'][number];

const sureness = (location: Location) =>
  ['street', 'house', 'manual'].indexOf(statusOf(location) ?? '');

function mergedHome(kept: ClientFields, other: ClientFields) {
  if (hasAddress(kept) && hasAddress(other) && !sameAddress(kept, other)) {
    const where = other.address ?? `${other.lat}, ${other.lng}`;
    // A door code stays beside the address that it opens.
    const note = joinedNotes(`Other address: ${where}`, other.accessNotes);
    return { location: kept, accessNotes: joinedNotes(kept.accessNotes, note) };
  }
  const otherIsBetter = !hasAddress(kept) || sureness(other) > sureness(kept);
  return {
    location: otherIsBetter ? other : kept,
    accessNotes: joinedNotes(kept.accessNotes, other.accessNotes),
  };
}

function mergedTerms(kept: readonly Terms[], other: readonly Terms[]) {
  const byService = new Map(kept.map((terms) => [terms.serviceId, terms]));
  const overruled = other.filter(({ serviceId, durationMin, priceCents }) => {
    const own = byService.get(serviceId);
    const terms = {
      serviceId,
      durationMin: own?.durationMin ?? durationMin,
      priceCents: own?.priceCents ?? priceCents,
    };
    byService.set(serviceId, terms);
    return (
      (durationMin !== null && durationMin !== terms.durationMin) ||
      (priceCents !== null && priceCents !== terms.priceCents)
    );
  });
  return { serviceTerms: [...byService.values()], overruled };
}

const inEither = <Item>(all: readonly Item[], a: Item[], b: Item[]) =>
  all.filter((item) => a.includes(item) || b.includes(item));

/**
 * One record from two. Where only one value fits, `kept` gives it and the
 * other's is written into the notes, so nothing of either is lost.
 */
export function mergeClients(
  kept: ClientFields,
  other: ClientFields,
  country: Country,
  describeTerms: (terms: Terms) => string,
): ClientFields {
  const { location, accessNotes } = mergedHome(kept, other);
  const { serviceTerms, overruled } = mergedTerms(
    kept.serviceTerms,
    other.serviceTerms,
  );
  const email = kept.email ?? other.email;
  const numbers = [
    ...kept.otherPhones,
    ...other.otherPhones,
    { label: '', number: other.phone ?? '' },
  ];
  const preferences = joinedNotes(
    kept.preferences,
    other.preferences,
    fold(fullName(other)) !== fold(fullName(kept)) &&
      `Also known as ${fullName(other)}`,
    !!other.email &&
      other.email.toLowerCase() !== email?.toLowerCase() &&
      `Other e-mail: ${other.email}`,
    ...overruled.map((terms) => `Other terms: ${describeTerms(terms)}`),
  );
  return {
    firstName: kept.firstName,
    lastName: kept.lastName,
    ...withOtherNumbers(kept.phone || other.phone, numbers, country),
    email,
    ...locationOf(location),
    accessNotes: accessNotes || null,
    preferences: preferences || null,
    tags: distinctTags([...kept.tags, ...other.tags]),
    preferredDays: inEither(weekdays, kept.preferredDays, other.preferredDays),
    preferredParts: inEither(
      dayPart.options,
      kept.preferredParts,
      other.preferredParts,
    ),
    serviceTerms,
    // Undoing an import must not take the other client's records with it.
    importId: kept.importId === other.importId ? kept.importId : null,
  };
}
