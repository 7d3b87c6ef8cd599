import {
  expenseLineSchema,
  field,
  fromPercent,
  LIMITS,
  taxAtRateSchema,
  toMinor,
  type DraftFields,
} from '@vanclerk/core';
import { XMLParser } from 'fast-xml-parser';
import { clipped } from '../words/spelling';
import { unitPriceOf } from './quantities';

/** ZUGFeRD 1 has the same tree as Factur-X, with other qualifiers in its names. */
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  transformTagName: name =>
    name.replace(/SupplyChain|Header|Specified|Applicable|Line(?=Trade|Monetary)/g, ''),
});

/** UNTDID 1001's codes for credit notes. */
const CREDIT_NOTES = ['81', '83', '261', '262', '296', '308', '381', '396'];

const all = (node: unknown, path: string): unknown[] =>
  path
    .split('/')
    .reduce<unknown[]>(
      (nodes, name) =>
        nodes.flatMap(each => (each as Record<string, unknown> | undefined)?.[name] ?? []),
      [node],
    );

const textAt = (node: unknown, ...paths: string[]) =>
  paths
    .flatMap(path => all(node, path))
    .find((text): text is string => typeof text === 'string' && text !== '');

function numberAt(node: unknown, ...paths: string[]): number | undefined {
  const number = Number(textAt(node, ...paths));
  return Number.isFinite(number) ? number : undefined;
}

const nameAt = (node: unknown, ...paths: string[]) =>
  field.name.safeParse(
    clipped(textAt(node, ...paths)?.replace(/\s+/g, ' ') ?? '', LIMITS.nameLength),
  ).data;

const dateAt = (node: unknown, path: string) =>
  field.date.safeParse(
    textAt(node, `${path}/DateTimeString`)?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'),
  ).data;

function parse(xml: string): unknown {
  try {
    const root: unknown = parser.parse(xml);
    return [...all(root, 'CrossIndustryInvoice'), ...all(root, 'CrossIndustryDocument')][0];
  } catch {
    // The page is still there to be read.
    return undefined;
  }
}

/** What a Factur-X or ZUGFeRD invoice states. A value that is missing or invalid is left out. */
export function readFacturX(xml: string): Partial<DraftFields> | undefined {
  const invoice = parse(xml);
  const [document] = all(invoice, 'ExchangedDocument');
  const [agreement] = all(invoice, 'TradeTransaction/TradeAgreement');
  const [settlement] = all(invoice, 'TradeTransaction/TradeSettlement');
  const [sums] = all(settlement, 'TradeSettlementMonetarySummation');
  const currency = field.currency.safeParse(textAt(settlement, 'InvoiceCurrencyCode')).data;
  const total = numberAt(sums, 'GrandTotalAmount');
  if (!currency || !total) {
    return undefined;
  }
  const signedAt = (node: unknown, path: string) => {
    const major = numberAt(node, path);
    return major === undefined
      ? undefined
      : field.signedAmount.safeParse(Math.round(toMinor(major, currency)) * Math.sign(total) + 0)
          .data;
  };
  const amountAt = (node: unknown, path: string) =>
    field.amount.safeParse(signedAt(node, path)).data;
  const lineOf = (item: unknown) => {
    const qty =
      Number(Math.abs(numberAt(item, 'TradeDelivery/BilledQuantity') ?? 1).toFixed(3)) || 1;
    const totalMinor = signedAt(
      item,
      'TradeSettlement/TradeSettlementMonetarySummation/LineTotalAmount',
    );
    return expenseLineSchema.safeParse({
      sku: nameAt(item, 'TradeProduct/SellerAssignedID', 'TradeProduct/GlobalID'),
      description: nameAt(item, 'TradeProduct/Name', 'TradeProduct/Description'),
      qty,
      unitPriceMinor: unitPriceOf(totalMinor ?? 0, qty),
      totalMinor,
    }).data;
  };
  const taxOf = (tax: unknown) =>
    taxAtRateSchema.safeParse({
      rate: fromPercent(numberAt(tax, 'RatePercent', 'Percent') ?? 0),
      netMinor: amountAt(tax, 'BasisAmount') ?? null,
      taxMinor: amountAt(tax, 'CalculatedAmount'),
    }).data;
  return {
    vendor: nameAt(agreement, 'SellerTradeParty/Name'),
    number: nameAt(document, 'ID'),
    date: dateAt(document, 'IssueDateTime'),
    dueDate: dateAt(settlement, 'TradePaymentTerms/DueDateDateTime'),
    orderReference: nameAt(
      agreement,
      'BuyerOrderReferencedDocument/IssuerAssignedID',
      'BuyerOrderReferencedDocument/ID',
    ),
    currency,
    isRefund: total < 0 || CREDIT_NOTES.includes(textAt(document, 'TypeCode') ?? ''),
    amountMinor: amountAt(sums, 'GrandTotalAmount') || undefined,
    netMinor: amountAt(sums, 'TaxBasisTotalAmount'),
    taxMinor: amountAt(sums, 'TaxTotalAmount'),
    taxes: all(settlement, 'TradeTax')
      .slice(0, 10)
      .flatMap(tax => taxOf(tax) ?? []),
    lines: all(invoice, 'TradeTransaction/IncludedTradeLineItem')
      .slice(0, LIMITS.lines)
      .flatMap(item => lineOf(item) ?? []),
  };
}
