import { useLegKeeper } from '@/hooks/planning/use-leg-keeper';
import {
  useReminderKeeper,
  useReminderTaps,
} from '@/hooks/planning/use-reminders';

/** All that follows from the visits by itself: stored legs and reminders. */
export function Keepers() {
  useLegKeeper();
  useReminderKeeper();
  useReminderTaps();
  return null;
}
