import type { z } from 'zod';
import { typedPrice } from '../money/price';
import { paymentFields } from '../records/schemas';

/** From the form's fields, as typed, to the fields of a payment. */
export const paymentForm = (currency: string) =>
  paymentFields.omit({ clientId: true }).extend({
    amountCents: typedPrice(currency).pipe(paymentFields.shape.amountCents),
  });

export type TypedPayment = z.input<ReturnType<typeof paymentForm>>;
