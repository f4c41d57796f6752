import { FlashList } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { RowsCard } from '@/components/card';
import { ClientRow } from '@/components/client-row';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import {
  type ClientChoice,
  useClientChoices,
} from '@/hooks/booking/use-client-choices';
import { useWording } from '@/hooks/booking/use-wording';
import { useSearchList } from '@/hooks/use-search-list';
import { useStyles } from './booking-styles';

interface Props {
  title: string;
  query: string;
  /** Lists the clients who live here first. */
  address: string | null;
  takenIds: string[];
  onQuery: (query: string) => void;
  onChoose: (clientId: string) => void;
  onCreate: () => void;
  onBack?: () => void;
}

const headings = {
  here: 'At this address',
  due: 'Due a visit',
  recent: 'Recent',
  rest: 'Everyone else',
};

export function ClientPicker({
  title,
  query,
  address,
  takenIds,
  onQuery,
  onChoose,
  onCreate,
  onBack,
}: Props) {
  const styles = useStyles();
  const words = useWording();
  const choices = useClientChoices(query, address, takenIds);
  const list = useSearchList<ClientChoice>(query);
  const typed = query.trim();

  function submit() {
    const [only, ...others] = choices;
    if (!only) onCreate();
    else if (only.kind === 'client' && others.length === 0)
      onChoose(only.client.id);
  }

  return (
    <Screen
      title={title}
      kind={onBack ? 'page' : 'form'}
      onBack={onBack}
      scroll={false}
      header={
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Name or phone number"
            value={query}
            onChangeText={onQuery}
            onSubmitEditing={submit}
          />
        </View>
      }
    >
      <FlashList
        {...list}
        data={choices}
        getItemType={(choice) => choice.kind}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <RowsCard>
            <ListRow
              icon={UserPlus}
              title="New client"
              detail={typed}
              onPress={onCreate}
            />
          </RowsCard>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={typed ? 'No client matches' : 'Who is it for?'}
            text="Add them as a new client, and carry on booking."
          />
        }
        renderItem={({ item }) =>
          item.kind === 'heading' ? (
            <Text
              variant="label"
              color="muted"
              role="heading"
              aria-level={2}
              style={styles.listHeading}
            >
              {headings[item.group]}
            </Text>
          ) : (
            <View style={styles.listRow}>
              <RowsCard>
                <ClientRow
                  client={item.client}
                  detail={
                    item.lastStart
                      ? words.rhythm(item.lastStart, item.intervalDays)
                      : undefined
                  }
                  onPress={() => onChoose(item.client.id)}
                />
              </RowsCard>
            </View>
          )
        }
      />
    </Screen>
  );
}
