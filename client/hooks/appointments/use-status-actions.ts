import { useNavigation } from '@react-navigation/native';
import { followingVisits } from '@roundbrush/core/booking/series';
import type {
  Appointment,
  Client,
  VisitStatus,
} from '@roundbrush/core/records/types';
import { changeStatus } from '@roundbrush/core/visits/status';
import { choose, confirm, showSaved } from '../feedback';
import { useDiary } from '../use-records';
import { update, useSave } from '../use-save';

const endings = {
  cancelled: {
    question: 'Cancel this appointment?',
    alone: 'Cancel appointment',
    onlyThis: 'Cancel only this one',
    withFollowing: 'Cancel this and',
    outcome: 'Appointment cancelled',
  },
  no_show: {
    question: 'Mark as a no-show?',
    alone: 'Mark no-show',
    onlyThis: 'Mark only this one',
    withFollowing: 'Also cancel',
    outcome: 'Marked as a no-show',
  },
};

function statusEdit(visit: Appointment, status: VisitStatus) {
  const change = changeStatus(visit, status, Date.now());
  if (!change.ok) throw new Error(change.errors.status);
  return update('appointments', visit.id, change.value);
}

export type StatusActions = ReturnType<typeof useStatusActions>;

export function useStatusActions(visit: Appointment, client: Client) {
  const diary = useDiary();
  const save = useSave();
  const navigation = useNavigation();

  // Read at the tap: another phone may have acted while a question was open.
  const current = () => diary.row('appointments', visit.id) ?? visit;
  const following = () =>
    followingVisits(
      current(),
      diary.rowsOf('appointments', 'seriesId', visit.seriesId),
    );

  async function set(status: VisitStatus, text: string) {
    await save([statusEdit(current(), status)]);
    showSaved({ text });
  }

  const bookAgain = () => navigation.navigate('Booking', { againId: visit.id });

  async function end(status: keyof typeof endings) {
    const words = endings[status];
    const later = following().length;
    const options = later
      ? [
          { value: 'one', label: words.onlyThis },
          {
            value: 'all',
            label: `${words.withFollowing} the ${later} following`,
          },
        ]
      : [{ value: 'one', label: words.alone }];
    const scope = await choose({
      title: words.question,
      text: `This frees the time, and ${client.firstName} is not charged. It cannot be undone.`,
      options: options.map((option) => ({ ...option, danger: true })),
      cancelLabel: 'Keep appointment',
    });
    if (!scope) return;

    const others = scope === 'all' ? following() : [];
    await save([
      statusEdit(current(), status),
      ...others.map((other) => statusEdit(other, 'cancelled')),
    ]);
    const again = await confirm({
      title: words.outcome,
      text: `Book ${client.firstName} for another time?`,
      confirmLabel: 'Rebook',
      cancelLabel: 'Not now',
    });
    if (again) bookAgain();
  }

  return {
    markDone: () => set('done', 'Marked done'),
    revert: () => set('scheduled', 'Back to scheduled'),
    cancel: () => end('cancelled'),
    markNoShow: () => end('no_show'),
    bookAgain,
  };
}
