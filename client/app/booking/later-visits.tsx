import { stayOf } from '@roundbrush/core/booking/booking';
import {
  type Exceptions,
  type Occurrence,
  repeatLimits,
} from '@roundbrush/core/booking/repeat';
import { count } from '@roundbrush/core/text/format';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useWording } from '@/hooks/booking/use-wording';
import { useStyles } from './booking-styles';
import { Clash } from './clash';
import type { PartProps } from './part-props';

function OccurrenceRow({
  occurrence,
  onExcept,
}: {
  occurrence: Occurrence;
  onExcept: (exception: Exceptions[number]) => void;
}) {
  const styles = useStyles();
  const { booking, state, warnings, others } = occurrence;
  const when = useWording().span(stayOf(booking));
  const planned = state === 'planned';
  const action = planned ? 'Skip' : 'Undo';
  const skipped = booking.people.some((person) => person.visit)
    ? 'Left as it was'
    : 'Skipped';
  return (
    <Column style={[styles.occurrence, warnings.length > 0 && styles.clash]}>
      <Row>
        <Row grow wrap gap={6}>
          <Text weight="medium" color={state === 'skipped' ? 'muted' : 'text'}>
            {when}
          </Text>
          {!planned && <Badge label={state === 'moved' ? 'Moved' : skipped} />}
        </Row>
        <Button
          label={action}
          aria-label={`${action} ${when}`}
          kind="plain"
          small
          onPress={() => onExcept(planned ? 'skip' : undefined)}
        />
      </Row>
      <Clash
        booking={booking}
        warnings={warnings}
        schedule={others}
        onMove={onExcept}
      />
    </Column>
  );
}

/** How a booking repeats, and each later date with its clashes. */
export function LaterVisits({ form, plan }: PartProps) {
  const { repeat, exceptions } = form.draft;
  return (
    <>
      {repeat && (
        <>
          <Stepper
            label="Every"
            {...repeatLimits.everyWeeks}
            value={repeat.everyWeeks}
            text={count(repeat.everyWeeks, 'week')}
            onChange={(everyWeeks) =>
              form.change({ repeat: { ...repeat, everyWeeks }, exceptions: {} })
            }
          />
          <Stepper
            label="Visits in all"
            {...repeatLimits.visits}
            value={repeat.visits}
            text={count(repeat.visits, 'visit')}
            hint={plan.booking ? undefined : 'Choose a time to see the dates.'}
            onChange={(visits) =>
              form.change({ repeat: { ...repeat, visits } })
            }
          />
        </>
      )}
      {plan.preview.length > 0 && (
        <Section title="Following visits">
          <RowsCard>
            {plan.preview.map((occurrence, index) => (
              <OccurrenceRow
                key={index}
                occurrence={occurrence}
                onExcept={(exception) =>
                  form.change({
                    exceptions: { ...exceptions, [index]: exception },
                  })
                }
              />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
