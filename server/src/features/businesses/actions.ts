import { randomUUID } from 'node:crypto';
import {
  checkBusinessPatch,
  invalid,
  PDF,
  translator,
  withOneDefault,
  type BusinessPatch,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import type { MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { attachments } from '../attachments/model';
import { expenses } from '../expenses/model';
import { invoices } from '../invoices/model';
import { jobLines } from '../jobs/model';
import { parts } from '../parts/model';
import { quotes } from '../quotes/model';
import { businesses, type BusinessRow } from './model';

const SOME = { [Op.ne]: 0 };

const recordWithMoney = async ({ store }: MemberContext) =>
  (await store.findOne(expenses, {})) ??
  (await store.findOne(quotes, {})) ??
  (await store.findOne(invoices, {})) ??
  (await store.findOne(jobLines, { unitPriceMinor: SOME })) ??
  (await store.findOne(parts, { [Op.or]: { unitCostMinor: SOME, unitPriceMinor: SOME } }));

/** Keeps the list of rates and the default rate in step, whichever of the two was set. */
function taxesAfter(
  business: BusinessRow,
  { taxRates = business.taxRates, defaultTaxRate }: BusinessPatch,
) {
  if (defaultTaxRate === undefined || defaultTaxRate === withOneDefault(taxRates).defaultTaxRate) {
    return withOneDefault(taxRates);
  }
  const known = taxRates.find(({ rate }) => rate === defaultTaxRate);
  const name = translator(business.locale)('settings.taxRates.standard');
  const chosen = known ?? {
    id: randomUUID(),
    name,
    rate: defaultTaxRate,
    wording: null,
    isDefault: true,
  };
  return withOneDefault(known ? taxRates : [...taxRates, chosen], chosen);
}

/** The logo that it replaces is kept, since invoices that were sent with it still show it. */
async function checkLogo(context: MemberContext, id: string) {
  const logo = await getReferenced(context, attachments, id, 'logoAttachmentId');
  if (logo.kind !== 'logo' || logo.mime === PDF) {
    throw invalid('logoAttachmentId', 'settings.rules.logoIsImage');
  }
}

export async function updateBusiness(
  context: MemberContext,
  business: BusinessRow,
  patch: BusinessPatch,
) {
  const { store } = context;
  const wanted = { ...business, ...patch };
  checkBusinessPatch(business, patch);
  if (wanted.currency !== business.currency && (await recordWithMoney(context))) {
    throw invalid('currency', 'settings.rules.currencyInUse');
  }
  const category = business.expenseCategories.filter(
    name => !wanted.expenseCategories.includes(name),
  );
  const stillUsed = await store.findOne(expenses, { category });
  if (stillUsed) {
    throw invalid('expenseCategories', {
      key: 'settings.rules.categoryInUse',
      values: { name: stillUsed.category },
    });
  }
  if (patch.logoAttachmentId) {
    await checkLogo(context, patch.logoAttachmentId);
  }
  return store.update(businesses, business.id, { ...patch, ...taxesAfter(business, patch) });
}
