import { tasks } from '@vanclerk/server/features/index';
import { afterEach, expect, test, vi } from 'vitest';
import { QUOTED, sentInvoice } from '../support/billing';
import { pdfOf, readPdf } from '../support/pdfText';
import { refusal, serverForFile } from '../support/serverForFile';
import { eventually, newEmail } from '../support/testServer';

const server = await serverForFile();
const { mailer, database } = server.services;
afterEach(() => vi.restoreAllMocks());

const draftPath = async admin => `/invoices/${(await sentInvoice(admin, { status: 'draft' })).id}`;
const quotePath = async (office, client, lines = [QUOTED]) =>
  `/quotes/${(await office.post('/quotes', { client, lines })).id}`;
const mailsTo = to => server.inbox.mails.filter(({ recipient }) => recipient === to);
const whenDone = (caller, path) =>
  eventually(async () => {
    const record = await caller.get(path);
    return record.mailing.state !== 'queued' && record;
  });

const taskNamed = (wanted): any => tasks.find(({ name }) => name === wanted);

/** Takes the task that `queue` causes away from the worker, and gives what runs it. */
async function intercept(name, queue) {
  const task = taskNamed(name);
  const run = vi.spyOn(task, 'run').mockResolvedValue(undefined);
  const { id, email } = await queue();
  const call = await eventually(async () =>
    run.mock.calls.find(([, order]: any) => order.id === id || (email && order.to === email)),
  );
  run.mockRestore();
  return () => task.run(...call);
}

test('a quote goes to the client’s address in their language, and replies go to the business', async () => {
  const { admin, dispatcher } = await server.team();
  await admin.patch(`/businesses/${admin.member.businessId}`, { email: 'office@example.com' });
  const email = newEmail();
  const path = await quotePath(dispatcher, { name: 'Jörg Weiß', email, language: 'de' });

  await dispatcher.post(`${path}/email`, { message: 'Wie besprochen.' });

  expect(await whenDone(dispatcher, path)).toMatchObject({
    status: 'sent',
    sentAt: expect.any(String),
    mailing: { state: 'sent', to: email },
  });
  const [{ subject, text, replyTo, attachments }] = mailsTo(email);
  expect(subject).toBe('Angebot Q-0001 von Brightwell Home Services');
  expect(text).toMatch(/Guten Tag Jörg Weiß.*100,00.*Wie besprochen\./s);
  expect(replyTo.text).toBe('office@example.com');
  expect(attachments[0].content.equals((await pdfOf(admin, path)).bytes)).toBe(true);
});

test('an invoice is frozen at once, is sent only when the mail server has it, and goes once', async () => {
  const admin = await server.business();
  const path = await draftPath(admin);
  const to = newEmail();
  let release;
  const held = new Promise(resolve => (release = resolve));
  const { send } = mailer;
  vi.spyOn(mailer, 'send').mockImplementation(mail => held.then(() => send(mail)));
  const ask = key => admin.request('POST', `${path}/email`, { to }, { 'idempotency-key': key });

  expect((await ask('first')).json()).toMatchObject({
    issueDate: expect.any(String),
    sentAt: null,
    mailing: { state: 'queued' },
  });
  expect((await refusal(422, ask('second'))).message).toMatch(/still on its way/);
  release();

  expect((await whenDone(admin, path)).sentAt).not.toBeNull();
  expect((await ask('first')).json().mailing.state).toBe('sent');
  expect(mailsTo(to)).toMatchObject([{ replyTo: { text: admin.email } }]);
});

