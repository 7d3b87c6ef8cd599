import type { SupplierInvoice, WorkOrder } from './letters';
import type { PaperItem } from './paper';
import type { TillReceipt } from './receipt';

// Every business, person and address here is made up.

export const item = (
  qty: number,
  description: string,
  unitPriceMinor: number,
  sku?: string,
): PaperItem => ({
  qty,
  description,
  unitPriceMinor,
  ...(sku && { sku }),
});

export const HARLOW_RECEIPT: TillReceipt = {
  vendor: 'Harlow Hardware',
  address: '1420 Foundry Road, Millbrook',
  date: '2026-10-15',
  number: '58213',
  orderReference: 'J-0042',
  taxRate: 0.08,
  items: [
    item(2, 'Ball valve 3/4', 1450),
    item(1, 'Expansion tank', 4290),
    item(2, 'Flex hose 18in', 1125),
    item(2, 'PTFE tape', 155),
  ],
};

export const TALLIS_RECEIPT: TillReceipt = {
  vendor: 'Tallis Tool Rental',
  address: '63 Depot Street, Millbrook',
  date: '2026-10-12',
  time: '16:05',
  number: '20977',
  taxRate: 0.08,
  items: [item(1, 'Drain camera 1 day', 13500), item(1, 'Damage waiver', 1500)],
};

export const FRENCH_RECEIPT: TillReceipt = {
  language: 'fr',
  vendor: 'Quincaillerie Morel',
  address: '18 rue des Forges, 69007 Lyon',
  date: '2026-10-14',
  number: '4471',
  taxRate: 0.2,
  items: [
    item(2, 'Vanne à sphère', 1190),
    item(1, 'Siphon de lavabo', 845),
    item(4, 'Raccord laiton', 260),
  ],
};

export const GERMAN_RECEIPT: TillReceipt = {
  language: 'de',
  vendor: 'Eisenwaren Brandt',
  address: 'Venloer Straße 212, 50823 Köln',
  date: '2026-10-13',
  number: '80352',
  taxRate: 0.19,
  items: [item(2, 'Kugelhahn', 1240), item(5, 'Kupferrohr', 790), item(1, 'Dichtungsband', 210)],
};

export const SPANISH_RECEIPT: TillReceipt = {
  language: 'es',
  vendor: 'Suministros Navarro',
  address: 'Calle del Yunque 9, 46006 Valencia',
  date: '2026-10-16',
  number: '2918',
  taxRate: 0.21,
  items: [item(3, 'Llave de paso', 875), item(2, 'Latiguillo', 430), item(1, 'Sellador', 615)],
};

export const CORBIN_INVOICE: SupplierInvoice = {
  vendor: 'Corbin Pipe Supply',
  address: '800 Canal Street, Millbrook, OH 45402',
  billTo: ['Brightwell Home Services', 'Accounts payable'],
  date: '2026-10-13',
  dueDate: '2026-11-12',
  number: 'CPS-77410',
  orderReference: 'J-0042',
  taxRate: 0.08,
  items: [
    item(1, 'Water heater, 50 gal', 78000, 'WH-050'),
    item(10, 'Ball valve 3/4 in', 1390, 'BV-075'),
    item(12, 'Copper pipe 3/4 in, 5 ft', 1700, 'CP-075'),
    item(6, 'Flex hose 18 in', 1100, 'FH-018'),
  ],
};

export const FENWICK_ORDER: WorkOrder = {
  client: 'Fenwick Lettings',
  address: '5 Market Square, Millbrook, OH 45402',
  number: 'WO-3318',
  issued: '2026-10-15',
  wanted: '2026-10-19',
  contractor: 'Brightwell Home Services',
  site: '27 Alder Court, Millbrook, OH 45405',
  contact: { name: 'Nora Ellis', phone: '(937) 555-0164' },
  title: 'No hot water',
  description:
    'The tenant has had no hot water since the weekend. Please check the water heater and repair it. Call ahead for access.',
};
