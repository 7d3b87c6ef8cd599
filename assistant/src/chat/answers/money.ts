import {
  assertCan,
  awaitsPayment,
  balanceOf,
  categoryLabel,
  isInvoiceOverdue,
  isOpenQuote,
  owedOn,
  sortBy,
  sumOf,
} from '@vanclerk/core';
import { dotted, linkTo, teamOf, titleOf } from '../captions';
import { knownVendorIn } from '../changes/expense';
import { pickJob } from '../find/jobs';
import { prefer } from '../find/mentions';
import { impliedPapers, papersNamed } from '../find/papers';
import { memberMentions, pickClient } from '../find/people';
import type { Span } from '../scan/span';
import { isUnknown } from '../scan/token';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { listing, periodIn, periodLabel, type Topic } from './answer';

/** Those of the client or number that is asked about, or nothing if the question is about all. */
function papersAskedAbout<Name extends 'quotes' | 'invoices'>(
  talk: Talk,
  name: Name,
  question: Span,
): Known[Name][] | undefined {
  if (question.names(name)) {
    return papersNamed(talk, name, question);
  }
  const hasStranger =
    question.some(token => isUnknown(token) && token.from > 0 && /^\p{Lu}/u.test(token.text)) &&
    talk.member.language !== 'de';
  if (question.names('clients') || hasStranger) {
    return talk.world[name].ofClients([pickClient(talk, question)]);
  }
  const implied =
    question.has('it', 'this') && !question.has('who', 'total') ? impliedPapers(talk, name) : [];
  return implied[0] && implied;
}

export const quotes: Topic = (talk, question) => {
  if (!question.has('quote') && !question.names('quotes')) {
    return undefined;
  }
  assertCan(talk.member.role, 'quotes.manage');
  const isWaiting =
    question.has('unanswered', 'open') || (question.has('not') && question.has('accepted'));
  const stated = (['draft', 'declined', 'accepted', 'sent'] as const).find(one =>
    question.has(one),
  );
  const status =
    stated === 'draft' || (stated === 'sent' && question.has('not') && !isWaiting)
      ? 'draft'
      : isWaiting
        ? 'sent'
        : stated;
  const fits = (quote: Known['quotes']) => (status ? quote.status === status : isOpenQuote(quote));
  const named = papersAskedAbout(talk, 'quotes', question);
  const found = named ? prefer(named, fits) : talk.world.quotes.all().filter(fits).reverse();
  const values = {
    count: found.length,
    amount: talk.format.money(sumOf(found, quote => quote.totalMinor)),
  };
  return listing(
    talk,
    'quotes',
    found,
    talk.t(found[0] ? 'replies.quotes' : 'replies.noQuotes', values),
  );
};

export const invoices: Topic = (talk, question) => {
  const { t, format, world, member, today } = talk;
  const isAboutMoney =
    question.has('owed', 'invoice', 'bill', 'paid', 'payment') ||
    (question.has('overdue') && !question.has('job')) ||
    ((question.has('howMuch') ||
      (question.has('howMany') && question.names('clients') && !question.has('job'))) &&
      (question.has('open', 'received', 'full', 'lacks') ||
        (question.has('we', 'stock') &&
          question.names('clients') &&
          !question.has('hour', 'labour', 'part', 'use', 'job'))));
  if (!isAboutMoney && !question.names('invoices')) {
    return undefined;
  }
  assertCan(member.role, 'invoices.manage');
  const named = papersAskedAbout(talk, 'invoices', question);
  const [only, another] = prefer(
    prefer(named ?? [], ({ status }) => status !== 'void'),
    awaitsPayment,
  );
  if (only && !another) {
    return listing(
      talk,
      'invoices',
      [only],
      t('replies.invoice', {
        number: only.number ?? '',
        total: format.money(only.totalMinor),
        paid: format.money(only.paidMinor),
        balance: format.money(balanceOf(only)),
      }),
    );
  }
  if (named && !named[0]) {
    return { text: t('replies.noInvoice') };
  }
  const due = periodIn(question, 'ahead');
  if (due && !question.has('owed', 'overdue', 'open')) {
    return { text: t('replies.noTakings') };
  }
  const all = (named ?? world.invoices.all()).filter(
    ({ dueDate }) => !due || question.has('today') || (dueDate >= due.from && dueDate <= due.to),
  );
  const isSettled = question.has('paid') && !question.has('not', 'owed', 'open', 'overdue');
  const status = question.has('draft')
    ? 'draft'
    : isSettled && (question.has('partly') ? 'partly_paid' : 'paid');
  if (status) {
    const found = all.filter(invoice => invoice.status === status).reverse();
    const values = {
      about: t(`invoices.status.${status}`),
      count: found.length,
      amount: format.money(sumOf(found, one => one.totalMinor)),
    };
    return listing(talk, 'invoices', found, t('replies.invoices', values));
  }
  const kind = question.has('overdue') ? 'overdue' : 'owed';
  const found = all.filter(invoice =>
    kind === 'overdue' ? isInvoiceOverdue(invoice, today) : awaitsPayment(invoice),
  );
  const text = found[0]
    ? t(`replies.${kind}`, { count: found.length, amount: format.money(owedOn(found)) })
    : t(`replies.nothing.${kind}`);
  return listing(
    talk,
    'invoices',
    sortBy(found, invoice => invoice.dueDate),
    text,
  );
};

export const spending: Topic = async (talk, question) => {
  const { t, format, member, lookUp } = talk;
  if (
    !question.has('expense', 'spent') &&
    !(question.some(token => token.category && !token.senses[0]) && !question.has('stock'))
  ) {
    return undefined;
  }
  const shop = await knownVendorIn(talk, question);
  const rest = question.without(shop?.words ?? []);
  const category = rest.tokens.find(token => token.category)?.category;
  const stated = periodIn(question, 'behind');
  const period = stated && question.has('since') ? { ...stated, to: talk.today } : stated;
  const job = rest.names('clients') || rest.has('job') ? pickJob(talk, rest) : undefined;
  const memberId =
    memberMentions(talk, rest)[0]?.records[0]?.id ??
    (question.has('me') && !question.has('we') ? member.id : undefined);
  const { count, totalMinor } = await lookUp.spending({
    ...period,
    category,
    vendor: shop?.vendor,
    jobId: job?.id,
    memberId,
  });
  const about = dotted(
    memberId && teamOf(talk, [memberId]),
    category && categoryLabel(category, t),
    shop?.vendor,
    job && titleOf(job),
    period ? periodLabel(talk, period) : t('replies.allTime'),
  );
  return {
    text: t('replies.spent', { about, count, amount: format.money(totalMinor) }),
    links: job ? [linkTo(talk, 'jobs', job)] : [],
  };
};

export const labourRate: Topic = ({ t, format, business, member }, question) => {
  if (
    !question.has('rate') &&
    !(question.has('hour', 'labour', 'each') && question.has('price') && !question.names('clients'))
  ) {
    return undefined;
  }
  assertCan(member.role, 'business.rates');
  return { text: t('replies.rate', { amount: format.money(business.labourRateMinor ?? 0) }) };
};
