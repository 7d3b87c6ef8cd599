import {
  can,
  categoryLabel,
  jobIdsOf,
  sharesOf,
  signedAmountOf,
  signedFor,
  signedTaxOf,
  sortBy,
  totalsByRate,
  type MessageKey,
} from '@vanclerk/core';
import { attachments } from '../attachments/model';
import { expenses, type ExpenseRow } from '../expenses/model';
import { jobs, type JobRow } from '../jobs/model';
import { members } from '../members/model';
import { csvStream, moneyCell } from './csv';
import {
  datesIn,
  headerOf,
  instantsIn,
  lineOf,
  visibleBatches,
  visibleById,
  type Column,
  type ExportContext,
  type ExportPart,
} from './part';
import { createReceiptFolder, type ReceiptFolder } from './receipts';

interface Facts {
  byRate: ReturnType<typeof totalsByRate>;
  jobs: string;
  memberName: string | undefined;
  fileNames: string[];
}

type Columns = Column<ExpenseRow, Facts>[];

const batchesOf = (context: ExportContext) =>
  context.period.by === 'date'
    ? visibleBatches(context, expenses, 'date', { date: datesIn(context) })
    : visibleBatches(context, expenses, 'createdAt', { createdAt: instantsIn(context) });

const usualRatesOf = ({ member, business }: ExportContext) =>
  can(member.role, 'business.rates') ? business.taxRates.map(({ rate }) => rate) : [];

/** Each gets two columns, so they have to be known before the first row. */
async function ratesInPeriod(context: ExportContext) {
  const usual = usualRatesOf(context);
  const rates = new Set<number | null>();
  for await (const batch of batchesOf(context)) {
    batch.forEach(expense =>
      totalsByRate(expense, usual).forEach((_sums, rate) => rates.add(rate)),
    );
  }
  return sortBy([...rates], rate => rate ?? -1, 'descending');
}

function columnsOf({ t, format }: ExportContext, rates: (number | null)[]): Columns {
  // The same few words come in every row, and looking one up takes longer than all else.
  const words = new Map<MessageKey, string>();
  const word = (key: MessageKey) => words.get(key) ?? (words.set(key, t(key)).get(key) as string);
  const day = (date: string | null) => date && format.date(date, 'numeric');
  const dayOf = (instant: string | null) => instant && format.dayOf(instant, 'numeric');
  const rateColumns = rates.flatMap((rate): Columns => {
    const label = rate === null ? t('exports.columns.noRate') : format.percent(rate);
    return [
      [
        `${t('expenses.fields.net')} ${label}`,
        (_, { byRate }) => moneyCell(byRate.get(rate)?.netMinor),
      ],
      [
        `${t('expenses.fields.tax')} ${label}`,
        (_, { byRate }) => moneyCell(byRate.get(rate)?.taxMinor),
      ],
    ];
  });

  return [
    [t('expenses.fields.date'), line => day(line.date)],
    [t('expenses.fields.vendor'), line => line.vendor],
    [
      t('exports.columns.type'),
      line => word(line.isRefund ? 'expenses.refund' : `expenses.types.${line.docType}`),
    ],
    [t('exports.columns.number'), line => line.number],
    [t('expenses.fields.category'), line => categoryLabel(line.category, word)],
    [t('expenses.fields.net'), line => moneyCell(signedAmountOf(line) - signedTaxOf(line))],
    [t('expenses.fields.tax'), line => moneyCell(line.taxMinor && signedTaxOf(line))],
    [t('expenses.fields.total'), line => moneyCell(signedAmountOf(line))],
    [t('exports.columns.currency'), () => format.currency],
    ...rateColumns,
    [
      t('exports.columns.originalAmount'),
      ({ originalAmountMinor: minor, originalCurrency, isRefund }) =>
        moneyCell(minor && signedFor({ isRefund }, minor), originalCurrency ?? undefined),
    ],
    [t('exports.columns.originalCurrency'), line => line.originalCurrency],
    [t('expenses.fields.job'), (_, facts) => facts.jobs],
    [t('expenses.addedBy'), (_, facts) => facts.memberName],
    [
      t('expenses.fields.paidBy'),
      line => word(line.isPaid ? `exports.paidBy.${line.paidBy}` : 'expenses.filters.unpaid'),
    ],
    [t('expenses.fields.dueDate'), line => day(line.dueDate)],
    [t('exports.columns.repaid'), line => dayOf(line.repaidAt)],
    [t('exports.columns.entered'), line => dayOf(line.createdAt)],
    [t('expenses.fields.notes'), line => line.notes],
    [t('exports.columns.file'), (_, facts) => facts.fileNames.join(' ')],
  ];
}

function jobsOf({ format }: ExportContext, expense: ExpenseRow, known: Map<string | null, JobRow>) {
  const shares = sharesOf(expense);
  return shares
    .flatMap(({ jobId, amountMinor }) => {
      const number = known.get(jobId)?.number;
      const amount = shares.length > 1 ? ` (${format.plainAmount(amountMinor)})` : '';
      return number ? number + amount : [];
    })
    .join(' / ');
}

async function* rowsOf(context: ExportContext, receipts: ReceiptFolder) {
  const columns = columnsOf(context, await ratesInPeriod(context));
  const usualRates = usualRatesOf(context);
  const names = new Map((await context.store.findAll(members)).map(({ id, name }) => [id, name]));
  yield headerOf(columns);

  for await (const batch of batchesOf(context)) {
    const knownJobs = await visibleById(context, jobs, batch.flatMap(jobIdsOf));
    const files = await visibleById(
      context,
      attachments,
      batch.map(one => one.attachmentId),
    );
    for (const expense of batch) {
      const receipt = files.get(expense.attachmentId);
      yield lineOf(columns, expense, {
        byRate: totalsByRate(expense, usualRates),
        jobs: jobsOf(context, expense, knownJobs),
        memberName: names.get(expense.createdBy),
        fileNames: receipt ? receipts.add(expense, receipt) : [],
      });
    }
  }
}

export const expensesPart: ExportPart = {
  permission: 'expenses.manage',
  async *entries(context) {
    const receipts = createReceiptFolder(context);
    yield { name: 'expenses.csv', content: csvStream(context.format, rowsOf(context, receipts)) };
    yield* receipts.entries();
  },
};
