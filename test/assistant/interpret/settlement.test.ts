import { describe, expect, test } from 'vitest';
import { slip } from './compose';

const INVOICE = { docType: 'supplier_invoice', source: 'pdf' } as const;

describe('a refund', () => {
  test('in full has the amounts of its purchase', () => {
    const rows = 'Valve: 20.00 / Subtotal: 20.00 / Tax: 1.45 / Total: 21.45';
    expect(slip(rows.replaceAll(': ', ': -')).fields).toEqual({
      ...slip(rows).fields,
      isRefund: true,
    });
  });

  test.each([
    ['REFUND', true],
    ['Refund No. 4411', true],
    ['RETURN     03/01/2027 10:15', true],
    ['Sale: 03/01/2027 / Refund: 03/04/2027', true],
    ['NO REFUND', false],
    ['Keine Rückgabe', false],
    ['Pas de remboursement', false],
    ['Sin devolución', false],
    ['Return to:', false],
    ['Out: 03/01/2027 / Return: 03/04/2027', false],
    ['Out            Return / 03/01/2027     03/04/2027', false],
  ])('is told by "%s": %s', (notice, isRefund) => {
    expect(slip(`${notice} / Breaker: 40.00 / Total: 40.00`).fields.isRefund).toBe(isRefund);
  });

  test.each([
    ['Labour - $200.00 / Parts - $50.00 / Total - $250.00', false],
    ['Total – 250.00', false],
    ['Total -$250.00', true],
    ['Total: - 250.00', true],
    ['Total EUR - 250.00', true],
  ])('is told by a minus, and not by a dash, in "%s": %s', (rows, isRefund) => {
    expect(slip(rows, INVOICE).fields).toMatchObject({ amountMinor: 25000, isRefund });
  });
});

test.each([
  ['PAID', true],
  ['Not yet paid', false],
  ['Paid: No', false],
  ['Noch nicht bezahlt', false],
  ['Non payée', false],
  ['No pagado', false],
  ['Date paid:', null],
  ['Port payé', null],
])('an invoice that says "%s" is paid: %s', (notice, isPaid) => {
  expect(slip(`Breaker: 40.00 / Total: 40.00 / ${notice}`, INVOICE).fields.isPaid).toBe(isPaid);
});

describe('a due date', () => {
  test.each([
    ['Terms: 30 days', '2027-03-31'],
    ['Payment due in 14 days. Returns within 90 days.', '2027-03-15'],
    ['Terms net 30     Warranty 90 days', '2027-03-31'],
    ['Terms: 30 days, end of month', null],
  ])('by "%s" is %s', (terms, dueDate) => {
    const { fields } = slip(`Invoice date: 03/01/2027 / Total: 40.00 / ${terms}`, INVOICE);
    expect(fields.dueDate).toBe(dueDate);
  });

  test('is offered both ways round in a country that has no one order', () => {
    const rows = 'Invoice date: 02/03/2027 / Due date: 04/03/2027 / Total: 40.00';
    expect(slip(rows, { ...INVOICE, country: 'CA' }).evidence.dueDate).toMatchObject({
      doubt: 'date_order',
      alternatives: [{ value: '2027-04-03' }],
    });
  });
});
