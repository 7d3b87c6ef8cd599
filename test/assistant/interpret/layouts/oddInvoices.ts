import type { INVOICES } from './invoices';

export const ODD_INVOICES: typeof INVOICES = [
  {
    name: 'list prices and multipliers',
    text: `
  KESTREL REFRIGERATION SUPPLY INC              *** INVOICE ***
  PO BOX 12 FINDLAY OH 45839                    NUMBER....: 3-880412
                                                DATE......: 02/11/27
  OKAFOR PLUMBING                               CUST P/O..: HENLEY
  88 CANAL STREET                               TERMS.....: NET 10TH PROX
  QTY PART DESCRIPTION                     LIST     MULT    NET     AMOUNT
  2 R410-25 REFRIGERANT 25 LB             400.00    .550    220.00  440.00
  12 F16251 FILTER 16X25X1                  6.00    .500      3.00   36.00
  1 TX-3 TXV 3 TON                        120.00    .600     72.00   72.00
  CYLINDER DEPOSIT                                                   50.00
  MDSE       FREIGHT     MISC      TAX       PLEASE PAY
  548.00     .00         50.00     39.73     637.73`,
    fields: {
      vendor: 'Kestrel Refrigeration Supply Inc',
      number: '3-880412',
      date: '2027-02-11',
      amountMinor: 63773,
      taxMinor: 3973,
      orderReference: 'HENLEY',
    },
    lines: '2 44000, 12 3600, 1 7200',
  },
  {
    name: 'plain words for every caption',
    country: 'GB',
    source: 'pdf',
    text: `
  ^£259.20 due 14 April 2027
  Invoice TS-00871 issued 15 March 2027

  From                          To
  Thornby Scaffold Hire         Okafor Plumbing Ltd
  9 Gas Lane, York              88 Canal Street

  What                         How many      Each       Line
  Tower, weekly                2 wks         85.00      170.00
  Toe boards                   4             4.00        16.00
  Delivery and collection      1             30.00       30.00
                               Before VAT               216.00
                               VAT at 20%                43.20
                               You owe                  259.20`,
    fields: {
      vendor: 'Thornby Scaffold Hire',
      number: 'TS-00871',
      date: '2027-03-15',
      dueDate: '2027-04-14',
      amountMinor: 25920,
      taxMinor: 4320,
    },
    lines: '2 17000, 4 1600, 1 3000',
  },
  {
    name: 'no unit prices',
    country: 'GB',
    text: `
  ^BRIGG ELECTRICAL FACTORS
  TRADE COUNTER
  Cash sale 0099812     Tue 12 Jan 27  07:31
  Served by Kev         A/c Okafor Plumbing
  Code      Goods                      Qty     £
  TE25      Twin & earth 2.5mm 50m     2       84.00
  SK2       2 gang socket              10      31.00
  WG3       Lever connector 3 way      50      15.00
                     Goods      130.00
                     VAT         26.00
                     Paid card  156.00`,
    fields: {
      vendor: 'Brigg Electrical Factors',
      number: '0099812',
      date: '2027-01-12',
      amountMinor: 15600,
      taxMinor: 2600,
    },
    lines: '2 8400, 10 3100, 50 1500',
  },
  {
    name: 'the working under each name',
    country: 'FR',
    text: `
  ^Matériaux Guérin
  Okafor Plumbing                 Pièce : FC-118820
  88 Canal Street                 Nantes, le 8 janv. 2027
  FACTURE ACQUITTÉE
  Plaque BA13 250x120
  réf. 10021    12 u x 6,50               78,00
  Rail R48 3 m
  réf. 20417    8 u x 2,25                18,00
  Total hors taxes                        96,00
  Taxe 20 %                               19,20
  Réglé par CB                           115,20`,
    fields: {
      vendor: 'Matériaux Guérin',
      number: 'FC-118820',
      date: '2027-01-08',
      amountMinor: 11520,
      taxMinor: 1920,
      isPaid: true,
    },
    lines: '12 7800, 8 1800',
  },
  {
    name: 'two languages at once',
    country: 'CA',
    text: `
  ^Distribution Nordik ltée                 FACTURE / INVOICE
  400, rue Notre-Dame, Laval H7A 1B2        No / No.       Date         Page
                                            7710442        2027-02-05   1
  Vendu à / Sold to           Expédié à / Ship to
  Okafor Plumbing             Garderie Soleil inc.
  Comm.  Exp.  Produit     Description           Prix      Total
  10     8     PX12        Tuyau PEX 1/2 20 pi   9,50      76,00
  3      3     VB34        Valve 3/4             8,00      24,00
  TPS 123456789 RT0001             Sous-total      100,00
  TVQ 1234567890 TQ0001            TPS/GST           5,00
                                   TVQ/QST           9,98
                                   Total           114,98 $`,
    fields: {
      vendor: 'Distribution Nordik ltée',
      number: '7710442',
      date: '2027-02-05',
      amountMinor: 11498,
      taxMinor: 1498,
    },
    lines: '8 7600, 3 2400',
  },
  {
    name: 'a letter-spaced credit note with a fee',
    country: 'DE',
    text: `
  ^Sanitär-Union Rhein
  Okafor Plumbing
  88 Canal Street
  G U T S C H R I F T          Nr. 770123 vom 19.01.27
  Retoure zu Rg. 661002 vom 04.01.27
  Menge   Artikel                 Einzel     Gesamt
  2 Stk   Eckventil                6,00      12,00-
  1 Stk   Spülkasten 6 l          88,00      88,00-
  Warenwert                                 100,00-
  Wiedereinlagerung 10 %                     10,00
  Steuerpflichtig                            90,00-
  USt 19 %                                   17,10-
  Ihr Guthaben                              107,10-`,
    fields: {
      vendor: 'Sanitär-Union Rhein',
      number: '770123',
      date: '2027-01-19',
      amountMinor: 10710,
      taxMinor: 1710,
      isRefund: true,
    },
    lines: '2 1200, 1 8800',
  },
  {
    name: 'the seller named only as the payee',
    text: `
  Sold to:                    Ship to:                    Invoice
  Okafor Plumbing             Maple Grove Apartments LLC  IN-550781
  88 Canal Street             2 Grove Ct                  March 3, 2027

  Sewer machine rental, 2 days @ $65.00                   $130.00
  Cutter head                                              $22.50
  Subtotal                                                $152.50
  Tax                                                      $11.06
  Invoice total                                           $163.56
  Paid 3/3 Visa                                           -$100.00
  Balance                                                  $63.56

  Make checks payable to Buckeye Tool Rental
  77 Depot St, Toledo OH 43604`,
    fields: {
      vendor: 'Buckeye Tool Rental',
      number: 'IN-550781',
      date: '2027-03-03',
      amountMinor: 16356,
      taxMinor: 1106,
    },
    lines: '2 13000, 1 2250',
  },
  {
    name: 'a round amount without decimals',
    country: 'CH',
    source: 'pdf',
    text: `
  Keller Haustechnik AG
  Rechnung 2027.0318                   Winterthur, 4. Februar 2027
  Bezeichnung             Anzahl    Preis     Total
  Boiler 300 l            1         1'450     1'450
  Anode                   2         45.50     91.00
  Zwischentotal                               1'541.00
  MWST 8.1 %                                  124.82
  Rundung                                     -0.02
  Rechnungstotal CHF                          1'665.80
  Zahlteil   Währung  Betrag
             CHF      1 665.80`,
    fields: {
      vendor: 'Keller Haustechnik AG',
      number: '2027.0318',
      date: '2027-02-04',
      amountMinor: 166580,
      taxMinor: 12482,
    },
    lines: '1 145000, 2 9100',
  },
  {
    name: 'a marketplace',
    source: 'pdf',
    text: `
  ^Receipt for order 114-2209-77
  Placed January 28, 2027          Billed January 30, 2027
  Invoice 1K7P-MM20-9Q
  Sold by: PipeDream Fittings
  Shipping address                       Payment
  Okafor Plumbing                        Visa 4421
  2 of: Press jaw 3/4 in                 $180.00 each       $360.00
  Deburring tool ×3                                          $27.00
  Item(s) Subtotal:      $387.00
  Shipping & Handling:     $9.99
  Free Shipping:          -$9.99
  Total before tax:      $387.00
  Estimated tax:          $28.06
  Charged to card:       $415.06`,
    fields: {
      vendor: 'PipeDream Fittings',
      number: '1K7P-MM20-9Q',
      date: '2027-01-30',
      amountMinor: 41506,
      taxMinor: 2806,
    },
    lines: '2 36000, 3 2700',
  },
  {
    name: 'no tax and no word for the total',
    country: 'DE',
    source: 'pdf',
    text: `
  Kernbohrung Yildiz · Feldweg 2 · 53844 Troisdorf
  Okafor Plumbing
  88 Canal Street
  Rechnung 17/2027                                 9. Februar 2027
  6 Bohrungen Ø 132 mm à 45,00 €                  270,00 €
  1,5 Std. Anfahrt à 40,00 €                       60,00 €
  Bitte überweisen Sie                            330,00 €
  Steuerschuldnerschaft des Leistungsempfängers (§ 13b UStG)
  Commerzbank AG  IBAN DE00 1234 5678`,
    fields: {
      vendor: 'Kernbohrung Yildiz',
      number: '17/2027',
      date: '2027-02-09',
      amountMinor: 33000,
      taxMinor: null,
    },
    lines: '6 27000, 1.5 6000',
  },
  {
    name: 'an old debt added at the end',
    country: 'ES',
    text: `
  ^Hierros del Eresma
  Albarán-factura  27/00551      Segovia, 2 de febrero de 2027
  Mercancía            Kg/Ud     €/ud      Euros
  Tubo 40x40           36,5      2,00      73,00
  Electrodos           2         13,50     27,00
  Suma                                    100,00
  21 % I.V.A.                              21,00
  Importe de esta factura                 121,00
  Deuda anterior                          450,00
  TOTAL A PAGAR                           571,00`,
    fields: {
      vendor: 'Hierros del Eresma',
      number: '27/00551',
      date: '2027-02-02',
      amountMinor: 12100,
      taxMinor: 2100,
    },
    lines: '36.5 7300, 2 2700',
  },
];
