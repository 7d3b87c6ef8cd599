import type { WorkOrderLayout } from './workOrders';

export const TERSE_WORK_ORDERS: WorkOrderLayout[] = [
  {
    name: 'labels cut short',
    text: `
  ^Ridgeline Property Group
  WO#: 88213            Ent: 03/10/27
  Prop: Maple Court     Unit: 4C
  Addr: 1900 Sylvania Ave, Toledo OH
  Res: T. Okoye
  Desc: Disposal jammed, hums
  Sch: 03/16/27`,
    fields: { clientName: 'Ridgeline Property Group', number: '88213', date: '2027-03-16' },
    street: '1900 Sylvania Ave',
    work: 'disposal jammed',
  },
  {
    name: 'one row of a table',
    country: 'GB',
    text: `
  ^Ashby & Crane Lettings
  Jobs issued 11/03/2027
  Ref      Address                  Job                     By
  M2291    6 Kirk Gate, Ripon       Refix loose radiator    18/03/2027`,
    fields: { clientName: 'Ashby & Crane Lettings', number: 'M2291', date: '2027-03-18' },
    street: '6 Kirk Gate',
    work: 'radiator',
  },
  {
    name: 'a calendar week',
    country: 'DE',
    text: `
  ^Brandl Hochbau GmbH
  Abruf Nr. 14          vom 08.03.2027
  BV: Neubau Kita, Lerchenfeld 3, 85354 Freising
  Gewerk: Sanitär
  Leistung: Vorwandinstallation im EG
  Ausführung: KW 12`,
    fields: { clientName: 'Brandl Hochbau GmbH', date: '2027-03-22' },
    street: 'Lerchenfeld 3',
    work: 'Vorwandinstallation',
  },
  {
    name: 'a day on a line to sign',
    country: 'FR',
    text: `
  ^Bon pour travaux
  Je soussignée Claire Vasseur, demeurant 5 rue Haute, 80000 Amiens,
  demande à Okafor Plumbing de remplacer le chauffe-eau de mon
  logement situé 27 boulevard Thiers, 80000 Amiens, le 22 mars 2027.
  Fait à Amiens, le 10 mars 2027`,
    fields: { clientName: 'Claire Vasseur', date: '2027-03-22' },
    street: '27 boulevard Thiers',
    work: 'chauffe-eau',
  },
  {
    name: 'owners named after their street',
    country: 'ES',
    text: `
  ^Fincas Olmedo
  O.T. 27-311          F. alta: 09/03/27
  Cdad. Prop.: C/ Toledo, 54 - Madrid
  Ruego pasen a revisar el grupo de presión, que no arranca.
  F. prevista: 17/03/27`,
    fields: { clientName: 'Fincas Olmedo', number: '27-311', date: '2027-03-17' },
    street: 'Toledo, 54',
    work: 'grupo presión',
  },
];
