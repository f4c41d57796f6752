import Trash2 from 'lucide-react-native/icons/trash-2';
import { Controller } from 'react-hook-form';
import { Button, IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { DateField } from '@/components/pickers/picker-fields';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Unit } from '@/components/unit';
import { usePaymentForm } from '@/hooks/appointments/use-payment-form';
import { useFormat } from '@/hooks/use-format';
import { ClientLine } from '../appointments/client-line';
import { VisitField } from '../appointments/visit-field';
import type { ScreenProps } from '../navigation/flows';
import { methodNames, methods } from './methods';
import { styles } from './record-payment-styles';

export function RecordPayment({ route }: ScreenProps<'RecordPayment'>) {
  const { clientId, paymentId } = route.params;
  const { money } = useFormat();
  const { control, currency, dueCents, visitId, link, submit, discard } =
    usePaymentForm(route.params);
  const due =
    dueCents > 0
      ? `${money(dueCents)} is still due.`
      : 'Nothing is due. A payment goes towards the balance.';

  return (
    <Screen
      kind="form"
      title={paymentId ? 'Edit payment' : 'Record payment'}
      gap={20}
      actions={
        !!paymentId && (
          <IconButton
            icon={Trash2}
            label="Delete payment"
            color="danger"
            onPress={discard}
          />
        )
      }
      footer={<Button label="Save payment" onPress={submit} />}
    >
      <ClientLine clientId={clientId} />
      <FormField
        control={control}
        name="amountCents"
        label="Amount"
        hint={paymentId ? undefined : due}
        inputMode="decimal"
        selectTextOnFocus
        style={styles.amount}
        end={<Unit>{currency}</Unit>}
      />
      <Controller
        control={control}
        name="method"
        render={({ field }) => (
          <Field label="Method">
            <Row wrap role="radiogroup" aria-label="Method">
              {methodNames.map((method) => (
                <Chip
                  key={method}
                  {...methods[method]}
                  single
                  selected={field.value === method}
                  onPress={() => field.onChange(method)}
                  style={styles.method}
                />
              ))}
            </Row>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="paidOn"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField
            label="Date"
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <VisitField clientId={clientId} value={visitId} onChange={link} />
      <Text variant="caption">This is a record only. No money is moved.</Text>
    </Screen>
  );
}
