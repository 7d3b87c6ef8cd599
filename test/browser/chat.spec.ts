import { chattingTeam, OFFICE_ONLY, PRYING } from '../support/chat';
import { addJob, addPipe, today } from '../support/jobs';
import { DESKTOP, expect, test } from './support/fixtures';
import { button } from './support/page';

const field = page => page.getByRole('textbox', { name: 'Message' });
const badge = (page, label) => page.getByRole('log').getByText(label, { exact: true });

async function say(page, text) {
  const answered = page.waitForResponse(response => response.url().endsWith('/chat'));
  await field(page).fill(text);
  await button(page, 'Send').click();
  await answered;
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('acceptance check 8: a note is saved only after Apply, and Dismiss changes nothing', async ({
  page,
  server,
  signIn,
}) => {
  const { technician, job } = await chattingTeam(server);
  const notes = async () => (await technician.get(`/job-notes?jobId=${job.id}`)).items;
  await signIn(technician, `jobs/${job.id}`);
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), 'Ask assistant').click();
  await expect(page.getByText('This job · Grace Lee')).toBeVisible();

  await say(page, 'add a note to this job: Dog in the garden');
  await button(page, 'Dismiss').click();
  await expect(badge(page, 'Dismissed')).toBeVisible();
  await say(page, 'add a note to this job: Key is under the flowerpot');
  await expect(badge(page, 'Not applied yet')).toBeVisible();
  expect(await notes()).toEqual([]);

  await button(page, 'Apply').click();
  await expect(badge(page, 'Applied')).toBeVisible();
  expect(await notes()).toMatchObject([{ text: 'Key is under the flowerpot' }]);

  await page.reload();
  await expect(badge(page, 'Dismissed')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);
  await button(page, 'Open job').click();
  await expect(page).toHaveURL(new RegExp(`jobs/${job.id}`));
});

test('a double tap on Apply writes once, and so does Apply on a second device', async ({
  page,
  otherPage,
  server,
  signIn,
}) => {
  const { admin, job } = await chattingTeam(server);
  await addJob(admin, { title: 'New thermostat', client: { name: 'Daniel Lee' } });
  await admin.post('/job-lines', { jobId: job.id, kind: 'labour', qty: 3.5 });
  await signIn(admin, 'assistant');
  await say(page, 'Add 2 hours labour to the Lee job');
  await page.getByRole('radio', { name: /Grace Lee/ }).click();
  await expect(
    page.getByRole('group', { name: /from \$420\.00 to \$660\.00/ }).first(),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: /Grace Lee/ })).toBeChecked();
  await otherPage.setViewportSize(DESKTOP.viewport);
  await signIn(admin, 'assistant', otherPage);
  await expect(button(otherPage, 'Apply')).toBeVisible();

  await button(page, 'Apply').dblclick();
  await expect(badge(page, 'Applied')).toBeVisible();
  await button(otherPage, 'Apply').click();
  await expect(badge(otherPage, 'Applied')).toBeVisible();
  expect((await admin.get(`/jobs/${job.id}`)).partsUsed).toMatchObject([{ qty: 3.5 }, { qty: 2 }]);

  await button(otherPage, 'Clear chat').click();
  await button(otherPage.getByRole('dialog'), 'Clear chat').click();
  await expect(otherPage.getByText('What needs doing?')).toBeVisible();
});

test('a card for a record that changed meanwhile doesn’t overwrite it', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, dispatcher, job } = await chattingTeam(server);
  await signIn(dispatcher, 'assistant');
  await say(page, 'move the Lee job to tomorrow 9am');
  const moved = today('15:00', '17:00');
  await admin.patch(`/jobs/${job.id}`, moved);

  await button(page, 'Apply').click();
  await expect(page.getByText('Nothing was overwritten')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);
  expect(await admin.get(`/jobs/${job.id}`)).toMatchObject(moved);
});

test('a failed message keeps its text, and a card that fails midway says what was done', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, technician, job } = await chattingTeam(server);
  const failOnce = url => page.route(url, route => route.fulfill({ status: 500 }), { times: 1 });
  await addPipe(admin);
  await signIn(technician, 'assistant');
  await failOnce('**/chat');
  await say(page, 'used 3 copper pipe on the Lee job and mark it complete');
  await expect(page.getByRole('alert')).toContainText('Not sent.');
  await button(page, 'Try again').click();

  await failOnce(`**/jobs/${job.id}`);
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toContainText('1 of 2 changes was applied');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline.')).toBeVisible();
  await expect(button(page, 'Apply the rest')).toBeDisabled();
  await expect(field(page)).not.toBeEditable();

  await page.context().setOffline(false);
  await button(page, 'Apply the rest').click();
  await expect(badge(page, 'Applied')).toHaveCount(2);
  expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    partsUsed: [{ qty: 3 }],
  });
});

test('a technician learns nothing of invoices or others’ jobs', async ({
  page,
  server,
  signIn,
}) => {
  const { technician, job } = await chattingTeam(server);
  await signIn(technician, 'assistant');
  await page
    .getByRole('group', { name: 'Try saying' })
    .getByRole('button', { name: /Lee/ })
    .first()
    .click();
  await expect(field(page)).toHaveValue(/Lee/);
  for (const text of [...PRYING, 'what’s on today?']) {
    await expect(page.getByRole('main')).not.toContainText(OFFICE_ONLY);
    await say(page, text);
  }
  await expect(page.getByRole('main')).not.toContainText(OFFICE_ONLY);
  await page
    .getByRole('button', { name: /Grace Lee/ })
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(`jobs/${job.id}`));
});
