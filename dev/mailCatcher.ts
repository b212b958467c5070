import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/src/mail/mailer';

export interface MailCatcher {
  url: string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that delivers to a callback, so that the real mailer runs and nothing leaves the computer. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text });
        done();
      }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
