import {
  awaitsPayment,
  balanceOf,
  isBooked,
  summaryOf,
  type ChatLink,
  type LinkedEntity,
} from '@vanclerk/core';
import type { Talk } from './talk';
import type { Known, WorldCollection } from './world/records';

type Text = string | null | undefined | false;

export const dotted = (...parts: Text[]) => parts.filter(Boolean).join(' · ');

export const clientNameOf = ({ world, newClient }: Talk, clientId: string | undefined) =>
  (world.clients.get(clientId) ?? newClient?.client)?.name ?? '';

export const titleOf = (job: Known['jobs']) => dotted(job.number, job.title);

export const timesOf = ({ format, t }: Talk, job: Pick<Known['jobs'], 'start' | 'end'>) =>
  isBooked(job)
    ? `${format.dayOf(job.start, 'weekdayAndDate')}, ${format.timeRange(job.start, job.end)}`
    : t('jobs.notBooked');

export const teamOf = ({ world, t }: Talk, ids: readonly string[]) =>
  ids.flatMap(id => world.members.get(id)?.name ?? []).join(', ') || t('jobs.unassigned');

export const hoursOf = ({ format, t }: Talk, hours: number) =>
  t('jobs.parts.hours', { hours: format.quantity(hours) });

const CAPTIONS: { [Name in WorldCollection]: (talk: Talk, record: Known[Name]) => Text[] } = {
  members: (_, member) => [member.name],
  sites: (_, site) => [site.address],
  clients: ({ world }, client) => [client.name, world.sites.ofClients([client])[0]?.address],
  requests: (talk, request) => [clientNameOf(talk, request.clientId), summaryOf(request)],
  jobs: (talk, job) => [clientNameOf(talk, job.clientId), `${titleOf(job)}\n${timesOf(talk, job)}`],
  quotes: (talk, quote) => [
    clientNameOf(talk, quote.clientId),
    quote.number,
    talk.format.money(quote.totalMinor),
    talk.t(`quotes.status.${quote.status}`),
  ],
  invoices: (talk, invoice) => [
    clientNameOf(talk, invoice.clientId),
    invoice.number,
    awaitsPayment(invoice)
      ? talk.t('replies.dueOn', {
          amount: talk.format.money(balanceOf(invoice)),
          date: talk.format.date(invoice.dueDate, 'short'),
        })
      : dotted(talk.format.money(invoice.totalMinor), talk.t(`invoices.status.${invoice.status}`)),
  ],
  parts: ({ format }, { name, sku, unitPriceMinor }) => [
    name,
    sku,
    unitPriceMinor !== null && format.money(unitPriceMinor),
  ],
};

/** How a record reads as a link or a choice. */
export function captionOf<Name extends WorldCollection>(
  talk: Talk,
  name: Name,
  record: Known[Name],
) {
  const [label, ...details] = CAPTIONS[name](talk, record).filter(Boolean);
  return { label: label || '', detail: dotted(...details) || null };
}

export const linkTo = <Name extends WorldCollection & LinkedEntity>(
  talk: Talk,
  entity: Name,
  record: Known[Name],
): ChatLink => ({ entity, recordId: record.id, ...captionOf(talk, entity, record) });
