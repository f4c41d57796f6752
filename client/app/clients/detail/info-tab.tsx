import type { Client } from '@roundbrush/core/records/types';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { FixAddressSheet } from '@/components/address/fix-address-sheet';
import { Button } from '@/components/button';
import { ScrollBody } from '@/components/screen';
import { useChangeAddress } from '@/hooks/clients/use-change-address';
import { ClientFacts } from './client-facts';

interface Props {
  client: Client;
  onEdit: () => void;
  /** Stands above the facts. */
  children?: ReactNode;
}

export function InfoTab({ client, onEdit, children }: Props) {
  const changeAddress = useChangeAddress();
  const [fixing, setFixing] = useState(false);
  return (
    <ScrollBody gap={12}>
      {children}
      <ClientFacts client={client} onFixAddress={() => setFixing(true)} />
      <Button
        kind="secondary"
        icon={Pencil}
        label="Edit details"
        onPress={onEdit}
      />
      {fixing && (
        <FixAddressSheet
          location={client}
          onSave={(location) => changeAddress(client, location)}
          onClose={() => setFixing(false)}
        />
      )}
    </ScrollBody>
  );
}
