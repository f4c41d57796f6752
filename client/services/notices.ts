import { observable } from './observable';

/** A short message shown as a toast. It outlives the screen that raised it. */
export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const currentNotice = observable<Notice | null>(null);

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissNotice(notice = currentNotice.get()) {
  if (notice !== currentNotice.get()) return;
  clearTimeout(timer);
  currentNotice.set(null);
}

export function showNotice(notice: Notice) {
  const readingMs = 2500 + notice.text.length * 50;
  clearTimeout(timer);
  timer = setTimeout(
    () => dismissNotice(notice),
    readingMs + (notice.action ? 3000 : 0),
  );
  currentNotice.set(notice);
}

export const showFailure = (error: unknown) =>
  showNotice({
    text: error instanceof Error ? error.message : 'Something went wrong',
  });
