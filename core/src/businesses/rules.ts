import { LANGUAGES } from '../languages';
import { translator } from '../messages';
import type { BusinessPatch, TaxRate } from '../records/business';
import type { Business } from '../records/collections';
import { EXPENSE_CATEGORIES } from '../records/expense';
import { invalid } from '../rules/refusal';
import { fold } from '../text/fold';

export const NEXT_NUMBERS = ['nextQuoteNumber', 'nextJobNumber', 'nextInvoiceNumber'] as const;

function checkCategories(own: string[]): void {
  const taken = new Set(
    LANGUAGES.flatMap(language =>
      EXPENSE_CATEGORIES.map(category =>
        fold(translator(language)(`expenses.categories.${category}`)),
      ),
    ),
  );
  for (const name of own) {
    if (taken.has(fold(name))) {
      throw invalid('expenseCategories', {
        key: 'settings.rules.categoryExists',
        values: { name },
      });
    }
    taken.add(fold(name));
  }
}

export function checkBusinessPatch(business: Business, patch: BusinessPatch): void {
  for (const counter of NEXT_NUMBERS) {
    const min = business[counter] ?? 1;
    if ((patch[counter] ?? min) < min) {
      throw invalid(counter, { key: 'settings.rules.numberLowered', values: { min } });
    }
  }
  checkCategories(patch.expenseCategories ?? []);
}

/** The rates with exactly one default (`chosen`, else the one that was, else the first), and that default's rate. */
export function withOneDefault(
  rates: TaxRate[],
  chosen = rates.find(rate => rate.isDefault) ?? rates[0],
) {
  return {
    taxRates: rates.map(rate => ({ ...rate, isDefault: rate === chosen })),
    defaultTaxRate: chosen?.rate ?? 0,
  };
}
