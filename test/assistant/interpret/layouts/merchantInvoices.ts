import type { INVOICES } from './invoices';

export const MERCHANT_INVOICES: typeof INVOICES = [
  {
    name: 'ordered, shipped and back-ordered, under a slogan',
    text: `
  ^Everything For The Trade                      ^INVOICE
  Maumee Pipe & Valve                            Invoice Date   Invoice Number
  410 Front St, Toledo OH 43605                  02/19/27       S4471902.001
  419-555-0142  maumeepipe.com
  SOLD TO:                      SHIP TO:
  OKAFOR PLUMBING               HARTLEY RESIDENCE
  88 CANAL STREET               9 ELM CT
  ORDER DATE    SHIP DATE    CUSTOMER PO    TERMS
  02/16/27      02/18/27     J-0107         2% 10 NET 30
  ORD   SHP   B/O   DESCRIPTION                  PRICE       EXT
  10    6     4     3/4 PRESS COUPLING           4.25/EA     25.50
  200   200   0     1/2 PEX-A TUBE               48.00/C     96.00
  1     0     1     MIXING VALVE                 88.00/EA     0.00
  If paid by 03/01/27 you may deduct 2.43        Subtotal   121.50
                                                 S&H          0.00
                                                 Tax          8.81
  Thank you for choosing Maumee Pipe & Valve     Amount Due 130.31`,
    fields: {
      vendor: 'Maumee Pipe & Valve',
      number: 'S4471902.001',
      date: '2027-02-19',
      amountMinor: 13031,
      taxMinor: 881,
      orderReference: 'J-0107',
    },
    lines: '6 2550, 200 9600',
  },
  {
    name: 'a tax point, and a VAT analysis beside the sums',
    country: 'GB',
    text: `
  ^Pennock Timber                                SALES INVOICE
  Invoice To                     Deliver To      Document      07/551203
  Okafor Plumbing                Collected       Tax Point     04/03/2027
  88 Canal Street                                Account       OKA001
                                                 Your Ref      Mill Lane
  Product                        Quantity   Price   Per   Disc    Value   V
  47x100 C24 treated 4.8m        12 ea      9.50    ea    10%     102.60  1
  18mm ply 2440x1220             3 sh       31.00   sh             93.00  1
  Code  Rate    Goods     VAT                    Goods         195.60
  1     20.00   195.60    39.12                  VAT            39.12
                                                 Invoice       234.72
  Pennock Timber is a trading name of J H Pennock & Sons Ltd. VAT No 123 4567 89`,
    fields: {
      vendor: 'Pennock Timber',
      number: '07/551203',
      date: '2027-03-04',
      amountMinor: 23472,
      taxMinor: 3912,
    },
    lines: '12 10260, 3 9300',
  },
  {
    name: 'an issuer named only where to remit',
    text: `
  ^INVOICE                                       Page 1 of 1
  Okafor Plumbing                                No. 90-55127
  88 Canal Street                                March 2, 2027
  Toledo, OH 43604
  Item      Description                Qty     Rate      Amount
  DMP-20    20 yd dumpster, 7 days     1       385.00    385.00
  OVR       Overweight, per ton        1.5     60.00      90.00
                                       Current charges   475.00
  Current     1-30       31-60     Over 60     Account balance
  475.00      210.00     0.00      0.00        685.00
  Make checks payable to Ottawa Hills Hauling LLC, PO Box 77, Toledo OH 43606`,
    fields: {
      vendor: 'Ottawa Hills Hauling LLC',
      number: '90-55127',
      date: '2027-03-02',
      amountMinor: 47500,
    },
    lines: '1 38500, 1.5 9000',
  },
  {
    name: 'a hire period on each line',
    country: 'GB',
    text: `
  ^Calder Plant Hire Ltd                  Hire Invoice HI-20931
  Unit 4, Dock Road, Goole DN14 5BB       Contract 77120
  On hire 15/02/27    Off hire 19/02/27   Invoiced 26/02/27
  Qty  Equipment           From       To         Rate      Charge
  1    Mini digger 1.5t    15/02/27   19/02/27   260.00    260.00
  2    Trench sheet        15/02/27   19/02/27    12.00     24.00
  18   Diesel, litres                              1.50     27.00
                                      Nett                 311.00
                                      V.A.T. @ 20%          62.20
                                      Gross                373.20`,
    fields: {
      vendor: 'Calder Plant Hire Ltd',
      number: 'HI-20931',
      date: '2027-02-26',
      amountMinor: 37320,
      taxMinor: 6220,
    },
    lines: '1 26000, 2 2400, 18 2700',
  },
  {
    name: 'several delivery notes, with prices by the hundred',
    country: 'DE',
    text: `
  ^Strom. Licht. Service.
  Elgro Weser GmbH & Co. KG · Am Hafen 3 · 28197 Bremen
  Okafor Plumbing                        ^Sammelrechnung
  Kanalstraße 88                         Beleg-Nr.    Kunden-Nr.   Belegdatum
  28195 Bremen                           7730412      55102        28.02.2027
  Pos  Artikel                     Menge  ME   Preis    PE    Wert
  Lieferschein 440178 vom 09.02.2027
  10   NYM-J 3x1,5 Ring            200    m    62,00    100   124,00
  20   Schalterdose tief           50     St   38,00    100    19,00
  Lieferschein 440955 vom 17.02.2027
  30   FI-Schalter 40A             2      St   31,50    1      63,00
  Warenwert     MwSt %     MwSt-Betrag     Endbetrag
  206,00        19,00      39,14           245,14 EUR
  Bis 10.03.2027 mit 3 % Skonto 237,79 EUR, bis 30.03.2027 ohne Abzug`,
    fields: {
      vendor: 'Elgro Weser GmbH & Co. KG',
      number: '7730412',
      date: '2027-02-28',
      dueDate: '2027-03-30',
      amountMinor: 24514,
      taxMinor: 3914,
    },
    lines: '200 12400, 50 1900, 2 6300',
  },
  {
    name: 'a number and a date in one sentence',
    country: 'AT',
    text: `
  Ihr Partner am Bau
  ^Gruber Baustoffe
  Inh. Josef Gruber, Lände 7, 4020 Linz
  Zu Ihrer Bestellung Nr. 118 vom 2. Februar 2027
  Rechnung 27/0344 vom 12. Feber 2027
  Wir erlauben uns zu verrechnen:
  20 Sack Estrichbeton à 5,40                  108,00
  3 Rollen Randstreifen à 9,00                  27,00
  Summe exkl. USt                              135,00
  + 20 % USt                                    27,00
  Summe inkl. USt                              162,00
  office@gruber-baustoffe.at`,
    fields: {
      vendor: 'Gruber Baustoffe',
      number: '27/0344',
      date: '2027-02-12',
      amountMinor: 16200,
      taxMinor: 2700,
    },
    lines: '20 10800, 3 2700',
  },
  {
    name: 'a correction for returned goods',
    country: 'DE',
    text: `
  ^Sanitär Kontor Nord GmbH
  Rechnungskorrektur Nr. RK-5512              Datum: 05.03.2027
  zu Rechnung Nr. 880231 vom 11.02.2027
  Menge   Bezeichnung                 Einzelpreis    Gesamt
  2-      Thermostatkopf              18,00          36,00-
  1-      Umwälzpumpe 25-60          164,00         164,00-
                                      Netto         200,00-
                                      USt 19 %       38,00-
                                      Zu Ihren Gunsten   238,00`,
    fields: {
      number: 'RK-5512',
      date: '2027-03-05',
      amountMinor: 23800,
      taxMinor: 3800,
      isRefund: true,
    },
    lines: '2 3600, 1 16400',
  },
  {
    name: 'a bill of exchange under the sums',
    country: 'FR',
    text: `
  ^COMPTOIR THERMIQUE DU FOREZ
  Le spécialiste du chauffage depuis 1962
  FACTURE      DATE         CLIENT      PAGE
  512 884      26/02/27     C04418      1/1
  BL 77120 du 12/02/27   V/Réf : MARTIN
  Référence   Désignation            Qté    P.U. brut   Rem.   P.U. net   Montant
  RAD-22      Radiateur 22 600x800   2,000  150,00      40,00  90,00      180,00
              dont éco-participation 1,20
  TUB-16      Multicouche 16         50,000 1,60        25,00  1,20        60,00
  Base HT     Taux     TVA       TTC        Acompte    Net à payer
  240,00      20,00    48,00     288,00     0,00       288,00
  Règlement par LCR au 31/03/27`,
    fields: {
      vendor: 'Comptoir Thermique du Forez',
      number: '512 884',
      date: '2027-02-26',
      dueDate: '2027-03-31',
      amountMinor: 28800,
      taxMinor: 4800,
    },
    lines: '2 18000, 50 6000',
  },
  {
    name: "a subcontractor's retention",
    country: 'FR',
    text: `
  Yanis Belkacem EI                          Okafor Plumbing
  Carrelage et faïence                       88 rue du Canal
  3 impasse des Lilas, 42000 Saint-Étienne
  SIRET 812 345 678 00019
  Saint-Étienne, le 1er mars 2027
  Facture de sous-traitance n° 2027-014
  Désignation                 Quantité    Prix       Total
  Pose de faïence             18 m²       45,00      810,00
  Ragréage                    forfait     190,00     190,00
  Total HT                                          1 000,00
  TVA : autoliquidation
  Retenue de garantie 5 %                             -50,00
  Reste à régler                                      950,00`,
    fields: {
      vendor: 'Yanis Belkacem EI',
      number: '2027-014',
      date: '2027-03-01',
      amountMinor: 100000,
    },
    lines: '18 81000, 1 19000',
  },
  {
    name: 'a series beside the number',
    country: 'ES',
    text: `
  ^Todo para el instalador
  SUMINISTROS ALBERCHE, S.L.                 OKAFOR PLUMBING
  Pol. Ind. Torrehierro, nave 12             C/ Canal, 88
  CIF B45123456                              NIF B28999111
  Serie    Número    Fecha         Cliente
  FV       001873    24/02/2027    4300118
  Código   Concepto                 Uds.    Precio   Dto.    Importe
  Albarán 5521 de 10/02/2027
  C-22     Codo cobre 22            25      1,20     30+10   18,90
  V-12     Válvula esfera 1/2       6       5,00     20      24,00
  Bruto    Portes   Base imponible   % IVA   Cuota    Total factura
  42,90    7,10     50,00            21      10,50    60,50
  Vencimientos: 26/03/2027  30,25     25/04/2027  30,25`,
    fields: {
      vendor: 'Suministros Alberche, S.L.',
      number: '001873',
      date: '2027-02-24',
      amountMinor: 6050,
      taxMinor: 1050,
    },
    lines: '25 1890, 6 2400',
  },
  {
    name: 'a folio, and the total in words',
    country: 'MX',
    text: `
  Emisor: Ferretera del Bajío SA de CV       Folio: A-7741
  RFC: FBA010203AB1                          Folio fiscal: 6F1C22AB-90D1-4E55-8A10-77C1D2E3F405
  Receptor: Okafor Plumbing                  Fecha de certificación: 2027-03-03T09:01:10
  Uso CFDI: G03                              Fecha de emisión: 2027-03-02T18:44:02
  Cantidad  Unidad  Clave      Descripción          Valor unitario   Importe
  4         H87     40171500   Tubo CPVC 3/4        $110.00          $440.00
  1         H87     31201600   Cemento 250 ml       $60.00           $60.00
  QUINIENTOS OCHENTA PESOS 00/100 M.N.              Subtotal         $500.00
                                                    IVA 0.160000     $80.00
                                                    Total            $580.00`,
    fields: {
      vendor: 'Ferretera del Bajío SA de CV',
      number: 'A-7741',
      date: '2027-03-02',
      amountMinor: 58000,
      taxMinor: 8000,
    },
    lines: '4 44000, 1 6000',
  },
  {
    name: 'a stub to tear off above it',
    country: 'CA',
    text: `
  Please return this portion with your payment
  Account 20418      Due Apr 3, 2027      Amount enclosed ________
  ^Lakehead Electric Supply Ltd.
  55 Memorial Ave, Thunder Bay ON P7B 3Y1
  Inv. #: TB-66120       Inv. Dt: Mar 4, 2027       Printed: Mar 9, 2027
  Ln  Description                Qty    U/M    Price     Extension
  1   NMD90 14/2 75M             2      RL     89.00     178.00
  2   DEVICE BOX 2-1/2           20     EA      1.10      22.00
  Merchandise   200.00
  HST 81234 5678 RT0001    26.00
  Pay this amount   226.00`,
    fields: {
      vendor: 'Lakehead Electric Supply Ltd.',
      number: 'TB-66120',
      date: '2027-03-04',
      dueDate: '2027-04-03',
      amountMinor: 22600,
      taxMinor: 2600,
    },
    lines: '2 17800, 20 2200',
  },
  {
    name: 'figures on the row under each article',
    country: 'CH',
    text: `
  ^Aare Haustechnik AG                     Faktura 2027.1188
  Industriestrasse 9, 4600 Olten           Olten, 3. März 2027 / mk
  Lieferdatum 25.02.2027    Kommission Meier
  Pos.  Artikel              Menge      Preis      Rabatt     Betrag
  1     Wassererwärmer 300 l, emailliert
        612.300              1 Stk      1'480.00   25%        1'110.00
  2     Sicherheitsgruppe 3/4"
        410.020              2 Stk      60.00      25%           90.00
  Total netto                                                 1'200.00
  MWST 8.1%                                                      97.20
  Total CHF                                                   1'297.20`,
    fields: {
      vendor: 'Aare Haustechnik AG',
      number: '2027.1188',
      date: '2027-03-03',
      amountMinor: 129720,
      taxMinor: 9720,
    },
    lines: '1 111000, 2 9000',
  },
];
