import { uploadForm } from '@vanclerk/dev/caller';
import { drawBarcode } from '../../support/barcodes';
import { QUOTED } from '../../support/billing';
import { anyPhoto } from '../../support/samples';
import { ROUTES } from './table';

const FILES = {
  photo: async () => (await anyPhoto()).bytes,
  barcode: () => drawBarcode('4006381333931'),
  list: () => Buffer.from('Name\nAda Byrne'),
};

/** What a request needs around a value that lies deeper than its own fields. */
export const SURROUNDINGS = {
  client: { name: 'Ada Byrne' },
  site: { address: '9 Mill Road' },
  sites: [{ address: '9 Mill Road' }],
  lines: [QUOTED],
  partsUsed: [QUOTED],
  source: { kind: 'expense', qty: 1 },
  splits: [{ amountMinor: 100 }],
  taxRates: [{ name: 'VAT', rate: 0.2, wording: null, isDefault: true }],
};

/** "jobLine" for `/job-lines/{id}`, and for the feed's `jobLines`. */
export const kindIn = (text: string) =>
  /[a-z][\w-]+/
    .exec(text)[0]
    .replace(/-(.)/, (_dash, letter) => letter.toUpperCase())
    .replace(/(?<=ss)es$|s$/, '');

/** The table's request for a route, still with "$job" for its ids. */
export function sampleOf(route: string) {
  const { id = `$${kindIn(route)}`, query = {}, body = {}, file } = ROUTES[route][1] ?? {};
  return { params: route.includes('{id}') ? { id } : {}, query, body, file };
}

export async function send(caller, route: string, { params, query, body, file }, headers = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_all, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const payload = file ? uploadForm(body, [{ name: file, bytes: await FILES[file]() }]) : body;
  const hasBody = !['GET', 'DELETE'].includes(method);
  const url = `${path}?${new URLSearchParams(query)}`;
  return caller.request(method, url, hasBody ? payload : undefined, headers);
}
