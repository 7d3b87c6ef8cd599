import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

/** Plain text, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  /** Shown in place of the name in MAIL_FROM, whose address stays. */
  senderName?: string;
  replyTo?: string;
  /** The same on every try, so that a mailbox can tell a repeat. */
  messageId?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  const [sender] = parseAddresses(mailFrom, { flatten: true });
  return {
    async send({ senderName, ...mail }) {
      const from = sender && senderName ? { ...sender, name: senderName } : mailFrom;
      await transport.sendMail({ ...mail, from });
    },
  };
}
