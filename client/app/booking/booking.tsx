import type { Calendar } from '@roundbrush/core/booking/availability';
import { memo, useDeferredValue, useState } from 'react';
import { useCalendar } from '@/hooks/booking/use-calendar';
import { useDraft } from '@/hooks/booking/use-draft';
import { usePlan } from '@/hooks/booking/use-plan';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { QuickClientForm } from '../clients/quick-client-form';
import type { ScreenProps } from '../navigation/flows';
import { BookingForm } from './booking-form';
import { ClientPicker } from './client-picker';

interface BookingFlowProps extends ScreenProps<'Booking'> {
  calendar: Calendar;
}

export function Booking(props: ScreenProps<'Booking'>) {
  // Saving updates `calendar` just before the screen unmounts. Deferring it lets
  // the navigation commit first, which skips one render of the whole form.
  const calendar = useDeferredValue(useCalendar());
  return <BookingFlow {...props} calendar={calendar} />;
}

/** Holds the draft while the client search, the new client or the form shows. */
const BookingFlow = memo(function BookingFlow({
  route,
  navigation,
  calendar,
}: BookingFlowProps) {
  const form = useDraft(route.params ?? {}, calendar);
  const plan = usePlan(form.draft, calendar);
  const { people } = form.draft;
  // The place in the stop that a client is being chosen for.
  const [choosing, setChoosing] = useState(people.length === 0 ? 0 : null);
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  const leave = useDiscardGuard(form.unsaved || creating);

  if (choosing === null) {
    return (
      <BookingForm
        form={form}
        plan={plan}
        onChooseClient={setChoosing}
        onSaved={(date) =>
          leave(() =>
            navigation.popTo('Tabs', { screen: 'Planning', params: { date } }),
          )
        }
      />
    );
  }

  const backToForm = () => {
    setChoosing(null);
    setCreating(false);
    setQuery('');
  };
  const choose = (clientId: string) => {
    form.chooseClient(choosing, clientId);
    backToForm();
  };

  if (creating) {
    return (
      <QuickClientForm
        typed={query}
        onSaved={choose}
        onCancel={() => setCreating(false)}
      />
    );
  }
  const first = people.length === 0;
  return (
    <ClientPicker
      title={
        first
          ? 'New appointment'
          : people[choosing]
            ? 'Change client'
            : 'Add another person'
      }
      query={query}
      address={choosing > 0 ? plan.location.address : null}
      takenIds={people
        .filter((_, index) => index !== choosing)
        .map((person) => person.clientId)}
      onQuery={setQuery}
      onChoose={choose}
      onCreate={() => setCreating(true)}
      onBack={first ? undefined : backToForm}
    />
  );
});
