import { toMinor, type Part } from '@vanclerk/core';
import type { Demo } from './demo';
import { BUSINESS } from './team';

type Listed = [name: string, cost: number, price: number, stock?: number, lowMark?: number];

// prettier-ignore
const PRICE_LIST = {
  'BV-075':  ['Ball valve ¾ in', 14.5, 22, 14, 5],
  'BR-020':  ['Breaker 20 A', 13, 21, 22, 6],
  'CP-075':  ['Copper pipe ¾ in, 5 ft', 15.5, 24, 20, 8],
  'FS-110':  ['Flame sensor', 18, 39, 0, 2],
  'FF-1625': ['Furnace filter 16 × 25', 8.4, 16, 3, 10],
  'TH-300':  ['Smart thermostat', 112, 179, 6, 2],
  'WH-050':  ['Water heater, 50 gal', 780, 1150, 2, 2],
  'CA-455':  ['Run capacitor 45/5 µF', 16.8, 42, 12, 4],
  'CN-240':  ['Contactor, 2 pole 40 A', 19.2, 45, 8, 3],
  'ET-002':  ['Expansion tank, 2 gal', 42.9, 69, 5, 2],
  'EV-048':  ['EV charger 48 A', 465, 640],
  'FC-210':  ['Faucet cartridge', 21.4, 38, 11, 4],
  'FH-018':  ['Flex hose 18 in', 11.25, 18, 16, 6],
  'FV-400':  ['Toilet fill valve', 9.6, 19, 13, 4],
  'GC-048':  ['Gas connector 48 in', 24.3, 39, 7, 3],
  'GD-050':  ['Garbage disposal ½ hp', 98, 159, 4, 2],
  'GF-020':  ['GFCI outlet 20 A', 17.5, 32, 18, 6],
  'HI-120':  ['Hot surface igniter', 23, 54, 6, 3],
  'JB-004':  ['Junction box 4 in', 2.1, 5, 46, 15],
  'LC-200':  ['Load center 200 A', 236, 345],
  'LD-006':  ['LED downlight 6 in', 11.8, 24, 30, 10],
  'NM-122':  ['NM-B cable 12/2, per ft', 0.62, 1.2, 420, 100],
  'PR-075':  ['Pressure regulator ¾ in', 68, 110, 4, 2],
  'PT-012':  ['PTFE tape', 1.55, 3, 38, 10],
  'PX-050':  ['PEX pipe ½ in, per ft', 0.38, 0.9, 310, 100],
  'RV-075':  ['Relief valve ¾ in', 19.7, 34, 8, 3],
  'SD-010':  ['Smoke and CO alarm', 36, 59, 9, 4],
  'SP-033':  ['Sump pump ⅓ hp', 149, 235, 3, 1],
  'SU-200':  ['Surge protector, whole house', 92, 155, 5, 2],
  'SV-038':  ['Stop valve ⅜ in', 7.9, 15, 24, 8],
  'TR-150':  ['P-trap 1½ in', 4.7, 11, 17, 6],
  'WR-003':  ['Wax ring with bolts', 3.9, 9, 15, 5],
} satisfies Record<string, Listed>;

export type DemoSku = keyof typeof PRICE_LIST;

/** A valid EAN-13 from the range that GS1 keeps for a business's own labels. */
function ownBarcode(index: number): string {
  const digits = `200481${String(index + 1).padStart(6, '0')}`;
  const sum = [...digits].reduce((all, digit, at) => all + Number(digit) * (at % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export async function seedParts({ team, at, setClock }: Demo): Promise<void> {
  setClock(at(-230, '09:00'));
  for (const [index, [sku, listed]] of Object.entries<Listed>(PRICE_LIST).entries()) {
    const [name, cost, price, stockQty, lowStockQty] = listed;
    await team.dana.post('/parts', {
      name,
      sku,
      barcode: ownBarcode(index),
      unitCostMinor: toMinor(cost, BUSINESS.currency),
      unitPriceMinor: toMinor(price, BUSINESS.currency),
      stockQty,
      lowStockQty,
    });
  }
  setClock(at(-1, '14:20'));
  await team.marco.post('/parts', { name: 'Push-fit coupling ¾ in', barcode: ownBarcode(100) });
}

/** For the seeds that follow. */
export async function partsBySku({ team }: Demo): Promise<Record<DemoSku, Part>> {
  const { items } = await team.dana.get<{ items: Part[] }>('/parts');
  return Object.fromEntries(items.map(part => [part.sku, part]));
}
