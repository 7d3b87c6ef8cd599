import { expect, it } from 'vitest';
import { correct } from '../../../assistant/src/documents/proofread/correct';
import { withSpacesRestored } from '../../../assistant/src/documents/proofread/spaces';

function corrected(ours: string, ourConfidence: number, theirs: string, confidence: number) {
  const span = (text: string) => ({ text, confidence: ourConfidence, start: 0, end: 1 });
  const characters = [...ours.replaceAll(' ', '')].map(span);
  const second = theirs.split(' ').map(text => ({ text, confidence }));
  return correct(ours.split(' ').map(span), characters, second)
    .map(word => word.text)
    .join(' ');
}

it.each([
  ['accents', 'Grun & Sohne, HauptstraBe', 'Grün & Söhne, Hauptstraße'],
  ['an accent that was read as a digit', 'presi6n', 'presión'],
  ['a dropped letter', 'Schraue', 'Schraube'],
  ['a sign before a price', 'Total 18.20', 'Total £18.20'],
  ['a sign that stands apart', '18,20 A', '18,20 € A'],
  ['a sign that was read as a letter', '18,20 E', '18,20 €'],
  ['a sign that was read as a third decimal', '18,206', '18,20€'],
  ['the digit that was lost before a sign', '18,2', '18,25€'],
])('restores %s', (_, ours, theirs) => {
  expect(corrected(ours, 0.99, theirs, 0.9)).toBe(theirs);
});

it.each([
  ['a digit', '38,20 14/03/26', '88,20 14/08/26'],
  ['the first digit of a price', '60.00', '£0.00'],
  ['a dollar sign', '$12.40 $ 3.10', '£12.40 £ 3.10'],
  ['an article number', 'RB0558', 'RBOSSB'],
  ['its spaces', 'Tube 15 mm', 'Tube15mm'],
  ['what Tesseract missed', 'Copper tube', ''],
])('keeps %s', (_, ours, theirs) => {
  expect(corrected(ours, 0.5, theirs, 0.96)).toBe(ours);
});

it('changes a letter only where the first reading is unsure and Tesseract is sure', () => {
  expect(corrected('UALUE', 0.6, 'VALVE', 0.9)).toBe('VALVE');
  expect(corrected('UALUE', 0.6, 'VALVE', 0.6)).toBe('UALUE');
  expect(corrected('VALVE', 0.99, 'UALUE', 0.9)).toBe('VALVE');
});

it('takes no accent from a word that Tesseract garbled', () => {
  expect(corrected('TOTAL', 0.99, 'TôfAL', 0.4)).toBe('TOTAL');
});

it.each([
  ['that both readings bear out', 0.3, 'BALL VALVE', 0.9, ['BALL', 'VALVE']],
  ['that only Tesseract saw', 0.01, 'BALL VALVE', 0.9, ['BALLVALVE']],
  ['that Tesseract saw elsewhere', 0.3, 'BAL LVALVE', 0.9, ['BALLVALVE']],
  ['of which Tesseract is unsure', 0.3, 'BALL VALVE', 0.6, ['BALLVALVE']],
])('judges a space %s', (_, belief, theirs, confidence, words) => {
  const part = (text: string) => ({ text, confidence: 1, start: 0, end: 1 });
  const characters = [...'2BALLVALVE'].map((text, index) => ({
    ...part(text),
    spaceBefore: index === 5 ? belief : 0,
  }));
  const second = theirs.split(' ').map(text => ({ text, confidence }));
  const restored = withSpacesRestored([part('2'), part('BALLVALVE')], characters, second);

  expect(restored.map(word => word.text)).toEqual(['2', ...words]);
});
