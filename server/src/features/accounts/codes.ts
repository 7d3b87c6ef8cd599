import { randomInt, randomUUID } from 'node:crypto';
import {
  Refusal,
  shift,
  SIGN_IN,
  sumOf,
  translator,
  type Language,
  type Verification,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Store } from '../../database/store';
import type { Services } from '../../services';
import { isSameSignature, sign } from '../../services/signing';
import { invites } from '../invites/model';
import { signInCodes, users, type SignInCodeRow, type UserRow } from './model';

const hashCode = (services: Services, { email, code }: Verification) =>
  sign(services, 'sign-in', `${email} ${code}`);

/** Works on one address's codes of the last day, one request at a time across all servers. */
function withCodesOf<Result>(
  { database, clock }: Services,
  email: string,
  work: (store: Store, codes: SignInCodeRow[]) => Promise<Result>,
): Promise<Result> {
  return database.inTransaction(async store => {
    await store.query('SELECT pg_advisory_xact_lock(hashtext($email))', { email });
    const where = { email, createdAt: { [Op.gt]: shift(clock(), -1, 'day') } };
    const codes = await store.findAll(signInCodes, { where });
    if (sumOf(codes, code => code.wrongTries) >= SIGN_IN.wrongTriesPerDay) {
      const values = { max: SIGN_IN.wrongTriesPerDay };
      throw new Refusal('rate_limited', { key: 'accounts.tooManyWrongCodes', values });
    }
    return work(store, codes);
  });
}

/** With sign-up closed, a stranger gets the same answer as anyone, and no mail. */
const mayReceiveCode = async ({ settings, database }: Services, email: string) =>
  settings.isSignUpOpen ||
  (await database.count(users, { email })) + (await database.count(invites, { email })) > 0;

/** Mailed at once and not queued: the person is waiting, and no code is stored in the clear. */
export async function sendCode(services: Services, email: string, language: Language) {
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
  const id = randomUUID();
  const createdAt = services.clock();

  await withCodesOf(services, email, async (store, codes) => {
    const anHourAgo = shift(createdAt, -1, 'hour');
    if (codes.filter(earlier => earlier.createdAt > anHourAgo).length >= SIGN_IN.codesPerHour) {
      const values = { max: SIGN_IN.codesPerHour };
      throw new Refusal('rate_limited', { key: 'accounts.tooManyCodes', values });
    }
    await store.update(signInCodes, { email, isOpen: true }, { isOpen: false });
    const codeHash = hashCode(services, { email, code });
    await store.insert(signInCodes, [
      { id, email, codeHash, wrongTries: 0, isOpen: true, createdAt },
    ]);
  });

  if (!(await mayReceiveCode(services, email))) {
    return;
  }
  const t = translator(language);
  try {
    await services.mailer.send({
      to: email,
      subject: t('accounts.mail.subject', { code }),
      text: t('accounts.mail.text', { code, minutes: SIGN_IN.codeMinutes }),
    });
  } catch (error) {
    services.log.error(`A sign-in code could not be mailed: ${String(error)}`);
    await services.database.remove(signInCodes, { id, wrongTries: 0 });
    throw new Refusal('unavailable', 'errors.mailDown');
  }
}

/** Uses the code up and returns its person, who is new if the address is. */
export async function redeemCode(services: Services, attempt: Verification): Promise<UserRow> {
  const { email } = attempt;
  const now = services.clock();

  const user = await withCodesOf(services, email, async (store, codes) => {
    const open = codes.find(code => code.isOpen && code.wrongTries < SIGN_IN.triesPerCode);
    if (!open || shift(open.createdAt, SIGN_IN.codeMinutes, 'minute') <= now) {
      throw new Refusal('unauthorized', 'accounts.codeExpired');
    }
    if (!isSameSignature(hashCode(services, attempt), open.codeHash)) {
      // Not thrown here, which would roll the count back.
      await store.update(signInCodes, { id: open.id }, { wrongTries: open.wrongTries + 1 });
      return undefined;
    }
    await store.update(signInCodes, { id: open.id }, { isOpen: false });
    if (!(await store.count(users, { email }))) {
      await store.insert(users, [{ id: randomUUID(), email, createdAt: now }]);
    }
    return store.findOne(users, { email });
  });

  return user ?? Promise.reject(new Refusal('unauthorized', 'accounts.codeWrong'));
}
