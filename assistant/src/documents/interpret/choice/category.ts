import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { ranked } from '../weigh';
import { findCategoryWords } from '../words/categories';
import { CHAIN_CATEGORIES } from '../words/chains';
import { MOST_ALTERNATIVES, plainly, type Choice } from './choice';

const WEIGHTS = { chain: 3, inName: 3, inText: 1 };
const ROWS_READ = 150;

/** A likely category, from who sold it and the words for what was sold. */
export function chooseCategory(
  { rows }: Findings,
  vendor = '',
): Choice<ExpenseCategory> | undefined {
  const kindsIn = (text: string) => [...new Set(findCategoryWords(text).map(term => term.kind))];
  const inName = kindsIn(vendor);
  const inText = rows.slice(0, ROWS_READ).flatMap(row => kindsIn(row.text));
  const [best, ...others] = ranked(
    EXPENSE_CATEGORIES.map(value => ({
      value,
      spans: [],
      score:
        Number(CHAIN_CATEGORIES.get(vendor) === value) * WEIGHTS.chain +
        Number(inName.includes(value)) * WEIGHTS.inName +
        inText.filter(kind => kind === value).length * WEIGHTS.inText,
    })),
  ).filter(({ score }) => score > 0);
  return best && { ...plainly(best.value), alternatives: others.slice(0, MOST_ALTERNATIVES) };
}
