import { shift } from '@vanclerk/core';
import { sentInvoice } from '../support/billing';
import { addJob, addPipe, today } from '../support/jobs';
import { anyPhoto } from '../support/samples';
import { expect, test } from './support/fixtures';
import { button, fromMenu, goOffline, pick, tap, itemsOf } from './support/page';

const todaysJobs = page =>
  page.getByRole('group', { name: 'Today’s jobs' }).getByRole('button', { name: /Alder Street/ });
const step = (page, status) => page.getByRole('img', { name: new RegExp(`Step .*${status}`) });
const shownPhotos = page => page.getByRole('button', { name: /^Photo,/ }).locator('img');

test('acceptance check 9: a photo added offline is pending, then reaches the others', async ({
  page,
  otherPage,
  server,
  signIn,
}) => {
  const { admin, technician } = await server.team();
  const job = await addJob(admin, { assigneeIds: [technician.member.id] });
  await admin.upload({ kind: 'photo', jobId: job.id }, await anyPhoto());
  let imagesFetched = 0;
  page.on(
    'response',
    response => (imagesFetched += Number(response.headers()['content-type'] === 'image/jpeg')),
  );
  await signIn(technician);
  await expect.poll(() => imagesFetched).toBe(2);
  await goOffline(page);
  await expect(button(page, 'Ask assistant')).toBeDisabled();

  await todaysJobs(page).click();
  await expect(shownPhotos(page), 'the office’s photo was fetched ahead').toHaveCount(1);
  await pick(page, 'Choose photos', await anyPhoto());
  const pending = page.getByRole('tabpanel').getByText('Pending');
  await expect(pending).toBeVisible();
  await expect(shownPhotos(page)).toHaveCount(2);

  await page.context().setOffline(false);

  await expect(pending).toBeHidden();
  await signIn(admin, `jobs/${job.id}`, otherPage);
  await expect(otherPage.getByRole('button', { name: /^Photo, Marco Ruiz/ })).toBeVisible();
  await expect(shownPhotos(otherPage)).toHaveCount(2);
});

test('acceptance check 10: a technician sees one job of three, and no invoices', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, technician } = await server.team();
  await addJob(admin, { title: 'Blocked drain' });
  await addJob(admin, { title: 'Furnace check' });
  const job = await addJob(admin, { assigneeIds: [technician.member.id], status: 'completed' });
  const invoice: any = await admin.post('/invoices', {
    jobId: job.id,
    lines: [{ description: 'Heater', qty: 1, unitPriceMinor: 115000 }],
  });

  await signIn(technician);
  await expect(todaysJobs(page)).toHaveText([/Water heater swap.*Completed.*Grace Lee/]);
  await page.goto('jobs');
  await page.getByRole('button', { name: /Alder Street/ }).click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  await expect(page.getByText(/invoice|margin|INV-/i)).toHaveCount(0);

  await page.goto(`invoices/${invoice.id}`);
  await page.getByRole('link', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: /Settings/ })).toBeVisible();
  await expect(page.getByText(/^Invoices$|INV-/)).toHaveCount(0);
  expect((await technician.request('GET', '/invoices')).statusCode).toBe(403);
});

test('a technician does a whole visit offline', async ({ page, server, signIn }) => {
  const { admin, technician }: any = await server.team();
  await admin.patch(`/businesses/${admin.member.businessId}`, { labourRateMinor: 12000 });
  const { start, end } = today('08:00', '09:00');
  const job = await addJob(admin, {
    assigneeIds: [technician.member.id],
    start: shift(start, -1, 'day'),
    end: shift(end, -1, 'day'),
  });
  await addPipe(admin);
  await signIn(technician);
  await expect(page.getByText('No jobs today')).toBeVisible();
  await goOffline(page);

  await page.getByRole('group', { name: 'Left unfinished' }).getByRole('button').click();
  await button(page, 'On my way').click();
  await button(page, 'Start work').click();

  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByLabel('New note').fill('Valve was seized.');
  await page.getByRole('tab', { name: 'Parts used' }).click();
  await button(page, 'From list').click();
  await page.getByRole('button', { name: /Copper pipe/ }).click();
  await page.getByLabel('Quantity').fill('2');
  await button(page, 'Add to job').click();
  await expect(page.getByRole('tabpanel')).toContainText('2 × $24.00');
  await button(page, 'Labour').click();
  await button(page, 'Add to job').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByLabel('Hours').fill('1,5');
  await button(page, 'Add to job').click();

  await page.getByRole('tab', { name: 'Notes' }).click();
  await button(page, 'Add note').click();
  await expect(page.getByLabel('New note')).toHaveValue('');
  await button(page, 'Complete job').click();
  await button(page, 'Yes, it’s done').click();
  await expect(step(page, 'Completed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No jobs today')).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => admin.get(`/jobs/${job.id}`))
    .toMatchObject({
      status: 'completed',
      partsUsed: [
        { qty: 2, unitPriceMinor: 2400 },
        { qty: 1.5, unitPriceMinor: 12000 },
      ],
    });
  expect((await admin.get('/job-notes')).items).toMatchObject([{ text: 'Valve was seized.' }]);
});

