import type { Appointment, Client } from '@roundbrush/core/records/types';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { takesTime } from '@roundbrush/core/travel/stops';
import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '@/components/button';
import { ClientBrief } from '@/components/client-brief';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Screen, ScrollBody } from '@/components/screen';
import { useStatusActions } from '@/hooks/appointments/use-status-actions';
import { useRow } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';
import { AddressCard } from './address-card';
import { BillCard } from './bill-card';
import { ContactButtons } from './contact-buttons';
import { QuickPayment } from './quick-payment';
import { SameStop } from './same-stop';
import { MainAction, StatusRows } from './status-actions';
import { SummaryCard } from './summary-card';
import { VisitRecords } from './visit-records';
import { VisitSteps } from './visit-steps';

const TITLE = 'Appointment';

function Visit({ visit, client }: { visit: Appointment; client: Client }) {
  const { navigate } = useNavigation();
  const actions = useStatusActions(visit, client);
  const edit = () => navigate('Booking', { editId: visit.id });
  const done = visit.status === 'done';
  const steps = <VisitSteps visit={visit} onBookAgain={actions.bookAgain} />;

  return (
    <Screen
      title={TITLE}
      scroll={false}
      actions={
        takesTime(visit) && (
          <IconButton icon={Pencil} label="Edit" onPress={edit} />
        )
      }
      footer={<MainAction visit={visit} actions={actions} />}
    >
      {/* A new status starts again from the top, where its next steps are. */}
      <ScrollBody key={visit.status}>
        <Column gap={12}>
          <SummaryCard visit={visit} onMove={edit} />
          {done && <QuickPayment visit={visit} />}
          {done && steps}
          <ContactButtons visit={visit} client={client} />
          <AddressCard visit={visit} client={client} />
          <ClientBrief
            clientId={client.id}
            needs={visit.needsNote}
            hideBalance
          />
        </Column>
        <BillCard visit={visit} />
        <SameStop visit={visit} />
        <VisitRecords visit={visit} />
        {visit.status === 'scheduled' && steps}
        <StatusRows visit={visit} actions={actions} />
      </ScrollBody>
    </Screen>
  );
}

export function AppointmentDetail({
  route,
  navigation,
}: ScreenProps<'AppointmentDetail'>) {
  const visit = useRow('appointments', route.params.appointmentId);
  const client = useRow('clients', visit?.clientId);
  if (visit && client)
    return <Visit key={visit.id} visit={visit} client={client} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title="This appointment was deleted"
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
