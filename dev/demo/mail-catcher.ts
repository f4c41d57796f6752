import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that hands each mail over, and delivers none. */
export async function catchMail(
  onMail: (to: string[], mail: ParsedMail) => void,
) {
  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        onMail(
          envelope.rcptTo.map(({ address }) => address),
          mail,
        );
        done();
      }, done);
    },
  });
  // A sender may be killed in the middle of a letter.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
