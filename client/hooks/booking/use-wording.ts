import { bookingWording } from '@roundbrush/core/booking/wording';
import { useFormat } from '../use-format';
import { useToday } from '../use-now';
import { useDiary } from '../use-records';

export function useWording() {
  const diary = useDiary();
  return bookingWording(useFormat(), useToday(), (id) =>
    diary.row('clients', id),
  );
}
