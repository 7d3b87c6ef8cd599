import { isOpenJob, sortBy } from '@vanclerk/core';
import { isUnderway, pickJob } from '../find/jobs';
import { isPlainly } from '../find/mentions';
import { askFor, askForText } from '../question';
import type { Span } from '../scan/span';
import { is, isGlue, isMark, isNumber, isUnlisted, names, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { METHODS } from '../understand/command';
import { isWithinSlips, keysOf } from '../words/spelling';
import { thingsIn } from '../words/trade';
import { amountIn } from './amounts';
import type { Reader } from './change';
import { asName } from './freeText';
import { refuseImpossibleTime } from './times';

const SHORTEST_MISSPELT = 6;

const leadOf = (span: Span, token: Token) =>
  span.previous(token, other => is(other, 'the', 'title') || other.key === 'o');

/** Runs of words that could be a shop's name, the likeliest first. */
function namesOfShops(span: Span): Span[] {
  // "Total" or "Point" can name a shop too.
  const isPlace = (token: Token) =>
    token.kind === 'word' &&
    !isGlue(token) &&
    !token.category &&
    !token.names &&
    !is(token, 'job', 'expense', 'spent', 'client', 'ownMoney', ...METHODS) &&
    is(span.previous(token), 'place') &&
    !is(span.previous(token), 'of', 'in', 'to');
  const isWord = (token: Token | undefined) =>
    token !== undefined &&
    (is(token, 'shop') ||
      isPlace(token) ||
      (isUnlisted(token) &&
        !is(token, 'expense', 'spent') &&
        !isPlainly(token, 'clients') &&
        !isPlainly(token, 'members')));
  const isLink = (token: Token) =>
    isWord(span.next(token)) &&
    (isMark(token, '&') || (is(token, 'of') && is(span.previous(token), 'shop')));
  const runs = span.between(token => !isWord(token) && !isLink(token));
  const likelihoodOf = ({ tokens }: Span) => {
    const [first] = tokens;
    const lead = first && leadOf(span, first);
    const [after] = span.after(tokens.at(-1)).tokens;
    return (
      (is(lead, 'place') ? (is(lead, 'of') ? 1 : 4) : 0) +
      Number(is(lead, 'to')) +
      Number(isNumber(lead) || is(lead, 'expense')) +
      3 * Number(!lead && isNumber(after)) -
      2 * Number(is(after, 'and') || is(lead, 'and')) +
      Number(/^\p{Lu}/u.test(first?.text ?? '') && first?.from !== 0) +
      (tokens.some(isUnlisted) ? 2 * Number(tokens.some(token => is(token, 'shop'))) : -4) -
      2 * Number(is(lead, 'for', 'on', 'a') && !is(lead, 'place')) -
      2 * Number(tokens.some(token => names(token, 'parts') || thingsIn(token.key)[0]))
    );
  };
  return sortBy(runs.filter(run => likelihoodOf(run) >= 0).reverse(), likelihoodOf, 'descending');
}

/** The vendor of earlier expenses that the words name, if they name just one. */
export async function knownVendorIn(talk: Talk, span: Span) {
  const known = (await talk.lookUp.vendors()).map(one => {
    const keys = keysOf(one.vendor);
    const words = span.tokens.filter(({ key }) =>
      keys.some(
        own =>
          own === key ||
          (key.length >= SHORTEST_MISSPELT && key[0] === own[0] && isWithinSlips(key, own, 1)),
      ),
    );
    // A first word alone, such as "Elektro", is the start of many names.
    const isTelling = (word: Token) =>
      words.length >= keys.length || (!names(word, 'clients') && word.key !== keys[0]);
    return { ...one, words: words.filter(isUnlisted).some(isTelling) ? words : [] };
  });
  const [best, second] = sortBy(known, ({ words }) => words.length, 'descending');
  return best && best.words.length > (second?.words.length ?? 0) ? best : undefined;
}

/** A known vendor keeps its spelling, unless its name is only the end of another. */
async function vendorIn(talk: Talk, span: Span) {
  const known = await knownVendorIn(talk, span);
  const [run] = namesOfShops(span);
  const [first] = run?.tokens ?? [];
  const isOther =
    first &&
    isUnlisted(first) &&
    is(leadOf(span, first), 'place') &&
    !known?.words.includes(first) &&
    run?.some(token => known?.words.includes(token));
  return known && !isOther
    ? known
    : run && { vendor: asName(run.text), category: undefined, words: run.tokens };
}

export const newExpense: Reader = async (talk, { span, about }) => {
  refuseImpossibleTime(span);
  const amountMinor =
    amountIn(talk, span) ?? askFor(talk, 'amount', span, answer => amountIn(talk, answer));
  const shop = await vendorIn(talk, span);
  const vendor = shop?.vendor ?? asName(askForText(talk, 'vendor', span));
  const rest = span.without(shop?.words ?? []);
  const isAddressed = (token: Token) =>
    is(leadOf(rest, token), 'for', 'on', 'to', 'job') || is(rest.next(token, isGlue), 'job');
  const naming = rest.only(
    token =>
      (!token.day || isAddressed(token)) &&
      (!isUnlisted(token) ||
        isPlainly(token, 'clients') ||
        (rest.names('clients') && names(token, 'jobs')) ||
        (isAddressed(token) && (names(token, 'clients', 'jobs') || rest.has('job')))),
  );
  const isForJob =
    naming.names('clients') ||
    naming.has('job') ||
    naming.some(
      token =>
        names(token, 'jobs') && (token.kind === 'code' || is(rest.previous(token), 'the', 'to')),
    ) ||
    (talk.jobId && naming.has('this', 'it'));
  const job = isForJob
    ? pickJob(
        talk,
        naming.names('clients', 'jobs') || about === span ? naming : about,
        isOpenJob,
        isUnderway,
      )
    : undefined;
  const category =
    (rest.tokens.find(token => token.category) ?? shop)?.category ??
    span.tokens.find(token => token.category)?.category;
  const date = span.day?.behind ?? talk.today;
  const values = {
    vendor,
    amountMinor,
    date,
    ...(category && { category }),
    ...(job && { jobId: job.id }),
    ...(span.has('ownMoney') && { paidBy: 'member' as const }),
  };
  return [{ kind: 'newExpense', values }];
};
