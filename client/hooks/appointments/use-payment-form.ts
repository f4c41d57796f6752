import { zodResolver } from '@hookform/resolvers/zod';
import {
  amountDueCents,
  onlyUnpaidVisitId,
} from '@roundbrush/core/money/balance';
import { priceText } from '@roundbrush/core/money/price';
import type { Appointment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import {
  paymentForm,
  type TypedPayment,
} from '@roundbrush/core/visits/payment-form';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLedger } from '../use-ledger';
import { useToday } from '../use-now';
import { useProfile } from '../use-records';
import { useRecordEditor } from './use-record-editor';

export interface PaymentTarget {
  clientId: string;
  /** The visit that a new payment is for. */
  appointmentId?: string;
  /** The payment to correct. */
  paymentId?: string;
}

export function usePaymentForm(target: PaymentTarget) {
  const { clientId, paymentId: id } = target;
  const { currency } = useProfile();
  const today = useToday();
  const ledger = useLedger(clientId);

  function dueText(visitId: string | null) {
    const cents = amountDueCents(ledger, visitId);
    return cents > 0 ? priceText(cents, currency) : '';
  }

  const [defaultValues] = useState((): TypedPayment => {
    const payment = ledger.payments.find((row) => row.id === id);
    if (payment) {
      return {
        ...payment,
        amountCents: priceText(payment.amountCents, currency),
      };
    }
    const appointmentId = target.appointmentId ?? onlyUnpaidVisitId(ledger);
    return {
      appointmentId,
      amountCents: dueText(appointmentId),
      method: newestFirst(ledger.payments, 'paidOn')[0]?.method ?? 'cash',
      paidOn: today,
    };
  });
  const resolver = useMemo(
    () => zodResolver(paymentForm(currency)),
    [currency],
  );
  const form = useForm({ defaultValues, resolver });
  const { control } = form;
  const visitId = useWatch({ control, name: 'appointmentId' }) ?? null;

  /** An amount that was only proposed follows the visit; a typed one stays. */
  function link(visit: Appointment | undefined) {
    const next = visit?.id ?? null;
    if (!id && form.getValues('amountCents') === dueText(visitId)) {
      form.setValue('amountCents', dueText(next));
      form.clearErrors('amountCents');
    }
    form.setValue('appointmentId', next, { shouldDirty: true });
  }

  return {
    control,
    currency,
    visitId,
    link,
    dueCents: amountDueCents(ledger, visitId),
    ...useRecordEditor('payments', form, { id, clientId }),
  };
}
