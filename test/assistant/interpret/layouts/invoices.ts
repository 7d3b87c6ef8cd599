import type { Layout } from '../compose';

/** Each line is its quantity and its total. */
export const INVOICES: (Layout & { lines: string })[] = [
  {
    name: 'prices per hundred and per thousand, and a cash discount',
    text: `
  ^INVOICE                                       ^Voltline Electric Supply
                                                 900 Dock Rd, Toledo, OH 43605
  Account #     Invoice #      Invoice Date     Ship Date     Job Name
  55120         7731-440218    02/03/27         02/02/27      J-0107

  Bill To                          Ship To
  Okafor Plumbing                  Lakeside Dental LLC
  88 Canal Street                  14 Shore Ave
  Ln   Catalog / Description            Ord    B/O    Shp     Price    Per     Extension
  1    THHN12 12 AWG STRANDED BLACK     500    0      500     184.20   M       92.10
  2    EMT050 1/2 EMT CONDUIT           100    40     60      61.50    C       36.90
  3    BR120 20A BREAKER                2      0      2       8.15     E       16.30
  4    GF15 GFCI RECEPTACLE             3      3      0       17.00    E       0.00

  If paid by 02/13/27 you may deduct $2.91             Merchandise      145.30
  Net due 03/05/27                                     Freight           12.00
                                                       County tax        11.40
                                                       Remit            168.70`,
    fields: {
      vendor: 'Voltline Electric Supply',
      number: '7731-440218',
      date: '2027-02-03',
      dueDate: '2027-03-05',
      amountMinor: 16870,
      taxMinor: 1140,
      orderReference: 'J-0107',
      isPaid: false,
    },
    lines: '500 9210, 60 3690, 2 1630',
  },
  {
    name: 'an old balance and an ageing strip',
    text: `
  ^TAMARACK LUMBER CO.                         CHARGE SALE
  22 Sawyer Pike, Swanton OH 43558             No. 204417
                                               01/19/2027 06:58
  SOLD TO: OKAFOR PLUMBING

  QTY   U/M   ITEM     DESCRIPTION             EACH       TOTAL
  12    PC    2408     2X4X8 SPF STUD          4.25       51.00
  2     SH    CDX12    1/2 CDX PLYWOOD         31.50      63.00

                                     TAXABLE             114.00
                                     NON-TAXABLE           0.00
                                     TAX                   8.27
                                     THIS TICKET         122.27
                                     PREVIOUS BALANCE    840.10
                                     TOTAL DUE           962.37
  CURRENT      30 DAYS      60 DAYS      TOTAL
  622.27       340.10       0.00         962.37`,
    fields: {
      vendor: 'Tamarack Lumber Co.',
      number: '204417',
      date: '2027-01-19',
      amountMinor: 12227,
      taxMinor: 827,
    },
    lines: '12 5100, 2 6300',
  },
  {
    name: 'a credit memo in brackets, which names the first invoice',
    text: `
  ^Northcoast HVAC Parts                     ^CREDIT MEMO
  7 Union Blvd, Lima, OH 45801
                                             Original invoice     558120
  Customer                                   Memo number          CM-00912
  Okafor Plumbing                            Original date        Jan 4, 2027
                                             Date                 Jan 12, 2027
  Part          Description             Returned     Price        Credit
  CAP-455       Run capacitor 45/5      (2)          14.00        (28.00)
  CON-230       Contactor 2 pole        (1)          22.00        (22.00)
                                        Subtotal                  (50.00)
                                        Restocking fee 15%          7.50
                                        Sales tax                  (3.08)
                                        Total credit              (45.58)`,
    fields: {
      vendor: 'Northcoast HVAC Parts',
      number: 'CM-00912',
      date: '2027-01-12',
      amountMinor: 4558,
      taxMinor: 308,
      isRefund: true,
    },
    lines: '2 2800, 1 2200',
  },
  {
    name: 'a VAT analysis beside the totals, and a VAT column after the value',
    country: 'GB',
    text: `
  ^Calder & Wharfe                                       SALES INVOICE
  Plumbers' merchants since 1962
  Invoice to:                    Deliver to:             Document      HX/118204
  Okafor Plumbing                3 Beck View             Tax point     09/02/27
  88 Canal Street                Otley                   Your order    Mrs Dyson
                                                         Account       OKA001
  Quantity   Product                         Price     Per    Disc%    Value     VAT
  6 LEN      15mm copper tube 3m             12.40     LEN    25.00    55.80     20.00
  1 EA       Magnetic filter 22mm            96.00     EA              96.00     20.00
  25 EA      End feed elbow 15mm             0.48      EA     50.00     6.00     20.00

  Code   Rate     Goods      VAT                  Total goods      157.80
  S      20.00    157.80     31.56                Total VAT         31.56
                                                  Invoice total   £189.36
  Payment by 31/03/27. Calder & Wharfe is a trading name of CW Holdings Ltd`,
    fields: {
      vendor: 'Calder & Wharfe',
      number: 'HX/118204',
      date: '2027-02-09',
      dueDate: '2027-03-31',
      amountMinor: 18936,
      taxMinor: 3156,
      orderReference: 'Mrs Dyson',
    },
    lines: '6 5580, 1 9600, 25 600',
  },
  {
    name: 'a web shop with net, VAT and gross on each line',
    country: 'GB',
    source: 'pdf',
    text: `
  ^Thanks for your order

  Order number: A77120045            Invoice number: 90017733
  Order placed: 1 March 2027         Despatched: 2 March 2027
  Invoice date: 2 March 2027

  Item                          Qty     Unit ex VAT     Net       VAT      Gross
  Jigsaw blades (44120)         2       7.50            15.00     3.00     18.00
  Foam gun (90871)              1       20.00           20.00     4.00     24.00
  Dust sheets (11873)           3       4.00            12.00     2.40     14.40
                                        Totals          47.00     9.40     56.40
  Paid by Visa ending 4421                                                 56.40
  Left to pay                                                               0.00

  Kitbarn Direct Limited, 5 Forge Way, Derby DE1 2AB. Registered in England 0123456`,
    fields: {
      vendor: 'Kitbarn Direct Limited',
      number: '90017733',
      date: '2027-03-02',
      amountMinor: 5640,
      taxMinor: 940,
      isPaid: true,
    },
    lines: '2 1500, 1 2000, 3 1200',
  },
  {
    name: 'several delivery notes, list and net prices, and totals in a strip',
    country: 'FR',
    text: `
  ^COMPTOIR ÉLECTRIQUE LIGÉRIEN                    OKAFOR PLUMBING
  ZI des Landes, 49000 Angers                      88 Canal Street

  FACTURE N°        DATE          CLIENT         ÉCHÉANCE
  FA 27 00412       31/01/27      C0882          28/02/27

  Référence   Désignation                Qté     Prix brut    Rem.    Prix net     Montant
  BL 55102 du 12/01/27 - Chantier Bodin
  R2V3G25     Câble R2V 3G2,5            100     2,10         40 %    1,26         126,00
  DX16        Disjoncteur 16 A           4,000   12,50        30 %    8,75          35,00
              dont éco-contribution 0,08
                                                  Total BL 55102                   161,00
  BL 55377 du 20/01/27
  TB39        Tableau 3 rangées          12      120,00       25 %    90,00      1 080,00
                                                  Total BL 55377                 1 080,00

  Base HT        Taux       Montant TVA      Total TTC      Acompte      Net à payer
  1 241,00       20,00      248,20           1 489,20       300,00       1 189,20`,
    fields: {
      vendor: 'Comptoir Électrique Ligérien',
      number: 'FA 27 00412',
      date: '2027-01-31',
      dueDate: '2027-02-28',
      amountMinor: 148920,
      taxMinor: 24820,
    },
    lines: '100 12600, 4 3500, 12 108000',
  },
  {
    name: 'a credit note whose amounts have no sign',
    country: 'BE',
    source: 'pdf',
    text: `
  Okafor Plumbing                          Namur, le 1er février 2027
  88 Canal Street

  ^Note de crédit NC2027/031
  Concerne notre facture 2027/0102 du 14/01/2027

  3 x Radiateur panneau 600x800 à 80,00 ................ 240,00
  1 x Kit de fixation à 10,00 ........................... 10,00

                         Total HTVA         250,00
                         TVA 21 %            52,50
                         En votre faveur    302,50 €

  Thermo Sambre SRL - Rue des Forges 12 - 5000 Namur - TVA BE 0123.456.789`,
    fields: {
      vendor: 'Thermo Sambre SRL',
      number: 'NC2027/031',
      date: '2027-02-01',
      amountMinor: 30250,
      taxMinor: 5250,
      isRefund: true,
    },
    lines: '3 24000, 1 1000',
  },
  {
    name: 'two pages, with each discount on a row of its own',
    country: 'DE',
    text: `
                                            ^NORDHOLT
                                            Baustoffe für Profis
  Nordholt GmbH & Co. KG · Am Hafen 2 · 26122 Oldenburg
  Firma
  Okafor Plumbing
  88 Canal Street
  ^Rechnung
  Nummer         Datum          Kunde       Lieferdatum
  27-100456      22.02.2027     70012       18.02.2027
  Pos.   Art.-Nr.   Bezeichnung              Menge       Preis      PE     Betrag
  1      400112     Zementmörtel 25 kg       8 Sack      5,20       1       41,60
  2      400871     Schnellbauschraube       1.000 St    1,85       100     18,50
                                                         Übertrag           60,10\f
                                                         Übertrag           60,10
  3      511200     Gipskarton 12,5 mm       7,5 m²      4,00       1       30,00
                    abzgl. 10 % Rabatt                                      -3,00
                                             Nettowarenwert                 87,10
                                             19,00 % USt. auf 87,10         16,55
                                             Zahlbetrag                    103,65
  Zahlbar bis 04.03.2027 mit 2 % Skonto = 101,58, bis 24.03.2027 netto`,
    fields: {
      vendor: 'Nordholt GmbH & Co. KG',
      number: '27-100456',
      date: '2027-02-22',
      dueDate: '2027-03-24',
      amountMinor: 10365,
      taxMinor: 1655,
    },
    lines: '8 4160, 1000 1850, 7.5 3000, 1 -300',
  },
  {
    name: 'issuer and receiver side by side, with a series and a folio',
    country: 'MX',
    source: 'pdf',
    text: `
  Receptor                            Emisor
  OKAFOR PLUMBING                     TUBOS Y CONEXIONES DEL BAJÍO SA DE CV
  RFC OPL010101AA1                    RFC TCB990202BB2

  Folio fiscal: 6F1A22C0-11AB-4C3D-9E55-00AA11BB22CC
  No. de certificado: 00001000000504465028
  Serie y folio: B 10442
  Fecha de emisión: 2027-02-10T09:31:07       Fecha de certificación: 2027-02-11T08:00:01

  Clave       Cantidad    Unidad    Descripción            Valor unitario     Importe
  40171500    10.00       H87       Tubo CPVC 1/2          $85.00             $850.00
  40172800    24.00       H87       Codo CPVC 90           $6.25              $150.00
                                         Subtotal                           $1,000.00
                                         IVA trasladado 16%                   $160.00
  MIL CIENTO SESENTA PESOS 00/100 M.N.   Total                              $1,160.00`,
    fields: {
      vendor: 'Tubos y Conexiones del Bajío SA de CV',
      number: 'B 10442',
      date: '2027-02-10',
      amountMinor: 116000,
      taxMinor: 16000,
      currency: 'MXN',
    },
    lines: '10 85000, 24 15000',
  },
  {
    name: 'chained discounts, and figures on the row under the name',
    country: 'ES',
    text: `
  ^Climasur Levante                              Factura rectificativa
  Ctra. de Alicante, km 4                        Número: R-27/0033
                                                 Fecha: 5-mar-2027
  Cliente: Okafor Plumbing                       Rectifica a: F-27/0870

  Artículo                    Cant.       PVP        Dto.        Neto
  Soporte de pared 450 mm
  SP450                       -2          20,00      40+5        -22,80
  Tubo aislado 1/4-3/8
  TA1438                      -20         5,00       30          -70,00

  Base imponible    % IVA     Cuota      Total
  -92,80            21        -19,49     -112,29 €`,
    fields: {
      vendor: 'Climasur Levante',
      number: 'R-27/0033',
      date: '2027-03-05',
      amountMinor: 11229,
      taxMinor: 1949,
      isRefund: true,
    },
    lines: '2 2280, 20 7000',
  },
];
