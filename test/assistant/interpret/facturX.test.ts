import { expect, test } from 'vitest';
import { read } from './compose';

const PAGE = `
  ^Kabelwerk Lahn & Co
  Rechnung Nr. 0042      Datum 05.02.2027
  Netto       100,00
  MwSt 19 %    19,00
  Gesamt      119,00`;

const FACTUR_X = `<?xml version="1.0" encoding="UTF-8"?>
<rsm:CrossIndustryInvoice xmlns:rsm="urn:rsm" xmlns:ram="urn:ram" xmlns:udt="urn:udt">
  <rsm:ExchangedDocument>
    <ram:ID>0042</ram:ID><ram:TypeCode>380</ram:TypeCode>
    <ram:IssueDateTime><udt:DateTimeString format="102">20270205</udt:DateTimeString></ram:IssueDateTime>
  </rsm:ExchangedDocument>
  <rsm:SupplyChainTradeTransaction>
    <ram:IncludedSupplyChainTradeLineItem>
      <ram:SpecifiedTradeProduct><ram:SellerAssignedID>007</ram:SellerAssignedID><ram:Name>Erdkabel gr&#252;n</ram:Name></ram:SpecifiedTradeProduct>
      <ram:SpecifiedLineTradeDelivery><ram:BilledQuantity unitCode="MTR">12.5000</ram:BilledQuantity></ram:SpecifiedLineTradeDelivery>
      <ram:SpecifiedLineTradeSettlement><ram:SpecifiedTradeSettlementLineMonetarySummation>
        <ram:LineTotalAmount>100.00</ram:LineTotalAmount>
      </ram:SpecifiedTradeSettlementLineMonetarySummation></ram:SpecifiedLineTradeSettlement>
    </ram:IncludedSupplyChainTradeLineItem>
    <ram:ApplicableHeaderTradeAgreement><ram:SellerTradeParty><ram:Name>Kabelwerk Lahn &amp; Co</ram:Name></ram:SellerTradeParty></ram:ApplicableHeaderTradeAgreement>
    <ram:ApplicableHeaderTradeSettlement>
      <ram:InvoiceCurrencyCode>EUR</ram:InvoiceCurrencyCode>
      <ram:ApplicableTradeTax><ram:CalculatedAmount>19.00</ram:CalculatedAmount><ram:BasisAmount>100.00</ram:BasisAmount><ram:RateApplicablePercent>19</ram:RateApplicablePercent></ram:ApplicableTradeTax>
      <ram:SpecifiedTradePaymentTerms><ram:DueDateDateTime><udt:DateTimeString>20270307</udt:DateTimeString></ram:DueDateDateTime></ram:SpecifiedTradePaymentTerms>
      <ram:SpecifiedTradeSettlementHeaderMonetarySummation>
        <ram:TaxBasisTotalAmount>100.00</ram:TaxBasisTotalAmount><ram:TaxTotalAmount currencyID="EUR">19.00</ram:TaxTotalAmount><ram:GrandTotalAmount>119.00</ram:GrandTotalAmount>
      </ram:SpecifiedTradeSettlementHeaderMonetarySummation>
    </ram:ApplicableHeaderTradeSettlement>
  </rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>`;

const ZUGFERD_1 = FACTUR_X.replaceAll('CrossIndustryInvoice', 'CrossIndustryDocument')
  .replaceAll('rsm:Exchanged', 'rsm:HeaderExchanged')
  .replaceAll('rsm:SupplyChain', 'rsm:SpecifiedSupplyChain')
  .replace(/(?:Header|Line)Trade/g, 'SupplyChainTrade')
  .replace(/(?:Header|Line)Monetary/g, 'Monetary')
  .replaceAll('RateApplicable', 'Applicable');

const readWith = (xml: string) =>
  read(PAGE, { xml, source: 'pdf', country: 'DE', docType: 'supplier_invoice' });

test.each([
  ['Factur-X', FACTUR_X],
  ['ZUGFeRD 1', ZUGFERD_1],
])('%s adds what the page leaves out, and keeps its places', (_, xml) => {
  const { fields, evidence, addsUp } = readWith(xml);
  expect(fields).toMatchObject({
    vendor: 'Kabelwerk Lahn & Co',
    number: '0042',
    date: '2027-02-05',
    dueDate: '2027-03-07',
    amountMinor: 11900,
    currency: 'EUR',
    taxes: [{ rate: 0.19, netMinor: 10000, taxMinor: 1900 }],
    lines: [
      {
        sku: '007',
        description: 'Erdkabel grün',
        qty: 12.5,
        unitPriceMinor: 800,
        totalMinor: 10000,
      },
    ],
  });
  expect(evidence.amountMinor).toMatchObject({ page: 1, doubt: null });
  expect(addsUp).toBe(true);
});

test("another total in the XML is a doubt, and the page's stands", () => {
  const { fields, evidence } = readWith(FACTUR_X.replace('119.00', '238.00'));
  expect(fields).toMatchObject({ amountMinor: 11900, taxMinor: 1900, lines: [] });
  expect(evidence.amountMinor).toMatchObject({
    doubt: 'embedded_data_disagrees',
    alternatives: [{ value: 23800 }],
  });
});

test("a credit note's type code makes a refund", () => {
  expect(readWith(FACTUR_X.replace('380', '381')).fields).toMatchObject({
    isRefund: true,
    amountMinor: 11900,
  });
});

test.each([FACTUR_X.slice(0, 700), '<a><b></a', '<order/>', FACTUR_X.replace('119.00', '1e400')])(
  'unusable XML leaves the page to be read (%#)',
  xml => {
    expect(readWith(xml)).toEqual(readWith(''));
  },
);
