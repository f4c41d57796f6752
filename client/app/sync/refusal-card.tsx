import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { confirm } from '@/hooks/feedback';
import {
  recordOf,
  type Refusal,
  useRefusalActions,
} from '@/hooks/sync/use-sync-actions';
import { useFormat } from '@/hooks/use-format';
import { MendSheet } from './mend-sheet';
import { writtenFields } from './written-fields';

function titleOf({ write }: Refusal) {
  const record = recordOf(write);
  if (write.kind === 'delete')
    return `${write.mergeInto ? 'Merging' : 'Deleting'} the ${record}`;
  return write.previous ? `Change to the ${record}` : `New ${record}`;
}

export function RefusalCard({ refusal }: { refusal: Refusal }) {
  const { discard, resend } = useRefusalActions();
  const [mending, setMending] = useState(false);
  const fields = writtenFields(refusal.write, useFormat());
  const mendable = fields.filter((field) => field.mendable);

  async function askToDiscard() {
    const agreed = await confirm({
      title: 'Discard this change?',
      text: 'It is kept nowhere else, so it cannot be brought back.',
      confirmLabel: 'Discard change',
      danger: true,
    });
    if (agreed) await discard(refusal);
  }

  return (
    <Card testID="refused-change">
      <Text variant="heading">{titleOf(refusal)}</Text>
      <Callout tone="warning" text={refusal.error.message} />
      {fields.map(({ name, label, text }) => (
        <Column key={name}>
          <Text variant="caption">{label}</Text>
          <Text color={text ? 'text' : 'muted'}>{text || 'Emptied'}</Text>
        </Column>
      ))}
      <Row>
        <Button
          grow
          small
          kind="secondary"
          color="danger"
          label="Discard"
          onPress={askToDiscard}
        />
        {mendable.length > 0 ? (
          <Button grow small label="Mend" onPress={() => setMending(true)} />
        ) : (
          <Button
            grow
            small
            label="Send again"
            onPress={() => resend(refusal)}
          />
        )}
      </Row>
      {mending && (
        <MendSheet
          refusal={refusal}
          fields={mendable}
          onClose={() => setMending(false)}
        />
      )}
    </Card>
  );
}
