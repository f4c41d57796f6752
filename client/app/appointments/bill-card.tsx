import { useNavigation } from '@react-navigation/native';
import {
  billsOf,
  isPayable,
  otherBalanceCents,
} from '@roundbrush/core/money/balance';
import type { Appointment } from '@roundbrush/core/records/types';
import { duration } from '@roundbrush/core/text/format';
import { newestFirst } from '@roundbrush/core/visits/order';
import Wallet from 'lucide-react-native/icons/wallet';
import { Divider } from 'react-native-paper';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Tappable } from '@/components/tappable';
import { useFormat } from '@/hooks/use-format';
import { useLedger } from '@/hooks/use-ledger';
import { useRowsOf } from '@/hooks/use-records';
import { useComplete } from '@/hooks/use-sync-state';
import { AmountLine } from '../payments/amount-line';
import { methods } from '../payments/methods';
import { styles } from './appointment-detail-styles';

function Settlement({ visit }: { visit: Appointment }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { clientId } = visit;
  const ledger = useLedger(clientId);
  const payments = useRowsOf('payments', 'appointmentId', visit.id);
  const { creditCents, dueCents } = billsOf(ledger)(visit);
  const other = otherBalanceCents(ledger, visit);
  return (
    <>
      {newestFirst(payments, 'paidOn').map(
        ({ id, method, paidOn, amountCents }) => (
          <Tappable
            key={id}
            style={styles.paymentLine}
            onPress={() =>
              navigate('RecordPayment', { clientId, paymentId: id })
            }
          >
            <AmountLine
              label={`Paid · ${methods[method].label}`}
              detail={format.shortDate(paidOn)}
              cents={amountCents}
              color="accent"
            />
          </Tappable>
        ),
      )}
      {creditCents > 0 && (
        <AmountLine label="From other payments" cents={creditCents} />
      )}
      {isPayable(visit) && dueCents !== visit.totalCents && (
        <AmountLine label="Still due" cents={dueCents} strong />
      )}
      {other !== 0 && (
        <Callout
          icon={Wallet}
          tone={other > 0 ? 'warning' : 'accent'}
          text={`${format.money(Math.abs(other))} ${other > 0 ? 'owed from other visits' : 'in credit'}`}
          action={{
            label: 'View',
            onPress: () =>
              navigate('ClientDetail', { clientId, tab: 'payments' }),
          }}
        />
      )}
    </>
  );
}

/** The services at the prices booked, and what has been paid towards them. */
export function BillCard({ visit }: { visit: Appointment }) {
  const complete = useComplete();
  return (
    <Section title="Services">
      <Card testID="bill">
        {visit.services.map((line, index) => (
          <AmountLine
            key={index}
            label={line.nameSnapshot}
            detail={duration(line.durationMin)}
            cents={line.priceCents}
          />
        ))}
        {visit.services.length > 0 && <Divider bold />}
        <AmountLine
          label="Total"
          detail={isPayable(visit) ? undefined : 'Not charged'}
          cents={visit.totalCents}
          strong
        />
        {complete && <Settlement visit={visit} />}
      </Card>
    </Section>
  );
}
