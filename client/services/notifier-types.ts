export type NotifierPermission = 'granted' | 'unasked' | 'refused';

/** Local reminders. Nothing here goes through a push service. */
export interface Notifier {
  /** Replaces any reminder that has the same id. */
  schedule(id: string, date: Date, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids still to ring, those of earlier runs of the app included. */
  pending(): Promise<string[]>;
  /** Removes the reminders that have rung and are still on show. */
  dismissShown(): Promise<void>;
  permission(): Promise<NotifierPermission>;
  askPermission(): Promise<NotifierPermission>;
  /** The app's page in the system settings. A browser has no way there. */
  openSettings?: () => Promise<void>;
  /** Tells of a tapped reminder, until the returned function is called. */
  onOpen(listener: (id: string) => void): () => void;
  /** True in a browser, which cannot ring once the page is closed. */
  needsOpenPage: boolean;
}

export const REMINDER_TITLE = 'Your next visit';
