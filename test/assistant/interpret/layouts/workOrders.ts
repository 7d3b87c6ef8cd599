import type { Layout } from '../compose';

/** The address must contain `street`, and the title and description each word of `work`. */
export type WorkOrderLayout = Layout & { street: string; work: string };

export const FORMS: WorkOrderLayout[] = [
  {
    name: "a warranty firm's dispatch, whose own customer is not ours",
    text: `
  ^Hearthguard Home Warranty                       Dispatch # 88412007
  PO Box 100, Carroll, IA 51401                    Dispatched 03/01/2027

  VENDOR INFORMATION                     CUSTOMER INFORMATION
  Name:     Okafor Plumbing              Name:     Luis Arriaga
  Address:  88 Canal Street              Address:  905 Birchmont
  City:     Toledo, OH 43604             City:     Sylvania, OH 43560
                                         Phone:    419-555-0177

  Contract expires: 09/30/2027           Appt window: 03/04/2027 8-12

  Covered item      Symptom
  Water heater      Pilot will not stay lit
  Toilet            Runs constantly

  Collect the $100.00 trade fee before starting.`,
    fields: {
      clientName: 'Hearthguard Home Warranty',
      number: '88412007',
      date: '2027-03-04',
      phone: '419-555-0177',
      contactName: 'Luis Arriaga',
    },
    street: '905 Birchmont',
    work: 'heater pilot toilet constantly',
  },
  {
    name: 'a purchase order with tasks in a table',
    source: 'pdf',
    text: `
  ^PURCHASE ORDER                                  P.O. No.     27-0455
  Wood County Library District                     Date         2/22/2027
  251 N Main St, Bowling Green, OH 43402           Need by      3/12/2027

  Vendor                      Ship To
  Okafor Plumbing             Walbridge Branch
  88 Canal Street             108 Orchard Lane
  Toledo, OH 43604            Walbridge, OH 43465

  Line    Item                                      Qty     Cost
  1       Replace drinking fountain                 1       900.00

  2       Backflow Test                             2       150.00
                                                    Total   1,200.00`,
    fields: { clientName: 'Wood County Library District', number: '27-0455', date: '2027-03-12' },
    street: '108 Orchard Lane',
    work: 'fountain backflow',
  },
  {
    name: "the business's own pad, filled in by hand",
    text: `
  ^OKAFOR PLUMBING                          JOB TICKET
  Drains - Heaters - Repipes                No 3318
  88 Canal Street, Toledo

  Date taken  3/8/27          Promised  3/10
  Name  Gwen Halloran         Phone  419 555 0140
  Street  61 Fallow Ct
  City  Oregon

  What's wrong
  sump pump dead, check valve
  leaking too

  Customer signature`,
    fields: { clientName: 'Gwen Halloran', number: '3318', date: '2027-03-10' },
    street: '61 Fallow Ct',
    work: 'sump leaking',
  },
  {
    name: "a housing association's order with coded tasks",
    country: 'GB',
    text: `
  REPAIRS ORDER                                        ^Aire Valley Homes
                                                       1 Crown Square, Leeds LS1 4AB
  Order no      4471902/1          Raised        02/03/2027
  Priority      Urgent (3 days)    Target        05/03/2027
  Contractor    Okafor Plumbing    UPRN          100442

  Address       Flat 2, Rowan House                Tenant     Mr D Pickles
                46 The Crescent                    Tel        07700 900431
                Pudsey LS28 7AA

  SOR code      Description                        Location      Qty
  630101        BASIN: RENEW TAPS                  Bathroom      1
  620515        WC: OVERHAUL CISTERN               Bathroom      1`,
    fields: { clientName: 'Aire Valley Homes', number: '4471902/1', date: '2027-03-05' },
    street: '46 The Crescent',
    work: 'taps cistern',
  },
  {
    name: 'three boxes side by side',
    country: 'FR',
    text: `
  ^BON DE COMMANDE TRAVAUX                      n° 2027-BC-0218 du 15/02/2027

  ÉMETTEUR                    TITULAIRE                LIEU D'EXÉCUTION
  Loire Océan Habitat         Okafor Plumbing          Bât. C, logement 34
  2 cours Sully               88 Canal Street          17 allée des Mésanges
  44000 Nantes                                         44800 Saint-Herblain

  Travaux à exécuter entre le 22/02/2027 et le 26/02/2027

  Article     Libellé                                 Qté     PU HT
  PL-12       Remplacement mitigeur évier             1       95,00
  PL-40       Réfection joint baignoire               1       40,00

  Factures à déposer sur le portail, 2 cours Sully, 44000 Nantes`,
    fields: { clientName: 'Loire Océan Habitat', number: '2027-BC-0218', date: '2027-02-22' },
    street: '17 allée des Mésanges',
    work: 'mitigeur baignoire',
  },
  {
    name: 'a ticket printed from a portal',
    country: 'DE',
    source: 'pdf',
    text: `
  Ticket 2027-00871                                      Seite 1 von 1
  ^Beleuchtung Lager ausgefallen

  Erstellt            01.03.2027 09:14
  Fällig              08.03.2027
  Standort            Filiale 212 Siegburg
                      Neue Poststraße 9, 53721 Siegburg
  Melder              Jana Ott, 02241 555010
  Zugewiesen an       Okafor Plumbing

  Verlauf
  Drei Leuchten flackern, Vorschaltgerät vermutlich defekt.

  Kornblum Märkte GmbH · Zentrale Technik · Ringstraße 1 · 50667 Köln`,
    fields: { clientName: 'Kornblum Märkte GmbH', number: '2027-00871', date: '2027-03-08' },
    street: 'Neue Poststraße 9',
    work: 'Beleuchtung Vorschaltgerät',
  },
  {
    name: 'labels and values in one line each',
    country: 'MX',
    text: `
  ^ORDEN DE SERVICIO                       Folio: OS-5520
  Empresa: Farmacias del Centro, S.A. de C.V.
  Domicilio fiscal: Av. Juárez 100, Col. Centro
  Proveedor: Okafor Plumbing
  Fecha de elaboración: 03/03/2027       Fecha de atención: 06/03/2027
  Sucursal: 14 Las Águilas
  Dirección: Blvd. Campestre 2210, León, Gto.
  Reporta: Ing. Rosa Téllez     Cel. 477 555 0190
  Falla reportada: El minisplit de bodega gotea y no enfría.
  Revisar drenaje y carga de gas.`,
    fields: {
      clientName: 'Farmacias del Centro, S.A. de C.V.',
      number: 'OS-5520',
      date: '2027-03-06',
    },
    street: 'Blvd. Campestre 2210',
    work: 'minisplit drenaje',
  },
];

