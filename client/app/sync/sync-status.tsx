import { count } from '@roundbrush/core/text/format';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Progress } from '@/components/progress';
import { Screen } from '@/components/screen';
import { syncSummary } from '@/components/sync-summary';
import { Text } from '@/components/text';
import { useSyncNow } from '@/hooks/sync/use-sync-actions';
import { useFormat } from '@/hooks/use-format';
import { useSyncState } from '@/hooks/use-sync-state';
import { RefusalCard } from './refusal-card';

const CARDS_AT_A_TIME = 20;

export function SyncStatus() {
  const state = useSyncState();
  const syncNow = useSyncNow();
  const format = useFormat();
  const { icon, tone, title, text } = syncSummary(state);
  const { waiting, sent, syncedAt, refusals } = state;

  return (
    <Screen
      title="Sync"
      gap={12}
      footer={
        <Button
          kind="secondary"
          icon={RefreshCw}
          label="Sync now"
          onPress={syncNow}
        />
      }
    >
      <EmptyState icon={icon} tone={tone} title={title} text={text}>
        {sent > 0 && (
          <Progress
            label={`${count(waiting, 'change')} to go`}
            fraction={sent / (sent + waiting)}
          />
        )}
      </EmptyState>
      {refusals.slice(0, CARDS_AT_A_TIME).map((refusal) => (
        <RefusalCard key={refusal.write.writeId} refusal={refusal} />
      ))}
      {refusals.length > CARDS_AT_A_TIME && (
        <Text color="muted" center>
          {refusals.length - CARDS_AT_A_TIME} more will show as you settle
          these.
        </Text>
      )}
      <RowsCard>
        <ListRow
          icon={CloudUpload}
          title="Waiting to be sent"
          detail={waiting > 0 ? count(waiting, 'change') : 'Nothing'}
        />
        <ListRow
          icon={Clock}
          title="Last synced"
          detail={
            syncedAt
              ? `${format.day(format.dateOf(syncedAt))}, ${format.time(syncedAt)}`
              : 'Not since the app opened'
          }
        />
      </RowsCard>
    </Screen>
  );
}
