import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Permission } from '@vanclerk/core';
import type { ComponentType } from 'react';

// Parameters are part of a screen's address in the browser, so all of them are strings.
type Optional<Name extends string> = Partial<Record<Name, string>> | undefined;
type ById = { id: string };

export type TabRoutes = {
  Today: undefined;
  Schedule: Optional<'date' | 'view'>;
  Expenses: Optional<'month'>;
  More: undefined;
};

/** A form with an `id` edits that record. Its other parameters prefill a new one. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NeedsAttention: undefined;

  Capture: Optional<'jobId'>;
  Drafts: Optional<'id'>;
  /** `pile` is the ids of the drafts just captured, joined by underscores. */
  Review: ById & { pile?: string; enter?: 'manually' };
  File: ById;

  ExpenseList: Optional<'month' | 'filter' | 'category'>;
  Expense: ById;
  ExpenseForm: Optional<'id' | 'jobId'>;

  Clients: undefined;
  Client: ById;
  ClientForm: Optional<'id'>;

  Requests: undefined;
  Request: ById;
  RequestForm: Optional<'id' | 'clientId'>;

  Quotes: undefined;
  Quote: ById & { sheet?: 'send' };
  QuoteForm: Optional<'id' | 'clientId' | 'requestId' | 'copyOf'>;

  Jobs: Optional<'filter'>;
  Job: ById & { tab?: string };
  JobForm: Optional<'id' | 'clientId' | 'requestId' | 'quoteId' | 'start'>;

  Invoices: Optional<'filter' | 'sheet'>;
  Invoice: ById & { sheet?: 'send' | 'payment' | 'refund' };
  InvoiceForm: Optional<'id'>;

  Parts: undefined;
  Part: ById;
  PartForm: Optional<'id' | 'barcode' | 'jobId'>;
  Scan: Optional<'jobId'>;

  Chat: Optional<'jobId'>;

  Settings: undefined;
  BusinessDetails: undefined;
  Rates: undefined;
  CardPayments: undefined;
  ExpenseCategories: undefined;
  ImportClients: undefined;
  ImportParts: undefined;
};

export type Routes = StackRoutes & TabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** What a feature's `screens/index.ts` tells the navigator. */
export type ScreenSpec = {
  [Name in keyof Routes]: {
    name: Name;
    /** Its address under `/app/`. The first part says which item of the top bar it belongs to. */
    path: string;
    component: ComponentType<ScreenProps<Name>>;
    /** Without it, a member has no such screen. */
    permission?: Permission;
  };
}[keyof Routes];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
