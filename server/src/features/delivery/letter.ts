import { joinFilled, PDF, type Mailing } from '@vanclerk/core';
import type { Mail } from '../../services/mailer';
import { oneLine, pdfNameOf, titleOf, type Paper } from '../pdf/paper';

/** The email that brings a PDF to the client. `opening` says what is attached. */
export function letterOf(
  paper: Paper,
  opening: string,
  { to, message }: Mailing,
  pdf: Buffer,
): Mail {
  const { t, business, client, summary, closing } = paper;
  const sender = oneLine(business.name);
  const signature = [t('delivery.mail.regards'), sender, business.phone, business.email];
  const paragraphs = [
    t('delivery.mail.greeting', { name: oneLine(client.name) }),
    `${opening} ${summary}`,
    message,
    closing?.text,
    joinFilled(signature, '\n'),
  ];
  return {
    to,
    senderName: sender,
    subject: t('delivery.mail.subject', { title: titleOf(paper), business: sender }),
    text: joinFilled(paragraphs, '\n\n'),
    attachments: [{ filename: pdfNameOf(paper), content: pdf, contentType: PDF }],
  };
}
