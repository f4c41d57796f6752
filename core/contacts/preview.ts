import {
  type DuplicateIndex,
  duplicateIndex,
  type Match,
  type Person,
} from '../clients/duplicates';
import { fullName } from '../clients/name';
import { foldedWords } from '../text/fold';
import { contactOf, type Entry, entryOf } from './entry';
import { canBeSaved } from './mend';
import type { Country } from './phone';
import { mapWork, partOf, type Work } from './work';

/** `known` is a client already, or a repeat of an earlier row. */
export type Verdict = 'new' | 'known' | 'attention';

export interface PreviewRow extends Entry {
  /** The entry's position among those given. */
  index: number;
  verdict: Verdict;
  /** Why a `known` row adds nobody, fit to show. */
  reason?: string;
}

type KnownClient = Person & { importId: string | null };

/** The details that can tell who this is: a faulty one may have been mended. */
function evidenceOf({ draft, problems }: Entry): Person {
  const sound = (field: string) => !problems.some((p) => p.field === field);
  return {
    ...draft,
    phone: sound('phone') ? draft.phone : '',
    otherPhones: draft.otherPhones.filter((_, at) =>
      sound(`otherPhones.${at}.number`),
    ),
    email: sound('email') ? draft.email : '',
    // Namesakes in one town are not one person.
    address:
      sound('address') && /\d/.test(draft.address.replace(/^\d{4,5} \D+$/, ''))
        ? draft.address
        : '',
  };
}

const isSame = ({ likeness }: Match<unknown>) => likeness === 'same';

/** Whether an earlier import made this client of the entry, its name mended. */
function wasMendedInto(entry: Entry, { person, shared }: Match<KnownClient>) {
  const sound = (['firstName', 'lastName'] as const).filter(
    (field) => !entry.problems.some((problem) => problem.field === field),
  );
  const name = foldedWords(fullName(person));
  return (
    sound.length < 2 &&
    person.importId !== null &&
    shared.length > 0 &&
    sound
      .flatMap((field) => foldedWords(entry.draft[field]))
      .every((word) => name.includes(word))
  );
}

function judge(
  entry: Entry,
  matches: Match<KnownClient>[],
  claimed: ReadonlySet<KnownClient>,
): Pick<PreviewRow, 'verdict' | 'reason' | 'problems'> {
  const { choice, problems } = entry;

  const known =
    matches.find(isSame) ??
    matches.find((m) => !claimed.has(m.person) && wasMendedInto(entry, m));
  if (known && choice !== 'separate') {
    const reason = `Already here as ${fullName(known.person)}`;
    return { verdict: 'known', reason, problems };
  }
  if (choice && canBeSaved(entry)) return { verdict: 'new', problems };

  const queries = matches
    .filter(({ likeness }) => likeness === 'similar')
    .slice(0, 1)
    .map(({ person, shared }) => ({
      field: '',
      message:
        shared.length > 0
          ? `May be your client ${fullName(person)}`
          : `You have a client ${fullName(person)} with other details`,
      blocking: false,
    }));
  const all = [...problems, ...queries];
  return { verdict: all.length > 0 ? 'attention' : 'new', problems: all };
}

/** Adds a repeat's details to the row that it repeats, so that none is lost. */
function joinRepeat(
  row: PreviewRow,
  earlier: DuplicateIndex<Person & { row: PreviewRow }>,
  country: Country,
) {
  const evidence = evidenceOf(row);
  // The row that a match leads to may have gained details since it was filed.
  const stillSame = ({ person, shared }: Match<{ row: PreviewRow }>) =>
    shared.length > 0 ||
    duplicateIndex([evidenceOf(person.row)], country)
      .matches(evidence)
      .some(isSame);
  const first =
    row.choice === 'separate'
      ? undefined
      : earlier.matches(evidence).filter(isSame).find(stillSame)?.person.row;
  const joined = first && entryOf(contactOf(first.draft, row.draft), country);
  if (first && joined && canBeSaved(joined)) {
    first.draft = joined.draft;
    row.verdict = 'known';
    row.reason = `Repeats ${first.place.toLowerCase() || 'another contact'}, and is joined to it`;
    earlier.add({ ...evidence, row: first });
  } else {
    earlier.add({ ...evidence, row });
  }
  return row;
}

/** Gives every entry a verdict, in the order given. No client is changed. */
export function* previewOf(
  entries: readonly Entry[],
  clients: readonly KnownClient[],
  country: Country,
): Work<PreviewRow[]> {
  const file = duplicateIndex<KnownClient>([], country);
  yield* partOf(mapWork(clients, file.add), 0, 0.2);

  // A client whom one row names in full is not another row, mended.
  const claimed = new Set<KnownClient>();
  const matching = mapWork(entries, (entry) => {
    const matches = clients.length > 0 ? file.matches(evidenceOf(entry)) : [];
    const same = matches.find(isSame);
    if (same) claimed.add(same.person);
    return { entry, matches };
  });
  const matched = yield* partOf(matching, 0.2, 0.5);

  const earlier = duplicateIndex<Person & { row: PreviewRow }>([], country);
  const judging = mapWork(matched, ({ entry, matches }, index) => {
    const row = { ...entry, ...judge(entry, matches, claimed), index };
    return row.verdict === 'new' ? joinRepeat(row, earlier, country) : row;
  });
  return yield* partOf(judging, 0.5, 1);
}

export function byVerdict(rows: readonly PreviewRow[]) {
  const groups: Record<Verdict, PreviewRow[]> = {
    new: [],
    attention: [],
    known: [],
  };
  for (const row of rows) groups[row.verdict].push(row);
  return groups;
}
