import { createRequire } from 'node:module';
import type { Imaging } from '@vanclerk/assistant/documents';
import { lineTotal, totalsOf, type Language } from '@vanclerk/core';
import { drawPdf, formatOf, type Purchase } from './paper';

export interface TillReceipt extends Purchase {
  time?: string;
  language?: Language;
  /** A total that isn't the sum, as on a receipt that was misprinted or marked. */
  printedTotalMinor?: number;
}

export interface Shot {
  surface?: string;
  /** In degrees, clockwise. */
  tilt?: number;
  /** A crease runs through the total. */
  creased?: boolean;
  /** From 0 to 1, where nothing is left to see. */
  darkness?: number;
  /** The photo's long side, in pixels. */
  size?: number;
}

type Row =
  | { style: 'name' | 'small'; text: string }
  | { style: 'pair' | 'total'; text: string; figure: string }
  | { style: 'rule' };

const font = (weight: number) =>
  createRequire(import.meta.url).resolve(
    `@fontsource/roboto-mono/files/roboto-mono-latin-${weight}-normal.woff`,
  );

const STYLES = {
  name: { font: 'Helvetica-Bold', size: 18, height: 25 },
  small: { font: font(500), size: 11, height: 19 },
  pair: { font: font(500), size: 12.5, height: 18 },
  total: { font: font(700), size: 16, height: 29 },
  rule: { height: 13 },
};

// prettier-ignore
const WORDS = {
  en: { number: '#', order: 'PO / JOB', net: 'SUBTOTAL', tax: 'TAX', total: 'TOTAL', refund: 'REFUND', thanks: 'CARD ****4417 - THANK YOU' },
  fr: { number: 'Ticket ', order: 'COMMANDE', net: 'TOTAL HT', tax: 'TVA', total: 'TOTAL TTC', refund: 'AVOIR', thanks: 'CB ****4417 - MERCI, À BIENTÔT' },
  de: { number: 'Bon ', order: 'KOMMISSION', net: 'NETTO', tax: 'MWST', total: 'SUMME', refund: 'RÜCKGABE', thanks: 'KARTE ****4417 - VIELEN DANK' },
  es: { number: 'Ticket ', order: 'PEDIDO', net: 'BASE IMPONIBLE', tax: 'IVA', total: 'TOTAL', refund: 'DEVOLUCIÓN', thanks: 'TARJETA ****4417 - GRACIAS' },
};

const PAPER = { width: 280, margin: 20, teeth: 20, color: '#f8f5ee', ink: '#2b2a28' };
const SURFACE_MARGIN = 32;

function rowsOf(receipt: TillReceipt): Row[] {
  const { language = 'en', time = '07:42', items, taxRate, orderReference, isRefund } = receipt;
  const format = formatOf(language);
  const words = WORDS[language];
  const sign = isRefund ? -1 : 1;
  const { subtotalMinor, taxMinor, totalMinor } = totalsOf(items, taxRate);
  const pair = (text: string, figure: string): Row => ({ style: 'pair', text, figure });
  const priced = (text: string, minor: number) => pair(text, format.plainAmount(sign * minor));
  const total = format.money(sign * (receipt.printedTotalMinor ?? totalMinor));
  return [
    { style: 'name', text: receipt.vendor.toUpperCase() },
    { style: 'small', text: receipt.address },
    { style: 'rule' },
    pair(`${format.date(receipt.date, 'numeric')} ${time}`, words.number + receipt.number),
    ...(orderReference ? [pair(words.order, orderReference)] : []),
    { style: 'rule' },
    ...items.map(item =>
      priced(`${format.quantity(item.qty)} ${item.description.toUpperCase()}`, lineTotal(item)),
    ),
    { style: 'rule' },
    priced(words.net, subtotalMinor),
    ...(taxRate ? [priced(`${words.tax} ${format.plainPercent(taxRate)}%`, taxMinor)] : []),
    {
      style: 'total',
      text: isRefund ? words.refund : words.total,
      figure: total.replace(/\s/g, ' '),
    },
    { style: 'small', text: words.thanks },
  ];
}

function drawPaper(pdf: PDFKit.PDFDocument, height: number) {
  const { width, teeth } = PAPER;
  for (let spread = 18; spread > 0; spread -= 2) {
    pdf.roundedRect(
      6 - spread,
      12 - spread,
      width - 12 + 2 * spread,
      height - 14 + 2 * spread,
      spread,
    );
    pdf.fillColor('black', 0.045).fill();
  }
  const torn = Array.from({ length: 2 * teeth + 1 }, (_, step) => [
    width - (step * width) / (2 * teeth),
    height - (step % 2) * 6,
  ]);
  pdf
    .polygon([0, 0], [width, 0], ...torn)
    .fillColor(PAPER.color, 1)
    .fill();
}

function drawRows(pdf: PDFKit.PDFDocument, rows: Row[]) {
  const { margin, ink } = PAPER;
  const width = PAPER.width - 2 * margin;
  let top = margin;
  for (const row of rows) {
    if (row.style === 'rule') {
      pdf.moveTo(margin, top + 6).lineTo(margin + width, top + 6);
      pdf.lineWidth(1).dash(3, { space: 2.5 }).stroke('#8a867e').undash();
    } else {
      const style = STYLES[row.style];
      pdf.font(style.font).fontSize(style.size).fillColor(ink);
      if ('figure' in row) {
        const line = row.style === 'total' ? top + 3 : top;
        pdf.text(row.text, margin, line).text(row.figure, margin, line, { width, align: 'right' });
      } else {
        pdf.fontSize(style.size * Math.min(1, (width - 4) / pdf.widthOfString(row.text)));
        pdf.text(row.text, margin, top, { width, align: 'center' });
      }
    }
    top += STYLES[row.style].height;
  }
}

/** A JPEG of a till receipt on a dark surface. It brings its fonts, so it looks the same everywhere. */
export async function receiptPhoto(imaging: Imaging, receipt: TillReceipt, shot: Shot = {}) {
  const { surface = '#23272e', tilt = -2, creased, darkness = 0, size = 1100 } = shot;
  const rows = rowsOf(receipt);
  const height = rows.reduce((sum, row) => sum + STYLES[row.style].height, 2 * PAPER.margin);
  const [across, down] = [PAPER.width + 2 * SURFACE_MARGIN, height + 2 * SURFACE_MARGIN];

  const scene = await drawPdf(
    pdf => {
      pdf.rect(0, 0, across, down).fill(surface);
      pdf
        .save()
        .rotate(tilt, { origin: [across / 2, down / 2] })
        .translate(SURFACE_MARGIN, SURFACE_MARGIN);
      drawPaper(pdf, height);
      drawRows(pdf, rows);
      if (creased) {
        pdf
          .moveTo(210, height - 84)
          .lineTo(228, height - 20)
          .lineWidth(2.4)
          .stroke(PAPER.color);
        pdf
          .moveTo(211.5, height - 84)
          .lineTo(229.5, height - 20)
          .lineWidth(0.7)
          .stroke('#8a867e');
      }
      pdf.restore().rect(0, 0, across, down).fillColor('black', darkness).fill();
    },
    { size: [across, down] },
  );
  return imaging.render(scene, 1, size);
}
