import { readFile } from 'node:fs/promises';
import { performance } from 'node:perf_hooks';
import { createImaging, createReader, type ReadingContext } from '@vanclerk/assistant/documents';
import { LIMITS, type Reading } from '@vanclerk/core';
import * as samples from '@vanclerk/dev/samples/index';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  asPhoneSavesIt,
  drawPdf,
  plainPicture,
  RECEIPT,
  receiptHeic,
  receiptPdf,
  receiptPhoto,
  sizeOfRows,
  TILL_ROLL,
  writeRows,
  type Draw,
  type Row,
} from '../../support/documents';
import { hugePhotoHeader } from './hugePhoto';

const imaging = createImaging();
const reader = createReader({ processes: 1 });
afterAll(() => Promise.all([imaging.close(), reader.close()]));

const OHIO: ReadingContext = {
  docType: 'receipt',
  today: '2027-01-08',
  business: { name: 'Lee Plumbing', address: null, country: 'US', currency: 'USD', language: 'en' },
};
const FIELDS = { vendor: 'Harbour Hardware', date: '2026-11-23', amountMinor: 4290, taxMinor: 290 };
/** Where the receipt's total is printed, as fractions of the page. */
const TOTAL_AT = { x: 0.85, y: 0.74 };

const photo = await receiptPhoto();
const edited = (edit: (picture: Sharp) => Sharp) => edit(sharp(photo)).jpeg().toBuffer();
const onReceiptPaper = (draw: Draw) => drawPdf(draw, { size: sizeOfRows(RECEIPT) });

/** As the server does it: each upload is prepared, and the stored files are read. */
async function read(uploads: Buffer[], business: Partial<ReadingContext['business']> = {}) {
  const files = await Promise.all(uploads.map(async bytes => (await imaging.prepare(bytes)).bytes));
  return reader.read(files, { ...OHIO, business: { ...OHIO.business, ...business } });
}

function expectTotalAt({ evidence }: Reading, { x, y }: typeof TOTAL_AT) {
  const [a, , c] = evidence.amountMinor!.box!;
  expect(Math.hypot((a.x + c.x) / 2 - x, (a.y + c.y) / 2 - y)).toBeLessThan(0.02);
}

describe('a photo', () => {
  it.each([
    ['in HEIC', receiptHeic],
    ['with EXIF orientation 6', () => asPhoneSavesIt(photo)],
    ['white on black', () => edited(picture => picture.negate())],
    ['of faded print', () => edited(picture => picture.linear(0.15, 200))],
    ['in dim light', () => edited(picture => picture.linear(0.15, 0))],
    ['out of focus', () => edited(picture => picture.blur(2.5))],
  ])('%s gives the same fields in the same places', async (_, make) => {
    const reading = await read([await make()]);

    expect(reading).toMatchObject({ fields: FIELDS, pageTurns: [0] });
    expectTotalAt(reading, TOTAL_AT);
  });

  it.each([
    [90, 3, { x: 1 - TOTAL_AT.y, y: TOTAL_AT.x }],
    [180, 2, { x: 1 - TOTAL_AT.x, y: 1 - TOTAL_AT.y }],
    [270, 1, { x: TOTAL_AT.y, y: 1 - TOTAL_AT.x }],
  ])('turned by %i degrees needs %i quarter turns', async (degrees, turns, totalAt) => {
    const reading = await read([await edited(picture => picture.rotate(degrees))]);

    expect(reading).toMatchObject({ fields: FIELDS, pageTurns: [turns] });
    expectTotalAt(reading, totalAt);
  });

  it.each([7, -40, 155])('is read at a slant of %i degrees', async degrees => {
    const slanted = await edited(picture => picture.rotate(degrees, { background: 'sienna' }));

    expect((await read([slanted])).fields).toMatchObject(FIELDS);
  });

  it('is read when the receipt lies small on a table', async () => {
    const table = plainPicture(3000, 4000, 'sienna').composite([
      { input: photo, left: 400, top: 2600 },
    ]);

    expect((await read([await table.jpeg().toBuffer()])).fields).toMatchObject(FIELDS);
  });

  it('of a long receipt loses no row', async () => {
    const items = Array.from(
      { length: 120 },
      (_, index) => ['Washer', `${index + 1}.25`] as [string, string],
    );
    const { text } = await read([await receiptPhoto(items)]);

    expect(text.split(/\s+/)).toEqual(items.flat());
  });

  it('is joined with the next into one document', async () => {
    const [top, bottom] = await Promise.all(
      [RECEIPT.slice(0, 5), RECEIPT.slice(5)].map(receiptPhoto),
    );
    const reading = await read([top, await sharp(bottom).rotate(180).toBuffer()]);

    expect(reading).toMatchObject({
      fields: FIELDS,
      pageTurns: [0, 2],
      evidence: { vendor: { page: 1 }, amountMinor: { page: 2 } },
    });
  });

  it.each([
    ['de', 'CH', 'CHF', 'Möller Großhandel GmbH', ['Summe', '42,90 €'], 'EUR'],
    ['fr', 'FR', 'EUR', 'Matériaux François SARL', ['Total TTC', '42,90€'], 'EUR'],
    ['en', 'ES', 'EUR', 'Ferretería Muñoz', ['Total', '42,90 €'], 'EUR'],
    ['en', 'IE', 'EUR', 'Newry Timber Ltd', ['Total', '£42.90'], 'GBP'],
  ] as const)(
    'keeps accents and currency signs, in %s in %s',
    async (language, country, own, vendor, total, currency) => {
      const rows: Row[] = [vendor, '23/11/2026 10:15', [...total]];
      const { fields } = await read([await receiptPhoto(rows)], {
        language,
        country,
        currency: own,
      });

      expect(fields).toMatchObject({ vendor, amountMinor: 4290, currency });
    },
  );
});

