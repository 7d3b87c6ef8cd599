import type { ExpenseBilling, ExpenseCategory } from '@vanclerk/core';
import { CORBIN_INVOICE, HARLOW_RECEIPT, item, TALLIS_RECEIPT, type PaperItem } from '../samples';
import type { Team } from './team';

export interface Vendor {
  vendor: string;
  address: string;
  category: ExpenseCategory;
  taxRate?: number;
  /** A vendor with a colour sends invoices; the others hand over a till receipt. */
  color?: string;
}

const named = ({ vendor, address }: Pick<Vendor, 'vendor' | 'address'>) => ({ vendor, address });

// prettier-ignore
export const VENDORS = {
  harlow: { ...named(HARLOW_RECEIPT), category: 'materials' },
  tallis: { ...named(TALLIS_RECEIPT), category: 'tools' },
  corbin: { ...named(CORBIN_INVOICE), category: 'materials', color: '#1e3a6e' },
  redfern: { vendor: 'Redfern Fuel', address: '2 Ring Road, Millbrook', category: 'fuel' },
  voltara: { vendor: 'Voltara Electrical', address: '311 Mill Lane, Millbrook', category: 'materials' },
  pinegate: { vendor: 'Pinegate Auto Care', address: '74 Pine Street, Millbrook, OH 45403', category: 'vehicle', color: '#155e75' },
  northway: { vendor: 'Northway Air Supply', address: '15 Kiln Avenue, Eastfield, OH 45431', category: 'materials', color: '#9a3412' },
  transfer: { vendor: 'Millbrook Recycling', address: '900 Quarry Road, Millbrook', category: 'waste', taxRate: 0 },
  city: { vendor: 'City of Millbrook', address: '1 Civic Plaza, Millbrook', category: 'permits', taxRate: 0 },
  diner: { vendor: 'Depot Street Deli', address: '40 Depot Street, Millbrook', category: 'meals' },
} satisfies Record<string, Vendor>;

export interface ExpensePlan {
  daysAgo: number;
  by: keyof Team;
  from: keyof typeof VENDORS;
  items: PaperItem[];
  number?: string;
  category?: ExpenseCategory;
  /** By its title. */
  job?: string;
  billing?: ExpenseBilling;
  split?: { job: string; amountMinor: number };
  outOfPocket?: boolean;
  isRefund?: boolean;
  /** Why there is no receipt. */
  lost?: string;
}

const DAYS = 183;
const DRIVERS = ['sam', 'marco', 'tess', 'jonah'] as const;

/** From `first` days ago, at that interval, back through the six months. */
const every = (days: number, first: number, plan: (turn: number) => Omit<ExpensePlan, 'daysAgo'>) =>
  Array.from({ length: Math.ceil((DAYS - first) / days) }, (_, turn) => ({
    ...plan(turn),
    daysAgo: first + turn * days,
  }));

/** Varies a figure from turn to turn, the same way in every demo. */
const varied = (least: number, spread: number, turn: number) =>
  least + (((turn + 2) ** 2 * 7) % spread);

