import { useSyncExternalStore } from 'react';
import { observable } from '@/services/observable';

interface Words {
  title: string;
  text?: string;
  cancelLabel?: string;
}

interface Question<Value> extends Words {
  options: { label: string; value: Value; danger?: boolean }[];
}

const asked = observable<
  (Question<string> & { answer(value: string | null): void }) | null
>(null);

/** Asks in a dialog. Resolves to the chosen value, or null on cancel. */
export function choose<Value extends string>(question: Question<Value>) {
  asked.get()?.answer(null);
  return new Promise<Value | null>((resolve) => {
    asked.set({
      ...question,
      answer(value: Value | null) {
        asked.set(null);
        resolve(value);
      },
    });
  });
}

export async function confirm({
  confirmLabel: label,
  danger,
  ...words
}: Words & { confirmLabel: string; danger?: boolean }) {
  const options = [{ label, danger, value: 'yes' }];
  return (await choose({ ...words, options })) !== null;
}

export const useQuestion = () =>
  useSyncExternalStore(asked.subscribe, asked.get);

export const isAsking = () => asked.get() !== null;
