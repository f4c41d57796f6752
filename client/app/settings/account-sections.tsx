import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { syncSummary } from '@/components/sync-summary';
import { useSignOut } from '@/hooks/business/use-sign-out';
import { useAccount } from '@/hooks/use-account';
import { useExportData } from '@/hooks/use-export-data';
import { useSyncState } from '@/hooks/use-sync-state';

function SyncRow() {
  const navigation = useNavigation();
  const { icon, tone, title } = syncSummary(useSyncState());
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title="Sync"
      detail={title}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function AccountSections() {
  const navigation = useNavigation();
  const { user } = useAccount();
  const signOut = useSignOut();
  const exportData = useExportData();
  return (
    <>
      <Section title="Your data">
        <RowsCard>
          <SyncRow />
          <ListRow
            icon={Download}
            title="Export my data"
            detail="All your records in one file"
            end={null}
            onPress={exportData}
          />
        </RowsCard>
      </Section>
      <Section title="Account" hint={user?.email}>
        <RowsCard>
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon={LogOut}
            tone="neutral"
            title="Sign out"
            end={null}
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowsCard>
      </Section>
    </>
  );
}
