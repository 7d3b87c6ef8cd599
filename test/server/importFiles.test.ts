import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileForm, preview } from '../support/imports';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const american = await server.business();
const german = await server.business({ locale: 'de', country: 'DE', currency: 'EUR' });

const rowsOf = async (content, caller = american, kind = 'parts') => {
  const { samples, badRows } = await preview(caller, kind, content);
  return [...samples.map(({ values }) => values), ...badRows.map(b => `${b.row}: ${b.message}`)];
};
const pricesOf = async (cells: string[], caller) =>
  (
    await rowsOf(
      ['Name;Price', ...cells.map((cell, at) => `Part ${at};${cell}`)].join('\n'),
      caller,
    )
  ).map(row => row.unitPriceMinor ?? row);
const send = content => american.request('POST', '/imports?kind=parts', fileForm(content));

const CLEAN = 'Name,Barcode,Price\nHeizkörper,0050000463916,1250.00\nValve ¾ in,,12.50\n';
const EXCEL = 'Name;Barcode;Price\r\nHeizkörper;0050000463916;1.250,00\r\nValve ¾ in;;12,50\r\n';

test.each(
  Object.entries({
    'clean text': CLEAN,
    'semicolons and decimal commas': EXCEL,
    'a byte order mark': `\ufeff${EXCEL}`,
    'Windows-1252': Buffer.from(EXCEL.replace('12,50', '12,50 \x80'), 'latin1'),
    'UTF-16 with tabs': Buffer.from(`\ufeff${EXCEL.replaceAll(';', '\t')}`, 'utf16le'),
    'a title above the headings': `Price list, spring;;\n\nPrice;;\n${EXCEL}`,
    'a line that names the separator': `sep=;\n${EXCEL}`,
    'empty rows and columns': EXCEL.replace(/^(?=.)/gm, ';').replaceAll('\r\n', ';;\r\n;;;\r\n'),
    'a rule under the table': `${CLEAN}==========\n`,
    'no-break spaces': CLEAN.replaceAll(' ', '\u00a0'),
    'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
    'headings repeated further down': CLEAN.replace('Valve', 'Name,Barcode,Price\nValve'),
    'a barcode kept as text': CLEAN.replace('0050000463916', '="0050000463916"'),
    'quoted dollars': CLEAN.replace('1250.00', '"$1,250.00"'),
    'spaces before quoted cells': CLEAN.replace(',1250.00', ' , "1,250.00"'),
    'capital headings': CLEAN.replace(/.*/, ' ITEM_NAME ,UPC,UNIT PRICE (USD)'),
    'French headings': EXCEL.replace(/.*/, 'Désignation;Code-barres;Prix unitaire HT'),
    'German headings': EXCEL.replace(/.*/, 'Bezeichnung;EAN;VK netto in EUR'),
    'Spanish headings': EXCEL.replace(/.*/, 'DESCRIPCION;Código de barras;Precio de venta'),
  }),
)('a price list with %s gives the same parts', async (_name, content) => {
  expect(await rowsOf(content)).toEqual([
    { name: 'Heizkörper', barcode: '0050000463916', unitPriceMinor: 125000 },
    { name: 'Valve ¾ in', unitPriceMinor: 1250 },
  ]);
});

test('the row "Rohr;12,50" is 1250 minor units, even without headings', async () => {
  for (const caller of [german, american]) {
    expect(await rowsOf('Rohr;12,50', caller)).toEqual([{ name: 'Rohr', unitPriceMinor: 1250 }]);
  }
});

test.each(['latin1', 'utf8'])('one accented word, far down a %s file, is read', async encoding => {
  const file = `Name,Other\n${`,${'x'.repeat(300)}\n`.repeat(1000)}Größe`;
  expect(await rowsOf(Buffer.from(file, encoding))).toEqual([{ name: 'Größe' }]);
});

test('an inch mark is no quotation mark', async () => {
  expect(await rowsOf('Name,SKU\nValve 3/4" brass,A\n"Tee 1/2"", copper",B')).toEqual([
    { name: 'Valve 3/4" brass', sku: 'A' },
    { name: 'Tee 1/2", copper', sku: 'B' },
  ]);
});

