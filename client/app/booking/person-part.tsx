import { type Person, turnsOf } from '@roundbrush/core/booking/booking';
import { lastVisitOf, nextVisitOf } from '@roundbrush/core/booking/habits';
import { lineKey } from '@roundbrush/core/booking/lines';
import { fullName } from '@roundbrush/core/clients/name';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Avatar } from '@/components/avatar';
import { Tags } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { ClientBrief } from '@/components/client-brief';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useWording } from '@/hooks/booking/use-wording';
import { showNotice } from '@/hooks/feedback';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRow, useRowsOf } from '@/hooks/use-records';
import { useStyles } from './booking-styles';
import type { PartProps } from './part-props';
import { ServicePicker } from './service-picker';

interface Props extends PartProps {
  person: Person;
  index: number;
  onChoose: () => void;
}

const serviceKeys = (lines: Person['lines']) =>
  lines.map(lineKey).sort().join();

/** One person at the stop: who they are, what to know, and their services. */
export function PersonPart({ form, plan, person, index, onChoose }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const words = useWording();
  const now = useNow();
  const client = useRow('clients', person.clientId);
  const history = useRowsOf('appointments', 'clientId', person.clientId);
  if (!client) {
    return (
      <Callout
        tone="danger"
        text="This client has been deleted."
        action={{ label: 'Choose another', onPress: onChoose }}
      />
    );
  }

  const together = form.draft.people.length > 1;
  const turn = plan.booking && turnsOf(plan.booking)[index];
  const place = together
    ? turn && format.timeRange(turn.start, turn.end)
    : plan.location.address || 'No address';
  const detail = [place, words.preference(client)].filter(Boolean).join(' · ');
  const swappable = !together && form.canChangeClient(person);
  const last = person.visit ? null : lastVisitOf(history, now);
  const next = person.visit ? null : nextVisitOf(history, now);
  const asLastTime =
    last &&
    Date.parse(last.start) <= now &&
    person.lines.length > 0 &&
    serviceKeys(last.services) === serviceKeys(person.lines);

  const remove = () => {
    form.removePerson(index, plan.location);
    if (person.visit)
      showNotice({ text: `${client.firstName}’s visit stays as it is` });
  };

  return (
    <>
      <Column gap={8}>
        <Card
          onPress={swappable ? onChoose : undefined}
          style={styles.clientCard}
        >
          <Row gap={12}>
            <Avatar person={client} />
            <Column grow gap={2}>
              <Text variant="heading">{fullName(client)}</Text>
              {detail ? <Text color="muted">{detail}</Text> : null}
              <Tags tags={client.tags} allergiesOnly />
            </Column>
            {swappable && <Icon icon={ChevronRight} />}
            {together && (
              <IconButton
                icon={X}
                color="muted"
                label={`Leave out ${client.firstName}`}
                onPress={remove}
              />
            )}
          </Row>
        </Card>
        {together && !person.visit && <ClientBrief clientId={client.id} />}
        {next && (
          <Callout
            icon={CalendarCheck}
            text={`Already booked for ${words.start(Date.parse(next.start))}`}
          />
        )}
      </Column>
      <ServicePicker
        title={together ? `Services for ${client.firstName}` : 'Services'}
        hint={asLastTime ? `As last time, ${words.ago(last.start)}` : undefined}
        client={client}
        person={person}
        onChange={(changes) => form.changePerson(index, changes)}
      />
    </>
  );
}
