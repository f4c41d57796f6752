import { z } from 'zod';
import { typedPrice } from '../money/price';
import { durationMin } from '../records/fields';
import { serviceFields } from '../records/schemas';

const durationPattern =
  /^(?:(\d+(?:[.,]\d+)?)(?:h(?:ours?|rs?)?|:))?(?:(\d+)(?:m(?:n|ins?|inutes?)?)?)?$/;

/** A field that takes "90", "90 min", "1h30", "1:30" or "1.5 h". */
export const typedDuration = z
  .string()
  .transform((typed) => {
    const [, hours = '0', minutes = '0'] =
      durationPattern.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
    return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
  })
  .pipe(durationMin);

/** From the editor's fields, as typed, to the fields of a service. */
export const serviceForm = (currency: string) =>
  z.object({
    name: serviceFields.shape.name,
    durationMin: typedDuration,
    priceCents: typedPrice(currency),
    active: z.boolean(),
  });
