import {
  enteredPaymentSchema,
  invalid,
  invoicePatchSchema,
  invoiceSchema,
  newInvoiceSchema,
  particularsSchema,
} from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes } from '../../records/routes';
import { recordRefund } from '../payments/actions';
import { createInvoice, updateInvoice } from './actions';
import { invoices } from './model';

export const invoiceFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, invoices, {
      schema: z.object({ particulars: particularsSchema.nullable() }),
      load: (_context, rows) => rows.map(({ particulars }) => ({ particulars })),
    });
    routes.read(filterBy(invoiceSchema, 'jobId', 'clientId', 'status'));
    routes.create('invoices.manage', newInvoiceSchema, createInvoice);
    routes.update('invoices.manage', invoicePatchSchema, updateInvoice);
    routes.action('refund', 'invoices.manage', enteredPaymentSchema, recordRefund);
    routes.remove('invoices.manage', () =>
      Promise.reject(invalid('id', 'invoices.rules.neverDeleted')),
    );
  },
};
