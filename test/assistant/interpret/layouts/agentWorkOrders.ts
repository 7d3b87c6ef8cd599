import type { WorkOrderLayout } from './workOrders';

export const AGENT_WORK_ORDERS: WorkOrderLayout[] = [
  {
    name: "a home warranty's dispatch",
    text: `
  ^Keystone Home Warranty                 Dispatch # 55120874
  PO Box 900, Carroll IA 51401            Dispatched 03/10/2027
  Contractor: Okafor Plumbing
  Member: Alice Tran      419-555-0188
  Covered property: 2715 Drummond Rd, Toledo OH 43606
  Item: Water heater
  Symptom: Pilot will not stay lit
  Appointment window: 03/17/2027 8-12
  Collect $100 service fee`,
    fields: { clientName: 'Keystone Home Warranty', number: '55120874', date: '2027-03-17' },
    street: '2715 Drummond Rd',
    work: 'pilot',
  },
  {
    name: "a shop chain's ticket",
    text: `
  ^Northway Facility Services             Tracking # 204418871
  Priority P2      NTE $500.00            Created 03/12/27 14:02
  Store                                   Provider
  Dollar Barn #412                        Okafor Plumbing
  5100 Monroe St                          88 Canal Street
  Toledo OH 43623                         Toledo OH 43604
  Arrive by 03/16/27 17:00
  Problem Description
  RESTROOM / TOILET / Clogged and overflowing
  Check-in instructions
  Call the IVR line on arrival.`,
    fields: { clientName: 'Northway Facility Services', date: '2027-03-16' },
    street: '5100 Monroe St',
    work: 'toilet clogged',
  },
  {
    name: "a housing association's schedule of rates",
    country: 'GB',
    text: `
  ^Wharfedale Housing Association         Repair Order 7781203/1
  1 Station Plaza, Ilkley LS29 8HF        Raised 09/03/2027
  Dwelling     Flat 3, 22 Weston Lane, Otley LS21 2DB
  Occupier     Mrs P Kaur   07700 900412
  Priority     Routine      Target   23/03/2027
  SOR code   Description                        Location    Qty
  630501     Renew basin taps                   Bathroom    1
  631109     Overhaul cistern                   WC          1`,
    fields: { clientName: 'Wharfedale Housing Association', date: '2027-03-23' },
    street: '22 Weston Lane',
    work: 'taps cistern',
  },
  {
    name: 'a day that was moved',
    text: `
  From: Nora Feld <nora@feldrentals.com>
  Sent: Thursday, March 11, 2027 9:14 AM
  To: Okafor Plumbing
  Subject: Sump pump
  Hi, the sump pump at 73 Birckhead Place has quit. Can you replace it?
  March 16 no longer works for the tenant, so please come on March 18 instead.
  Nora Feld
  Feld Rentals LLC
  200 Adams St, Toledo OH 43604`,
    fields: { clientName: 'Feld Rentals LLC', date: '2027-03-18' },
    street: '73 Birckhead Place',
    work: 'sump pump',
  },
  {
    name: 'an order on behalf of the owners',
    country: 'DE',
    text: `
  ^Lindner Immobilienverwaltung GmbH
  Königstraße 14, 90402 Nürnberg                 Nürnberg, 08.03.2027
  Auftrag Nr. 27-0419
  Liegenschaft: WEG Pirckheimerstraße 61, 90408 Nürnberg
  WE 07, 2. OG links, Nutzer: Herr Aydin, 0171 5550123
  Sehr geehrte Damen und Herren,
  namens und für Rechnung der Eigentümer beauftragen wir Sie mit Folgendem:
  - Absperrventil im Bad erneuern
  - Spülkasten instand setzen
  Fertigstellung bis spätestens 19.03.2027.
  Mit freundlichen Grüßen`,
    fields: {
      clientName: 'Lindner Immobilienverwaltung GmbH',
      number: '27-0419',
      date: '2027-03-19',
    },
    street: 'Pirckheimerstraße 61',
    work: 'Absperrventil Spülkasten',
  },
  {
    name: 'a claim with the day of the damage',
    country: 'DE',
    text: `
  Sicher ist sicher.
  ^Hansa Gebäudeversicherung AG
  Schaden-Nr.        LW-27-118204
  Schadentag         06.03.2027
  Versicherungsnehmer  Petra Voß, Am Markt 2, 23552 Lübeck
  Risikoort          An der Untertrave 40, 23552 Lübeck
  Schadenbild        Nasse Wand im Keller
  Maßnahme           Leckortung und Rohrreparatur
  Ortstermin         16.03.2027, 9 Uhr`,
    fields: { clientName: 'Hansa Gebäudeversicherung AG', date: '2027-03-16' },
    street: 'An der Untertrave 40',
    work: 'Leckortung',
  },
  {
    name: 'a note of a phone call',
    country: 'DE',
    text: `
  ^Telefonnotiz
  Anruf am     11.03.27   10:20
  Anrufer      Bäckerei Seidl
  Rückruf      0941 555012
  Straße       Gesandtenstr. 5
  PLZ, Ort     93047 Regensburg
  Anliegen     Boiler in der Backstube tropft
  Wann         Mi. 17.03. vor 6 Uhr`,
    fields: { clientName: 'Bäckerei Seidl', date: '2027-03-17' },
    street: 'Gesandtenstr. 5',
    work: 'Boiler tropft',
  },
  {
    name: "a managing agent's service order",
    country: 'FR',
    text: `
  ^Cabinet Delorme                        Okafor Plumbing
  Syndic de copropriété                   88 rue du Canal
  18 cours Vitton, 69006 Lyon             69002 Lyon
  ORDRE DE SERVICE N° OS-4471 du 09/03/2027
  Copropriété : Les Tilleuls
  41 bis montée de la Grande-Côte, 69001 Lyon
  Digicode 4471B, clés chez le gardien
  Nous vous prions de bien vouloir procéder au remplacement
  de la vanne de pied de colonne.
  Délai impératif : 19/03/2027
  Facture à libeller au nom du SDC Les Tilleuls`,
    fields: { clientName: 'Cabinet Delorme', number: 'OS-4471', date: '2027-03-19' },
    street: '41 bis montée de la Grande-Côte',
    work: 'vanne colonne',
  },
  {
    name: "an assistance firm's mission",
    country: 'FR',
    text: `
  ^Secours Habitat SAS                    Ordre de mission 27H08812
  Émis le 12/03/2027                      Sinistre du 11/03/2027
  Bénéficiaire                  Lieu du sinistre
  Mme Odile Perrin              Lieu-dit Les Granges
  06 39 98 12 40                42600 Montbrison
  Circonstances                 RDV convenu
  Fuite sous évier              15/03/2027 entre 14h et 16h
  Prise en charge : 150,00 € TTC`,
    fields: { clientName: 'Secours Habitat SAS', date: '2027-03-15' },
    street: 'Les Granges',
    work: 'fuite évier',
  },
  {
    name: "an insurer's assignment",
    country: 'ES',
    text: `
  Siempre a tu lado
  ^Asistencia Meridional, S.A.            Expediente 27/551208
  Fecha de ocurrencia: 09/03/2027         Fecha de encargo: 10/03/2027
  Asegurado: Rocío Vela Marín             Tel. 655 010 203
  Situación del riesgo: Avda. de Cádiz 31, 4º B, 18006 Granada
  Gremio: Fontanería
  Causa: Rotura de bajante en cocina
  Cita concertada: 16/03/2027 10:00`,
    fields: { clientName: 'Asistencia Meridional, S.A.', date: '2027-03-16' },
    street: 'Avda. de Cádiz 31',
    work: 'bajante',
  },
  {
    name: 'a road with a kilometre mark',
    country: 'ES',
    text: `
  ^PARTE DE AVISO Nº 0932
  Recibido 11/03/27
  Avisa        Hostal El Cruce
  Facturar a   Hostal El Cruce, Plaza Mayor 2, Arévalo
  Dónde        Ctra. de Madrid, km 124, Arévalo
  Qué pasa     Sin agua caliente en la primera planta
  Cuándo       lunes 22 de marzo`,
    fields: { clientName: 'Hostal El Cruce', number: '0932', date: '2027-03-22' },
    street: 'Ctra. de Madrid, km 124',
    work: 'agua caliente',
  },
  {
    name: "a builder's order for a plot",
    country: 'AU',
    text: `
  ^Building Better Lives
  Corella Homes Pty Ltd   ABN 12 345 678 901       PURCHASE ORDER 4412/230
  9 Trade Pl, Vermont VIC 3133                     Order date 8/3/27
  Supplier                      Deliver to
  Okafor Plumbing               Lot 212 Wattlebird Cres
  88 Canal Street               Clyde VIC 3978
  Supervisor Dean 0491 570 156        Call-up date 24/3/27
  Description                          Qty     Rate       Amount
  Rough-in, single storey              1       3200.00    3200.00
  Gas line to cooktop                  1        380.00     380.00`,
    fields: { clientName: 'Corella Homes Pty Ltd', date: '2027-03-24' },
    street: 'Wattlebird Cres',
    work: 'rough-in cooktop',
  },
];
