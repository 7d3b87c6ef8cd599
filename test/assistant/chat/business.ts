import { respond, type ChatMemory } from '@vanclerk/assistant/chat';
import { deedsOf } from '../../../bench/src/chat/deeds';
import { idOf, recordsOf } from '../../../bench/src/chat/records';
import type { Sample } from '../../../bench/src/chat/sample';
import { seatOf } from '../../../bench/src/chat/seat';

const client = (key, name, ...addresses) => ({
  key,
  name,
  email: `${key}@example.com`,
  phone: '0113 496 0100',
  sites: addresses.map((address, index) => ({ key: `${key} site ${index}`, address })),
});
const part = (key, name, sku, unitPriceMinor) => ({
  key,
  name,
  sku,
  barcode: null,
  unitCostMinor: 333,
  unitPriceMinor,
  stockQty: 10,
});
const labour = [{ labour: true, description: 'Labour', qty: 2, unitPriceMinor: 6000 }];
const job = (key, owner, title, status, assignees, day?) => ({
  key,
  title,
  status,
  assignees,
  client: owner,
  site: `${owner} site 0`,
  start: day ? `2026-10-${day}T09:00` : null,
  end: day ? `2026-10-${day}T11:00` : null,
  quote: null,
  partsUsed: status === 'completed' ? labour : [],
});

/** It is Wednesday, 14 October 2026. The clocks go back on the 25th. */
const SAMPLE: Sample = {
  business: {
    name: 'Aire Plumbing',
    zone: 'Europe/London',
    country: 'GB',
    currency: 'GBP',
    locale: 'en',
    labourRateMinor: 6000,
    taxRate: 0.2,
  },
  now: '2026-10-14T10:00',
  members: [
    { key: 'dana', name: 'Dana Reyes', role: 'admin', active: true },
    { key: 'priya', name: 'Priya Nair', role: 'dispatcher', active: true },
    { key: 'tess', name: 'Tess Aldous', role: 'technician', active: true },
    { key: 'ruben', name: 'Rubén Soto', role: 'technician', active: true },
  ],
  clients: [
    client('okafor', 'Ada Okafor', '3 Weir Lane'),
    client('joerg', 'Jörg Köhler', '8 Kiln Road'),
    client('anna', 'Anna Novak', '1 Quarry Hill'),
    client('pavel', 'Pavel Novak', '20 Tenter Close'),
    client('fenwick', 'Fenwick Lettings', '5 Canal Wharf', '71 Orchard Way'),
  ],
  parts: [
    part('trap', 'Bottle trap', 'BT-32', 900),
    part('hose10', 'Braided hose 10 mm', 'BH-10', 400),
    part('hose15', 'Braided hose 15 mm', 'BH-15', 500),
  ],
  requests: [
    {
      key: 'gutter',
      client: 'fenwick',
      site: 'fenwick site 1',
      description: 'Gutter overflows',
      status: 'new',
    },
  ],
  quotes: [
    {
      key: 'quote',
      number: 'Q-0012',
      client: 'fenwick',
      status: 'sent',
      validUntil: '2026-11-01',
      site: 'fenwick site 1',
      lines: labour,
      taxRate: 0.2,
    },
  ],
  jobs: [
    job('cistern', 'fenwick', 'Cistern', 'completed', ['ruben'], '01'),
    job('stopcock', 'fenwick', 'Stopcock', 'completed', ['ruben'], '12'),
    job('boiler', 'okafor', 'Boiler service', 'in_progress', ['tess'], '14'),
    job('shower', 'anna', 'Shower', 'scheduled', ['tess'], '15'),
    job('radiator', 'pavel', 'Radiator', 'scheduled', ['ruben'], '23'),
    job('roof', 'joerg', 'Roof', 'unscheduled', []),
  ],
  invoices: [
    {
      key: 'invoice',
      number: 'INV-0031',
      job: 'cistern',
      client: 'fenwick',
      status: 'sent',
      dueDate: '2026-10-08',
      lines: labour,
      taxRate: 0.2,
      paidMinor: 0,
    },
  ],
  expenses: [
    {
      key: 'diesel',
      date: '2026-09-20',
      amountMinor: 7000,
      vendor: 'Moorside Fuels',
      category: 'fuel',
      job: null,
      createdBy: 'tess',
    },
    {
      key: 'petrol',
      date: '2026-09-28',
      amountMinor: 2550,
      vendor: 'Moorside Fuels',
      category: 'fuel',
      job: null,
      createdBy: 'ruben',
    },
  ],
};

const records = recordsOf(SAMPLE);
const KEYS = new Map(
  [...JSON.stringify(SAMPLE).matchAll(/"key":"(.+?)"/g)].map(([, key]) => [idOf(key), key]),
);
const withKeys = value => JSON.parse(JSON.stringify(value, (_, inner) => KEYS.get(inner) ?? inner));

/** A conversation. Its replies name records by their keys, and list each change as `deeds`. */
export function chatAs(key: string, { language = 'en', onScreen }: any = {}) {
  const seat = seatOf(records, key);
  const turn = { ...seat, member: { ...seat.member, language }, jobId: onScreen && idOf(onScreen) };
  let memory: ChatMemory | undefined;
  async function say(text: string, choice?: string) {
    const reply = await respond({ ...turn, text, choice, memory });
    memory = JSON.parse(JSON.stringify(reply.memory));
    const deeds = reply.proposedActions
      .flatMap(action => deedsOf(action, records))
      .map(({ deed }) => deed);
    return withKeys({ ...reply, deeds });
  }
  return { ...turn, say };
}

export { idOf };
