import { useRef, useState } from 'react';
import { showFailure } from '@/services/notices';

/** Runs `action` one at a time, so a double tap acts once. Shows a failure. */
export function useAction(action: () => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    // Quick work ends before a spinner could do more than flicker.
    const spinner = setTimeout(() => setBusy(true), 150);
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
