import type { LocalDate } from '@roundbrush/core/time/calendar';
import { Callout } from '@/components/callout';
import { ClientBrief } from '@/components/client-brief';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { BestTimes } from './best-times';
import { BookingFooter } from './booking-footer';
import { FreeTimes } from './free-times';
import { LaterVisits } from './later-visits';
import { NeedsNotes } from './needs-notes';
import type { PartProps } from './part-props';
import { PersonPart } from './person-part';
import { StopOptions } from './stop-options';

interface Props extends PartProps {
  onChooseClient: (index: number) => void;
  onSaved: (date: LocalDate) => void;
}

export function BookingForm({ onChooseClient, onSaved, ...parts }: Props) {
  const { form, plan } = parts;
  const { people, opened, following } = form.draft;
  const over = people.some(
    ({ visit }) => visit && visit.status !== 'scheduled',
  );
  const timed = plan.need.durationMin > 0;
  const alone = people.length === 1 && people[0];
  return (
    <Screen
      kind="form"
      title={opened ? 'Edit appointment' : 'New appointment'}
      gap={20}
      footer={<BookingFooter {...parts} onSaved={onSaved} />}
    >
      {plan.followingCount > 0 && !over && (
        <Segmented
          label="Visits to change"
          value={following ? 'following' : 'one'}
          options={[
            { value: 'one', label: 'This visit' },
            {
              value: 'following',
              label: `This and ${plan.followingCount} following`,
            },
          ]}
          onChange={(scope) =>
            form.change({ following: scope === 'following' })
          }
        />
      )}
      {people.map((person, index) => (
        <PersonPart
          {...parts}
          key={person.clientId}
          person={person}
          index={index}
          onChoose={() => onChooseClient(index)}
        />
      ))}
      {!timed && (
        <Section title="Best times">
          <Callout text="Choose a service to see the times that fit." />
        </Section>
      )}
      {timed && !over && <BestTimes {...parts} />}
      {/* Under the best times, so that they show without scrolling. */}
      {alone && !alone.visit && <ClientBrief clientId={alone.clientId} />}
      {timed && <FreeTimes {...parts} />}
      <NeedsNotes form={form} />
      <StopOptions
        {...parts}
        over={over}
        onAddPerson={() => onChooseClient(people.length)}
      />
      <LaterVisits {...parts} />
    </Screen>
  );
}
