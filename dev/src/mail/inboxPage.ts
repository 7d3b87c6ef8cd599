import escape from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import { TEAM } from '../demo/team';
import { codeIn, type Inbox, type ReceivedMail } from './inbox';

const STYLE = `
  body { font: 15px/1.5 system-ui, sans-serif; color: #1f2937; background: #f9fafb;
         max-width: 720px; margin: 32px auto; padding: 0 16px }
  a { color: #c00000; font-weight: 600 }
  table, article { width: 100%; box-sizing: border-box; background: #fff; border: 1px solid #e6e6e6;
                   border-radius: 10px; padding: 12px 16px; margin-bottom: 12px }
  th { text-align: left; font-size: 13px }
  th, small { color: #646b78 }
  td { padding: 4px 12px 4px 0 }
  code { font-size: 17px; font-weight: 700; user-select: all }
  pre { font: inherit; white-space: pre-wrap }`;

function loginRow({ mails }: Inbox, { name, role, email }: (typeof TEAM)[keyof typeof TEAM]) {
  const code = codeIn(mails.findLast(mail => mail.recipient === email && codeIn(mail)));
  return `<tr><td>${name}<td>${role}<td>${email}<td><code>${code ?? ''}</code>`;
}

function mailCard({ subject, recipient, date, text, attachments }: ReceivedMail, index: number) {
  const files = attachments.map(
    ({ filename }, file) => `<a href="/mails/${index}/${file}">${escape(filename)}</a>`,
  );
  return `<article><b>${escape(subject)}</b><br>
    <small>To ${escape(recipient)} at ${date?.toLocaleTimeString()}</small>
    <pre>${escape(text)}</pre>${files.join(' ')}</article>`;
}

const page = (inbox: Inbox, appUrl: string) => `<!doctype html><html lang="en">
  <meta name="viewport" content="width=device-width"><title>Vanclerk mail</title>
  <style>${STYLE}</style>
  <h1>Local mail</h1>
  <p>Enter one of these addresses in <a href="${appUrl}" target="_blank">the app</a>, and its code
  shows here. Any other address starts a new business.</p>
  <table><tr><th>Demo login<th>Role<th>Email<th>Latest code
  ${Object.values(TEAM)
    .map(login => loginRow(inbox, login))
    .join('')}</table>
  ${inbox.mails.map(mailCard).reverse().join('')}
  <script>
    setInterval(async () => {
      if ((await (await fetch('/mails/count')).json()) !== ${inbox.mails.length}) location.reload();
    }, 1000);
  </script>`;

/** The page that lists the demo logins and shows all that the server has mailed. */
export const inboxPage: FastifyPluginAsync<{ inbox: Inbox; appUrl: string }> = async (
  app,
  { inbox, appUrl },
) => {
  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page(inbox, appUrl)),
  );
  app.get('/mails/count', async () => inbox.mails.length);
  app.get<{ Params: { mail: number; file: number } }>('/mails/:mail/:file', ({ params }, reply) => {
    const file = inbox.mails[params.mail]?.attachments[params.file];
    return file ? reply.type(file.contentType).send(file.content) : reply.callNotFound();
  });
};
