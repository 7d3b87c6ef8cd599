import type { Invoice, Quote } from '@vanclerk/core';
import { Platform } from 'react-native';

export type Sendable = Quote | Invoice;

export const collectionOf = (record: Sendable) => ('dueDate' in record ? 'invoices' : 'quotes');

/** What a phone shares, a browser downloads. */
export const HANDOVER =
  Platform.OS === 'web'
    ? ({ way: 'download', icon: 'download-outline' } as const)
    : ({ way: 'share', icon: 'share-outline' } as const);
