import { type LocalDate, toIso } from '@roundbrush/core/time/calendar';

// The picker libraries speak in the phone's zone, which may not be the
// business's. Only the wall-clock parts cross this line.
export const toDeviceDate = (date: LocalDate) => new Date(`${date}T12:00:00`);

export const fromDeviceDate = (date: Date): LocalDate =>
  toIso(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).slice(
    0,
    10,
  );
