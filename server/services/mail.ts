import { setImmediate } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  isReachable(): Promise<boolean>;
  /** Sends later, so that no answer's timing tells whether a letter went. */
  post(letter: Letter): void;
  /** Waits for the letters on their way. */
  close(): Promise<void>;
}

/** Most mail providers accept only the account's own address as the sender. */
function defaultSender(smtpUrl: string) {
  const { username, hostname } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  const address = account.includes('@') ? account : `roundbrush@${hostname}`;
  return { name: 'Roundbrush', address };
}

/** Null if the settings name no mail server. */
export function openMailer(settings: Settings, log: Logger): Mailer | null {
  const url = settings.SMTP_URL;
  if (!url) return null;
  const from = settings.MAIL_FROM ?? defaultSender(url);
  const transport = createTransport({
    url,
    connectionTimeout: 5000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  const pending = new Set<Promise<unknown>>();

  function failed(err: unknown) {
    log.error({ err }, 'cannot send mail through SMTP_URL');
    return false;
  }

  return {
    isReachable: () => transport.verify().catch(failed),

    post({ to, ...letter }) {
      const sending = setImmediate()
        // As an object, the address is never read as a list or a display name.
        .then(() =>
          transport.sendMail({
            ...letter,
            from,
            to: { name: '', address: to },
          }),
        )
        .catch(failed)
        .finally(() => pending.delete(sending));
      pending.add(sending);
    },

    async close() {
      await Promise.all(pending);
      transport.close();
    },
  };
}
