import { needsFixing } from '@roundbrush/core/clients/gaps';
import { numbersOf } from '@roundbrush/core/clients/numbers';
import { isAllergyTag } from '@roundbrush/core/clients/tags';
import { type Country, formatPhone } from '@roundbrush/core/contacts/phone';
import type { Client } from '@roundbrush/core/records/types';
import { memo } from 'react';
import { useProfile } from '@/hooks/use-records';
import { Avatar } from './avatar';
import { Badge, Tags } from './badge';
import { Column, Row } from './layout';
import { useStyles } from './list-row-styles';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  client: Client;
  onPress: (client: Client) => void;
  /** Stands under the name, in place of the number and address. */
  detail?: string;
}

export function contactLine(client: Client, country: Country) {
  const [number] = numbersOf(client);
  const parts = [number && formatPhone(number, country), client.address];
  return parts.filter(Boolean).join(' · ') || 'No number or address';
}

/** A client in a list, with any allergy and an address that needs fixing. */
export const ClientRow = memo(function ClientRow({
  client,
  onPress,
  detail,
}: Props) {
  const styles = useStyles();
  const { country } = useProfile();
  return (
    <Tappable
      testID="client-row"
      onPress={() => onPress(client)}
      style={styles.row}
    >
      <Avatar person={client} />
      <Column grow gap={2}>
        <Text variant="input" numberOfLines={2}>
          {client.firstName} <Text variant="heading">{client.lastName}</Text>
        </Text>
        <Text color="muted" numberOfLines={1}>
          {detail ?? contactLine(client, country)}
        </Text>
        {(client.tags.some(isAllergyTag) || needsFixing(client)) && (
          <Row gap={6} wrap>
            <Tags tags={client.tags} allergiesOnly />
            {needsFixing(client) && <Badge label="Fix address" tone="danger" />}
          </Row>
        )}
      </Column>
    </Tappable>
  );
});
