import type { ScreenSpec } from '../../../shared/navigation';
import { QuoteFormScreen } from './QuoteFormScreen';
import { QuoteScreen } from './QuoteScreen';
import { QuotesScreen } from './QuotesScreen';

const permission = 'quotes.manage';

export const quoteScreens: ScreenSpec[] = [
  { name: 'Quotes', path: 'quotes', component: QuotesScreen, permission },
  { name: 'QuoteForm', path: 'quotes/form', component: QuoteFormScreen, permission },
  { name: 'Quote', path: 'quotes/:id', component: QuoteScreen, permission },
];
