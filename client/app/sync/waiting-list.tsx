import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { QueuedWrite } from '@/hooks/sync/use-sync-actions';
import { useFormat } from '@/hooks/use-format';
import { useSyncState } from '@/hooks/use-sync-state';
import { dayAndTime, titleOf } from './write-words';

function iconOf(write: QueuedWrite) {
  if (write.kind === 'delete') return Trash;
  return write.previous ? Pencil : Plus;
}

export function WaitingList() {
  const { waiting, nextWrites } = useSyncState();
  const format = useFormat();
  const unlisted = waiting - nextWrites.length;

  return (
    <Section title="Waiting to be sent">
      <RowsCard>
        {nextWrites.map((write) => (
          <ListRow
            key={write.writeId}
            icon={iconOf(write)}
            tone="neutral"
            title={titleOf(write)}
            detail={dayAndTime(write.updatedAt, format)}
          />
        ))}
      </RowsCard>
      {unlisted > 0 && (
        <Text color="muted" center>
          And {unlisted} more
        </Text>
      )}
    </Section>
  );
}
