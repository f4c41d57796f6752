import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useSignOut } from '@/hooks/business/use-sign-out';
import { useAccount } from '@/hooks/use-account';
import { useExportData } from '@/hooks/use-export-data';

export function AccountSections() {
  const navigation = useNavigation();
  const { user } = useAccount();
  const signOut = useSignOut();
  const exportData = useExportData();
  return (
    <>
      <Section title="Your data">
        <RowsCard>
          <ListRow
            icon={RefreshCw}
            title="Sync"
            onPress={() => navigation.navigate('SyncStatus')}
          />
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
