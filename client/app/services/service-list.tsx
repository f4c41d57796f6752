import { commonServices } from '@roundbrush/core/business/common-services';
import type { Service } from '@roundbrush/core/records/types';
import { fold } from '@roundbrush/core/text/fold';
import { duration } from '@roundbrush/core/text/format';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { Button, IconButton } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRows } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';

/** A list this long is settled, and needs no more ideas. */
const SETTLED_COUNT = 6;

export function ServiceList({ navigation }: ScreenProps<'Services'>) {
  const format = useFormat();
  const services = [...useRows('services')].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  const active = services.filter((service) => service.active);
  const inactive = services.filter((service) => !service.active);
  const names = services.map((service) => fold(service.name));
  const add = () => navigation.navigate('ServiceEditor');

  const card = (listed: Service[]) => (
    <RowsCard>
      {listed.map((service) => (
        <ListRow
          key={service.id}
          icon={Scissors}
          tone={service.active ? 'accent' : 'neutral'}
          title={service.name}
          detail={duration(service.durationMin)}
          end={
            <Text variant="heading">{format.money(service.priceCents)}</Text>
          }
          onPress={() =>
            navigation.navigate('ServiceEditor', { serviceId: service.id })
          }
        />
      ))}
    </RowsCard>
  );

  return (
    <Screen
      kind="tab"
      title="Services"
      actions={
        <IconButton
          icon={Plus}
          kind="primary"
          label="New service"
          onPress={add}
        />
      }
    >
      {services.length === 0 && (
        <EmptyState
          icon={Scissors}
          title="Add your first service"
          text="Its duration finds the free times, and its price makes the bill."
        >
          <Button label="Add a service" icon={Plus} onPress={add} />
        </EmptyState>
      )}
      {active.length > 0 && card(active)}
      {inactive.length > 0 && (
        <Section title="Inactive" hint="Not offered when you book">
          {card(inactive)}
        </Section>
      )}
      {services.length < SETTLED_COUNT && (
        <Section title="Common services" hint="Tap one and give your price">
          <Row wrap>
            {commonServices
              .filter(({ name }) => !names.includes(fold(name)))
              .map((idea) => (
                <Chip
                  key={idea.name}
                  icon={Plus}
                  label={idea.name}
                  onPress={() => navigation.navigate('ServiceEditor', idea)}
                />
              ))}
          </Row>
        </Section>
      )}
    </Screen>
  );
}
