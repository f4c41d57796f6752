import type { Appointment } from '../records/types';

/** "Cut, Colour" */
export const serviceNames = ({ services }: Pick<Appointment, 'services'>) =>
  services.map((line) => line.nameSnapshot).join(', ');
