import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** By lower-case name, unfolded. */
  headers: Record<string, string>;
  receivedAt: Date;
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** While true, every mail is turned away as a busy server would. */
  refusing: boolean;
  /** The code in the newest mail to this address that holds one. */
  codeFor(email: string): string | undefined;
  close(): Promise<void>;
}

export const codeIn = (mail: CaughtMail) => /^\d{6}$/m.exec(mail.text)?.[0];

/** A real SMTP server on loopback that delivers nothing and keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    lenientAddressParsing: true,
    closeTimeout: 100,
    onMailFrom: (_sender, _session, done) =>
      done(catcher.refusing ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        const headers = Object.fromEntries(
          headerLines.map(({ key, line }) => [
            key,
            line
              .slice(key.length + 1)
              .replace(/\s+/g, ' ')
              .trim(),
          ]),
        );
        for (const { address } of envelope.rcptTo) {
          mails.push({ to: address.replaceAll('"', ''), subject, text, headers, receivedAt: new Date() });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail resets its connection, which is no fault of the catcher's.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    refusing: false,
    codeFor: (email) =>
      mails
        .filter(({ to }) => to === email)
        .map(codeIn)
        .findLast(Boolean),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return catcher;
}
