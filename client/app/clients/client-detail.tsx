import { fullName } from '@roundbrush/core/clients/name';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Tags } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { MenuSheet } from '@/components/menu-sheet';
import { Screen } from '@/components/screen';
import { useRow } from '@/hooks/use-records';
import { HistoryTab } from '../appointments/history-tab';
import { GalleryTab } from '../gallery/gallery-tab';
import type { ScreenProps } from '../navigation/flows';
import { NotesTab } from '../notes/notes-tab';
import { PaymentsTab } from '../payments/payments-tab';
import { useStyles } from './client-detail-styles';
import { ClientGone } from './detail/client-gone';
import { ClientHeader } from './detail/client-header';
import { DeleteSheet } from './detail/delete-sheet';
import { DetailTabs } from './detail/detail-tabs';
import { InfoTab } from './detail/info-tab';
import { QuickActions } from './detail/quick-actions';

/** Below this height, the whole header would leave the tabs too little room. */
const ROOMY_HEIGHT = 640;

export function ClientDetail({
  navigation,
  route,
}: ScreenProps<'ClientDetail'>) {
  const { clientId, tab = 'info' } = route.params;
  const styles = useStyles();
  const client = useRow('clients', clientId);
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const { height, fontScale } = useWindowDimensions();
  if (!client) return <ClientGone />;

  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const edit = () => navigation.navigate('ClientForm', { clientId });

  return (
    <Screen
      title={roomy ? undefined : fullName(client)}
      scroll={false}
      actions={
        <>
          <IconButton icon={Pencil} label="Edit client" onPress={edit} />
          <IconButton
            icon={EllipsisVertical}
            label="More"
            onPress={() => setSheet('menu')}
          />
        </>
      }
      header={
        <>
          {roomy ? (
            <ClientHeader client={client} />
          ) : (
            <View style={styles.inset}>
              <Tags tags={client.tags} allergiesOnly />
            </View>
          )}
          <DetailTabs
            value={tab}
            onChange={(next) => navigation.setParams({ tab: next })}
          />
        </>
      }
    >
      {tab === 'info' && (
        <InfoTab client={client} onEdit={edit}>
          {!roomy && (
            <Card style={styles.actionsCard}>
              <QuickActions client={client} />
            </Card>
          )}
        </InfoTab>
      )}
      {tab === 'history' && <HistoryTab clientId={clientId} />}
      {tab === 'payments' && <PaymentsTab clientId={clientId} />}
      {tab === 'notes' && <NotesTab clientId={clientId} />}
      {tab === 'gallery' && <GalleryTab clientId={clientId} />}
      {sheet === 'menu' && (
        <MenuSheet
          title={fullName(client)}
          onClose={() => setSheet(null)}
          items={[
            {
              title: 'Merge with another client',
              detail: 'For someone who is in your file twice',
              icon: Merge,
              onPress: () => navigation.navigate('MergeClients', { clientId }),
            },
            {
              title: 'Delete client',
              icon: Trash,
              tone: 'danger',
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'delete' && (
        <DeleteSheet
          client={client}
          onClose={() => setSheet(null)}
          onDeleted={() => navigation.popTo('Tabs', { screen: 'Clients' })}
        />
      )}
    </Screen>
  );
}
