import { newQuoteSchema, quotePatchSchema, quoteSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { createQuote, deleteQuote, updateQuote } from './actions';
import { quotes } from './model';

const filterSchema = z.object(quoteSchema.shape).pick({ clientId: true, status: true }).partial();

export const quoteFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, quotes);
    routes.read({ query: filterSchema, where: query => filterSchema.parse(query) });
    routes.create('quotes.manage', newQuoteSchema, createQuote);
    routes.update('quotes.manage', quotePatchSchema, updateQuote);
    routes.remove('quotes.manage', deleteQuote);
  },
};
