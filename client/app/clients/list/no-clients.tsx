import { useNavigation } from '@react-navigation/native';
import type { ListName } from '@roundbrush/core/clients/catalogue';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

export function FirstClient() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Users}
      title="Add your first client"
      text="Type one in, or bring them all from your phone or a file."
    >
      <Button
        label="Add a client"
        icon={Plus}
        onPress={() => navigation.navigate('ClientForm')}
      />
      <Button
        label="Import clients"
        kind="secondary"
        icon={Download}
        onPress={() => navigation.navigate('ImportClients')}
      />
    </EmptyState>
  );
}

interface Props {
  query: string;
  list: ListName;
  onShowAll: () => void;
}

export function NobodyFound({ query, list, onShowAll }: Props) {
  const navigation = useNavigation();
  if (list === 'all') {
    return (
      <EmptyState
        icon={SearchX}
        title="No client found"
        text="Try part of the name or number."
      >
        <Button
          label="Add as a new client"
          kind="secondary"
          icon={Plus}
          onPress={() => navigation.navigate('ClientForm', { typed: query })}
        />
      </EmptyState>
    );
  }
  const whole =
    list === 'number'
      ? 'Everyone has a number'
      : 'Everyone has a usable address';
  return (
    <EmptyState
      icon={query ? SearchX : CircleCheck}
      title={query ? 'No client found in this filter' : whole}
    >
      <Button label="Show all clients" kind="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
