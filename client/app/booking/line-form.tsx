import { zodResolver } from '@hookform/resolvers/zod';
import type { Line } from '@roundbrush/core/booking/lines';
import { serviceForm } from '@roundbrush/core/business/service-form';
import { priceText } from '@roundbrush/core/money/price';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { nextField } from '@/components/text-field';
import { Unit } from '@/components/unit';
import { useProfile } from '@/hooks/use-records';

interface Props {
  /** Left out for a new one-off service. */
  line?: Line;
  firstName: string;
  onDone: (line: Line, remember: boolean) => void;
}

export function LineForm({ line, firstName, onDone }: Props) {
  const { currency } = useProfile();
  const [remember, setRemember] = useState(true);
  const serviceId = line?.serviceId ?? null;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(serviceForm(currency).omit({ active: true })),
    defaultValues: {
      name: line?.nameSnapshot ?? '',
      durationMin: String(line?.durationMin ?? 30),
      priceCents: line ? priceText(line.priceCents, currency) : '',
    },
  });
  const submit = handleSubmit(({ name, ...figures }) =>
    onDone({ serviceId, nameSnapshot: name, ...figures }, remember),
  );

  return (
    <>
      {!serviceId && (
        <FormField
          control={control}
          name="name"
          label="Name"
          icon={Scissors}
          autoFocus={!line}
          {...nextField(() => setFocus('durationMin'))}
        />
      )}
      <Row gap={12} top>
        <FormField
          grow
          control={control}
          name="durationMin"
          label="Duration"
          end={<Unit>min</Unit>}
          inputMode="numeric"
          selectTextOnFocus
          {...nextField(() => setFocus('priceCents'))}
        />
        <FormField
          grow
          control={control}
          name="priceCents"
          label="Price"
          end={<Unit>{currency}</Unit>}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
      </Row>
      {serviceId && (
        <RowsCard>
          <SwitchRow
            title={`Remember for ${firstName}`}
            detail="Their next bookings start from this"
            value={remember}
            onChange={setRemember}
          />
        </RowsCard>
      )}
      <Button label={line ? 'Done' : 'Add service'} onPress={() => submit()} />
    </>
  );
}
