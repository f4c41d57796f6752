import { count } from '@roundbrush/core/text/format';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncState } from '@/hooks/use-sync-state';
import type { IconType } from './icon';
import type { Tone } from './tones';

/** Fewer changes are sent before a banner could do more than flicker. */
const MANY_CHANGES = 100;

interface Summary {
  icon: IconType;
  tone: Tone;
  title: string;
  text: string;
  progress?: { label: string; fraction?: number };
  /** Not worth a banner. */
  quiet?: boolean;
}

const KEPT =
  'Your changes are safe on this phone, and will be sent automatically.';

/** The state of sync in words, the most pressing part first. */
export function syncSummary(state: SyncState): Summary {
  const { online, complete, waiting, sent, received, refused, problem } = state;
  const withWaiting = (title: string) =>
    waiting > 0 ? `${title} · ${count(waiting, 'change')} waiting` : title;

  if (refused > 0) {
    return {
      icon: CloudAlert,
      tone: 'danger',
      title: `${count(refused, 'change needs', 'changes need')} attention`,
      text: 'What the server did not accept waits here, outside your diary.',
    };
  }
  if (problem) {
    const text = waiting > 0 ? `${problem} ${KEPT}` : problem;
    return {
      icon: CloudAlert,
      tone: 'warning',
      title: withWaiting('Cannot sync'),
      text,
    };
  }
  if (!online) {
    return {
      icon: CloudOff,
      tone: 'neutral',
      title: complete ? withWaiting('Offline') : 'Offline · diary incomplete',
      text:
        waiting > 0
          ? KEPT
          : 'You can keep working. Sync goes on when the signal is back.',
      quiet: complete && waiting === 0,
    };
  }
  if (waiting > 0) {
    return {
      icon: CloudUpload,
      tone: 'accent',
      title: `Sending changes · ${sent} of ${sent + waiting}`,
      text: 'You can keep working meanwhile.',
      progress: {
        label: `${count(waiting, 'change')} to go`,
        fraction: sent / (sent + waiting),
      },
      quiet: sent + waiting < MANY_CHANGES && (complete || received === 0),
    };
  }
  if (!complete) {
    return {
      icon: CloudDownload,
      tone: 'accent',
      title: 'Fetching your diary…',
      text: 'The coming weeks are here. Older visits and other clients are on their way.',
      progress: { label: `${received.toLocaleString()} records so far` },
      quiet: received === 0,
    };
  }
  return {
    icon: CloudCheck,
    tone: 'accent',
    title: 'Up to date',
    text: 'Every change has reached the server.',
    quiet: true,
  };
}