export const LETTERS: WorkOrderLayout[] = [
  {
    name: "a householder's e-mail that names a weekday",
    source: 'pdf',
    text: `
  From: Nora Whitlock <nora@example.com>
  Date: Monday, March 1, 2027 at 7:02 PM
  To: Okafor Plumbing
  Subject: Re: Outside faucet

  Hi Sam,

  The spigot by the garage split on February 20 and we have had the water to it
  shut off since. Could you come on Thursday and fit a frost-free one?

  Thanks,
  Nora Whitlock
  3320 Kenwood Blvd, Toledo
  (419) 555-0162`,
    fields: {
      clientName: 'Nora Whitlock',
      date: '2027-03-04',
      title: 'Outside faucet',
      email: 'nora@example.com',
      number: null,
    },
    street: '3320 Kenwood Blvd',
    work: 'spigot frost-free',
  },
  {
    name: 'an e-mail whose firm is only in the signature',
    country: 'FR',
    text: `
  De : Camille Roux <c.roux@example.com>
  Envoyé : mardi 2 mars 2027 10:12
  À : Okafor Plumbing
  Objet : VMC en panne

  Bonjour,

  La ventilation ne tourne plus chez notre locataire, M. Besnard, au 8 bis rue
  Jean-Jaurès à Rezé. Pourriez-vous changer le caisson le vendredi 5 mars au matin ?

  Cordialement,
  Camille Roux
  Gestionnaire locative
  Atlantide Immo
  30 quai de la Fosse, 44000 Nantes`,
    fields: { clientName: 'Atlantide Immo', date: '2027-03-05', title: 'VMC en panne' },
    street: '8 bis rue Jean-Jaurès',
    work: 'ventilation caisson',
  },
  {
    name: 'a letter with the site in its subject line',
    country: 'DE',
    text: `
                                              ^Lenz & Partner
                                              Hausverwaltung
  Lenz & Partner · Kaiserplatz 3 · 53113 Bonn

  Okafor Plumbing                             Unser Zeichen: WEG 14/27
  88 Canal Street                             Bonn, 24.02.2027

  Auftrag Nr. 2027-118
  WEG Am Weiher 12, 53229 Bonn

  Sehr geehrte Damen und Herren,

  hiermit beauftragen wir Sie gemäß Ihrem Angebot vom 10.02.2027 mit folgenden Arbeiten:
  1. Hebeanlage warten
  2. Rückstauklappe erneuern

  Die Arbeiten sollen am 09.03.2027 ab 8 Uhr stattfinden. Die Rechnung erbitten wir
  bis zum 31.03.2027.

  Mit freundlichen Grüßen
  i. A. Petra Lenz`,
    fields: { clientName: 'Lenz & Partner', number: '2027-118', date: '2027-03-09' },
    street: 'Am Weiher 12',
    work: 'Hebeanlage Rückstauklappe',
  },
  {
    name: 'a letter that leaves the day open',
    country: 'ES',
    source: 'pdf',
    text: `
  ^Fincas Albarrán
  Plaza Mayor 4, 1.º · 40001 Segovia

                                        Okafor Plumbing
                                        88 Canal Street

  En Segovia, a 26 de febrero de 2027
  N/Ref.: 114/27

  Muy señores nuestros:

  Les rogamos que revisen el grupo de presión de la comunidad sita en la calle
  Santa Teresa, n.º 21, de Palazuelos, y que sustituyan el calderín si procede.
  El presidente les llamará para fijar el día.

  Atentamente,
  Íñigo Albarrán`,
    fields: { clientName: 'Fincas Albarrán', number: '114/27', date: null },
    street: 'Santa Teresa, n.º 21',
    work: 'presión calderín',
  },
  {
    name: "a householder's letter, whose only address is the site",
    country: 'AT',
    text: `
  Familie Gruber-Senn
  Föhrengasse 7
  4020 Linz

  Okafor Plumbing
  88 Canal Street
                                         1. März 2027
  Guten Tag,

  unsere Therme verliert Druck. Bitte tauschen Sie das Ausdehnungsgefäß,
  am besten gleich morgen.

  Freundliche Grüße`,
    fields: { clientName: 'Familie Gruber-Senn', date: '2027-03-02' },
    street: 'Föhrengasse 7',
    work: 'Therme Ausdehnungsgefäß',
  },
];
