import { partMentions } from '../../find/parts';
import { is, isWhen } from '../../scan/token';
import { hasContact, namesClient, type Test } from './sign';

export const updatePart: Test = (clause, talk) => {
  const [part] = partMentions(talk, clause);
  if (!part) {
    return (
      clause.has('change', 'raise', 'lower') &&
      clause.has('price', 'cost', 'stock') &&
      !clause.has('job', 'phone', 'email', 'number', 'name') &&
      !clause.some(isWhen) &&
      (!clause.names('clients') || clause.has('part', 'it'))
    );
  }
  if (namesClient(clause) || (clause.has('job', 'use') && !clause.has('stock'))) {
    return false;
  }
  const isCounted = part.count && part.count.from < part.tokens[0].from;
  const isOnlyTitle =
    part.tokens.every(token => token.names?.jobs) &&
    clause.names('clients') &&
    !clause.numbers.some(number => number.clock === undefined);
  const isPriced =
    clause.has('cost', 'raise', 'lower') ||
    (clause.has('price') && !isOnlyTitle) ||
    clause.some(token => token.isMoney) ||
    (!isOnlyTitle &&
      clause.numbers.some(
        number => clause.has('change', 'now') || is(clause.previous(number), 'to'),
      ));
  return (
    clause.has('stock') || (clause.has('restock') && clause.numbers[0]) || (isPriced && !isCounted)
  );
};

export const updateClient: Test = clause => {
  const changesField =
    clause.has('phone', 'email', 'number', 'name', 'address') &&
    clause.has('change', 'new', 'add', 'put') &&
    !clause.names('members');
  const changesClient = clause.has('client') && clause.has('change') && !clause.has('job');
  const renames = clause.has('rename') && clause.names('clients');
  return hasContact(clause) || renames || ((changesField || changesClient) && !clause.some(isWhen));
};
