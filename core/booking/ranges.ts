import { MINUTE_MS } from '../time/calendar';
import type { Span } from '../time/zone';

/** The time that a stored visit or blocked period takes. */
export const spanOf = (row: { start: string; end: string }): Span => ({
  start: Date.parse(row.start),
  end: Date.parse(row.end),
});

/** Whole minutes, rounded down. Negative when `end` comes first. */
export const minutesOf = ({ start, end }: Span) =>
  Math.floor((end - start) / MINUTE_MS);

export const overlaps = (a: Span, b: Span) =>
  a.start < b.end && b.start < a.end;

export const contains = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const rangeAt = (instant: number, ranges: readonly Span[]) =>
  ranges.find(({ start, end }) => start <= instant && instant < end);

/** The part that two overlapping spans share. */
export const intersect = (a: Span, b: Span): Span => ({
  start: Math.max(a.start, b.start),
  end: Math.min(a.end, b.end),
});

/** In order, with empty spans dropped and touching ones joined. */
export function mergeSpans(spans: readonly Span[]) {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

/** What is left of `spans` once `holes` are cut out. */
export function subtractSpans(spans: readonly Span[], holes: readonly Span[]) {
  const cuts = mergeSpans(holes);
  const left: Span[] = [];
  for (const span of spans) {
    let start = span.start;
    for (const cut of cuts) {
      if (!overlaps(span, cut)) continue;
      if (start < cut.start) left.push({ start, end: cut.start });
      start = cut.end;
    }
    if (start < span.end) left.push({ start, end: span.end });
  }
  return left;
}
