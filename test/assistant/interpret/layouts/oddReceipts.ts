import type { Layout } from '../compose';

export const ODD_RECEIPTS: Layout[] = [
  {
    name: 'nothing but a card slip',
    country: 'FR',
    text: `
  CARTE BANCAIRE
  SANS CONTACT
  CREDIT AGRICOLE
  A0000000421010
  LE 14/01/27 A 08:12:55
  SARL BOIS ET CLOUS
  44 REZE
  MONTANT
       42,80 EUR
  DEBIT
  TICKET CLIENT`,
    fields: { vendor: 'SARL Bois et Clous', amountMinor: 4280, date: '2027-01-14' },
  },
  {
    name: 'paid partly by gift card',
    text: `
  ^HOLT'S FARM STORE
  GLOVES          12.00 T
  TARP            38.00 T
  SUBTOTAL        50.00
  TAX 1  7.000 %   3.50
  TOTAL           53.50
  GIFT CARD       25.00
  BALANCE DUE     28.50
  MCARD TEND      28.50
  GIFT CARD BAL    0.00
  01/09/27  13:01:22`,
    fields: { amountMinor: 5350, taxMinor: 350 },
  },
  {
    name: 'a discount between two totals',
    country: 'GB',
    text: `
  ^Dale Foods
  BREAD           1.50
  CHEESE          4.00
  MILK            1.30
  TOTAL           6.80
  MEAL DEAL      -1.00
  TOTAL SAVINGS  -1.00
  TOTAL TO PAY    5.80
  VISA DEBIT SALE  5.80
  CHANGE DUE      0.00
  3/02/27 12:10`,
    fields: { amountMinor: 580, date: '2027-02-03' },
  },
  {
    name: 'a final sum that is called net',
    country: 'MY',
    text: `
  ali bin abu
  RESTORAN LAUT BIRU
  (001234567-X)
  NO 3, JALAN 5/2
  GST REG: 000111222333
  Bill#: 0012  Date: 17/01/27
  2 NASI GORENG   9.00   18.00
  1 TEH           2.00    2.00
  Sub Total              20.00
  Service Charge 10%      2.00
  GST 6%                  1.32
  Rounding               -0.02
  NET TOTAL              23.30
  Cash                   23.30
  GST Summary   Amount    Tax
  SR 6%         22.00     1.32`,
    fields: { vendor: 'Restoran Laut Biru', amountMinor: 2330, taxMinor: 132 },
  },
  {
    name: 'amounts on the rows under their captions',
    text: `
  ^BUD'S AUTO PARTS
  WIPER BLADE
                    18.99
  SUBTOTAL
                    18.99
  TAX
                     1.38
  TOTAL
                    20.37
  CASH
                    40.00
  CHANGE
                    19.63
  12-30-2026`,
    fields: { amountMinor: 2037, taxMinor: 138, date: '2026-12-30' },
  },
  {
    name: 'a column of amounts that slipped by a row',
    text: `
  ^BUD'S AUTO PARTS
  WIPER BLADE        12.00
  BULB                6.99
                     18.99
  SUBTOTAL            1.38
  TAX                20.37
  TOTAL              40.00
  CASH               19.63
  CHANGE
  12-30-2026`,
    fields: { amountMinor: 2037 },
  },
  {
    name: 'two equal taxes',
    text: `
  ^Elm Street Cafe
  55 Elm Street
  Lunch         20.00
  Subtotal      20.00
  State Tax      0.80
  City Tax       0.80
  Total         21.60
  Sat 01/16/2027`,
    fields: { vendor: 'Elm Street Cafe', amountMinor: 2160, taxMinor: 160 },
  },
  {
    name: 'a name that only the web address bears out',
    text: `
  1200 Front St
  Toledo, OH 43605
  Server: Amy    01/16/27
  Burger      9.00
  Total       9.00
  Visit www.rustyanchor.com
  Join Rusty Anchor Rewards today`,
    fields: { vendor: 'Rusty Anchor' },
  },
  {
    name: 'a short year first',
    country: 'CA',
    text: `
  ^Maple Tool Crib
  BIT SET      20.00
  HST 13%       2.60
  TOTAL        22.60
  DATE/TIME: 27/02/19 10:11:12`,
    fields: { date: '2027-02-19', amountMinor: 2260, taxMinor: 260 },
  },
  {
    name: 'a second currency and a share for each guest',
    country: 'FR',
    text: `
  ^LE PETIT ZINC
  3 COUVERTS
  3 PLAT DU JOUR   14.00    42.00
  TOTAL            42.00
  Soit 14.00 par couvert
  TOTAL EN FRANCS  275.50
  TVA 10 %  3.82  HT 38.18
  VENDREDI 15-01-2027`,
    fields: { amountMinor: 4200, taxMinor: 382, vendor: 'Le Petit Zinc' },
  },
  {
    name: "the owner's name above the bar's",
    country: 'ES',
    text: `
  MARIA LOPEZ RUIZ
  NIF 12345678Z
  ^BAR EL CRUCE
  15/01/27 9:10
  2 CAFE   1,40   2,80
  1 TOSTADA  2,70  2,70
  Base: 5,00  10% IVA: 0,50
  TOTAL (Impuestos Incl.)  5,50`,
    fields: { amountMinor: 550, taxMinor: 50, vendor: 'Bar el Cruce' },
  },
  {
    name: 'a counter beside the time of sale',
    text: `
  ^Quillon Hardware
  Store #10442
  03/02/2027 16:05        #20977
  Hose clamp                4.20
  Total                     4.20`,
    fields: { number: '20977' },
  },
  {
    name: "only the shop's number beside the date",
    text: `
  ^Quillon Hardware
  03/02/2027 16:05  Store #10442
  Hose clamp                4.20
  Total                     4.20`,
    fields: { number: null },
  },
];