describe('a PDF', () => {
  const POOR_TEXT: Row[] = RECEIPT.map(() => ['T0TAL HARB0UR HARDVVARE', '98.76']);
  const drawScan: Draw = pdf => pdf.image(photo, 0, 0, { width: TILL_ROLL });

  it.each<[string, Draw]>([
    ['with text', pdf => writeRows(pdf, RECEIPT)],
    ['that is a scan', drawScan],
    [
      'whose scan hides poor text',
      pdf => {
        writeRows(pdf, POOR_TEXT);
        drawScan(pdf);
      },
    ],
    [
      'with poor invisible text over its scan',
      pdf => {
        drawScan(pdf);
        writeRows(pdf.addContent('3 Tr'), POOR_TEXT);
      },
    ],
    [
      "with a scanner's caption",
      pdf => {
        drawScan(pdf);
        pdf.fontSize(6).text('Scanned on page 1', 150, 172);
      },
    ],
  ])('%s gives what its page shows', async (_, draw) => {
    const reading = await read([await onReceiptPaper(draw)]);

    expect(reading.fields).toMatchObject(FIELDS);
    expect(reading.text.match(/42\.90|98\.76/g)).toEqual(['42.90']);
    expectTotalAt(reading, TOTAL_AT);
  });

  it('is read on a page that is displayed turned', async () => {
    const reading = await read([
      await onReceiptPaper(pdf => {
        Object.assign(pdf.page.dictionary.data, { Rotate: 90 });
        writeRows(pdf, RECEIPT);
      }),
    ]);

    expect(reading).toMatchObject({ fields: FIELDS, pageTurns: [3] });
    expectTotalAt(reading, { x: 1 - TOTAL_AT.y, y: TOTAL_AT.x });
  });

  it('has its vendor read from the logo', async () => {
    const logo = await receiptPhoto(RECEIPT.slice(0, 1));
    const smallPrint = Array(4).fill('Goods remain ours until paid for');
    const invoice = await drawPdf(pdf => {
      pdf.image(logo, 0, 0, { width: 300 }).translate(0, 40);
      writeRows(pdf, [...RECEIPT.slice(1), ...smallPrint]);
    });

    expect((await read([invoice])).fields).toMatchObject(FIELDS);
  });

  it('hands over the invoice that is embedded in it', async () => {
    const xml = `<rsm:CrossIndustryInvoice xmlns:rsm="urn:rsm" xmlns:ram="urn:ram">
      <rsm:ExchangedDocument><ram:ID>FX-2026-77</ram:ID></rsm:ExchangedDocument>
      <rsm:SupplyChainTradeTransaction><ram:ApplicableHeaderTradeSettlement>
        <ram:InvoiceCurrencyCode>USD</ram:InvoiceCurrencyCode>
        <ram:SpecifiedTradeSettlementHeaderMonetarySummation>
          <ram:GrandTotalAmount>42.90</ram:GrandTotalAmount>
        </ram:SpecifiedTradeSettlementHeaderMonetarySummation>
      </ram:ApplicableHeaderTradeSettlement></rsm:SupplyChainTradeTransaction>
    </rsm:CrossIndustryInvoice>`;
    const invoice = await onReceiptPaper(pdf => {
      pdf.file(Buffer.from('<terms/>'), { name: 'conditions.xml' });
      pdf.file(Buffer.from(xml), { name: 'factur-x.xml' });
      writeRows(pdf, RECEIPT);
    });

    expect((await read([invoice])).fields.number).toBe('FX-2026-77');
  });
});

