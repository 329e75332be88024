import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail, and rejects if it has not. */
  send(mail: Mail): Promise<void>;
}

// A silent mail server has to fail before the app's own 15 s time-out, so that people are told the cause.
const PATIENCE_MS = 6000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(SMTP_URL);
  for (const limit of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, String(PATIENCE_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
