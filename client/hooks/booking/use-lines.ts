import type { Person } from '@roundbrush/core/booking/booking';
import {
  type Line,
  lineFor,
  lineKey,
  mergeTerms,
  termsFrom,
} from '@roundbrush/core/booking/lines';
import type { Client } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { useState } from 'react';
import { useRows } from '../use-records';

const SHOWN_AT_FIRST = 5;

/** The services that one person can be given, and the ways to change theirs. */
export function useLines(
  client: Client,
  { lines, newTerms }: Person,
  onChange: (changes: Partial<Person>) => void,
) {
  const services = useRows('services');
  const [expanded, setExpanded] = useState(false);
  // A chip that is switched off keeps its place and its figures, snapshots too.
  const [dropped, setDropped] = useState<Line[]>([]);
  const terms = mergeTerms(client.serviceTerms, newTerms);

  const offered = newestFirst(services, 'createdAt')
    .reverse()
    .filter((service) => service.active)
    .map((service) => lineFor(service, terms));
  const all = new Map(
    [...offered, ...dropped, ...lines].map((line) => [lineKey(line), line]),
  );
  const touched = [...dropped, ...lines].map(lineKey);
  const brief = !expanded && all.size > SHOWN_AT_FIRST + 1;

  const choices = [...all]
    .filter(
      ([key], index) =>
        !brief || index < SHOWN_AT_FIRST || touched.includes(key),
    )
    .map(([key, line]) => {
      const chosen = lines.includes(line);
      function toggle() {
        if (chosen) setDropped([...dropped, line]);
        onChange({
          lines: chosen
            ? lines.filter((other) => lineKey(other) !== key)
            : [...lines, line],
        });
      }
      return { key, name: line.nameSnapshot, chosen, toggle };
    });

  /** Replaces the line at `index`, or adds one past the last. */
  function putLine(index: number, line: Line, remember: boolean) {
    const before = lines[index];
    const service = services.find(({ id }) => id === line.serviceId);
    onChange({
      lines: [...lines.slice(0, index), line, ...lines.slice(index + 1)],
      newTerms:
        remember && before && service
          ? [...newTerms, termsFrom(before, line, service, terms)]
          : newTerms,
    });
  }

  return {
    choices,
    showMore: choices.length < all.size ? () => setExpanded(true) : null,
    putLine,
  };
}
