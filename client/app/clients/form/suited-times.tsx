import type { TypedClient } from '@roundbrush/core/clients/form';
import { dayPart } from '@roundbrush/core/records/schemas';
import { weekdays } from '@roundbrush/core/time/calendar';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { useFormat } from '@/hooks/use-format';
import { styles } from '../client-form-styles';

export const partNames = {
  morning: 'Mornings',
  afternoon: 'Afternoons',
  evening: 'Evenings',
};

const toggled = <Item,>(all: readonly Item[], chosen: Item[], item: Item) =>
  all.filter((each) => chosen.includes(each) !== (each === item));

export function SuitedTimes() {
  const { control, setValue } = useFormContext<TypedClient>();
  const [days, parts] = useWatch({
    control,
    name: ['preferredDays', 'preferredParts'],
  });
  const format = useFormat();
  return (
    <Field
      label="Times that suit"
      hint="Best times keep to these. Leave them off if any time suits."
    >
      <Row gap={4} wrap>
        {weekdays.map((day) => (
          <Chip
            key={day}
            label={format.weekday(day, 'short')}
            aria-label={format.weekday(day)}
            selected={days.includes(day)}
            style={styles.dayChip}
            onPress={() =>
              setValue('preferredDays', toggled(weekdays, days, day), {
                shouldDirty: true,
              })
            }
          />
        ))}
      </Row>
      <Row gap={4} wrap>
        {dayPart.options.map((part) => (
          <Chip
            key={part}
            label={partNames[part]}
            selected={parts.includes(part)}
            style={styles.evenChip}
            onPress={() =>
              setValue(
                'preferredParts',
                toggled(dayPart.options, parts, part),
                { shouldDirty: true },
              )
            }
          />
        ))}
      </Row>
    </Field>
  );
}
