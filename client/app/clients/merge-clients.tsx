import { useState } from 'react';
import { useRow } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';
import { ClientGone } from './detail/client-gone';
import { ChooseOther } from './merge/choose-other';
import { MergePreview } from './merge/merge-preview';

export function MergeClients({
  navigation,
  route,
}: ScreenProps<'MergeClients'>) {
  const [otherId, setOtherId] = useState<string | null>(null);
  const client = useRow('clients', route.params.clientId);
  const other = useRow('clients', otherId);
  if (!client) return <ClientGone />;
  return other ? (
    <MergePreview
      client={client}
      other={other}
      onBack={() => setOtherId(null)}
      onMerged={navigation.goBack}
    />
  ) : (
    <ChooseOther client={client} onChoose={({ id }) => setOtherId(id)} />
  );
}
