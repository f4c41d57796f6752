import { typedLocation } from '../places/location';
import { email } from '../records/fields';
import type { NewFields } from '../records/tables';
import { validateFields } from '../records/validate';
import type { ContactDraft } from './draft';

export interface Problem {
  /** The draft's field as a dotted path, or empty for the whole contact. */
  field: string;
  message: string;
  /** What the source wrote there, where that is what is wrong. */
  value?: string;
  /** It cannot be saved like this. Any other problem can be waved through. */
  blocking: boolean;
}

export const problemText = ({ message, value }: Problem) =>
  value ? `${message}: “${value}”` : message;

export const isEmail = (text: string) => email.safeParse(text).success;

/** The client that a draft becomes. Its address waits to be looked up. */
export const clientOf = (draft: ContactDraft): NewFields<'clients'> => ({
  ...draft,
  ...typedLocation(draft.address),
  phone: draft.phone || null,
  email: draft.email || null,
  accessNotes: draft.accessNotes || null,
  preferences: draft.preferences || null,
});

// What is left of a letter that was saved in one encoding and read in another.
const garbled =
  /[\ufffd\x80-\x9f‚ƒ†‡ˆ‰˜¡-©¬¯±-³¶¸¹¼-¿×÷]|[ÃÂ][\xa0-\xbfŸœ–„]|\p{Ll}[ŽŠŸŒ]|\p{L}[ŽŠŸŒ]\p{Ll}|\p{L}[?„”•™]\p{L}|\?\?|[À-ÿ]{5}/u;

export const looksGarbled = (text: string) =>
  /[^ ->@-~]/.test(text) && garbled.test(text);

const fieldNames: Record<string, string> = {
  firstName: 'first name',
  lastName: 'last name',
  phone: 'phone number',
  otherPhones: 'list of numbers',
  address: 'address',
  accessNotes: 'access note',
  preferences: 'note',
  tags: 'list of tags',
};

function unsavable(draft: ContactDraft, field: string): Problem {
  const problem = { field, blocking: true };
  if (field === 'email') {
    const message = 'This is not an e-mail address';
    return { ...problem, message, value: draft.email };
  }
  const key = field.split('.')[0] as keyof ContactDraft;
  const name = fieldNames[key];
  return {
    ...problem,
    message: draft[key] ? `The ${name} is too long` : `No ${name}`,
  };
}

/** `doubts` holds, for each doubtful number, why it may be wrong. */
export function problemsOf(
  draft: ContactDraft,
  doubts: ReadonlyMap<string, string | null>,
): Problem[] {
  const checked = validateFields('clients', clientOf(draft));
  const problems = Object.keys(checked.ok ? {} : checked.errors).map((field) =>
    unsavable(draft, field),
  );
  const query = (field: string, message: string, value: string) =>
    problems.push({ field, message, value, blocking: false });

  for (const field of ['firstName', 'lastName', 'address'] as const) {
    const value = draft[field];
    if (looksGarbled(value)) {
      query(field, 'Some letters are garbled', value);
    } else if (field !== 'address' && /\d{3}|[@<>=#[\]]/.test(value)) {
      query(field, 'This does not look like a name', value);
    }
  }
  [draft.phone, ...draft.otherPhones.map(({ number }) => number)].forEach(
    (number, at) => {
      const doubt = doubts.get(number);
      const field = at === 0 ? 'phone' : `otherPhones.${at - 1}.number`;
      if (doubt) query(field, doubt, number);
    },
  );
  return problems;
}
