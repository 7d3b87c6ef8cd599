import { isOpenQuote } from '@vanclerk/core';
import { namesSubject } from '../../find/jobs';
import { impliedPapers, papersNamed } from '../../find/papers';
import type { Span } from '../../scan/span';
import { is, isUnknown, isWhen } from '../../scan/token';
import { METHODS } from '../command';
import { hasDuration, namesClient, type Test } from './sign';

const isAboutQuote = (span: Span) =>
  span.some(token => is(token, 'quote') && !is(token, 'price')) || span.names('quotes');
const isAboutInvoice = (span: Span) => span.has('invoice') || span.names('invoices');

/** Deleting, voiding and sending are left to the records' own screens. */
export const unsupported: Test = clause => {
  const deletes = clause.has('delete') && !clause.names('members');
  const voids =
    clause.some(token => is(token, 'cancel', 'remove') && !is(token, 'create')) &&
    (isAboutInvoice(clause) || clause.has('payment')) &&
    !clause.has('paid', ...METHODS);
  const sends =
    clause.has('send') &&
    !clause.has('sent', 'create') &&
    (isAboutQuote(clause) || clause.names('invoices'));
  return deletes || voids || sends;
};

export const setQuoteStatus: Test = (clause, talk) => {
  const isAnswer = clause.has('accepted', 'declined');
  if (isAboutQuote(clause)) {
    const hasUnknownVerb = clause.some(isUnknown) && namesSubject(talk, clause);
    return (
      isAnswer ||
      hasUnknownVerb ||
      clause.has('sent', 'yes', 'draft', 'mark', 'status', 'cancel', 'change')
    );
  }
  // "Lee said no" is about Lee's open quote, if it can be about nothing else.
  const isSetPhrase = clause.find('accepted', 'declined')?.key.includes(' ');
  const isAboutOther =
    clause.has('job', 'paid', 'done', 'owed', ...METHODS) ||
    clause.some(token => isWhen(token) || (isUnknown(token) && !isSetPhrase)) ||
    clause.names('members', 'parts');
  const quotes = clause.names('clients')
    ? papersNamed(talk, 'quotes', clause)
    : impliedPapers(talk, 'quotes');
  return isAnswer && !isAboutOther && quotes.some(isOpenQuote);
};

export const newPayment: Test = clause => {
  const isPartPrice = clause.names('parts') && clause.has('cost', 'price') && !namesClient(clause);
  if (isPartPrice || (clause.has('remove') && clause.names('members'))) {
    return false;
  }
  const [amount] = clause.numbers;
  // A leading "check" is a verb.
  const hasPayer =
    isAboutInvoice(clause) || (namesClient(clause) && !is(clause.trim().tokens[0], 'cheque'));
  const showsMethod =
    clause.some(
      token => is(token, ...METHODS) && (!token.isGuess || amount?.clock === undefined),
    ) &&
    (!clause.has('stock', 'book') || (hasPayer && amount?.isMoney)) &&
    !clause.names('members') &&
    (amount || hasPayer || clause.has('received', 'full', 'partly', 'put'));
  const isBareSum = amount && !clause.names('parts') && !hasDuration(clause);
  const cameIn = isAboutInvoice(clause)
    ? clause.has('received', 'put')
    : clause.has('received') && hasPayer && !clause.some(isWhen);
  return clause.has('paid', 'payment') || showsMethod || (isBareSum && cameIn);
};

export const newInvoice: Test = (clause, talk) => {
  const isWanted = clause.has('unbilled')
    ? namesSubject(talk, clause) || clause.has('this', 'it')
    : clause.has('bill') || (clause.has('invoice') && clause.has('create'));
  return isWanted && !clause.has('owed', 'overdue') && !hasDuration(clause);
};
