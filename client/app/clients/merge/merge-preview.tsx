import { hasAddress } from '@roundbrush/core/clients/carry-address';
import { mergeClients } from '@roundbrush/core/clients/merge';
import { fullName } from '@roundbrush/core/clients/name';
import type { Client } from '@roundbrush/core/records/types';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useCarryAddress } from '@/hooks/clients/use-change-address';
import { useTermsText } from '@/hooks/clients/use-terms-text';
import { showSaved } from '@/hooks/feedback';
import { useProfile } from '@/hooks/use-records';
import { remove, update, useSave } from '@/hooks/use-save';
import { ClientFacts } from '../detail/client-facts';
import { RecordChoice } from './record-choice';

interface Props {
  client: Client;
  other: Client;
  onBack: () => void;
  onMerged: () => void;
}

const question = 'Keep the name and address of';

export function MergePreview({ client, other, onBack, onMerged }: Props) {
  const save = useSave();
  const carry = useCarryAddress();
  const termsText = useTermsText();
  const { country } = useProfile();
  const [leadId, setLeadId] = useState(client.id);
  const [lead, rest] = leadId === client.id ? [client, other] : [other, client];
  const merged = mergeClients(lead, rest, country, termsText);

  async function merge() {
    // Whichever leads, the row that is open behind this screen is the one kept.
    await save([
      update('clients', client.id, merged),
      remove('clients', other.id, { mergeInto: client.id }),
    ]);
    onMerged();
    showSaved({ text: `Merged into ${fullName(merged)}` });
    await carry([client.id], {
      from: hasAddress(lead) ? rest : lead,
      to: merged,
    });
  }

  return (
    <Screen
      title="Merge clients"
      onBack={onBack}
      footer={<Button label="Merge clients" onPress={merge} />}
    >
      <Section title={question}>
        <Column gap={8} role="radiogroup" aria-label={question}>
          {[client, other].map((each) => (
            <RecordChoice
              key={each.id}
              client={each}
              chosen={each === lead}
              onPress={() => setLeadId(each.id)}
            />
          ))}
        </Column>
        <Text color="muted">
          Every visit, payment, note and photo of both is kept. A merge cannot
          be undone.
        </Text>
      </Section>
      <Section title="After merging">
        <ClientFacts client={merged} />
      </Section>
    </Screen>
  );
}