test('a number that could mean two is settled by its column, then the locale, or is named', async () => {
  expect(await pricesOf(['1.250', '12,50'], american)).toEqual([125000, 1250]);
  expect(await pricesOf(['1,250', '12.50'], german)).toEqual([125000, 1250]);
  expect(await pricesOf(['1,250', '0,380'], american)).toEqual([125, 38]);
  expect(await pricesOf(['1,250', '80'], american)).toEqual([125000, 8000]);
  expect(await pricesOf(['1.250', '80'], german)).toEqual([125000, 8000]);

  const named = expect.stringMatching(/^2: Selling price “1.250”: This could be thousands/);
  expect(await pricesOf(['1.250', '80'], american)).toEqual([8000, named]);
  expect(await pricesOf(['1,250', '2,50', '2.50'], american)).toEqual([250, 250, named]);
});

test('each bad row is named as a spreadsheet numbers it, with its cause', async () => {
  const file = [
    'Name,SKU,Barcode,Price',
    '"Two\nlines",A,,1.00',
    '',
    ',B,,2.00',
    'Tap,C,,on request',
    'Tee,D,,-4.00',
    'Pump,E,4.01235E+12,5.00',
    'Again,a,,6.00',
    'Split,F,,12,50',
    'Total,,,99.00',
  ];
  expect(await rowsOf(file.join('\n'))).toEqual([
    { name: 'Two\nlines', sku: 'A', unitPriceMinor: 100 },
    '4: Name is missing.',
    '5: Selling price “on request”: Enter an amount in digits.',
    '6: Selling price “-4.00”: This can’t be negative.',
    expect.stringContaining('7: Barcode “4.01235E+12”: The spreadsheet rounded this code.'),
    '8: Row 2 is already about this part.',
    expect.stringContaining('9: This row has more cells than there are headings.'),
    '10: This looks like the list’s total.',
  ]);
});

test('a name and an address in pieces are put together the local way', async () => {
  const de = 'Firma;Vorname;Name;Straße;Hausnr.;PLZ;Ort\n;Jan;Weiß;Ring;3;01067;Dresden';
  expect(await rowsOf(`${de}\nBau AG;Eva;Roth;Weg;1;50667;Köln`, german, 'clients')).toEqual([
    { name: 'Jan Weiß', address: 'Ring 3, 01067 Dresden' },
    { name: 'Bau AG', address: 'Weg 1, 50667 Köln', contactName: 'Eva Roth' },
  ]);
  const en =
    'First Name,Last Name,Street,City,State,ZIP\nGrace,Lee,218 Alder St,Millbrook,OH,44691';
  expect(await rowsOf(en, american, 'clients')).toEqual([
    { name: 'Grace Lee', address: '218 Alder St, Millbrook, OH 44691' },
  ]);
});

test.each([
  ['a workbook', Buffer.from('PK\x03\x04\x14\0\0\0[Content_Types].xml'), 'Save As > CSV UTF-8'],
  ['a photo', Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF\0', 'latin1'), 'isn’t a CSV file'],
  ['an empty file', '', 'no rows'],
  ['headings alone', 'Name,Price\n', 'no rows'],
  ['an open quotation mark', 'Name\nTap\n"Tee\nPump', 'Row 3 never ends'],
  ['50,001 rows', `Name\n${'Tap\n'.repeat(50_001)}`, 'at most 50,000 rows'],
])('%s is refused with what to do', async (_name, content, advice) => {
  expect((await refusal(422, send(content))).message).toContain(advice);
});

test('no bytes make an import throw or hang', async () => {
  // prettier-ignore
  const pieces = fc.constantFrom(
    'Name', 'Price', 'EAN', 'Stock', ',', ';', '\t', '"', '\n', '\r\n', '\ufeff', '1,250', '-', '1e999',
    '9'.repeat(30), '=1+1', "'", ':names', '$1', '?', '\\', 'ü', '\ud83d', '__proto__', ' ', '\x1f',
  );
  const csvLike = fc.string({ unit: pieces, minLength: 20, maxLength: 80 });
  const files = fc.oneof(
    fc.uint8Array({ maxLength: 300, size: 'max' }),
    csvLike,
    csvLike.map(text => `Name;Price;EAN\n${text}`),
  );
  const isAnswered = async content => [201, 422].includes((await send(content)).statusCode);
  await fc.assert(fc.asyncProperty(files, isAnswered), { numRuns: 80, timeout: 10_000 });
}, 60_000);
