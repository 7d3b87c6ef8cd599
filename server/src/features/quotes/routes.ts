import { newQuoteSchema, quotePatchSchema, quoteSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes } from '../../records/routes';
import { createQuote, deleteQuote, updateQuote } from './actions';
import { quotes } from './model';

export const quoteFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, quotes);
    routes.read(filterBy(quoteSchema, 'clientId', 'status'));
    routes.create('quotes.manage', newQuoteSchema, createQuote);
    routes.update('quotes.manage', quotePatchSchema, updateQuote);
    routes.remove('quotes.manage', deleteQuote);
  },
};
