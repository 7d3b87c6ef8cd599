import type { WorkOrderLayout } from './workOrders';

export const ODD_WORK_ORDERS: WorkOrderLayout[] = [
  {
    name: 'a memo',
    text: `
  ^MEMO
  St. Brendan Parish
  TO:      Okafor Plumbing
  FROM:    Deacon Paul Reyes
  DATE:    February 25, 2027
  RE:      Boiler at the school, 640 Lagrange Street

  Please drain the boiler and replace the relief valve during the week of March 8.
  The building is closed on March 5.`,
    fields: { clientName: 'St. Brendan Parish', date: '2027-03-08' },
    street: '640 Lagrange Street',
    work: 'boiler relief',
  },
  {
    name: 'a house without a number',
    country: 'GB',
    text: `
  ^Okafor Plumbing                    Job sheet 0771
  Customer      Mr & Mrs Ainsley
  Invoice addr. 4 Park Row, Leeds
  Work at       Holly Cottage, Back Lane, Sicklinghall
  Rang on       1/3/27
  Booked for    Thurs 4/3/27 am
  To do         Service oil boiler
                Bleed rads`,
    fields: { clientName: 'Mr & Mrs Ainsley', number: '0771', date: '2027-03-04' },
    street: 'Back Lane',
    work: 'boiler rads',
  },
  {
    name: 'a day without a year',
    country: 'FR',
    text: `
  RÉPUBLIQUE FRANÇAISE
  ^Commune de Vertou
  Services techniques                       Okafor Plumbing
  Engagement n° ST27-0093                   88 Canal Street
  Vertou, le 3 février 2027

  Objet : école des Tilleuls – sanitaires
  Je vous prie de procéder au remplacement de trois robinets temporisés à l'école,
  sise 6 chemin des Écoliers, pendant les vacances, à compter du 22 février.
  Le Maire`,
    fields: { clientName: 'Commune de Vertou', number: 'ST27-0093', date: '2027-02-22' },
    street: '6 chemin des Écoliers',
    work: 'robinets temporisés',
  },
  {
    name: 'strips of labels that are in no list',
    country: 'FR',
    source: 'pdf',
    text: `
  ^Ordre de mission                         Mutuelle du Ponant
  Dossier                 Sinistre du           Missionné le
  2027 118 442            28/01/2027            01/02/2027
  Sociétaire              Risque
  Mme Léa Tanguy          Le Bois Joli, 44120 Vertou
  Entreprise missionnée   Passage convenu
  Okafor Plumbing         03/02/2027 matin
  Ce que nous attendons de vous
  Recherche de fuite sous la douche
  Rapport avec photos`,
    fields: { clientName: 'Mutuelle du Ponant', number: '2027 118 442', date: '2027-02-03' },
    street: 'Le Bois Joli',
    work: 'fuite photos',
  },
  {
    name: 'a span of days',
    country: 'DE',
    text: `
  Okafor Plumbing                       ^Wohnen am Rhein eG
  88 Canal Street                       Uferstraße 2, 53111 Bonn
  ^Bestellung 4500123987
  Datum 02.03.2027     Sachbearbeiter Hr. Kühn
  WE / Mieteinheit: 1044/12, Kölnstr. 210, 2. OG links
  Mieter: Yilmaz, Tel. 0228 555012
  Ausführung von 08.03.2027 bis 12.03.2027
  Pos  Kurztext                          Menge
  10   Durchlauferhitzer tauschen        1 ST
  20   Altgerät entsorgen                1 ST`,
    fields: { clientName: 'Wohnen am Rhein eG', number: '4500123987', date: '2027-03-08' },
    street: 'Kölnstr. 210',
    work: 'Durchlauferhitzer Altgerät',
  },
  {
    name: 'a text message',
    country: 'ES',
    text: `
  ^Carmen Robles
  1 de marzo de 2027
  Hola, se ha roto el termo y sale agua por abajo      9:12
  Estoy en Los Castillos 14, 3º A                      9:13
  Podéis venir el miércoles 3?                         9:13`,
    fields: { clientName: 'Carmen Robles', date: '2027-03-03' },
    street: 'Los Castillos 14',
    work: 'termo',
  },
  {
    name: 'labels halfway down their boxes',
    text: `
  ^Work Order 5512                         Pinecrest Condominium Association
                                           10 Lodge Way, Holland OH 43528
                 2214 Pinecrest Circle
  Unit address
                 Holland, OH 43528
  Opened         2/27/27
  Do on          3/2/27
                 Ceiling stain under upstairs tub.
  Needs
                 Open up and repair trap.`,
    fields: { clientName: 'Pinecrest Condominium Association', number: '5512', date: '2027-03-02' },
    street: '2214 Pinecrest Circle',
    work: 'stain trap',
  },
  {
    name: 'a web form',
    country: 'FR',
    source: 'pdf',
    text: `
  ^Nouvelle demande depuis votre site
  Okafor Plumbing – formulaire de contact
  Reçue le 01/03/2027 à 21:14
  Votre nom
  Hélène Marchand
  Où devons-nous intervenir ?
  14 impasse des Lilas, 44700 Orvault
  Quand ?
  04/03/2027
  Votre message
  Le tableau disjoncte avec le four.`,
    fields: { clientName: 'Hélène Marchand', date: '2027-03-04', number: null },
    street: '14 impasse des Lilas',
    work: 'disjoncte four',
  },
  {
    name: 'a print-out in capitals',
    text: `
  03/01/27 14:02     ERIE SHORES SCHOOL DISTRICT     PAGE 1
  MAINTENANCE WORK ORDER
  WO#: 0044871   PRI: 2   CRAFT: PLUMB
  BLDG: LINCOLN ELEM   1801 N DETROIT AVE
  VENDOR: OKAFOR PLUMBING
  REQ DT: 02/26/27   SCHED DT: 03/06/27
  REQUEST: FLUSH VALVE IN BOYS RR RUNS. REBUILD
  OR REPLACE DIAPHRAGM.
  SEND INVOICES TO 420 MANHATTAN BLVD`,
    fields: { clientName: 'Erie Shores School District', number: '0044871', date: '2027-03-06' },
    street: '1801 N Detroit Ave',
    work: 'flush diaphragm',
  },
  {
    name: 'a weekday with its number',
    country: 'GB',
    text: `
  Okafor Plumbing                                14 High Street
  88 Canal Street                                Ilkley LS29 9AA
  2 March 2027
  Dear Mr Okafor
  Further to your quote Q-0031 of 20 February, please go ahead with the new glasswasher supply at
  our other pub, The Fleece, 3 Main Street, Addingham. We are shut on Monday 15th, so that would suit.
  Yours sincerely
  J Barker
  for and on behalf of Wharfedale Inns`,
    fields: { clientName: 'Wharfedale Inns', date: '2027-03-15', number: null },
    street: '3 Main Street',
    work: 'glasswasher',
  },
];
