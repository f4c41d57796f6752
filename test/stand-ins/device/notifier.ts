// A notifier that rings nothing and records its calls in memory. A browser test
// reads `globalThis.notifierStandIn`, and may set its `permission` and `answer`
// (the reply to the permission prompt), also before the app starts.
import type {
  Notifier,
  NotifierPermission,
} from '../../../client/services/notifier-types';

export interface NotifierRecord {
  permission: NotifierPermission;
  answer: NotifierPermission;
  calls: { call: 'schedule' | 'cancel' | 'openSettings'; id?: string }[];
  pending: Record<string, { at: string; text: string }>;
  /** Acts as a tap on a reminder. */
  tap?: (id: string) => void;
}

export function recordingNotifier(preset: Partial<NotifierRecord> = {}) {
  const record: NotifierRecord = {
    permission: 'granted',
    answer: 'granted',
    calls: [],
    pending: {},
    ...preset,
  };
  const notifier: Notifier = {
    needsOpenPage: false,
    async schedule(id, date, text) {
      record.calls.push({ call: 'schedule', id });
      record.pending[id] = { at: date.toISOString(), text };
    },
    async cancel(id) {
      record.calls.push({ call: 'cancel', id });
      delete record.pending[id];
    },
    pending: async () => Object.keys(record.pending),
    dismissShown: async () => {},
    permission: async () => record.permission,
    askPermission: async () => (record.permission = record.answer),
    openSettings: async () => void record.calls.push({ call: 'openSettings' }),
    onOpen(listener) {
      record.tap = listener;
      return () => delete record.tap;
    },
  };
  return { notifier, record };
}

const standIn = recordingNotifier(globalThis.notifierStandIn);
globalThis.notifierStandIn = standIn.record;

export const { notifier } = standIn;
