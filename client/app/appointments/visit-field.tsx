import { isPayable } from '@roundbrush/core/money/balance';
import type { Appointment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { ChoiceField } from '@/components/field';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/hooks/use-format';
import { useRow, useRowsOf } from '@/hooks/use-records';

interface Props {
  clientId: string;
  value: string | null | undefined;
  onChange: (visit: Appointment | undefined) => void;
}

const LABEL = 'Linked appointment';
const NONE = 'No appointment';

/** Ties a payment or a note to one of the client's visits, or to none. */
export function VisitField({ clientId, value, onChange }: Props) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const chosen = useRow('appointments', value);
  const visits = useRowsOf('appointments', 'clientId', clientId);
  if (visits.length === 0) return null;

  const when = ({ start }: Appointment) =>
    `${format.shortDate(format.dateOf(start))}, ${format.time(start)}`;
  const option = (visit?: Appointment) => (
    <ListRow
      title={visit ? when(visit) : NONE}
      detail={visit && serviceNames(visit)}
      end={visit === chosen ? <Icon icon={Check} color="accent" /> : null}
      onPress={() => {
        setOpen(false);
        onChange(visit);
      }}
    />
  );

  return (
    <>
      <ChoiceField
        label={LABEL}
        icon={Scissors}
        value={chosen ? when(chosen) : null}
        placeholder={NONE}
        hint={chosen && serviceNames(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={LABEL} scroll={false} onClose={() => setOpen(false)}>
          <FlashList
            data={newestFirst(visits.filter(isPayable), 'start')}
            keyExtractor={(visit) => visit.id}
            renderItem={({ item }) => option(item)}
            ListHeaderComponent={option()}
          />
        </Sheet>
      )}
    </>
  );
}
