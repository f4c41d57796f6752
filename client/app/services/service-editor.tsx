import { zodResolver } from '@hookform/resolvers/zod';
import { serviceForm } from '@roundbrush/core/business/service-form';
import { priceText } from '@roundbrush/core/money/price';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FormField } from '@/components/form-field';
import { SwitchRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { nextField } from '@/components/text-field';
import { Unit } from '@/components/unit';
import { useDeleteService } from '@/hooks/business/use-delete-service';
import { showSaved } from '@/hooks/feedback';
import { useAction } from '@/hooks/use-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile, useRow } from '@/hooks/use-records';
import { create, update, useSave } from '@/hooks/use-save';
import type { ScreenProps } from '../navigation/flows';

export function ServiceEditor({ route }: ScreenProps<'ServiceEditor'>) {
  const { currency } = useProfile();
  const service = useRow('services', route.params?.serviceId);
  const save = useSave();
  const deleteService = useDeleteService();
  const start = service ?? route.params;

  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(serviceForm(currency)),
    defaultValues: {
      name: start?.name ?? '',
      durationMin: String(start?.durationMin ?? 30),
      priceCents: service ? priceText(service.priceCents, currency) : '',
      active: service?.active ?? true,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const leave = useDiscardGuard(isDirty);

  const submit = useAction(
    handleSubmit(async (fields) => {
      const edited = Object.fromEntries(
        Object.entries(fields).filter(([name]) => name in dirtyFields),
      );
      await save([
        service
          ? update('services', service.id, edited)
          : create('services', fields),
      ]);
      showSaved({ text: 'Service saved' });
      leave();
    }),
  );

  return (
    <Screen
      kind="form"
      title={service ? 'Edit service' : 'New service'}
      gap={20}
      footer={<Button label="Save service" onPress={submit.run} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        icon={Scissors}
        autoFocus={!start}
        {...nextField(() => setFocus('durationMin'))}
      />
      <FormField
        control={control}
        name="durationMin"
        label="Duration"
        icon={Clock}
        inputMode="numeric"
        selectTextOnFocus
        end={<Unit>min</Unit>}
        {...nextField(() => setFocus('priceCents'))}
      />
      <FormField
        control={control}
        name="priceCents"
        label="Price"
        icon={Banknote}
        inputMode="decimal"
        hint={service && 'Visits already booked keep their price.'}
        placeholder={priceText(0, currency)}
        autoFocus={start && !service}
        end={<Unit>{currency}</Unit>}
        onSubmitEditing={submit.run}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <RowsCard>
            <SwitchRow
              title="Active"
              detail="Offered when you book"
              value={field.value}
              onChange={field.onChange}
            />
          </RowsCard>
        )}
      />
      {service && (
        <Button
          label="Delete service"
          icon={Trash}
          kind="plain"
          color="danger"
          onPress={async () => (await deleteService(service)) && leave()}
        />
      )}
    </Screen>
  );
}
