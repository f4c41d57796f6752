import { useNavigation } from '@react-navigation/native';
import { hasAddress } from '@roundbrush/core/clients/carry-address';
import { dialableNumbers } from '@roundbrush/core/clients/numbers';
import { formatPhone } from '@roundbrush/core/contacts/phone';
import type { Client } from '@roundbrush/core/records/types';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { RoundIcon } from '@/components/avatar';
import { Icon, type IconType } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { choose } from '@/hooks/feedback';
import { useAction } from '@/hooks/use-action';
import { useLinks } from '@/hooks/use-links';
import { useProfile } from '@/hooks/use-records';
import { touchSize } from '@/theme';
import { useStyles } from '../client-detail-styles';

interface ActionProps {
  label: string;
  icon: IconType;
  onPress: () => unknown;
  disabled?: boolean;
  main?: boolean;
}

function Action({ label, icon, onPress, disabled, main }: ActionProps) {
  const styles = useStyles();
  const { run } = useAction(onPress);
  return (
    <Tappable disabled={disabled} onPress={run} style={styles.action}>
      {main ? (
        <View style={styles.mainDisc}>
          <Icon icon={icon} color="onAccent" />
        </View>
      ) : (
        <RoundIcon
          icon={icon}
          size={touchSize}
          tone={disabled ? 'neutral' : 'accent'}
        />
      )}
      <Text
        variant="caption"
        weight="medium"
        color="text"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function QuickActions({ client }: { client: Client }) {
  const navigation = useNavigation();
  const links = useLinks();
  const { country } = useProfile();
  const numbers = [...new Set(dialableNumbers(client))];
  const { email } = client;

  async function reach(title: string, open: (number: string) => Promise<void>) {
    const options = numbers.map((value) => {
      const whose = client.otherPhones.find(
        ({ number }) => number === value,
      )?.label;
      return {
        value,
        label: [whose, formatPhone(value, country)].filter(Boolean).join(' · '),
      };
    });
    const number =
      options.length > 1 ? await choose({ title, options }) : numbers[0];
    if (number) await open(number);
  }

  return (
    <Row gap={0} top>
      <Action
        label="Call"
        icon={Phone}
        disabled={numbers.length === 0}
        onPress={() => reach('Call which number?', links.call)}
      />
      <Action
        label="Text"
        icon={MessageCircle}
        disabled={numbers.length === 0}
        onPress={() => reach('Text which number?', links.text)}
      />
      {email ? (
        <Action label="E-mail" icon={Mail} onPress={() => links.email(email)} />
      ) : null}
      <Action
        label="Directions"
        icon={Navigation}
        disabled={!hasAddress(client)}
        onPress={() => links.directions(client)}
      />
      <Action
        main
        label="Book"
        icon={CalendarPlus}
        onPress={() => navigation.navigate('Booking', { clientId: client.id })}
      />
    </Row>
  );
}
