import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import { useState } from 'react';
import { copiedText } from '@/services/clipboard';
import { useProfile } from '../use-records';
import { loadFormats } from './load-formats';

export interface PastedMessage {
  text: string;
  read: (text: string) => ContactDraft;
}

/** A message being pasted. It starts with the clipboard, if that may be read. */
export function usePastedMessage() {
  const { country } = useProfile();
  const [message, setMessage] = useState<PastedMessage | null>(null);

  async function open() {
    const copied = copiedText();
    const { readMessage } = await loadFormats();
    setMessage({ text: '', read: (text) => readMessage(text, country) });
    // The clipboard may wait on a permission, and must not replace typing.
    void copied.then((text) =>
      setMessage((now) => (now && !now.text ? { ...now, text } : now)),
    );
  }

  return {
    message,
    open,
    setText: (text: string) => setMessage((now) => now && { ...now, text }),
    close: () => setMessage(null),
  };
}
