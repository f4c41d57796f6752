import { useNavigation } from '@react-navigation/native';
import { nextVisitOf } from '@roundbrush/core/booking/habits';
import type { Appointment } from '@roundbrush/core/records/types';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Wallet from 'lucide-react-native/icons/wallet';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useCamera } from '@/hooks/gallery/use-camera';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRowsOf } from '@/hooks/use-records';
import { NewPhotoSheet } from '../gallery/new-photo-sheet';

/** What goes with a visit, each step optional. */
export function VisitSteps({
  visit,
  onBookAgain,
}: {
  visit: Appointment;
  onBookAgain: () => void;
}) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const owner = { clientId: visit.clientId, appointmentId: visit.id };
  const camera = useCamera(owner);
  const history = useRowsOf('appointments', 'clientId', visit.clientId);
  const next = nextVisitOf(history, useNow());
  return (
    <>
      <RowsCard>
        <ListRow
          title="Record payment"
          icon={Wallet}
          onPress={() => navigate('RecordPayment', owner)}
        />
        <ListRow
          title="Add technical note"
          icon={FlaskConical}
          onPress={() => navigate('NoteEditor', owner)}
        />
        <ListRow title="Add photos" icon={Camera} onPress={camera.take} />
        {visit.status === 'scheduled' ? (
          <ListRow
            title="Book again"
            icon={CalendarPlus}
            onPress={onBookAgain}
          />
        ) : (
          next && (
            <ListRow
              title="Next visit is booked"
              detail={`${format.day(format.dateOf(next.start))}, ${format.time(next.start)}`}
              icon={CalendarCheck}
              onPress={() =>
                navigate('AppointmentDetail', { appointmentId: next.id })
              }
            />
          )
        )}
      </RowsCard>
      <NewPhotoSheet camera={camera} />
    </>
  );
}
