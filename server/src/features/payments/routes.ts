import { field, newPaymentSchema, paymentPatchSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { recordPayment, reversePayment, updatePayment } from './actions';
import { payments } from './model';

const filterSchema = z.object({ invoiceId: field.id.optional() });

export const paymentFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, payments);
    routes.read({ query: filterSchema, where: query => filterSchema.parse(query) });
    routes.create('invoices.manage', newPaymentSchema, recordPayment);
    routes.update('invoices.manage', paymentPatchSchema, updatePayment);
    routes.action('reverse', 'invoices.manage', z.strictObject({}), reversePayment);
    // A payment stays in the history, so to delete one is to reverse it.
    routes.remove('invoices.manage', reversePayment);
  },
};