test('with the mail server down nothing claims to be mailed, and another try goes through', async () => {
  const admin = await server.business();
  const to = newEmail();
  const paths = {
    quote: await quotePath(admin, { name: 'Grace Lee' }),
    invoice: await draftPath(admin),
  };

  for (const [kind, path] of Object.entries(paths)) {
    const down = vi.spyOn(mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    const queued = await admin.post<any>(`${path}/email`, { to });
    const order = { ...queued, mailingId: queued.mailing.id };
    await taskNamed(`email_${kind}`).run(server.services, order, { isLast: true });
    expect(await admin.get(path)).toMatchObject({ sentAt: null, mailing: { state: 'failed' } });

    down.mockRestore();
    await admin.post(`${path}/email`, { to });
    expect((await whenDone(admin, path)).mailing.state).toBe('sent');
  }
  expect(mailsTo(to)).toHaveLength(2);
});

test('an address that the mail server refuses shows, until the invoice is handed over', async () => {
  const admin = await server.business();
  const path = await draftPath(admin);

  await admin.post(`${path}/email`, { to: 'grace@nowhere.invalid' });

  expect(await whenDone(admin, path)).toMatchObject({
    sentAt: null,
    mailing: { state: 'rejected' },
  });
  expect(await admin.post(`${path}/mark-sent`)).toMatchObject({
    sentAt: expect.any(String),
    mailing: null,
  });
});

test('an email that goes out again after a crash has the same Message-ID', async () => {
  const admin = await server.business();
  const path = await draftPath(admin);
  const [client, colleague] = [newEmail(), newEmail()];
  const mailInvoice = await intercept('email_invoice', () =>
    admin.post(`${path}/email`, { to: client }),
  );
  const mailInvite = await intercept('send_mail', () =>
    admin.post('/invites', { email: colleague, name: 'Sam', role: 'technician' }),
  );
  const { send } = mailer;
  vi.spyOn(mailer, 'send').mockImplementationOnce(mail =>
    send(mail).then(() => Promise.reject(new Error('Killed'))),
  );

  await expect(mailInvoice()).rejects.toThrow('Killed');
  await Promise.all([mailInvoice(), mailInvite(), mailInvite()]);

  const ids = [client, colleague].flatMap(mailsTo).map(mail => mail.messageId);
  expect(ids).toEqual([ids[0], ids[0], ids[2], ids[2]]);
  expect(ids[0]).not.toBe(ids[2]);
});

test.each([
  ['another client', { client: { name: 'Omar Haddad' } }],
  ['another total', { lines: [{ ...QUOTED, unitPriceMinor: 1 }] }],
])('a quote that gets %s while its email waits isn’t mailed', async (_name, change) => {
  const admin = await server.business();
  const email = newEmail();
  const path = await quotePath(admin, { name: 'Grace Lee', email });
  const mail = await intercept('email_quote', () => admin.post(`${path}/email`));

  await admin.patch(path, change);
  await mail();

  expect(await admin.get(path)).toMatchObject({ status: 'draft', mailing: { state: 'withheld' } });
  expect(mailsTo(email)).toEqual([]);
});

test('an email that stalled is dropped when the invoice is handed over instead', async () => {
  const admin = await server.business();
  const path = await draftPath(admin);
  const to = newEmail();
  const mail = await intercept('email_invoice', () => admin.post(`${path}/email`, { to }));
  expect((await admin.post<any>(`${path}/mark-sent`)).mailing.state).toBe('queued');

  const later = new Date(Date.now() + 6 * 60_000).toISOString();
  vi.spyOn(server.services, 'clock').mockReturnValue(later);
  expect((await admin.post<any>(`${path}/mark-sent`)).mailing).toBeNull();
  await mail();

  expect(mailsTo(to)).toEqual([]);
});

test('what can’t be sent is refused, and nothing changes', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const path = await draftPath(admin);
  const to = newEmail();
  const email = (body, caller = admin, at = path) => caller.request('POST', `${at}/email`, body);
  const unpriced = await quotePath(admin, { name: 'Grace Lee' }, [
    { ...QUOTED, unitPriceMinor: null },
  ]);

  expect((await refusal(422, email({}))).fields.to).toMatch(/no email address/);
  await refusal(422, email({ to: `${to}, other@example.com` }));
  await refusal(422, email({ to }, admin, unpriced));
  await refusal(422, admin.request('POST', `${unpriced}/mark-sent`, {}));
  await refusal(409, email({ to, shown: { taxRate: 0.2 } }));
  await refusal(403, email({ to }, dispatcher));
  await refusal(403, email({ to }, technician, unpriced));
  await refusal(404, email({ to }, await server.business()));
  await database.query('UPDATE mail_counts SET count = 500 WHERE business_id = $id', {
    id: admin.member.businessId,
  });
  expect((await refusal(422, email({ to }))).message).toMatch(/500 emails for today/);
  expect(await admin.get(path)).toMatchObject({ status: 'draft', mailing: null });

  await admin.patch(path, { status: 'void' });
  expect((await refusal(422, email({ to }))).message).toBe('This invoice is void.');
});

test('names that look like formulas, markup or headers stay text in the mail, the PDF and its name', async () => {
  const admin = await server.business({ name: '=1+1 "Łoś"/../<b>x</b>\r\nBcc: copy@example.com' });
  const email = newEmail();
  const path = await quotePath(admin, { name: '<i>{{name}}</i>\n$t(pdf.thanks)', email });

  await admin.post(`${path}/email`);

  const { from, subject, text, html, attachments } = await server.mailTo(email);
  const sender = '=1+1 "Łoś"/../<b>x</b> Bcc: copy@example.com';
  expect(from.value).toEqual([{ name: sender, address: 'hello@vanclerk.example' }]);
  expect(subject).toBe(`Quote Q-0001 from ${sender}`);
  expect(text).toContain('Hello <i>{{name}}</i> $t(pdf.thanks),');
  expect(html).toBe(false);
  expect(mailsTo('copy@example.com')).toEqual([]);
  expect((await readPdf(attachments[0].content)).text).toContain(sender);
  expect(attachments[0].filename).toBe('Quote-Q-0001_1-1-Łoś-b-x-b-Bcc-copy-example-com.pdf');
  expect((await pdfOf(admin, path)).headers.get('content-disposition')).toBe(
    `inline; filename*=UTF-8''${encodeURIComponent(attachments[0].filename)}`,
  );
});
