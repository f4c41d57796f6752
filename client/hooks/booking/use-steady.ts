import { useState } from 'react';

/**
 * Holds what is on screen for as long as the user's `question` is the same, so
 * that figures arriving by themselves move nothing under a finger.
 */
export function useSteady<Value>(fresh: Value, question: unknown[]) {
  const key = JSON.stringify(question);
  const [held, setHeld] = useState({ key, value: fresh });
  const refresh = () => setHeld({ key, value: fresh });
  if (held.key !== key) refresh();
  return { shown: held.key === key ? held.value : fresh, refresh };
}
