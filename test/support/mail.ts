import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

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

  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        mails.push({ to, from: from?.text ?? '', subject, text });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A server under test may be killed in the middle of a letter.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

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
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    nextMail,
    /** The reset code in the next mail to this address. */
    nextCode: async (address: string) =>
      /\d{6,}/.exec((await nextMail(address)).text)![0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
