import { emailSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { invoices } from '../invoices/model';
import { quotes } from '../quotes/model';
import { emailingOf } from './emailing';
import { markingSent } from './markSent';
import { sendableInvoice, sendableQuote } from './sendable';

const quoteEmails = emailingOf(sendableQuote);
const invoiceEmails = emailingOf(sendableInvoice);
const noBody = z.strictObject({});

export const deliveryFeature: Feature = {
  async memberRoutes(app) {
    const quoteRoutes = recordRoutes(app, quotes);
    quoteRoutes.action('email', 'quotes.manage', emailSchema, quoteEmails.queue);
    quoteRoutes.action('mark-sent', 'quotes.manage', noBody, markingSent(sendableQuote));

    const invoiceRoutes = recordRoutes(app, invoices);
    invoiceRoutes.action('email', 'invoices.manage', emailSchema, invoiceEmails.queue);
    invoiceRoutes.action('mark-sent', 'invoices.manage', noBody, markingSent(sendableInvoice));
  },

  tasks: [quoteEmails.task, invoiceEmails.task],
};
