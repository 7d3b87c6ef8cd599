import { fromWallClock } from '@vanclerk/core';
import { DESKTOP, expect, test } from './support/fixtures';
import { button } from './support/page';

const [TUESDAY, WEDNESDAY] = ['2031-03-11', '2031-03-12'];
const at = (date, time) => fromWallClock({ date, time }, 'America/New_York');

async function plannedDay(server) {
  const { dispatcher, technician: marco, admin } = await server.team();
  const tess = await server.join(admin, 'technician', 'Tess Okafor');
  const { id: clientId } = await dispatcher.post('/clients', {
    name: 'Grace Lee',
    sites: [{ address: '218 Alder Street' }],
  });
  const book = (title, { member }, from, to) =>
    dispatcher.post('/jobs', {
      clientId,
      title,
      assigneeIds: [member.id],
      start: at(TUESDAY, from),
      end: at(TUESDAY, to),
    });
  const heater = await book('Water heater swap', marco, '08:00', '10:00');
  await book('Furnace check', tess, '10:00', '12:00');
  const pump = await dispatcher.post('/jobs', {
    clientId,
    title: 'Sump pump check',
    plannedMinutes: 60,
  });
  await dispatcher.post('/requests', { clientId, description: 'Noisy boiler' });
  const stored = ({ id }) => expect.poll(() => dispatcher.get(`/jobs/${id}`));
  return { dispatcher, marco, tess, heater, pump, stored };
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('the mouse moves, books and unbooks jobs on the week board', async ({
    page,
    server,
    signIn,
  }) => {
    const { dispatcher, marco, tess, heater, pump, stored } = await plannedDay(server);
    await signIn(dispatcher, `schedule?date=${TUESDAY}`);
    const cell = async (member, day) => ({
      x: (await centreOf(page.getByText(day))).x,
      y: (await centreOf(page.getByText(member))).y,
    });
    async function drag(name, to) {
      await button(page, name).hover();
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 8 });
      await page.mouse.up();
    }

    await drag(/^Water heater swap/, await cell('Tess Okafor', 'Wed 12'));
    await stored(heater).toMatchObject({
      start: at(WEDNESDAY, '08:00'),
      end: at(WEDNESDAY, '10:00'),
      assigneeIds: [tess.member.id],
    });
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Undo').click();
    await stored(heater).toMatchObject({ start: heater.start, assigneeIds: [marco.member.id] });

    await drag(/^Sump pump check/, await cell('Marco Ruiz', 'Tue 11'));
    await stored(pump).toMatchObject({
      status: 'scheduled',
      start: at(TUESDAY, '10:00'),
      end: at(TUESDAY, '11:00'),
    });

    await drag(/^Noisy boiler/, await cell('Tess Okafor', 'Wed 12'));
    await expect(button(page, /Noisy boiler, Grace Lee, Tess Okafor/)).toBeVisible();

    await drag(
      /^Water heater swap/,
      await centreOf(page.getByRole('heading', { name: 'Unscheduled' })),
    );
    await stored(heater).toMatchObject({ status: 'unscheduled', start: null });
  });
});

test('a finger drags a job into a conflict, which is flagged, saved, and seen by the technician', async ({
  page,
  otherPage,
  server,
  signIn,
}) => {
  const { dispatcher, marco, tess, heater, stored } = await plannedDay(server);
  await signIn(tess, `schedule?date=${TUESDAY}`, otherPage);
  await expect(button(otherPage, /^Furnace check/)).toBeVisible();
  await expect(otherPage.getByText(/Marco Ruiz|Unscheduled/)).toHaveCount(0);
  await signIn(dispatcher, `schedule?date=${TUESDAY}`);

  const from = await centreOf(button(page, /^Water heater swap/));
  const over = await centreOf(button(page, /^Furnace check/));
  const to = { x: (from.x + over.x) / 2, y: over.y };
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await expect(button(page, /^Water heater swap/)).not.toHaveCSS('opacity', '1');
  await expect(page.getByText('Water heater swap')).toHaveCount(2);
  for (const share of [0.3, 0.6, 1]) {
    await touch('touchMove', {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
  }
  await expect(page.getByText('9:00–11:00 AM')).toBeVisible();
  await touch('touchEnd');

  await expect(page.getByText('Tess is double-booked')).toBeVisible();
  await stored(heater).toMatchObject({
    start: at(TUESDAY, '09:00'),
    assigneeIds: [tess.member.id],
  });
  await expect(button(otherPage, /Water heater swap.*double-booked/)).toBeVisible();

  await button(page, /^Water heater swap/).tap();
  await button(page, /Tess Okafor$/).tap();
  await page.getByRole('checkbox', { name: 'Marco Ruiz' }).tap();
  await button(page, 'Done').tap();
  await page.getByLabel('Start time').fill('07:00');
  await button(page, 'Save').tap();

  await stored(heater).toMatchObject({
    end: at(TUESDAY, '09:00'),
    assigneeIds: [tess.member.id, marco.member.id],
  });
  await expect(button(page, /^Water heater swap/)).toHaveCount(2);
  await expect(page.getByText('Tess is double-booked')).toBeHidden();
});
