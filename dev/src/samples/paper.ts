import { buffer } from 'node:stream/consumers';
import {
  createFormat,
  lineTotal,
  totalsOf,
  type CalendarDate,
  type ExpenseLine,
  type Language,
} from '@vanclerk/core';
import PDFDocument from 'pdfkit';

export interface PaperItem {
  sku?: string;
  description: string;
  qty: number;
  /** Before tax. */
  unitPriceMinor: number;
}

/** What a receipt or a supplier's invoice says. Its sums are worked out. */
export interface Purchase {
  vendor: string;
  address: string;
  date: CalendarDate;
  number: string;
  orderReference?: string;
  items: PaperItem[];
  taxRate: number;
  isRefund?: boolean;
}

const COUNTRIES = { en: 'US', fr: 'FR', de: 'DE', es: 'ES' };

export const formatOf = (language: Language) =>
  createFormat({
    language,
    country: COUNTRIES[language],
    currency: language === 'en' ? 'USD' : 'EUR',
    timeZone: 'UTC',
  });

/** The fields of the expense that a purchase becomes. */
export function expenseOf({ vendor, date, number, items, taxRate, isRefund = false }: Purchase) {
  const { subtotalMinor, taxMinor, totalMinor } = totalsOf(items, taxRate);
  const lines = items.map((item): ExpenseLine => ({
    sku: null,
    ...item,
    totalMinor: lineTotal(item),
  }));
  const taxes = taxRate ? [{ rate: taxRate, netMinor: subtotalMinor, taxMinor }] : [];
  return { vendor, date, number, isRefund, amountMinor: totalMinor, taxMinor, taxes, lines };
}

export function drawPdf(
  draw: (pdf: PDFKit.PDFDocument) => void,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  // With a fixed date, the same drawing gives the same bytes.
  const info = { CreationDate: new Date(0) };
  const pdf = new PDFDocument({ size: 'A4', margin: 0, info, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
