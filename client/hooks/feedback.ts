// The ways in which a screen tells or asks the user something.
import { confirmByTouch } from '@/services/haptics';
import { type Notice, showNotice } from '@/services/notices';

export { showFailure, showNotice } from '@/services/notices';
export { choose, confirm } from './use-question';

/** The toast and the light haptic that follow a save. */
export function showSaved(notice: Notice) {
  confirmByTouch();
  showNotice(notice);
}
