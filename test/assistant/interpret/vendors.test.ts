import { expect, test } from 'vitest';
import { read, type Setting } from './compose';

function vendorOf(head: string, foot = '', setting?: Setting) {
  const text = `${head}\n14 Mill Road\nTel 419 555 0100\nHose clamp     4.20\nTotal          4.20\n${foot}`;
  const { fields, evidence } = read(text, setting);
  return [fields.vendor, evidence.vendor?.doubt];
}

test.each([
  '^Everything For The Job',
  '^ALLES FÜRS HANDWERK',
  '^Siempre Cerca De Casa',
  '^Bâtir ensemble',
])('a slogan is doubted where no name can be read: %s', slogan =>
  expect(vendorOf(slogan)[1]).toBe('unconfirmed'),
);

test('a name wins over the slogan above it', () => {
  expect(vendorOf('Built Better Every Day\nQuillon Hardware')).toEqual(['Quillon Hardware', null]);
});

test("a firm may have a slogan's word in its name", () => {
  expect(vendorOf('^Always Dry Roofing LLC')).toEqual(['Always Dry Roofing LLC', null]);
});

test('a faint name is doubted, unless the document repeats it', () => {
  const faint = { confidence: 0.6 };
  expect(vendorOf('^Quillon', '', faint)).toEqual(['Quillon', 'hard_to_read']);
  expect(vendorOf('^Quillon', 'www.quillon.com', faint)).toEqual(['Quillon', null]);
});

test('the spelling that is repeated wins over the heading', () => {
  const foot = 'Goods stay with Harbeck until paid\nAsk for a Harbeck account';
  expect(vendorOf('^Marbeck Ltd', foot)).toEqual(['Harbeck Ltd', null]);
});

test("the footer gives back a logo's first letter", () => {
  expect(vendorOf('^UILLON', 'Ask for a Quillon account')).toEqual(['Quillon', null]);
});

test('two spellings, each read once, are a doubt', () => {
  expect(vendorOf('^Marbeck Ltd', 'Ask for a Harbeck account')[1]).toBe('hard_to_read');
});

test("a PDF's own text is never respelled", () => {
  const foot = 'Goods stay with Harbeck until paid\nAsk for a Harbeck account';
  expect(vendorOf('^Marbeck Ltd', foot, { source: 'pdf' })).toEqual(['Marbeck Ltd', null]);
});

test.each([
  'Denner Haustechnik GmbH',
  'Shell Beach Hardware',
  'Morrison Timber Ltd',
  'Staples & Sons',
  "Wendy's Welding",
  'Darty Serrurerie',
  'Hofer Schlosserei',
  'Soriana Cerrajeros',
])('%s is not the chain whose name it shares', name => {
  expect(vendorOf(`^${name}`)).toEqual([name, null]);
});

test.each([
  ['Morrisons Daily', 'Morrisons'],
  ['Esso Tankstelle', 'Esso'],
  ['Screwfix Harrogate', 'Screwfix'],
])('%s is a branch of %s', (branch, chain) => {
  expect(vendorOf(`^${branch}`)).toEqual([chain, null]);
});

test("a chain's web address shows that a longer name is its branch", () => {
  expect(vendorOf('^Wickes Harrogate', 'www.wickes.co.uk')).toEqual(['Wickes', null]);
});

test("a name a letter away from a chain's is offered both ways, unless the document settles it", () => {
  const { fields, evidence } = read('^Granger\nTotal     4.20');
  expect(fields.vendor).toBe('Grainger');
  expect(evidence.vendor).toMatchObject({
    doubt: 'hard_to_read',
    alternatives: [{ value: 'Granger' }],
  });
  expect(vendorOf('^Granger', 'www.grainger.com')).toEqual(['Grainger', null]);
  expect(vendorOf('^Granger', '', { source: 'pdf' })).toEqual(['Granger', null]);
});
