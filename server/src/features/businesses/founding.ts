import { randomUUID } from 'node:crypto';
import { Refusal, type NewBusiness } from '@vanclerk/core';
import { logWrite } from '../../records/changeLog';
import { openBusiness } from '../../records/context';
import type { Services } from '../../services';
import type { UserRow } from '../accounts/model';
import { admitMember } from '../members/actions';
import { members, type MemberRow } from '../members/model';
import { businesses } from './model';

const FIRST_SETTINGS = {
  expenseCategories: [],
  defaultTaxRate: 0,
  taxRates: [],
  labourRateMinor: 0,
  defaultMarkup: 0,
  address: null,
  phone: null,
  taxNumber: null,
  logoAttachmentId: null,
  paymentInstructions: null,
  paymentTermsDays: 14,
  nextQuoteNumber: 1,
  nextJobNumber: 1,
  nextInvoiceNumber: 1,
  takesCards: false,
};

/** Makes a business with the person as its admin. Asking again with the same `id` makes no second. */
export function foundBusiness(
  services: Services,
  user: UserRow,
  { id = randomUUID(), ownerName, ...given }: NewBusiness,
): Promise<MemberRow> {
  return services.database.inTransaction(async database => {
    const founder = await database.findOne(members, {
      businessId: id,
      userId: user.id,
      active: true,
    });
    if (founder) {
      return founder;
    }
    if (!services.settings.isSignUpOpen) {
      throw new Refusal('forbidden', 'accounts.signUpClosed');
    }
    await database.insert(businesses, [
      {
        ...FIRST_SETTINGS,
        ...given,
        id,
        businessId: id,
        email: user.email,
        reclaimsTax: given.country !== 'US',
        sequence: 0,
        latestChanges: {},
        lastWriteId: null,
        createdAt: services.clock(),
      },
    ]);
    const context = await openBusiness(services, id, { database });
    context.store.stamp(businesses, [context.business]);
    const admin = await admitMember(context, user, {
      name: ownerName,
      role: 'admin',
      language: given.locale,
    });
    await logWrite(context);
    return admin;
  });
}
