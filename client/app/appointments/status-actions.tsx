import type { Appointment } from '@roundbrush/core/records/types';
import { canRevert, revertDeadline } from '@roundbrush/core/visits/status';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState } from 'react';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import type { StatusActions } from '@/hooks/appointments/use-status-actions';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { styles } from './appointment-detail-styles';

interface Props {
  visit: Appointment;
  actions: StatusActions;
}

const DOUBLE_TAP_MS = 500;

export function MainAction({ visit: { status }, actions }: Props) {
  // The second half of a double tap on "Mark done" must not book again.
  const [steadyStatus, setSteadyStatus] = useState(status);
  useEffect(() => {
    const timer = setTimeout(() => setSteadyStatus(status), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return status === 'scheduled' ? (
    <Button label="Mark done" icon={Check} onPress={actions.markDone} />
  ) : (
    <Button
      label="Book again"
      onPress={actions.bookAgain}
      style={status !== steadyStatus && styles.untouchable}
    />
  );
}

/** The rarer changes of status, kept away from the thumb. */
export function StatusRows({ visit, actions }: Props) {
  const format = useFormat();
  const now = useNow();
  if (visit.status === 'scheduled') {
    return (
      <RowsCard>
        <ListRow
          title="No-show"
          icon={UserX}
          tone="warning"
          end={null}
          onPress={actions.markNoShow}
        />
        <ListRow
          title="Cancel appointment"
          icon={CalendarX}
          tone="danger"
          end={null}
          onPress={actions.cancel}
        />
      </RowsCard>
    );
  }
  if (!canRevert(visit, now)) return null;
  const deadline = revertDeadline(visit);
  return (
    <RowsCard>
      <ListRow
        title="Revert to scheduled"
        detail={`Until ${format.day(format.dateOf(deadline))}, ${format.time(deadline)}`}
        icon={Undo2}
        tone="neutral"
        end={null}
        onPress={actions.revert}
      />
    </RowsCard>
  );
}
