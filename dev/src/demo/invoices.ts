import { RECORDED_METHODS, shift, sortBy, type Invoice, type Job } from '@vanclerk/core';
import type { Demo } from './demo';
import { jobsByNumber } from './jobs';

type Story = 'paid' | 'unpaid' | 'partlyPaid' | 'bounced' | 'corrected' | 'draft' | 'unbilled';

/** By the job's title. Any other completed job was invoiced that evening and paid in time. */
const STORIES: Record<string, Story> = {
  'Oven circuit': 'bounced',
  'Classroom heating service': 'corrected',
  'Alarms in three flats': 'unpaid',
  'Stairwell lighting': 'partlyPaid',
  'Boiler service': 'unpaid',
  'Heat pump repair': 'unpaid',
  'Sewer survey': 'unbilled',
  'Basement repipe': 'draft',
  'Safety inspection': 'unbilled',
  'Garage rewire': 'unbilled',
  'Blocked drain': 'unbilled',
};

const DEPOSIT_MINOR = 30_000;
const DISCOUNT = { description: 'School discount', qty: 1, unitPriceMinor: -6000 };

async function tell({ team: { dana }, setClock }: Demo, job: Job, story: Story, index: number) {
  const after = (hours: number) =>
    setClock(shift(job.completedAt ?? job.createdAt, hours * 60, 'minute'));
  after(1);
  let invoice = await dana.post<Invoice>('/invoices', {
    jobId: job.id,
    status: story === 'draft' ? 'draft' : 'sent',
  });
  if (story === 'corrected') {
    const correction = {
      replacesId: invoice.id,
      lines: [...invoice.lines, DISCOUNT],
      status: 'sent',
    };
    invoice = await dana.post<Invoice>('/invoices', { jobId: job.id, ...correction });
  }
  if (story === 'draft' || story === 'unpaid') {
    return;
  }

  const method = story === 'bounced' ? 'cheque' : RECORDED_METHODS[index % RECORDED_METHODS.length];
  after(method === 'cash' ? 2 : 24 * (2 + (index % 5)));
  const payment = await dana.post('/payments', {
    invoiceId: invoice.id,
    amountMinor: story === 'partlyPaid' ? DEPOSIT_MINOR : invoice.totalMinor,
    method,
    externalRef: method === 'cheque' ? `No. ${1150 + index}` : null,
  });
  if (story === 'bounced') {
    after(24 * 10);
    await dana.post(`/payments/${payment.id}/reverse`);
  }
}

export async function seedInvoices(demo: Demo): Promise<void> {
  const jobs = Object.values(await jobsByNumber(demo)).filter(job => job.status === 'completed');
  for (const [index, job] of sortBy(jobs, ({ completedAt }) => completedAt ?? '').entries()) {
    const story = STORIES[job.title] ?? 'paid';
    if (story !== 'unbilled') {
      await tell(demo, job, story, index);
    }
  }
}
