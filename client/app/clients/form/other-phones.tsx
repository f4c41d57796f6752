import type { TypedClient } from '@roundbrush/core/clients/form';
import { limits } from '@roundbrush/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/button';
import { Callout } from '@/components/callout';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { Column, Row } from '@/components/layout';
import { nextField } from '@/components/text-field';
import { styles } from '../client-form-styles';
import { PhoneField } from './phone-field';

const usualLabels = ['Home', 'Work', 'Relative', 'Carer'];

function OtherPhone({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}) {
  const { control, setFocus, setValue } = useFormContext<TypedClient>();
  const labelField = `otherPhones.${index}.label` as const;
  const label = useWatch({ control, name: labelField });
  const place = index + 2;
  return (
    <Column gap={8} style={styles.otherPhone}>
      <PhoneField
        name={`otherPhones.${index}.number`}
        label={`Number ${place}`}
        end={
          <IconButton
            icon={X}
            color="muted"
            label={`Remove number ${place}`}
            onPress={onRemove}
          />
        }
        {...nextField(() => setFocus(labelField))}
      />
      <FormField
        control={control}
        name={labelField}
        label={`Label of number ${place}`}
        hideLabel
        icon={Tag}
        placeholder="Whose number is it?"
        autoComplete="off"
        {...nextField(() => setFocus('location'))}
      />
      {!label && (
        <Row gap={6} wrap>
          {usualLabels.map((usual) => (
            <Chip
              key={usual}
              label={usual}
              style={styles.evenChip}
              onPress={() => setValue(labelField, usual, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function OtherPhones() {
  const { control, formState } = useFormContext<TypedClient>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'otherPhones',
  });
  const fault = formState.errors.otherPhones;
  const error = fault?.root?.message ?? fault?.message;
  return (
    <>
      {fields.map(({ id }, index) => (
        <OtherPhone key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {error ? <Callout tone="danger" text={error} /> : null}
      {fields.length < limits.otherPhones && (
        <Button
          kind="plain"
          small
          icon={Plus}
          label="Add another number"
          style={styles.addNumber}
          onPress={() =>
            append(
              { label: '', number: '' },
              { focusName: `otherPhones.${fields.length}.number` },
            )
          }
        />
      )}
    </>
  );
}
