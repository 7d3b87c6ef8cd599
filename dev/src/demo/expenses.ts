import { addDays, shift, sortBy, type Expense, type Job } from '@vanclerk/core';
import { keepReceiptWords } from '@vanclerk/server/features/expenses/search';
import type { NamedFile } from '../caller';
import { expenseOf, receiptPhoto, supplierInvoicePdf } from '../samples';
import type { Demo } from './demo';
import { EXPENSE_PLANS, VENDORS, type ExpensePlan, type Vendor } from './expensePlans';
import { BUSINESS } from './team';

const SALES_TAX = 0.08;
const TERMS_DAYS = 30;
/** A little over the terms, so that one invoice is overdue. */
const PAID_AFTER_DAYS = 35;
const REPAID_AFTER_DAYS = 14;
const SURFACES = ['#23272e', '#453b32', '#2c3a31', '#333c4a'];

function paperOf({ today }: Demo, plan: ExpensePlan, job: Job | undefined) {
  const { daysAgo, items, isRefund } = plan;
  const vendor: Vendor = VENDORS[plan.from];
  const date = addDays(today, -daysAgo);
  return {
    taxRate: SALES_TAX,
    ...vendor,
    date,
    items,
    isRefund,
    time: `${String(7 + (daysAgo % 9)).padStart(2, '0')}:${10 + ((daysAgo * 17) % 49)}`,
    number: plan.number ?? String(vendor.vendor.length * 3_800 - daysAgo * 23),
    dueDate: addDays(date, TERMS_DAYS),
    orderReference: job?.number ?? undefined,
    billTo: [BUSINESS.name, 'Accounts payable'],
  };
}

type Paper = ReturnType<typeof paperOf>;

async function draw({ team }: Demo, paper: Paper, index: number): Promise<NamedFile> {
  const name = `${paper.vendor} ${paper.number}`;
  const shot = { surface: SURFACES[index % SURFACES.length], tilt: (index % 7) - 3.4, size: 800 };
  return paper.color
    ? { name: `${name}.pdf`, bytes: await supplierInvoicePdf(paper) }
    : {
        name: `${name}.jpg`,
        bytes: await receiptPhoto(team.dana.app.services.imaging, paper, shot),
      };
}

async function settle({ team, at, setClock }: Demo, { daysAgo }: ExpensePlan, expense: Expense) {
  const wait = expense.isPaid ? REPAID_AFTER_DAYS : PAID_AFTER_DAYS;
  if (daysAgo > wait && (!expense.isPaid || expense.paidBy === 'member')) {
    const when = at(wait - daysAgo - 7, '16:00');
    setClock(when);
    await team.dana.patch(
      `/expenses/${expense.id}`,
      expense.isPaid ? { repaidAt: when } : { isPaid: true },
    );
  }
}

export async function seedExpenses(demo: Demo): Promise<void> {
  const { team, at, setClock } = demo;
  const { items: jobs } = await team.dana.get<{ items: Job[] }>('/jobs');
  const jobNamed = (wanted?: string) => jobs.find(({ title }) => title === wanted);
  const planned = await Promise.all(
    sortBy(EXPENSE_PLANS, plan => -plan.daysAgo).map(async (plan, index) => {
      const paper = paperOf(demo, plan, jobNamed(plan.job));
      return { plan, paper, file: plan.lost ? undefined : await draw(demo, paper, index) };
    }),
  );

  for (const { plan, paper, file } of planned) {
    const { billing, split } = plan;
    const buyer = team[plan.by];
    const bought = at(-plan.daysAgo, paper.time);
    setClock(shift(bought, 3, 'minute'));
    const receipt = file && (await buyer.upload({ kind: 'receipt' }, file));
    setClock(shift(bought, 4, 'minute'));
    const expense = await buyer.post<Expense>('/expenses', {
      ...expenseOf(paper),
      ...(paper.color && { docType: 'supplier_invoice', dueDate: paper.dueDate, isPaid: false }),
      ...(plan.lost && { notes: plan.lost, number: null, lines: [] }),
      category: plan.category ?? paper.category,
      paidBy: plan.outOfPocket ? 'member' : 'business',
      jobId: jobNamed(plan.job)?.id,
      billing,
      splits: split && [{ jobId: jobNamed(split.job)?.id, amountMinor: split.amountMinor }],
      attachmentId: receipt?.id,
    });
    // Its words are known, which spares the reader some sixty receipts on the first start.
    const { database } = buyer.app.services;
    await keepReceiptWords(database, { ...buyer.member, ...expense }, file ? paper.address : '');
    await settle(demo, plan, expense);
  }
}
