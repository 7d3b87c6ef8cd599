import type { Layout } from '../compose';

export const RECEIPTS: Layout[] = [
  {
    name: 'savings, points and a returns policy',
    text: `
        Everything for the job
          ^BRAMLEY HARDWARE
      410 W 5TH ST  (419) 555-0111
          MAUMEE, OH 43537
  048231 PVC ELBOW 3/4
     4 @ 1.29                 5.16
  771204 PIPE DOPE            6.49
  COUPON                      1.00-
                SUBTOTAL     10.65
                OH TAX        0.77
                TOTAL        11.42
                DEBIT        31.42
                CASH BACK    20.00
  TOTAL SAVINGS               1.00
  TOTAL POINTS             1204.00
  RETURN BY 05/31/27
  03/02/27 07:41  TRANS 4471`,
    fields: {
      vendor: 'Bramley Hardware',
      date: '2027-03-02',
      amountMinor: 1142,
      taxMinor: 77,
      isRefund: false,
      category: 'materials',
    },
  },
  {
    name: 'a tip added on the slip, under suggested ones',
    text: `
        ^The Copper Kettle
        12 Mill Rd, Perrysburg OH 43551
  Server: Dana            Feb 9, 2027 12:40 PM
  2 Club Sandwich         25.00
  1 Coffee                 3.00
  Subtotal                28.00
  Tax                      2.03
  Amount                  30.03
  Tip                      5.00
  Total                   35.03
  18% Tip 5.04  Total 35.07
  20% Tip 5.60  Total 35.63`,
    fields: {
      vendor: 'The Copper Kettle',
      date: '2027-02-09',
      amountMinor: 3503,
      taxMinor: 203,
      category: 'meals',
    },
  },
  {
    name: 'suggested tips in a table of their own',
    text: `
      ^MARLO'S DINER
  1/22/27 8:05 AM
  Pancakes                11.00
  Coffee                   3.00
  Sub Total               14.00
  Sales Tax                1.02
  Please pay this amount  15.02

            Tip     Total
  15%       2.10    17.12
  20%       2.80    17.82`,
    fields: { vendor: "Marlo's Diner", amountMinor: 1502, taxMinor: 102 },
  },
  {
    name: 'a fuel pump',
    text: `
  WELCOME TO
  RIVERBEND FUEL STOP
  DATE 2/27/27 6:12
  PUMP# 04
  PRODUCT: DIESEL
  GALLONS:        18.402
  PRICE/G:       $ 3.899
  FUEL SALE      $ 71.75
  CREDIT         $ 71.75
  AID: A0000000041010`,
    fields: {
      vendor: 'Riverbend Fuel Stop',
      date: '2027-02-27',
      amountMinor: 7175,
      taxMinor: null,
      number: null,
      category: 'fuel',
    },
  },
  {
    name: 'VAT in a table under the payment',
    country: 'GB',
    text: `
        ^Pennine Fixings
     VAT No. 123 4567 89
  WOODSCREWS 4X40          £7.20
  GRAB ADHESIVE            £4.80
  2 BALANCE DUE           £12.00
  CASH                    £20.00
  CHANGE                   £8.00
  Rate     Net     VAT    Total
  20%     10.00   2.00    12.00
  Receipt No: 0045-118
  04FEB2027 16:20`,
    fields: {
      vendor: 'Pennine Fixings',
      date: '2027-02-04',
      amountMinor: 1200,
      taxMinor: 200,
      number: '0045-118',
      currency: 'GBP',
    },
  },
  {
    name: 'a total that includes GST',
    country: 'AU',
    text: `
      TAX INVOICE
   Gumtree Rural Pty Ltd
   ABN 12 345 678 901
  POLY PIPE 25MM          48.40
  HOSE CLAMP               6.60
  TOTAL for 2 ITEMS      $55.00
  EFTPOS                 $55.00
  TOTAL includes GST      $5.00
  11/01/2027 10:02`,
    fields: {
      vendor: 'Gumtree Rural Pty Ltd',
      date: '2027-01-11',
      amountMinor: 5500,
      taxMinor: 500,
    },
  },
  {
    name: 'rounding to the smallest coin',
    country: 'MY',
    text: `
   SERI MUTIARA BESI &
   KAYU SDN. BHD. (112233-K)
   LOT 9, JALAN KENANGA 2,
   Date : 05-01-2027 9:15:02 AM
   Item        Qty    Price   Amount
   PAINT BRUSH 2"
   9550001      2      4.24     8.48 SR
   MASKING TAPE
   9550002      1      3.71     3.71 SR
   Total Sales (Excluding GST) :  11.50
   Total GST :                     0.69
   Total Sales (Inclusive of GST) :  12.19
   Rounding :                      0.01
   TOTAL :                        12.20
   CASH :                         50.00
   CHANGE :                       37.80`,
    fields: {
      vendor: 'Seri Mutiara Besi & Kayu Sdn. Bhd.',
      date: '2027-01-05',
      amountMinor: 1220,
      taxMinor: 69,
    },
  },
  {
    name: 'two taxes, each printed twice',
    country: 'CA',
    text: `
     ^QUINCAILLERIE DU VALLON
  2027-02-18 14:31
  1 RUBAN TEFLON            2,00 $
  1 CLAPET                 38,00 $
  SOUS-TOTAL               40,00 $
  TPS 5%                    2,00 $
  TVQ 9,975%                3,99 $
  TOTAL                    45,99 $
  TPS: 2,00 $   TVQ: 3,99 $
  Total : 45,99 $`,
    fields: {
      vendor: 'Quincaillerie du Vallon',
      date: '2027-02-18',
      amountMinor: 4599,
      netMinor: 4000,
      taxMinor: 599,
      currency: 'CAD',
    },
  },
  {
    name: 'the euro sign as a decimal mark',
    country: 'FR',
    text: `
     ^AU FOURNIL D'ARMELLE
     3 place du Marché
     Tél 02.40.11.12.13
  FORMULE MIDI              8€90
  CAFE                      1€60
  NET A PAYER              10€50
  Dont TVA 10%              0€95
  TICKET RESTAURANT         8€00
  ESPECES                   2€50
  Le mardi 2 février 2027 à 12h14`,
    fields: { vendor: "Au Fournil d'Armelle", date: '2027-02-02', amountMinor: 1050, taxMinor: 95 },
  },
  {
    name: 'two rates, a returned deposit, and no word for the total',
    country: 'DE',
    text: `
     ^Getränke Wollner
     Lindenweg 4
     34117 Kassel
                           EUR
  Wasser 12x1l            7,14 A
  Brezel                  2,14 B
  Leergut                -1,19 A
  EUR                     8,09
  Bar                    10,00
  Rückgeld               -1,91
  MwSt     Netto   Steuer   Brutto
  A 19%     5,00     0,95     5,95
  B 7%      2,00     0,14     2,14
  08.03.27 07:12  Bon-Nr. 5521`,
    fields: {
      vendor: 'Getränke Wollner',
      date: '2027-03-08',
      amountMinor: 809,
      taxMinor: 109,
      isRefund: false,
      number: '5521',
      taxes: [
        { rate: 0.19, netMinor: 500, taxMinor: 95 },
        { rate: 0.07, netMinor: 200, taxMinor: 14 },
      ],
    },
  },
  {
    name: 'a return with trailing minuses',
    country: 'AT',
    text: `
     ^Eisen Hubauer GmbH
  Kugelhahn 1"            24,00-
  Summe EUR               24,00-
  Bar                     24,00-
  inkl. 20% USt            4,00-
  Datum: 3. Jänner 2027`,
    fields: {
      vendor: 'Eisen Hubauer GmbH',
      date: '2027-01-03',
      amountMinor: 2400,
      taxMinor: 400,
      isRefund: true,
    },
  },
  {
    name: 'apostrophes and a dash for no cents',
    country: 'CH',
    text: `
     ^Werkzeug Zbinden AG
  Bohrhammer            1'081.--
  Total CHF             1'081.--
  TWINT                 1'081.00
  MWST 8.1% von 1'081.00    81.00
  19.02.2027 15:40`,
    fields: { amountMinor: 108100, taxMinor: 8100, currency: 'CHF', category: 'tools' },
  },
  {
    name: 'amounts before their captions',
    country: 'ES',
    text: `
     ^FERRETERÍA LOS OLMOS
     Avda. del Puerto, 8
  FACTURA SIMPLIFICADA T-00981
  12/02/2027 18:03
  2 BROCA 8MM       3,50     7,00
  1 SILICONA        5,10     5,10
     10,00 BASE IMPONIBLE
      2,10 I.V.A. 21%
     12,10 T O T A L
  Plazo de devolución 30 días`,
    fields: {
      vendor: 'Ferretería los Olmos',
      date: '2027-02-12',
      amountMinor: 1210,
      taxMinor: 210,
      number: 'T-00981',
      isRefund: false,
    },
  },
  {
    name: 'a currency without decimals',
    country: 'CL',
    text: `
     ^Comercial Andina Ltda.
     RUT 76.123.456-7
  BOLETA ELECTRONICA N° 88213
  Fecha: 20-01-2027
  CEMENTO 25KG            $ 9.520
  LLANA                   $ 2.380
  NETO                   $ 10.000
  IVA 19%                 $ 1.900
  TOTAL                  $ 11.900`,
    fields: {
      vendor: 'Comercial Andina Ltda.',
      date: '2027-01-20',
      amountMinor: 11900,
      taxMinor: 1900,
      currency: 'CLP',
    },
  },
];
