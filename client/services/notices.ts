/** A short message shown as a toast. */
export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

const listeners = new Set<(notice: Notice) => void>();

export function showNotice(notice: Notice) {
  for (const listener of listeners) listener(notice);
}

export function onNotice(listener: (notice: Notice) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
