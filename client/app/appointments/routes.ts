import type { Flow } from '../navigation/flow';

export interface AppointmentsParams {
  AppointmentDetail: { appointmentId: string };
}

export const appointmentsFlow: Flow<AppointmentsParams> = { screens: {} };
