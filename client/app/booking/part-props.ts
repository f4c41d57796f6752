import type { DraftForm } from '@/hooks/booking/use-draft';
import type { Plan } from '@/hooks/booking/use-plan';

/** What each part of the booking form gets: the input, and what it comes to. */
export interface PartProps {
  form: DraftForm;
  plan: Plan;
}
