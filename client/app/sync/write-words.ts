import type {
  PaymentMethod,
  VisitStatus,
} from '@roundbrush/core/records/types';
import { duration, type Format } from '@roundbrush/core/text/format';
import { statusLabels } from '@roundbrush/core/visits/status';
import { type QueuedWrite, recordOf } from '@/hooks/sync/use-sync-actions';
import { methods } from '../payments/methods';

export function titleOf(write: QueuedWrite) {
  const record = recordOf(write);
  if (write.kind === 'delete')
    return `${write.mergeInto ? 'Merged' : 'Deleted'} ${record}`;
  return `${write.previous ? 'Changed' : 'New'} ${record}`;
}

export const dayAndTime = (at: string | number, format: Format) =>
  `${format.day(format.dateOf(at))}, ${format.time(at)}`;

/** The fields that are typed as text, and so can be mended in place. */
const textLabels: Record<string, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  accessNotes: 'Access notes',
  preferences: 'Preferences',
  needsNote: 'Needs',
  text: 'Note',
  product: 'Product',
  shade: 'Shade',
  caption: 'Caption',
  reason: 'Reason',
};

type Wording = [label: string, show: (value: never) => string];

function wordings(format: Format): Record<string, Wording> {
  // Working hours hold clock times where visits hold instants.
  const moment = (at: string) =>
    at.includes('T') ? dayAndTime(at, format) : at;
  const each = (key: string) => (items: Record<string, string>[]) =>
    items.map((item) => item[key]).join(', ');
  return {
    weekday: ['Day', format.weekday],
    start: ['Start', moment],
    end: ['End', moment],
    date: ['Date', format.shortDate],
    paidOn: ['Paid on', format.shortDate],
    services: ['Services', each('nameSnapshot')],
    otherPhones: ['Other numbers', each('number')],
    tags: ['Tags', (tags: string[]) => tags.join(', ')],
    address: ['Address', String],
    baseAddress: ['Home base', String],
    status: ['Status', (status: VisitStatus) => statusLabels[status]],
    method: ['Method', (method: PaymentMethod) => methods[method].label],
    totalCents: ['Total', format.money],
    priceCents: ['Price', format.money],
    amountCents: ['Amount', format.money],
    durationMin: ['Duration', duration],
    bufferMin: ['Buffer', duration],
    processingMin: ['Processing time', duration],
    developerPct: ['Developer', (percent: number) => `${percent}%`],
    currency: ['Currency', String],
    timeZone: ['Time zone', String],
  };
}

export interface WrittenField {
  name: string;
  label: string;
  text: string;
  mendable: boolean;
}

/** What the hairdresser entered in a write, without ids and coordinates. */
export function writtenFields(
  write: QueuedWrite,
  format: Format,
): WrittenField[] {
  if (write.kind === 'delete') return [];
  const known = wordings(format);
  return Object.entries(write.fields).flatMap(([name, value]) => {
    const [label, show] = known[name] ?? [textLabels[name], String];
    const text = label && value !== null ? show(value as never) : '';
    // An empty field is news only where an edit has emptied it.
    if (!label || (!text && !write.previous)) return [];
    return { name, label, text, mendable: name in textLabels };
  });
}
