import {
  divide,
  labourPriceAt,
  fromPercent,
  isOpenQuote,
  translator,
  type NewLine,
} from '@vanclerk/core';
import { likenessOf } from '../find/mentions';
import { pickPaper } from '../find/papers';
import { partMentions, pickPart } from '../find/parts';
import { askFor, plainChoice } from '../question';
import type { Span } from '../scan/span';
import { countOf, is, isGlue, isMark, isNumber, isUnlisted, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { isSentence, isSeparator } from '../understand/clauses';
import { LIKENESS } from '../world/nameIndex';
import { minorOf } from './amounts';
import type { Reader } from './change';
import { freeText } from './freeText';
import { clientOf } from './place';
import { workedHours } from './work';

const ANSWERS = ['declined', 'accepted', 'sent'] as const;

const hasWords = (item: Span) =>
  item.some(
    token =>
      token.minutes ||
      (!isGlue(token) && !isNumber(token) && !is(token, 'each', 'unit', 'price', 'rate')),
  );

const isTotal = (item: Span) => !hasWords(item.only(token => !is(token, 'total')));

/** "Supply and fit a boiler, 1200" is one line, though it has a comma and an "and". */
function itemsIn(span: Span): Span[] {
  const items: Span[] = [];
  for (const piece of span.cutAt(token => isSeparator(token, span) || isMark(token, ':'))) {
    const last = items.at(-1);
    const [first] = piece.trim(token => isGlue(token) && !is(token, 'a')).tokens;
    const isCounted = isNumber(first) || first?.minutes;
    const isWhole = last && (last.hasFigure || (last.names('parts') && last.has('a')));
    if (last && (!hasWords(piece) || (!isWhole && !isCounted))) {
      items[items.length - 1] = last.plus(piece);
    } else if (
      last &&
      !isWhole &&
      isMark(piece.tokens[0], items[1] || last.names('parts') ? ':' : ':,-–')
    ) {
      // What comes before the first counted line is only a heading.
      items[items.length - 1] = piece;
    } else if (first) {
      items.push(piece);
    }
  }
  return items
    .filter((item, at) => at === 0 || !isTotal(item))
    .filter(
      (item, at) =>
        item.hasFigure ||
        (freeText(item, () => false) && !(at > 0 && isSentence(item) && !item.names('parts'))),
    );
}

function figuresOf(item: Span, sizes: readonly Token[]) {
  const numbers = item.numbers.filter(number => !sizes.includes(number));
  const firstWord = item.tokens.find(
    token => token.minutes || isUnlisted(token) || token.names?.parts,
  );
  const price =
    numbers.find(number => number.isMoney) ??
    numbers.find(
      number =>
        is(item.previous(number), 'at', 'each', 'price') && number.from > (firstWord?.from ?? 0),
    ) ??
    numbers.findLast(
      number =>
        number.from > (firstWord?.from ?? -1) &&
        !(is(item.previous(number), 'times') && !numbers[1]) &&
        !is(item.next(number), 'unit', 'times'),
    );
  return { price, count: numbers.find(number => number !== price) };
}

function lineOf(talk: Talk, item: Span): NewLine {
  const { business } = talk;
  const [mention] = partMentions(talk, item);
  const { price, count } = figuresOf(item, mention?.tokens ?? []);
  const hours = workedHours(item);
  const qty = hours ?? countOf(count) ?? 1;
  const stated =
    price && (item.has('total') && qty ? divide(minorOf(talk, price), qty) : minorOf(talk, price));
  if (hours !== undefined) {
    const description = translator(business.locale)('jobs.labour');
    return {
      kind: 'labour',
      description,
      qty,
      unitPriceMinor: stated ?? labourPriceAt(business.labourRateMinor),
    };
  }
  // With a price of its own, only the part's very name means the part.
  const isPart =
    mention?.records[0] &&
    (!price ||
      (item.tokens.every(
        token =>
          !isUnlisted(token) ||
          is(token, 'each', 'unit', 'price') ||
          mention.tokens.includes(token),
      ) &&
        mention.tokens.some(token => likenessOf(token, 'parts') > LIKENESS.translated)));
  if (isPart) {
    const { id: partId, name, unitPriceMinor } = pickPart(talk, item, mention);
    return {
      kind: 'part',
      partId,
      description: name,
      qty,
      unitPriceMinor: stated ?? unitPriceMinor,
    };
  }
  // In "2 taps at 45 with 10% discount" the 45 is no discount, and the 10% is left to be asked about.
  const percentOff = price && item.has('discount') && item.tokens.find(token => token.percent);
  const description = freeText(
    item,
    token => [price, count, percentOff].includes(token) || is(token, 'each', 'times'),
  );
  const unitPriceMinor =
    stated ??
    askFor(talk, 'price', item, ({ numbers: [given] }) => given && minorOf(talk, given), {
      name: description,
    });
  return {
    kind: 'text',
    description,
    qty,
    unitPriceMinor: item.has('discount') && !percentOff ? -unitPriceMinor : unitPriceMinor,
  };
}

function linesIn(talk: Talk, span: Span): NewLine[] | undefined {
  const lines = itemsIn(span).map(item => lineOf(talk, item));
  return lines[0] && lines.every(line => line.description) ? lines : undefined;
}

export const newQuote: Reader = (talk, command) => {
  const { span } = command;
  const { client, words } = clientOf(talk, command);
  const noun = span.find('quote');
  const taxWord = span.find('tax');
  const afterTax = taxWord && span.next(taxWord, isGlue);
  const tax =
    span.tokens.find(token => token.percent !== undefined && !span.has('discount')) ??
    (isNumber(afterTax) ? afterTax : undefined);
  const percent = span.has('noTax') ? 0 : (tax?.percent ?? tax?.value);
  const rest = span
    .without([...words, noun, tax])
    .only(
      token =>
        !is(token, 'tax', 'noTax', 'polite', 'title', 'wants', 'called') &&
        !(is(token, 'new', 'create', 'send') && token.from < (words[0] ?? noun ?? token).from),
    );
  const lines =
    linesIn(talk, rest) ??
    askFor(talk, 'lines', span, answer => linesIn(talk, answer), { takesText: true });
  return [
    {
      kind: 'newQuote',
      values: {
        clientId: client.id,
        lines,
        ...(percent !== undefined && { taxRate: fromPercent(percent) }),
      },
    },
  ];
};

function quoteStatusIn(span: Span) {
  const stated = ([...ANSWERS, 'draft'] as const).find(status => span.has(status));
  return (
    stated ??
    (span.has('yes') ? 'accepted' : span.has('cancel') && span.has('isIt') ? 'declined' : undefined)
  );
}

export const setQuoteStatus: Reader = (talk, { span, about }) => {
  const record = pickPaper(talk, 'quotes', about, isOpenQuote);
  const choices = ANSWERS.map(status => plainChoice(talk.t(`quotes.status.${status}`))).reverse();
  const status = quoteStatusIn(span) ?? askFor(talk, 'status', span, quoteStatusIn, { choices });
  return [{ kind: 'quote', record, values: { status } }];
};
