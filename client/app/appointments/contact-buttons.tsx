import { useNavigation } from '@react-navigation/native';
import { hasAddress } from '@roundbrush/core/clients/carry-address';
import { dialableNumbers } from '@roundbrush/core/clients/numbers';
import type { Appointment, Client } from '@roundbrush/core/records/types';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { useLinks } from '@/hooks/use-links';
import { TextSheet } from './text-sheet';

const look = { kind: 'secondary', small: true, grow: true } as const;

export function ContactButtons({
  visit,
  client,
}: {
  visit: Appointment;
  client: Client;
}) {
  const links = useLinks();
  const { navigate } = useNavigation();
  const [texting, setTexting] = useState(false);
  const [phone] = dialableNumbers(client);
  return (
    <Row gap={6} wrap>
      {phone ? (
        <>
          <Button
            {...look}
            label="Call"
            icon={Phone}
            onPress={() => links.call(phone)}
          />
          <Button
            {...look}
            label="Text"
            icon={MessageCircle}
            onPress={() =>
              visit.status === 'scheduled'
                ? setTexting(true)
                : links.text(phone)
            }
          />
          {texting && (
            <TextSheet
              visit={visit}
              client={client}
              onChoose={(body) => links.text(phone, body)}
              onClose={() => setTexting(false)}
            />
          )}
        </>
      ) : (
        <Button
          {...look}
          label="Add a number"
          icon={Phone}
          onPress={() => navigate('ClientForm', { clientId: client.id })}
        />
      )}
      {hasAddress(visit) && (
        <Button
          {...look}
          label="Directions"
          icon={Navigation}
          onPress={() => links.directions(visit)}
        />
      )}
    </Row>
  );
}
