import type { INVOICES } from './invoices';

export const TERSE_INVOICES: typeof INVOICES = [
  {
    name: 'tax withheld from a subcontractor',
    country: 'GB',
    text: `
  D. Pryce Plastering
  07700 900311
  Invoice 0088          5th March 27
  Labour 3 days @ £200              600.00
  Materials                         140.00
  Gross                             740.00
  Less CIS @ 20%                    120.00
  To pay                            620.00`,
    fields: {
      vendor: 'D. Pryce Plastering',
      number: '0088',
      date: '2027-03-05',
      amountMinor: 74000,
    },
    lines: '3 60000, 1 14000',
  },
  {
    name: 'weighbridge tickets',
    text: `
  ^Sylvania Stone Co.                       Invoice: 771204
  Customer 1180  Okafor Plumbing            Week ending: 02/27/27
                                            Billed on: 03/01/27
  Date       Ticket    Product       Tons     Rate     Haul     Total
  02/23/27   550112    #57 Limestone 12.40    20.00    0.00     248.00
  02/25/27   550377    Fill sand      8.10    10.00    0.00      81.00
  Total tons 20.50
  Material 329.00      Tax 23.85      Invoice total 352.85`,
    fields: { number: '771204', date: '2027-03-01', amountMinor: 35285, taxMinor: 2385 },
    lines: '12.4 24800, 8.1 8100',
  },
  {
    name: 'a core charge and its return',
    text: `
  ^GLASS CITY MOTOR PARTS          CHARGE SALE
  2200 LASKEY RD TOLEDO OH
  ACCT     DATE       INVOICE    STORE   EMP   TIME
  4410     03/03/27   618-22041  618     12    09:41
  PART NO    LINE  DESCRIPTION     QUANTITY   LIST     NET      TOTAL
  213-4410   RAY   ALTERNATOR      1.00       310.00   189.00   189.00
  213-4410   RAY   CORE DEPOSIT    1.00                 40.00    40.00
  25-0609    NBH   BELT            2.00        44.00    26.00    52.00
  SUB 281.00    MISC .00    7.250% TAX 20.37    TOTAL 301.37`,
    fields: { number: '618-22041', date: '2027-03-03', amountMinor: 30137, taxMinor: 2037 },
    lines: '1 18900, 1 4000, 2 5200',
  },
  {
    name: 'a final invoice less its instalments',
    country: 'DE',
    text: `
  ^Gerüstbau Thiel e.K.
  Schlussrechnung 2027-031                 04.03.2027
  1   120 m²   Fassadengerüst        7,50      900,00
  2   4 Wo.    Vorhaltung           25,00      100,00
  Leistung netto                             1.000,00
  zzgl. 19 % USt                               190,00
  Leistung brutto                            1.190,00
  ./. 1. Abschlag vom 02.02.2027               595,00
  Verbleibender Betrag                         595,00`,
    fields: { number: '2027-031', date: '2027-03-04', amountMinor: 119000, taxMinor: 19000 },
    lines: '120 90000, 4 10000',
  },
  {
    name: 'round amounts with a dash for the cents',
    country: 'DE',
    text: `
  Schlosserei Benno Wirth
  Re.-Nr. 41/27                     Passau, 2.3.27
  2 Konsolen geschweißt    je 45,--      90,--
  1 Anfahrt                              10,--
                                        100,--
  19% MwSt.                              19,--
                                    €   119,--`,
    fields: { number: '41/27', date: '2027-03-02', amountMinor: 11900, taxMinor: 1900 },
    lines: '2 9000, 1 1000',
  },
  {
    name: 'two taxes with their registration numbers',
    country: 'CA',
    text: `
  ^Plomberie Laurentide inc.              Facture / Invoice
  No de facture     Date (AA/MM/JJ)    Bon de commande
  0455120           27/03/04           J-0211
  Comm.  Exp.  Description             Prix       Montant
  4      4     Coude ABS 3 po          5,00 $     20,00 $
  2      1     Clapet antiretour       80,00 $    80,00 $
  Sous-total                                     100,00 $
  TPS 812345678 RT0001                             5,00 $
  TVQ 1212345678 TQ0001                            9,98 $
  Grand total                                    114,98 $`,
    fields: { number: '0455120', date: '2027-03-04', amountMinor: 11498, taxMinor: 1498 },
    lines: '4 2000, 1 8000',
  },
  {
    name: 'the euro sign for a decimal point',
    country: 'FR',
    text: `
  ^Affûtage Morel
  Facture 118 du 3/3/2027
  3 lames de scie à 12€50          37€50
  1 chaîne                         12€50
  Total HT                         50€00
  TVA 20 %                         10€00
  Total TTC                        60€00`,
    fields: { number: '118', date: '2027-03-03', amountMinor: 6000, taxMinor: 1000 },
    lines: '3 3750, 1 1250',
  },
  {
    name: 'an apostrophe for a decimal point',
    country: 'ES',
    text: `
  ^Contenedores Rivas
  Fra. nº 27/045        Getafe, a 3 de marzo de 2.027
  Cant.   Concepto               Precio     Total
  2       Contenedor 6 m3        140'00     280'00
  1       Tasa de vertido         20'00      20'00
                     Suma                   300'00
                     I.V.A. 21%              63'00
                     TOTAL EUROS            363'00`,
    fields: { number: '27/045', date: '2027-03-03', amountMinor: 36300, taxMinor: 6300 },
    lines: '2 28000, 1 2000',
  },
];
