import { fullName } from '@roundbrush/core/clients/name';
import { Avatar } from '@/components/avatar';
import { Tags } from '@/components/badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useRow } from '@/hooks/use-records';

/** Whom a screen is about, with their allergies. */
export function ClientLine(props: { clientId: string; allTags?: boolean }) {
  const client = useRow('clients', props.clientId);
  if (!client) return null;
  return (
    <Row gap={12}>
      <Avatar person={client} />
      <Column grow gap={4}>
        <Text variant="heading">{fullName(client)}</Text>
        <Tags tags={client.tags} allergiesOnly={!props.allTags} />
      </Column>
    </Row>
  );
}
