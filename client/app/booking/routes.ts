import type { Flow } from '../navigation/flow';

export interface BookingParams {
  Booking:
    | {
        clientId?: string;
        start?: number;
        date?: string;
        editId?: string;
        againId?: string;
      }
    | undefined;
}

export const bookingFlow: Flow<BookingParams> = { screens: {} };
