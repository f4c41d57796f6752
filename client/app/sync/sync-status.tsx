import Calendar from 'lucide-react-native/icons/calendar';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Progress } from '@/components/progress';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { syncSummary } from '@/components/sync-summary';
import { Text } from '@/components/text';
import { useSyncNow } from '@/hooks/sync/use-sync-actions';
import { useFormat } from '@/hooks/use-format';
import { useSyncState } from '@/hooks/use-sync-state';
import { RefusalCard } from './refusal-card';
import { WaitingList } from './waiting-list';
import { dayAndTime } from './write-words';

const CARDS_AT_A_TIME = 20;

export function SyncStatus() {
  const state = useSyncState();
  const syncNow = useSyncNow();
  const format = useFormat();
  const { icon, tone, title, text, progress } = syncSummary(state);
  const { complete, waiting, refusals, syncedAt } = state;
  const unlisted = refusals.length - CARDS_AT_A_TIME;

  return (
    <Screen
      title="Sync"
      footer={
        <Column gap={8}>
          {syncedAt !== null && (
            <Text variant="caption" center>
              Last synced {dayAndTime(syncedAt, format)}
            </Text>
          )}
          <Button
            kind="secondary"
            icon={RefreshCw}
            label="Sync now"
            onPress={syncNow}
          />
        </Column>
      }
    >
      {refusals.length > 0 ? (
        <Section title={title}>
          <Text color="muted">{text}</Text>
          {refusals.slice(0, CARDS_AT_A_TIME).map((refusal) => (
            <RefusalCard key={refusal.write.writeId} refusal={refusal} />
          ))}
          {unlisted > 0 && (
            <Text color="muted" center>
              {unlisted} more will show as you settle these.
            </Text>
          )}
        </Section>
      ) : (
        <EmptyState icon={icon} tone={tone} title={title} text={text}>
          {progress && <Progress {...progress} />}
        </EmptyState>
      )}
      {waiting > 0 && <WaitingList />}
      {complete && waiting + refusals.length === 0 && (
        <RowsCard>
          <ListRow
            icon={Calendar}
            title="Your diary"
            detail="On the server and on this phone, so it works with no signal"
          />
          <ListRow
            icon={Images}
            title="Your photos"
            detail="Only on the device that took them"
          />
        </RowsCard>
      )}
    </Screen>
  );
}
