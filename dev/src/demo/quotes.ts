import { addDays, toMinor, type NewLine, type QuoteStatus } from '@vanclerk/core';
import { clientsByName } from './clients';
import type { Demo } from './demo';
import { partsBySku, type DemoSku } from './parts';
import { BUSINESS } from './team';

const FIRST_QUOTE_NUMBER = 34;
const HOURLY_RATE = 120;

type Item = { sku: DemoSku; qty?: number } | { hours: number } | { text: string; price: number };

interface Call {
  client: string;
  daysAgo: number;
  description: string;
  wantedInDays?: number;
  quote?: { status: QuoteStatus; items: Item[] };
}

// prettier-ignore
const CALLS: Call[] = [
  { client: 'Frank Doyle', daysAgo: 24, description: 'Surge protection\nLost a TV in the last storm.',
    quote: { status: 'declined', items: [{ sku: 'SU-200' }, { hours: 2 }] } },
  { client: 'Harbor Yoga', daysAgo: 12, description: 'New studio lighting\nDimmable, and done between classes.',
    quote: { status: 'sent', items: [{ sku: 'LD-006', qty: 14 }, { sku: 'NM-122', qty: 120 }, { hours: 9 }, { text: 'Repeat client discount', price: -75 }] } },
  { client: 'Grace Lee', daysAgo: 8, description: 'Heater leaking\nA puddle under the tank every morning. It is 14 years old.',
    quote: { status: 'accepted', items: [{ sku: 'WH-050' }, { hours: 3.5 }, { text: 'Haul away old heater', price: 60 }] } },
  { client: 'Copperleaf Bakery', daysAgo: 6, description: 'Circuit for a new mixer\nOnly after 2 pm, when the ovens are off.',
    quote: { status: 'accepted', items: [{ sku: 'BR-020' }, { sku: 'GF-020' }, { sku: 'NM-122', qty: 45 }, { hours: 3 }] } },
  { client: 'Victor Chen', daysAgo: 4, description: 'Pipes bang at night',
    quote: { status: 'sent', items: [{ sku: 'PR-075' }, { sku: 'ET-002' }, { hours: 2.5 }] } },
  { client: 'Deepa Nair', daysAgo: 2, description: 'Garbage disposal hums',
    quote: { status: 'draft', items: [{ sku: 'GD-050' }, { hours: 1.5 }, { text: 'Haul away old unit', price: 20 }] } },
  { client: 'Ben Sorrel', daysAgo: 2, description: 'Low water pressure\nUpstairs only, and worse in the evening.' },
  { client: 'Nora Ellison', daysAgo: 1, description: 'Dead outlets\nThree in the dining room. The breaker hasn’t tripped.', wantedInDays: 5 },
  { client: 'Mia Castell', daysAgo: 1, description: 'Noisy boiler\nIt knocks for a minute when it fires up.', wantedInDays: 4 },
];

export async function seedQuotes(demo: Demo): Promise<void> {
  const { team, today, at, setClock } = demo;
  const clients = await clientsByName(demo);
  const parts = await partsBySku(demo);
  const priced = (price: number) => ({ unitPriceMinor: toMinor(price, BUSINESS.currency) });

  function lineOf(item: Item): NewLine {
    if ('sku' in item) {
      const { id: partId, name: description, unitPriceMinor } = parts[item.sku];
      return { partId, description, qty: item.qty ?? 1, unitPriceMinor };
    }
    return 'hours' in item
      ? { kind: 'labour', description: 'Labour, per hour', qty: item.hours, ...priced(HOURLY_RATE) }
      : { description: item.text, qty: 1, ...priced(item.price) };
  }

  await team.dana.patch(`/businesses/${team.dana.member.businessId}`, {
    nextQuoteNumber: FIRST_QUOTE_NUMBER,
  });
  for (const [index, { client, daysAgo, description, wantedInDays, quote }] of CALLS.entries()) {
    setClock(at(-daysAgo, `09:${10 + 5 * index}`));
    const { id: requestId } = await team.priya.post('/requests', {
      clientId: clients.get(client)?.id,
      description,
      preferredDate: wantedInDays ? addDays(today, wantedInDays) : null,
    });
    if (quote) {
      const { status, items } = quote;
      setClock(at(1 - daysAgo, '14:00'));
      const { id } = await team.dana.post('/quotes', {
        requestId,
        lines: items.map(lineOf),
        status: status === 'draft' ? status : 'sent',
      });
      await team.dana.patch(`/quotes/${id}`, { status });
      if (status === 'declined') {
        await team.priya.patch(`/requests/${requestId}`, { status: 'closed' });
      }
    }
  }
}
