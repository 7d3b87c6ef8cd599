import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';

export const EXPENSE_CATEGORIES = [
  'materials',
  'fuel',
  'tools',
  'vehicle',
  'subcontractor',
  'rental',
  'permits',
  'waste',
  'meals',
  'office',
  'other',
] as const;

/** A job's share is a plain cost, billed to the client, or already counted in its parts used. */
export const EXPENSE_BILLINGS = ['cost', 'billable', 'in_parts'] as const;

export const expenseLineSchema = z.strictObject({
  sku: field.orEmpty(field.name).default(null),
  description: field.description,
  qty: field.signedQuantity,
  unitPriceMinor: field.signedAmount.nullable().default(null),
  totalMinor: field.signedAmount,
});

/** One of the tax rates that a document shows. */
export const taxAtRateSchema = z.strictObject({
  rate: field.rate.nullable(),
  netMinor: field.amount.nullable(),
  taxMinor: field.amount,
});

export const expenseSplitSchema = z.strictObject({
  jobId: field.id,
  amountMinor: field.positiveAmount,
  billing: z.enum(EXPENSE_BILLINGS).default('cost'),
});

const editable = z.strictObject({
  vendor: field.name,
  date: field.date,
  /** Gross, in the business's currency. A return is positive too, with `isRefund`. */
  amountMinor: field.positiveAmount,
  taxMinor: field.amount.nullable(),
  taxes: z.array(taxAtRateSchema).max(10),
  isRefund: z.boolean(),
  category: field.name,
  docType: z.enum(['receipt', 'supplier_invoice']),
  number: field.orEmpty(field.name),
  dueDate: field.date.nullable(),
  isPaid: z.boolean(),
  paidBy: z.enum(['business', 'member']),
  repaidAt: field.instant.nullable(),
  /** What a document in another currency says. */
  originalAmountMinor: field.positiveAmount.nullable(),
  originalCurrency: field.currency.nullable(),
  /** The job of whatever the splits leave. */
  jobId: field.id.nullable(),
  billing: z.enum(EXPENSE_BILLINGS),
  splits: z.array(expenseSplitSchema).max(50),
  /** Null follows the business's default. */
  markup: field.markup.nullable(),
  /** As the document shows them, so in its own currency. */
  lines: z.array(expenseLineSchema).max(LIMITS.lines),
  notes: field.note,
  attachmentId: field.id.nullable(),
});

/** What a change can be about. The markup isn't among them, since not everyone may know of it. */
export const EXPENSE_ASPECTS = [
  'vendor',
  'date',
  'total',
  'tax',
  'category',
  'job',
  'billing',
  'paidBy',
  'details',
] as const;

export const expenseEventSchema = z.strictObject({
  kind: z.enum(['edited', 'paid', 'unpaid', 'repaid', 'owedAgain']),
  aspects: z.array(z.enum(EXPENSE_ASPECTS)),
  memberId: field.id,
  at: field.instant,
});

export const expenseSchema = editable.extend({
  ...field.authored,
  /** The jobs whose share is on an invoice. */
  billedJobIds: z.array(field.id),
  draftId: field.id.nullable(),
  confirmedBy: field.id.nullable(),
  /** What was done to it after it was entered, oldest first. */
  history: z.array(expenseEventSchema),
});

export const expensePatchSchema = editable.partial();

export const newExpenseSchema = expensePatchSchema
  .required({ vendor: true, date: true, amountMinor: true })
  .extend({
    id: field.id.optional(),
    draftId: field.id.optional(),
    /** The parts whose cost and stock follow its lines. */
    updatePartIds: z.array(field.id).max(LIMITS.lines).optional(),
  });

/** Repays a member. `totalMinor` is the sum that the admin saw, so that a changed one is noticed. */
export const repaymentSchema = z.strictObject({
  expenseIds: z.array(field.id).min(1).max(10_000),
  totalMinor: field.signedAmount.optional(),
});

/** The accountant's period goes by the documents' dates, or by the days that they were entered. */
export const exportPeriodSchema = z.object({
  from: field.date,
  to: field.date,
  by: z.enum(['date', 'entered']).default('date'),
});

/** What a new expense has where its maker says nothing, on the server and in the offline preview. */
export const EXPENSE_DEFAULTS = {
  taxMinor: null,
  taxes: [],
  isRefund: false,
  category: 'other',
  docType: 'receipt',
  number: null,
  dueDate: null,
  isPaid: true,
  paidBy: 'business',
  repaidAt: null,
  originalAmountMinor: null,
  originalCurrency: null,
  jobId: null,
  billing: 'cost',
  splits: [],
  markup: null,
  lines: [],
  notes: '',
  attachmentId: null,
  billedJobIds: [],
  draftId: null,
  confirmedBy: null,
  history: [],
} satisfies Partial<z.output<typeof expenseSchema>>;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type ExpenseBilling = (typeof EXPENSE_BILLINGS)[number];
export type ExpenseLine = z.output<typeof expenseLineSchema>;
export type TaxAtRate = z.output<typeof taxAtRateSchema>;
export type NewExpense = z.output<typeof newExpenseSchema>;
export type ExpensePatch = z.output<typeof expensePatchSchema>;
export type ExpenseAspect = (typeof EXPENSE_ASPECTS)[number];
export type ExpenseEvent = z.output<typeof expenseEventSchema>;
export type Repayment = z.output<typeof repaymentSchema>;
export type ExportPeriod = z.output<typeof exportPeriodSchema>;