// prettier-ignore
export const EXPENSE_PLANS: ExpensePlan[] = [
  ...every(8, 1, turn => ({ by: DRIVERS[turn % 4] ?? 'sam', from: 'redfern', items: [item(varied(150, 83, turn) / 10, 'gal regular', varied(305, 41, turn))] })),
  ...every(16, 2, turn => ({ by: 'dana', from: 'corbin', items: [
    turn % 2 ? item(varied(1, 3, turn), 'Sump pump, 1/3 hp', 14800, 'SP-033') : item(1, 'Water heater, 50 gal', 78000, 'WH-050'),
    item(varied(6, 11, turn), 'Ball valve 3/4 in', 1450, 'BV-075'),
    item(varied(8, 13, turn), 'Copper pipe 3/4 in, 5 ft', 1550, 'CP-075'),
    item(varied(4, 9, turn), 'Flex hose 18 in', 1125, 'FH-018'),
  ] })),
  ...every(33, 21, turn => ({ by: 'dana', from: 'northway', items: [item(varied(12, 13, turn), 'Furnace filter 16 x 25', 890, 'FF-1625'), item(varied(2, 5, turn), 'Run capacitor', 1680, 'CA-455'), item(varied(2, 3, turn), 'Thermostat', 11800, 'TH-300')] })),
  ...every(29, 24, turn => ({ by: 'sam', from: 'voltara', items: [item(varied(1, 3, turn), 'NM cable 12/2 250ft', 13900), item(varied(4, 5, turn), 'GFCI outlet 20A', 1740), item(varied(6, 11, turn), 'Junction box', 215)] })),

  { daysAgo: 3, by: 'tess', from: 'tallis', items: TALLIS_RECEIPT.items, number: TALLIS_RECEIPT.number, job: 'Sewer survey', billing: 'billable' },
  { daysAgo: 2, by: 'marco', from: 'harlow', items: [item(24, 'PEX elbow 1/2', 185), item(1, 'Crimp rings 100', 2150), item(1, 'Valve trim plate', 2790)], job: 'Basement repipe', billing: 'billable', split: { job: 'Shower valve', amountMinor: 3013 }, outOfPocket: true },
  { daysAgo: 4, by: 'jonah', from: 'transfer', items: [item(1, 'Mixed waste load', 4500)], outOfPocket: true, lost: 'Paid cash at the gate. Their printer was out of paper.' },
  { daysAgo: 5, by: 'sam', from: 'voltara', items: [item(2, 'Breaker 20A', 1200)], job: 'Panel upgrade', isRefund: true },
  { daysAgo: 6, by: 'sam', from: 'voltara', items: [item(1, 'Load center 200A', 28200), item(14, 'Breaker 20A', 1200)], job: 'Panel upgrade' },
  { daysAgo: 7, by: 'dana', from: 'pinegate', items: [item(1, 'Oil and filter, van 2', 8500), item(1, 'Front brake pads', 13500)] },
  { daysAgo: 9, by: 'priya', from: 'city', items: [item(1, 'Electrical permit', 12000)], job: 'Panel upgrade', billing: 'billable' },
  { daysAgo: 10, by: 'marco', from: 'harlow', items: [item(1, 'Pipe wrench 18in', 5600), item(1, 'Tube cutter', 2900)], category: 'tools', outOfPocket: true },
  { daysAgo: 16, by: 'marco', from: 'harlow', items: [item(3, 'Copper pipe 3/4', 1550), item(1, 'Ball valve 3/4', 1450)], job: 'Burst pipe', billing: 'in_parts' },
  { daysAgo: 27, by: 'tess', from: 'diner', items: [item(4, 'Sandwich', 950), item(4, 'Coffee', 275)], outOfPocket: true },
  { daysAgo: 44, by: 'jonah', from: 'harlow', items: [item(1, 'Cordless drill', 17900), item(1, 'Hole saw set', 4800)], category: 'tools' },
  { daysAgo: 58, by: 'dana', from: 'pinegate', items: [item(4, 'Winter tire, fitted', 14200)] },
  { daysAgo: 66, by: 'tess', from: 'harlow', items: [item(3, 'Foil tape', 1290), item(2, 'Duct sealant', 1850), item(1, 'Sheet metal screws', 940)], outOfPocket: true },
  { daysAgo: 78, by: 'marco', from: 'tallis', items: [item(1, 'Core drill 1 day', 9500), item(1, 'Core bit 3in', 3000)], job: 'Kennel wash station', billing: 'billable' },
  { daysAgo: 97, by: 'jonah', from: 'harlow', items: [item(6, 'Wax ring', 420), item(4, 'Silicone sealant', 890), item(10, 'PTFE tape', 155)] },
  { daysAgo: 115, by: 'jonah', from: 'transfer', items: [item(1, 'Water heater', 3500)], job: 'New water heater', billing: 'billable', outOfPocket: true },
  { daysAgo: 121, by: 'dana', from: 'pinegate', items: [item(1, 'Service, van 1', 24000), item(1, 'Battery', 18900)] },
  { daysAgo: 133, by: 'priya', from: 'city', items: [item(1, 'Electrical permit', 8500)], job: 'Car charger', billing: 'billable' },
  { daysAgo: 155, by: 'sam', from: 'tallis', items: [item(1, 'Scaffold tower 1 day', 11000)], job: 'Reading room lights' },
  { daysAgo: 171, by: 'tess', from: 'harlow', items: [item(1, 'Manifold gauges', 21500)], category: 'tools' },
];
