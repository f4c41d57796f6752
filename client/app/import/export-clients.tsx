import { count } from '@roundbrush/core/text/format';
import Contact from 'lucide-react-native/icons/contact';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Callout } from '@/components/callout';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Intro } from '@/components/intro';
import { ListRow } from '@/components/list-row';
import { Progress } from '@/components/progress';
import { Screen } from '@/components/screen';
import { useExport } from '@/hooks/import/use-export';
import { useRows } from '@/hooks/use-records';

const kinds = [
  {
    kind: 'vcf',
    icon: Contact,
    title: 'Contact cards (vCard)',
    detail: 'For a phone, Gmail or Outlook',
  },
  {
    kind: 'csv',
    icon: FileSpreadsheet,
    title: 'Spreadsheet (CSV)',
    detail: 'For Excel, Numbers or Google Sheets',
  },
] as const;

export function ExportClients() {
  const total = useRows('clients').length;
  const { progress, exportAs } = useExport();
  if (total === 0) {
    return (
      <Screen title="Export clients">
        <EmptyState
          icon={UsersRound}
          title="No clients to export"
          text="Add or import some on the Clients tab first."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Export clients">
      <Intro
        title={`${count(total, 'client')} in one file`}
        text="Names, numbers, e-mail, addresses, access notes, preferences and tags. Visits and photos are not in it."
      />
      <RowsCard>
        {kinds.map(({ kind, ...words }) => (
          <ListRow
            key={kind}
            {...words}
            end={<Icon icon={Download} />}
            onPress={() => exportAs(kind)}
          />
        ))}
      </RowsCard>
      <Callout
        icon={Lock}
        text="The file holds home addresses and any door codes. Keep it somewhere private."
      />
      {progress && <Progress key={progress.label} {...progress} />}
    </Screen>
  );
}
