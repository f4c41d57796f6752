import { useRef, useState } from 'react';
import { showFailure } from '@/services/notices';
import { isAsking } from './use-question';

/** Runs `action` one at a time, so a double tap acts once. Shows a failure. */
export function useAction(action: () => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    // No spinner for quick work, or while a dialog waits for the user.
    const spinner = setTimeout(() => setBusy(!isAsking()), 150);
    try {
      await action();
    } catch (error) {
      showFailure(error);
    }
    clearTimeout(spinner);
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}
