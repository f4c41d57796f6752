import { EventEmitter, once } from 'node:events';
import { catchMail } from '../../dev/demo/mail-catcher';

export interface Mail {
  to: string[];
  from: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailServer() {
  const mails: Mail[] = [];
  const taken = new Set<Mail>();
  const arrivals = new EventEmitter();

  const smtp = await catchMail((to, { from, subject = '', text = '' }) => {
    mails.push({ to, from: from?.text ?? '', subject, text });
    arrivals.emit('mail');
  });

  /** Waits for the first mail to this address that has not been taken yet. */
  async function nextMail(address: string): Promise<Mail> {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const mail = mails.find((m) => !taken.has(m) && m.to.includes(address));
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    ...smtp,
    mails,
    nextMail,
    /** The reset code in the next mail to this address. */
    nextCode: async (address: string) =>
      /\d{6,}/.exec((await nextMail(address)).text)![0],
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
