import type { ListName } from '@roundbrush/core/clients/catalogue';
import type { Client } from '@roundbrush/core/records/types';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useCallback, useState } from 'react';
import { IconButton } from '@/components/button';
import { Column } from '@/components/layout';
import { MenuSheet } from '@/components/menu-sheet';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Segmented } from '@/components/segmented';
import { useCatalogue } from '@/hooks/clients/use-catalogue';
import { useEntrySearch } from '@/hooks/use-client-search';
import type { ScreenProps } from '../navigation/flows';
import { useStyles } from './client-list-styles';
import { EntryList } from './list/entry-list';
import { FirstClient, NobodyFound } from './list/no-clients';

const filters = [
  { value: 'all', label: 'All' },
  { value: 'number', label: 'No number' },
  { value: 'address', label: 'No address' },
] as const;

export function ClientList({ navigation }: ScreenProps<'Clients'>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [list, setList] = useState<ListName>('all');
  const [menuOpen, setMenuOpen] = useState(false);
  const { lists } = useCatalogue();
  const entries = useEntrySearch(query, list);
  const anyClients = lists.all.length > 0;
  const anyGaps = lists.number.length + lists.address.length > 0;

  const open = useCallback(
    ({ id }: Client) => navigation.navigate('ClientDetail', { clientId: id }),
    [navigation],
  );

  return (
    <Screen
      kind="tab"
      title="Clients"
      scroll={!anyClients}
      actions={
        <>
          {anyClients && (
            <IconButton
              icon={Ellipsis}
              label="Import or export"
              onPress={() => setMenuOpen(true)}
            />
          )}
          <IconButton
            kind="primary"
            icon={Plus}
            label="New client"
            onPress={() => navigation.navigate('ClientForm')}
          />
        </>
      }
      header={
        anyClients && (
          <Column gap={8} style={styles.tools}>
            <SearchField
              label="Search by name or phone"
              value={query}
              onChangeText={setQuery}
            />
            {(anyGaps || list !== 'all') && (
              <Segmented
                label="Show"
                options={filters}
                value={list}
                onChange={setList}
              />
            )}
          </Column>
        )
      }
    >
      {anyClients ? (
        <EntryList
          entries={entries}
          query={query}
          filter={list}
          onPress={open}
          empty={
            <NobodyFound
              query={query}
              list={list}
              onShowAll={() => setList('all')}
            />
          }
        />
      ) : (
        <FirstClient />
      )}
      {menuOpen && (
        <MenuSheet
          title="Client file"
          onClose={() => setMenuOpen(false)}
          items={[
            {
              title: 'Import clients',
              detail: 'From your phone or a file',
              icon: Download,
              onPress: () => navigation.navigate('ImportClients'),
            },
            {
              title: 'Export clients',
              detail: 'As contact cards or a spreadsheet',
              icon: Upload,
              onPress: () => navigation.navigate('ExportClients'),
            },
          ]}
        />
      )}
    </Screen>
  );
}
