import type { AppointmentService, Client, Service } from '../records/types';

/** One service of one visit, with its own duration and price. */
export type Line = Omit<AppointmentService, 'appointmentId'>;
export type Terms = Client['serviceTerms'][number];

/** Tells one service from another. A one-off has only its name. */
export const lineKey = (line: Line) => line.serviceId ?? line.nameSnapshot;

/** A service as this client gets it. */
export function lineFor(service: Service, terms: readonly Terms[]): Line {
  const own = terms.find(({ serviceId }) => serviceId === service.id);
  return {
    serviceId: service.id,
    nameSnapshot: service.name,
    durationMin: own?.durationMin ?? service.durationMin,
    priceCents: own?.priceCents ?? service.priceCents,
  };
}

export const linesOf = (visit: { services: AppointmentService[] }): Line[] =>
  visit.services.map(
    ({ serviceId, nameSnapshot, durationMin, priceCents }) => ({
      serviceId,
      nameSnapshot,
      durationMin,
      priceCents,
    }),
  );

/** The same services at today's terms, less those no longer offered. */
export const linesAgain = (
  lines: readonly Line[],
  services: readonly Service[],
  terms: readonly Terms[],
) =>
  lines.flatMap((line) => {
    if (!line.serviceId) return line;
    const service = services.find(({ id }) => id === line.serviceId);
    return service?.active ? lineFor(service, terms) : [];
  });

/**
 * What to remember when a line is changed. Only the changed figure counts, so
 * an old price left as it was does not become the client's price for good.
 */
export function termsFrom(
  before: Line,
  after: Line,
  service: Service,
  terms: readonly Terms[],
): Terms {
  const usual = lineFor(service, terms);
  function own(field: 'durationMin' | 'priceCents') {
    const value = after[field] === before[field] ? usual[field] : after[field];
    return value === service[field] ? null : value;
  }
  return {
    serviceId: service.id,
    durationMin: own('durationMin'),
    priceCents: own('priceCents'),
  };
}

/** Later terms replace earlier ones; those that follow the service drop out. */
export const mergeTerms = (...lists: (readonly Terms[])[]) =>
  [
    ...new Map(lists.flat().map((terms) => [terms.serviceId, terms])).values(),
  ].filter((terms) => terms.durationMin !== null || terms.priceCents !== null);
