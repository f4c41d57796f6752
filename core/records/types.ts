import type { z } from 'zod';
import type * as schemas from './schemas';
import type { Row } from './tables';

export type Profile = Row<'business-profiles'>;
export type WorkingHours = Row<'working-hours'>;
export type BlockedPeriod = Row<'blocked-periods'>;
export type Service = Row<'services'>;
export type Client = Row<'clients'>;
export type Appointment = Row<'appointments'>;
export type TravelLeg = Row<'travel-legs'>;
export type Payment = Row<'payments'>;
export type TechnicalNote = Row<'technical-notes'>;
export type GalleryPhoto = Row<'gallery-photos'>;

export type AppointmentService = Appointment['services'][number];
export type AddressStatus = z.output<typeof schemas.addressStatus>;
export type DayPart = z.output<typeof schemas.dayPart>;
export type PaymentMethod = Payment['method'];
export type VisitStatus = Appointment['status'];
