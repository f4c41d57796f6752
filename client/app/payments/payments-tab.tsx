import { useNavigation } from '@react-navigation/native';
import {
  balanceCents,
  chargedCents,
  type Ledger,
  receivedCents,
} from '@roundbrush/core/money/balance';
import type { Payment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';
import { RoundIcon } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useLedger } from '@/hooks/use-ledger';
import { useRow } from '@/hooks/use-records';
import { AmountLine } from './amount-line';
import { methods } from './methods';

function BalanceCard({ ledger }: { ledger: Ledger }) {
  const { money } = useFormat();
  const balance = balanceCents(ledger);
  return (
    <Card tinted={balance <= 0} testID="balance">
      <Column gap={2}>
        <Row spread wrap>
          <Text variant="heading">
            {balance < 0 ? 'Credit' : 'Balance due'}
          </Text>
          <Text variant="title" color={balance > 0 ? 'warning' : 'accent'}>
            {money(Math.abs(balance))}
          </Text>
        </Row>
        <Text variant="caption">
          {money(chargedCents(ledger.visits))} in done visits ·{' '}
          {money(receivedCents(ledger.payments))} paid
        </Text>
      </Column>
    </Card>
  );
}

function PaymentCard({ payment }: { payment: Payment }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const visit = useRow('appointments', payment.appointmentId);
  const { label, icon } = methods[payment.method];
  const { clientId, id: paymentId } = payment;
  return (
    <Card
      testID="payment"
      onPress={() => navigate('RecordPayment', { clientId, paymentId })}
    >
      <Row gap={12}>
        <RoundIcon icon={icon} />
        <Column grow>
          <AmountLine
            label={format.shortDate(payment.paidOn)}
            detail={[label, visit && serviceNames(visit)]
              .filter(Boolean)
              .join(' · ')}
            cents={payment.amountCents}
            strong
          />
        </Column>
      </Row>
    </Card>
  );
}

export function PaymentsTab({ clientId }: { clientId: string }) {
  const { navigate } = useNavigation();
  const ledger = useLedger(clientId);
  const payments = useMemo(
    () => newestFirst(ledger.payments, 'paidOn'),
    [ledger.payments],
  );
  return (
    <RecordList
      data={payments}
      render={(payment) => <PaymentCard payment={payment} />}
      header={<BalanceCard ledger={ledger} />}
      empty={
        <EmptyState
          icon={Wallet}
          title="No payments yet"
          text="Record what this client pays to keep their balance right."
        />
      }
      footer={
        <Button
          label="Record payment"
          onPress={() => navigate('RecordPayment', { clientId })}
        />
      }
    />
  );
}
