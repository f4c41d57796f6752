import { fullName } from '@roundbrush/core/clients/name';
import { balanceCents } from '@roundbrush/core/money/balance';
import type { Client } from '@roundbrush/core/records/types';
import { fold } from '@roundbrush/core/text/fold';
import { count } from '@roundbrush/core/text/format';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useClientRecords } from '@/hooks/clients/use-client-records';
import { showSaved } from '@/hooks/feedback';
import { useFormat } from '@/hooks/use-format';
import { remove, useSave } from '@/hooks/use-save';

interface Props {
  client: Client;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({ client, onDeleted, onClose }: Props) {
  const save = useSave();
  const format = useFormat();
  const records = useClientRecords(client.id);
  const [typed, setTyped] = useState('');
  const name = fullName(client);

  const balance = balanceCents(records);
  const booked = records.visits.filter(
    ({ status }) => status === 'scheduled',
  ).length;
  const unfinished = [
    booked > 0 && `${count(booked, 'visit is', 'visits are')} still booked.`,
    balance > 0 && `They owe ${format.money(balance)}.`,
    balance < 0 && `They have ${format.money(-balance)} of credit.`,
  ].filter(Boolean);

  async function erase() {
    await save([remove('clients', client.id)]);
    showSaved({ text: `${name} deleted` });
    onDeleted();
  }

  return (
    <Sheet
      title="Delete this client?"
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label="Delete for good"
          disabled={fold(typed) !== 'delete'}
          onPress={erase}
        />
      }
    >
      <Text variant="input" color="body">
        This deletes <Text variant="heading">{name}</Text>
        {records.inWords && `, with ${records.inWords}`}. It cannot be undone.
      </Text>
      {unfinished.length > 0 && (
        <Callout tone="warning" text={unfinished.join(' ')} />
      )}
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
