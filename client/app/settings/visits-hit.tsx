import { fullName } from '@roundbrush/core/clients/name';
import { count } from '@roundbrush/core/text/format';
import type { Span } from '@roundbrush/core/time/zone';
import { Callout } from '@/components/callout';
import { RowsCard } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { useFormat } from '@/hooks/use-format';
import { useDiary, useVisitsIn } from '@/hooks/use-records';

export const useVisitsHit = (span: Span) =>
  useVisitsIn(span).filter(({ status }) => status === 'scheduled');

/** Names the visits that a blocked period falls on. */
export function VisitsHit({
  span,
  onOpen,
}: {
  span: Span;
  onOpen?: (appointmentId: string) => void;
}) {
  const diary = useDiary();
  const format = useFormat();
  const visits = useVisitsHit(span);
  if (visits.length === 0) return null;
  return (
    <Column gap={8}>
      <Callout
        tone="warning"
        title={`${count(visits.length, 'visit falls', 'visits fall')} in this period`}
        text="Blocking time does not move or cancel a visit."
      />
      <RowsCard>
        {visits.map(({ id, clientId, start, end }) => {
          const client = diary.row('clients', clientId);
          return (
            <ListRow
              key={id}
              title={client ? fullName(client) : 'Visit'}
              detail={`${format.day(format.dateOf(start))} · ${format.timeRange(start, end)}`}
              onPress={onOpen && (() => onOpen(id))}
            />
          );
        })}
      </RowsCard>
    </Column>
  );
}