describe('the sample', () => {
  async function fieldsOf(name, docType) {
    const file = await readFile(new URL(`../../../dev/samples/${name}`, import.meta.url));
    const business = { ...OHIO.business, name: 'Brightwell Home Services' };
    return (await reader.read([file], { docType, today: '2026-10-17', business })).fields;
  }

  it.each([
    ['receipt.jpg', 'receipt', 'USD', samples.HARLOW_RECEIPT],
    ['receipt-fr.jpg', 'receipt', 'EUR', samples.FRENCH_RECEIPT],
    ['receipt-de.jpg', 'receipt', 'EUR', samples.GERMAN_RECEIPT],
    ['receipt-es.jpg', 'receipt', 'EUR', samples.SPANISH_RECEIPT],
    ['supplier-invoice.pdf', 'supplier_invoice', 'USD', samples.CORBIN_INVOICE],
  ])('%s gives its vendor, date, job and amounts', async (name, docType, currency, purchase) => {
    const { vendor, date, amountMinor, taxMinor, taxes, lines } = samples.expenseOf(purchase);

    expect(await fieldsOf(name, docType)).toMatchObject({
      vendor,
      date,
      amountMinor,
      taxMinor,
      taxes,
      currency,
      orderReference: purchase.orderReference ?? null,
      lines: lines.map(({ sku, totalMinor }) => ({ sku, totalMinor })),
    });
  });

  it('of a tool rental keeps the narrow spaces of its heading', async () => {
    const taken = await samples.receiptPhoto(imaging, samples.TALLIS_RECEIPT, { tilt: 2 });

    expect((await read([Buffer.from(taken)])).fields.vendor).toBe(samples.TALLIS_RECEIPT.vendor);
  });

  it('work-order.pdf is read as it was drawn', async () => {
    const { client, site, wanted, number, title } = samples.FENWICK_ORDER;

    expect(await fieldsOf('work-order.pdf', 'work_order')).toMatchObject({
      clientName: client,
      address: site,
      date: wanted,
      number,
      title,
    });
  });
});

describe('containment', () => {
  const grain = (mean: number) =>
    sharp(
      Uint8Array.from({ length: 600 * 800 }, (_, index) => mean + 8 * Math.sin(index ** 2)),
      {
        raw: { width: 600, height: 800, channels: 1 },
      },
    )
      .jpeg()
      .toBuffer();
  const tooManyPages: Draw = pdf => Array.from({ length: LIMITS.pagesRead }, () => pdf.addPage());

  it.each([
    ['a blank photo', 'no_text', () => grain(220)],
    ['a single pixel', 'no_text', () => plainPicture(1, 1, 'white').png().toBuffer()],
    ['a sliver', 'no_text', () => plainPicture(2, 10_000, 'white').png().toBuffer()],
    [
      'a blank PDF the size of a wall',
      'no_text',
      () => drawPdf(() => {}, { size: [14_000, 14_000] }),
    ],
    ['a dark photo', 'too_dark', () => grain(12)],
    ['a locked PDF', 'locked_pdf', () => receiptPdf(RECEIPT, { userPassword: 'secret' })],
    ['a PDF past the limit', 'too_many_pages', () => drawPdf(tooManyPages)],
    ['a photo past the limit', 'page_too_large', hugePhotoHeader],
    ['half a photo', 'damaged', async () => photo.subarray(0, photo.length / 2)],
    ['a PDF of nothing', 'damaged', async () => Buffer.from('%PDF-1.7\n')],
  ])('%s fails as %s', async (_, reason, make) => {
    await expect(reader.read([await make()], OHIO)).rejects.toMatchObject({ reason });
  });

  it('counts photos as pages', async () => {
    await expect(reader.read(Array(LIMITS.pagesRead + 1).fill(photo), OHIO)).rejects.toMatchObject({
      reason: 'too_many_pages',
    });
  });

  it('gives up on a document that takes too long, and on all once it is closed', async () => {
    const hasty = createReader({ processes: 1, keepWarm: false, timeoutMs: 1 });

    await expect(hasty.read([photo], OHIO)).rejects.toMatchObject({ reason: 'timed_out' });
    await hasty.close();
    await expect(hasty.read([photo], OHIO)).rejects.toMatchObject({ reason: 'reader_error' });
  });

  it('queues documents, and leaves the event loop idle while they are read', async () => {
    const files = [await receiptHeic(), await receiptPdf(), photo];
    const before = performance.eventLoopUtilization();
    const readings = await Promise.all(files.map(file => read([file])));

    expect(readings).toMatchObject(files.map(() => ({ fields: FIELDS })));
    expect(performance.eventLoopUtilization(before).utilization).toBeLessThan(0.5);
  });
});
