import type { NoteTarget } from '@/hooks/appointments/use-note-form';
import type { PaymentTarget } from '@/hooks/appointments/use-payment-form';
import { usePhotoKeeper } from '@/hooks/gallery/use-photo-keeper';
import type { Flow } from '../navigation/flow';
import { NoteEditor } from '../notes/note-editor';
import { RecordPayment } from '../payments/record-payment';
import { AppointmentDetail } from './appointment-detail';

export interface AppointmentsParams {
  AppointmentDetail: { appointmentId: string };
  RecordPayment: PaymentTarget;
  NoteEditor: NoteTarget;
}

function Background() {
  usePhotoKeeper();
  return null;
}

export const appointmentsFlow: Flow<AppointmentsParams> = {
  screens: {
    AppointmentDetail: () => AppointmentDetail,
    RecordPayment: () => RecordPayment,
    NoteEditor: () => NoteEditor,
  },
  Background,
};