test('the office books a job over another, is warned, saves, and later deletes it', async ({
  page,
  server,
  signIn,
}) => {
  const { dispatcher, technician }: any = await server.team();
  const first = await addJob(dispatcher, { assigneeIds: [technician.member.id] });
  await signIn(
    dispatcher,
    `jobs/form?clientId=${first.clientId}&start=${today('05:00', '07:00').start}`,
  );

  await page.getByLabel('Title').fill('New thermostat');
  await page.getByRole('button', { name: /^Team/ }).click();
  await page.getByRole('checkbox', { name: 'Marco Ruiz' }).click();
  await button(page, 'Done').click();
  await page.getByLabel('End time').fill('04:00');
  await button(page, 'Save').click();
  await expect(page.getByText('The end must be later than the start.')).toBeVisible();
  await page.getByLabel('Start time').fill('07:00');
  await expect(page.getByText('Marco is double-booked')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByText('J-0002 · Grace Lee')).toBeVisible();
  await button(page, 'Back').click();
  await expect(todaysJobs(page)).toHaveText([/7:00.*New thermostat/, /8:00.*Water heater swap/]);
  await expect(page.getByText('1 double booking')).toBeVisible();

  await todaysJobs(page).first().click();
  await fromMenu(page, 'Start work');
  await expect(step(page, 'In progress')).toBeVisible();
  await fromMenu(page, 'Needs another visit');
  await expect(button(page, 'Schedule job')).toBeVisible();
  await expect
    .poll(async () => (await dispatcher.get('/jobs')).items[0])
    .toMatchObject({ status: 'in_progress', start: null, assigneeIds: first.assigneeIds });

  await fromMenu(page, 'Delete job');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete job' }).click();
  await expect(todaysJobs(page)).toHaveCount(1);
  await expect.poll(async () => (await dispatcher.get('/jobs')).items.length).toBe(1);
});

test('someone who works alone starts a job for a new client, offline', async ({
  page,
  server,
  signIn,
}) => {
  const admin: any = await server.business();
  await signIn(admin, 'jobs/form');
  await page.getByLabel('Title').fill('Burst pipe');
  await goOffline(page);

  await button(page, 'Client, Choose').click();
  await button(page, 'New client').click();
  await page.getByLabel('New client’s name').fill('Grace Lee');
  await page.getByLabel('Site address').fill('218 Alder Street');
  await page.getByRole('radio', { name: 'Start now' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Number pending · Grace Lee')).toBeVisible();
  await button(page, 'Complete job').click();
  await fromMenu(page, 'Reopen job');
  await fromMenu(page, 'Edit job');
  await page.getByLabel('Instructions').fill('Stopcock under the stairs.');
  await button(page, 'Save').click();

  await page.context().setOffline(false);

  await expect(page.getByText('J-0001 · Grace Lee')).toBeVisible();
  await expect
    .poll(async () => (await admin.get('/jobs')).items)
    .toMatchObject([
      {
        status: 'in_progress',
        assigneeIds: [admin.member.id],
        notes: 'Stopcock under the stairs.',
      },
    ]);
});

test('a job with a void invoice can only be cancelled, and its quote is then scheduled anew', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const invoice = await sentInvoice(admin);
  await admin.patch(`/invoices/${invoice.id}`, { status: 'void' });
  await signIn(admin, `jobs/${invoice.jobId}`);

  await tap(page, 'More actions');
  await expect(button(page, 'Cancel job')).toBeVisible();
  await expect(button(page, 'Delete job')).toHaveCount(0);
  await tap(page, 'Cancel job');
  await expect(button(page, 'Edit job')).toHaveCount(0);
  await tap(page, 'Cancel job');
  await tap(page, /^Quote/);
  await tap(page, 'Schedule job');
  await tap(page, 'Save');

  await expect
    .poll(() => itemsOf(admin, '/jobs'))
    .toMatchObject([{ status: 'scheduled' }, { status: 'cancelled' }]);
});

test('a technician deletes their own photo from a job, and not the office’s', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, technician } = await server.team();
  const { id: jobId } = await addJob(admin, { assigneeIds: [technician.member.id] });
  const { id } = await admin.upload({ jobId }, await anyPhoto());
  const own = await technician.upload({ jobId }, await anyPhoto());

  await signIn(technician, `files/${id}`);
  await expect(page.getByRole('heading', { name: 'Photo' })).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await page.goto(`files/${own.id}`);
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');

  await expect.poll(() => itemsOf(admin, '/attachments')).toMatchObject([{ id }]);
});
