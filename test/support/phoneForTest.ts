import { onTestFinished } from 'vitest';
import { createPhone } from './phone';

/** A phone on which this member has the app open. It is switched off when the test ends. */
export async function phoneOf(server, caller) {
  const phone = createPhone(server);
  onTestFinished(phone.kill);
  await phone.signIn(caller);
  return { phone, app: await phone.open() };
}

export const vendorsIn = expenses => expenses.map(({ vendor }) => vendor).sort();

export const vendorsOnServer = async caller => vendorsIn((await caller.get('/expenses')).items);
