import type { JobStatus } from '@vanclerk/core';
import type { DemoSku } from './parts';
import type { Team } from './team';

export interface JobPlan {
  title: string;
  client: string;
  /** Which of the client's sites. */
  site?: number;
  /** Working days from today, and the hours on that day. Without it, the job waits in the tray. */
  when?: [days: number, from: string, until: string];
  plannedMinutes?: number;
  crew: (keyof Team)[];
  /** By default, what is past is completed. */
  status?: JobStatus;
  parts?: Partial<Record<DemoSku, number>>;
  instructions?: string;
  /** What the first of its crew wrote. */
  note?: string;
  reference?: string;
}

// In the order of their numbers, which the demo's documents quote: the water heater is J-0042.
// prettier-ignore
export const JOB_PLANS: JobPlan[] = [
  { when: [-122, '08:00', '11:00'], title: 'Sump pump replacement', client: 'Carl Jensen', crew: ['marco'], parts: { 'SP-033': 1 } },
  { when: [-117, '13:00', '15:00'], title: 'Air conditioner repair', client: 'Copperleaf Bakery', crew: ['tess'], parts: { 'CA-455': 1, 'CN-240': 1 } },
  { when: [-111, '09:00', '14:00'], title: 'Reading room lights', client: 'Eastfield Library', crew: ['sam'], parts: { 'LD-006': 12, 'NM-122': 80 }, reference: 'PO 7712' },
  { when: [-105, '08:00', '09:30'], title: 'Running toilet', client: 'Fenwick Lettings', site: 1, crew: ['jonah'], parts: { 'FV-400': 1 }, reference: 'FL-2208' },
  { when: [-99, '10:00', '12:00'], title: 'Garbage disposal', client: 'Deepa Nair', crew: ['marco'], parts: { 'GD-050': 1, 'TR-150': 1 } },
  { when: [-94, '08:00', '12:00'], title: 'Car charger', client: 'Victor Chen', crew: ['sam'], parts: { 'EV-048': 1, 'JB-004': 2 } },
  { when: [-88, '14:00', '15:30'], title: 'Thermostat swap', client: 'Harbor Yoga', crew: ['tess'], parts: { 'TH-300': 1 } },
  { when: [-83, '08:00', '12:00'], title: 'New water heater', client: 'Maple Court Apartments', crew: ['marco', 'jonah'], parts: { 'WH-050': 1, 'ET-002': 1, 'FH-018': 2 } },
  { when: [-77, '09:00', '10:00'], title: 'Dripping faucet', client: 'Grace Lee', crew: ['jonah'], parts: { 'FC-210': 1 } },
  { when: [-72, '13:00', '16:00'], title: 'Bathroom outlets', client: 'Amélie Roux', crew: ['sam'], parts: { 'GF-020': 3, 'NM-122': 25 } },
  { when: [-66, '08:00', '10:00'], title: 'No heat', client: 'Ruth Adler', crew: ['tess'], parts: { 'HI-120': 1 }, note: 'Igniter was cracked. Heat exchanger looks sound.' },
  { when: [-61, '10:00', '12:30'], title: 'Pressure regulator', client: 'Frank Doyle', crew: ['marco'], parts: { 'PR-075': 1, 'BV-075': 1 } },
  { when: [-56, '08:00', '14:00'], title: 'Kennel wash station', client: 'Oakline Veterinary', crew: ['marco', 'jonah'], parts: { 'PX-050': 60, 'SV-038': 2, 'TR-150': 1 } },
  { when: [-51, '09:00', '11:00'], title: 'Surge protection', client: 'Jürgen Müller', crew: ['sam'], parts: { 'SU-200': 1, 'BR-020': 1 } },
  { when: [-47, '13:00', '14:30'], title: 'Furnace tune-up', client: 'Hana Sato', crew: ['tess'], parts: { 'FF-1625': 1, 'FS-110': 1 } },
  { when: [-42, '08:00', '10:00'], title: 'Reset toilet', client: 'Imani Brooks', crew: ['jonah'], parts: { 'WR-003': 1, 'SV-038': 1 } },
  { when: [-38, '07:00', '10:00'], title: 'Oven circuit', client: 'Copperleaf Bakery', crew: ['sam'], parts: { 'BR-020': 2, 'NM-122': 45 } },
  { when: [-34, '11:00', '12:30'], title: 'Gas range hookup', client: 'Leo Fontaine', crew: ['marco'], parts: { 'GC-048': 1 } },
  { when: [-30, '08:00', '13:00'], title: 'Classroom heating service', client: 'Cobble School', crew: ['tess'], parts: { 'FF-1625': 8 }, reference: 'CS-0419' },
  { when: [-27, '14:00', '16:00'], title: 'Ceiling fan', client: 'Kate Sullivan', crew: ['sam'], status: 'cancelled' },
  { when: [-24, '09:00', '10:30'], title: 'Relief valve leak', client: 'Nadia Karim', crew: ['marco'], parts: { 'RV-075': 1 } },
  { when: [-21, '08:00', '11:00'], title: 'Alarms in three flats', client: 'Fenwick Lettings', site: 2, crew: ['sam'], parts: { 'SD-010': 6 }, reference: 'FL-2291' },
  { when: [-18, '13:00', '15:00'], title: 'Laundry valves', client: 'Wendy Osei', crew: ['jonah'], parts: { 'BV-075': 2, 'FH-018': 2 } },
  { when: [-15, '08:00', '10:00'], title: 'Furnace cuts out', client: 'Yusuf Demir', crew: ['tess'], parts: { 'FS-110': 1 } },
  { when: [-12, '09:00', '13:00'], title: 'Burst pipe', client: 'Elena Vasquez', crew: ['marco'], parts: { 'CP-075': 3, 'BV-075': 1 }, note: 'Split behind the garage wall. Advised her to insulate the run.' },
  { when: [-9, '10:00', '12:00'], title: 'Surgery sink', client: 'Birchwood Dental', crew: ['jonah'], parts: { 'FC-210': 1, 'TR-150': 1 } },
  { when: [-7, '08:00', '12:00'], title: 'Stairwell lighting', client: 'Maple Court Apartments', crew: ['sam'], parts: { 'LD-006': 8, 'JB-004': 4 } },
  { when: [-5, '13:00', '15:00'], title: 'Expansion tank', client: 'Helen Novak', crew: ['marco'], parts: { 'ET-002': 1, 'PT-012': 1 } },
  { when: [-4, '09:00', '11:00'], title: 'Studio heater repair', client: 'Harbor Yoga', crew: ['tess'], parts: { 'CN-240': 1 } },

  { when: [-3, '08:00', '12:00'], title: 'Boiler service', client: 'Fenwick Lettings', crew: ['marco'], parts: { 'RV-075': 1 }, reference: 'FL-2334' },
  { when: [-3, '09:00', '15:00'], title: 'Sewer survey', client: 'Cobble School', crew: ['tess', 'jonah'], reference: 'CS-0463', note: 'Roots at 42 ft, under the playground gate. Needs lining before spring.' },
  { when: [-3, '08:00', '11:00'], title: 'Kitchen lighting', client: 'Theo Marsh', crew: ['sam'], parts: { 'LD-006': 6 } },
  { when: [-2, '08:00', '11:00'], title: 'Shower valve', client: 'Ivan Petrov', crew: ['marco'], parts: { 'FC-210': 1 } },
  { when: [-2, '13:00', '15:00'], title: 'Leak repair', client: 'Juniper Café', crew: ['marco'], parts: { 'SV-038': 2, 'FH-018': 1 } },
  { when: [-2, '10:00', '13:00'], title: 'Heat pump repair', client: 'Mia Castell', crew: ['tess'], parts: { 'CA-455': 1 } },
  { when: [-2, '09:00', '11:00'], title: 'Toilet repair', client: 'Paul Abara', crew: ['jonah'], parts: { 'FV-400': 1, 'WR-003': 1 } },
  { when: [-1, '09:00', '15:00'], title: 'Basement repipe', client: 'Nora Ellison', crew: ['marco', 'jonah'], parts: { 'PX-050': 120, 'BV-075': 3 } },
  { when: [-1, '08:00', '11:00'], title: 'Duct cleaning', client: 'Birchwood Dental', crew: ['tess'], parts: { 'FF-1625': 2 } },
  { when: [-1, '08:00', '10:00'], title: 'Safety inspection', client: 'Fenwick Lettings', site: 1, crew: ['sam'], reference: 'FL-2340' },
  { when: [-1, '12:00', '16:00'], title: 'Garage rewire', client: 'Ivan Petrov', crew: ['sam'], parts: { 'NM-122': 90, 'GF-020': 2, 'BR-020': 2 } },

  { when: [0, '07:00', '09:00'], title: 'Blocked drain', client: 'Helen Novak', crew: ['tess'], status: 'completed', parts: { 'TR-150': 1 }, note: 'Grease in the kitchen line. Runs freely now.' },
  { when: [0, '08:00', '11:30'], title: 'Water heater swap', client: 'Grace Lee', crew: ['marco', 'jonah'], status: 'in_progress', parts: { 'WH-050': 1, 'CP-075': 2 }, instructions: 'In the garage. Take the old one away.', note: 'Supply pipes are corroded. Grace agreed to new copper and two more hours.' },
  { when: [0, '10:00', '12:00'], title: 'Furnace check', client: 'Birchwood Dental', crew: ['tess'], status: 'en_route', instructions: 'Patients from 10:30, so keep the hallway clear.' },
  { when: [0, '11:30', '13:30'], title: 'New thermostat', client: 'Daniel Lee', crew: ['tess'], instructions: 'No C wire. Bring the adapter.' },
  { when: [0, '12:00', '14:00'], title: 'Panel upgrade', client: 'Juniper Café', crew: ['sam'], instructions: 'Warn the kitchen before the power goes off.' },

  { plannedMinutes: 60, title: 'Sump pump check', client: 'Omar Haddad', crew: [] },
  { plannedMinutes: 240, title: 'EV charger install', client: 'Rosa Marin', crew: [], instructions: 'Any weekday suits her.' },

  { when: [1, '08:00', '10:00'], title: 'Outdoor tap', client: 'Paul Abara', crew: ['marco'] },
  { when: [1, '08:00', '12:00'], title: 'Mini-split install', client: 'Ada Lindqvist', crew: ['tess'] },
  { when: [1, '13:00', '15:00'], title: 'Radiator flush', client: 'Theo Marsh', crew: ['tess'] },
  { when: [1, '09:00', '11:00'], title: 'Smoke alarms', client: 'Fenwick Lettings', site: 2, crew: ['sam'], reference: 'FL-2352' },
  { when: [2, '08:00', '14:00'], title: 'Bathroom rough-in', client: 'Victor Chen', crew: ['marco', 'jonah'] },
  { when: [3, '09:00', '11:00'], title: 'Exit sign repair', client: 'Eastfield Library', crew: ['sam'], reference: 'PO 7980' },
];
