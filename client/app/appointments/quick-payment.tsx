import { billsOf } from '@roundbrush/core/money/balance';
import type {
  Appointment,
  PaymentMethod,
} from '@roundbrush/core/records/types';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { StillFetching } from '@/components/record-list';
import { Text } from '@/components/text';
import { showFailure, showSaved } from '@/hooks/feedback';
import { useFormat } from '@/hooks/use-format';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-now';
import { create, newId, remove, useSave } from '@/hooks/use-save';
import { useComplete } from '@/hooks/use-sync-state';
import { methodNames, methods } from '../payments/methods';
import { styles } from './appointment-detail-styles';

function MethodButtons({
  visit,
  amountCents,
}: {
  visit: Appointment;
  amountCents: number;
}) {
  const save = useSave();
  const paidOn = useToday();
  const amount = useFormat().money(amountCents);
  // One id for all four buttons: a thumb that hits two records one payment.
  const [id] = useState(newId);

  async function pay(method: PaymentMethod) {
    const { clientId, id: appointmentId } = visit;
    await save([
      create(
        'payments',
        { clientId, appointmentId, amountCents, method, paidOn },
        id,
      ),
    ]);
    const undo = () => save([remove('payments', id)]).catch(showFailure);
    showSaved({
      text: `Recorded ${amount} · ${methods[method].label}`,
      action: { label: 'Undo', onPress: undo },
    });
  }

  return (
    <Card tinted>
      <Column gap={2}>
        <Text variant="header">{amount} to pay</Text>
        <Text color="muted">Tap how it was paid.</Text>
      </Column>
      <Row wrap>
        {methodNames.map((method) => (
          <Button
            key={method}
            {...methods[method]}
            kind="secondary"
            small
            style={styles.method}
            onPress={() => pay(method)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Settles a done visit in one tap. */
export function QuickPayment({ visit }: { visit: Appointment }) {
  const { dueCents } = billsOf(useLedger(visit.clientId))(visit);
  if (!useComplete()) return <StillFetching />;
  if (dueCents > 0)
    return (
      <MethodButtons key={dueCents} visit={visit} amountCents={dueCents} />
    );
  return (
    <Callout
      tone="accent"
      text={visit.totalCents > 0 ? 'Paid in full' : 'Nothing to pay'}
    />
  );
}
