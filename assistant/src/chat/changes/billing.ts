import {
  awaitsPayment,
  balanceOf,
  divide,
  fromWallClock,
  invalid,
  multiply,
  fromPercent,
  RECORDED_METHODS,
} from '@vanclerk/core';
import { pickJob } from '../find/jobs';
import { pickPaper } from '../find/papers';
import { askFor, plainChoice } from '../question';
import type { Span } from '../scan/span';
import { METHODS } from '../understand/command';
import { amountIn } from './amounts';
import type { Reader } from './change';
import { refuseImpossibleTime } from './times';

export const newInvoice: Reader = (talk, { about }) => {
  const job = pickJob(
    talk,
    about,
    one => !one.isInvoiced && one.status !== 'cancelled',
    one => one.status === 'completed',
  );
  return [{ kind: 'newInvoice', job }];
};

const methodIn = (span: Span) => METHODS.find(method => span.has(method));

export const newPayment: Reader = (talk, { span, about }) => {
  refuseImpossibleTime(span);
  const { t, format, business, today } = talk;
  const invoice = pickPaper(talk, 'invoices', about, awaitsPayment);
  const balance = balanceOf(invoice);
  if (invoice.status === 'paid' || invoice.status === 'void') {
    throw invalid(
      'invoiceId',
      invoice.status === 'paid' ? 'replies.alreadyPaid' : 'payments.rules.invoiceVoid',
    );
  }
  const paidIn = (words: Span) => {
    const percent = words.tokens.find(token => token.percent)?.percent;
    if (words.numbers[0] || percent) {
      return percent ? multiply(balance, fromPercent(percent)) : amountIn(talk, words);
    }
    const isWhole =
      words.has('full') || (words.has('paid') && (words.has('invoice') || words.names('invoices')));
    return words.has('half')
      ? divide(balance, 2)
      : isWhole && !words.has('partly')
        ? balance
        : undefined;
  };
  const amountMinor =
    paidIn(span) ??
    askFor(talk, 'amount', span, paidIn, {
      choices: [plainChoice(format.money(balance), format.plainAmount(balance))],
    });
  const choices = RECORDED_METHODS.map(one => plainChoice(t(`payments.methods.${one}`)));
  const method = methodIn(span) ?? askFor(talk, 'method', span, methodIn, { choices });
  const date = span.day?.behind ?? today;
  const received = date !== today && {
    receivedAt: fromWallClock({ date, time: '12:00' }, business.timeZone),
  };
  return [{ kind: 'payment', invoice, values: { amountMinor, method, ...received } }];
};
