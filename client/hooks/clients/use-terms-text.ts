import type { Terms } from '@roundbrush/core/clients/merge';
import { duration } from '@roundbrush/core/text/format';
import { useFormat } from '../use-format';
import { useRows } from '../use-records';

/** Words for a client's own duration and price: "Colour, 2 h, €60.00". */
export function useTermsText() {
  const services = useRows('services');
  const format = useFormat();
  return ({ serviceId, durationMin, priceCents }: Terms) =>
    [
      services.find(({ id }) => id === serviceId)?.name ?? 'A former service',
      durationMin !== null && duration(durationMin),
      priceCents !== null && format.money(priceCents),
    ]
      .filter(Boolean)
      .join(', ');
}
