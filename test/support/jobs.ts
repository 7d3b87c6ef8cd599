import { dateIn, fromWallClock } from '@vanclerk/core';

const ZONE = 'America/New_York';

/** Those hours of the test business's today. */
export function today(from: string, until: string) {
  const at = time => fromWallClock({ date: dateIn(Date.now(), ZONE), time }, ZONE);
  return { start: at(from), end: at(until) };
}

/** A job today, for a client of its own. */
export const addJob = (office, values = {}) =>
  office.post('/jobs', {
    title: 'Water heater swap',
    client: { name: 'Grace Lee', phone: '(503) 555-0148' },
    site: { address: '218 Alder Street, Millbrook' },
    ...today('08:00', '11:30'),
    ...values,
  });

export const addPipe = (office, values = {}) =>
  office.post('/parts', {
    name: 'Copper pipe',
    unitCostMinor: 1550,
    unitPriceMinor: 2400,
    stockQty: 20,
    ...values,
  });
