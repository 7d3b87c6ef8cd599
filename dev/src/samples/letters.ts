import { lineTotal, totalsOf, type CalendarDate } from '@vanclerk/core';
import { drawPdf, formatOf, type Purchase } from './paper';

export interface SupplierInvoice extends Purchase {
  dueDate: CalendarDate;
  billTo: string[];
  color?: string;
}

export interface WorkOrder {
  client: string;
  address: string;
  number: string;
  issued: CalendarDate;
  wanted: CalendarDate;
  contractor: string;
  site: string;
  contact: { name: string; phone: string };
  title: string;
  description: string;
  color?: string;
}

const LETTER = { size: 'LETTER' };
const [LEFT, WIDTH] = [54, 504];
const [INK, MUTED, NAVY] = ['#1f2937', '#5b6472', '#1e3a6e'];

const format = formatOf('en');
const day = (date: CalendarDate) => format.date(date, 'numeric');

function drawHead(
  pdf: PDFKit.PDFDocument,
  name: string,
  address: string,
  title: string,
  color: string,
) {
  pdf.rect(0, 0, pdf.page.width, 14).fill(color);
  pdf.font('Helvetica-Bold').fontSize(24).text(name, LEFT, 58);
  pdf.fontSize(18).fillColor(MUTED).text(title, LEFT, 62, { width: WIDTH, align: 'right' });
  pdf.font('Helvetica').fontSize(10).text(address, LEFT, 88);
}

function drawFacts(pdf: PDFKit.PDFDocument, top: number, facts: [string, string | undefined][]) {
  facts
    .filter(([, value]) => value)
    .forEach(([label, value = ''], index) => {
      pdf
        .font('Helvetica')
        .fontSize(10.5)
        .fillColor(MUTED)
        .text(label, 370, top + index * 18);
      pdf.font('Helvetica-Bold').fillColor(INK);
      pdf.text(value, LEFT, top + index * 18, { width: WIDTH - 8, align: 'right' });
    });
}

function drawBlock(pdf: PDFKit.PDFDocument, top: number, label: string, text: string, width = 280) {
  pdf.font('Helvetica-Bold').fontSize(10).fillColor(MUTED).text(label, LEFT, top);
  pdf
    .font('Helvetica')
    .fontSize(11.5)
    .fillColor(INK)
    .text(text, LEFT, top + 16, { width, lineGap: 3 });
}

const COLUMNS = [
  { left: 62, width: 80, align: 'left' },
  { left: 146, width: 220, align: 'left' },
  { left: 366, width: 40, align: 'right' },
  { left: 410, width: 68, align: 'right' },
  { left: 480, width: 70, align: 'right' },
] as const;

function drawCells(pdf: PDFKit.PDFDocument, top: number, cells: string[]) {
  COLUMNS.forEach(({ left, ...options }, index) =>
    pdf.text(cells[index] ?? '', left, top + 8, options),
  );
}

export function supplierInvoicePdf({ color = NAVY, items, taxRate, ...invoice }: SupplierInvoice) {
  const { subtotalMinor, taxMinor, totalMinor } = totalsOf(items, taxRate);
  return drawPdf(pdf => {
    drawHead(pdf, invoice.vendor, invoice.address, 'INVOICE', color);
    drawBlock(pdf, 136, 'Bill to', invoice.billTo.join('\n'));
    drawFacts(pdf, 136, [
      ['Invoice no.', invoice.number],
      ['Invoice date', day(invoice.date)],
      ['Due date', day(invoice.dueDate)],
      ['Your order', invoice.orderReference],
    ]);

    let top = 240;
    pdf.rect(LEFT, top, WIDTH, 25).fill(color);
    pdf.font('Helvetica-Bold').fontSize(10).fillColor('white');
    drawCells(pdf, top, ['SKU', 'Description', 'Qty', 'Unit price', 'Amount']);
    pdf.font('Helvetica').fontSize(10.5).fillColor(INK);
    for (const item of items) {
      top += 26;
      const amounts = [item.unitPriceMinor, lineTotal(item)].map(minor => format.money(minor));
      drawCells(pdf, top, [
        item.sku ?? '',
        item.description,
        format.quantity(item.qty),
        ...amounts,
      ]);
      pdf
        .moveTo(LEFT, top + 25)
        .lineTo(LEFT + WIDTH, top + 25)
        .lineWidth(0.6)
        .stroke('#c9ced6');
    }

    drawFacts(pdf, top + 44, [
      ['Subtotal', format.money(subtotalMinor)],
      [`Sales tax ${format.percent(taxRate)}`, format.money(taxMinor)],
    ]);
    pdf.rect(362, top + 82, 196, 30).fill(color);
    pdf
      .fontSize(13)
      .fillColor('white')
      .text('Total due', 370, top + 92);
    pdf.text(format.money(totalMinor), LEFT, top + 92, { width: WIDTH - 8, align: 'right' });
    drawBlock(
      pdf,
      690,
      'Terms',
      'Please quote the invoice number. Thank you for your business.',
      WIDTH,
    );
  }, LETTER);
}

export function workOrderPdf({ color = '#14532d', contact, ...order }: WorkOrder) {
  return drawPdf(pdf => {
    drawHead(pdf, order.client, order.address, 'WORK ORDER', color);
    drawBlock(pdf, 136, 'Contractor', order.contractor);
    drawFacts(pdf, 136, [
      ['Work order no.', order.number],
      ['Issued', day(order.issued)],
      ['Requested date', day(order.wanted)],
    ]);
    pdf.roundedRect(LEFT - 12, 212, WIDTH + 24, 124, 6).fill('#f1f4f2');
    drawBlock(pdf, 228, 'Site address', order.site, WIDTH);
    drawBlock(pdf, 276, 'Site contact', `${contact.name}\n${contact.phone}`);
    drawBlock(pdf, 364, 'Subject', order.title, WIDTH);
    drawBlock(pdf, 416, 'Description of work', order.description, WIDTH);
    drawBlock(pdf, 690, 'Terms', 'Please quote the work order number on your invoice.', WIDTH);
  }, LETTER);
}
