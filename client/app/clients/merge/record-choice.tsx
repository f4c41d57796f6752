import { fullName } from '@roundbrush/core/clients/name';
import type { Client } from '@roundbrush/core/records/types';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '@/components/card';
import { contactLine } from '@/components/client-row';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useClientRecords } from '@/hooks/clients/use-client-records';
import { useProfile } from '@/hooks/use-records';

interface Props {
  client: Client;
  chosen: boolean;
  onPress: () => void;
}

/** One of the two records, with enough to tell it from the other. */
export function RecordChoice({ client, chosen, onPress }: Props) {
  const { country } = useProfile();
  const { inWords } = useClientRecords(client.id);
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={onPress}>
      <Card tinted={chosen}>
        <Row gap={12}>
          <Icon
            icon={chosen ? CircleCheck : Circle}
            size={22}
            color={chosen ? 'accent' : 'muted'}
          />
          <Column grow gap={2}>
            <Text variant="heading">{fullName(client)}</Text>
            <Text>{contactLine(client, country)}</Text>
            <Text variant="caption">{inWords || 'No visits yet'}</Text>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}
