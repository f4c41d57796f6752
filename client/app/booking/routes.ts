import type { BookingRequest } from '@/hooks/booking/draft';
import type { Flow } from '../navigation/flow';
import { Booking } from './booking';

export interface BookingParams {
  Booking: BookingRequest | undefined;
}

export const bookingFlow: Flow<BookingParams> = {
  screens: { Booking: () => Booking },
};
