import { newPaymentSchema, paymentPatchSchema, paymentSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes } from '../../records/routes';
import { recordPayment, reversePayment, updatePayment } from './actions';
import { payments } from './model';

export const paymentFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, payments);
    routes.read(filterBy(paymentSchema, 'invoiceId'));
    routes.create('invoices.manage', newPaymentSchema, recordPayment);
    routes.update('invoices.manage', paymentPatchSchema, updatePayment);
    routes.action('reverse', 'invoices.manage', z.strictObject({}), reversePayment);
    // A payment stays in the history, so to delete one is to reverse it.
    routes.remove('invoices.manage', reversePayment);
  },
};
