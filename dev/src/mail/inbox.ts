import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipient: string };

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

export const codeIn = (mail: ReceivedMail | undefined) => /^\d{6}\b/.exec(mail?.subject ?? '')?.[0];

/** A real SMTP server on a free local port, which keeps what it is sent and passes nothing on. */
export async function openInbox(): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      // So that a refused address can be tried out.
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(mail => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ ...mail, recipient: address })));
        done();
      }, done);
    },
  });
  // A sender that hangs up in mid-message is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
