import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { confirm } from '@/hooks/feedback';
import { type Refusal, useRefusalActions } from '@/hooks/sync/use-sync-actions';
import { useFormat } from '@/hooks/use-format';
import { useRow } from '@/hooks/use-records';
import { MendSheet } from './mend-sheet';
import { styles } from './refusal-card-styles';
import { titleOf, writtenFields } from './write-words';

export function RefusalCard({ refusal }: { refusal: Refusal }) {
  const { discard, resend } = useRefusalActions();
  const [mending, setMending] = useState(false);
  const { write } = refusal;
  const fields = writtenFields(write, useFormat());
  const mendable = fields.filter((field) => field.mendable);
  const wayOn =
    mendable.length > 0
      ? { label: 'Mend', onPress: () => setMending(true) }
      : { label: 'Send again', onPress: () => resend(refusal) };
  const { clientId } = write.kind === 'put' ? write.fields : {};
  const client = useRow('clients', clientId as string | undefined);
  const clientGone = clientId !== undefined && !client;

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
      <Text variant="heading">{titleOf(write)}</Text>
      <Callout tone="warning" text={refusal.error.message} />
      {fields.length > 0 && (
        <Row wrap top gap={12}>
          {fields.map(({ name, label, text }) => (
            <Column key={name} style={styles.field}>
              <Text variant="caption">{label}</Text>
              <Text color={text ? 'text' : 'muted'}>{text || 'Emptied'}</Text>
            </Column>
          ))}
        </Row>
      )}
      <Row>
        <Button
          grow
          small
          kind="secondary"
          color="danger"
          label="Discard"
          onPress={askToDiscard}
        />
        {!clientGone && <Button grow small {...wayOn} />}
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
