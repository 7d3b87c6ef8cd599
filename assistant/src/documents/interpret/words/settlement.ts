import { lexicon } from './lexicon';

type SettlementWord =
  | 'paid'
  | 'unpaid'
  | 'refund'
  /** Of goods for a refund, or of what was hired. */
  | 'return'
  | 'negation'
  /** Has one of these words in it, and says nothing of the purchase. */
  | 'aside';

/** What a document says of its own payment. */
export const findSettlementWords = lexicon<SettlementWord>({
  en: {
    paid: 'paid, paid in full, paid with thanks, paid by, payment received, received with thanks',
    unpaid: `unpaid, not paid, if paid, to be paid, must be paid, until paid, amount paid,
      on account, please remit, remit to, please pay`,
    refund: `refund, refunded, total refund, refund total, refund due, refund amount,
      refund to, refunded to, customer refund, sales return, total credit, credit total`,
    return: 'return',
    negation: 'no, not, non',
    aside:
      'carriage paid, freight paid, postage paid, duty paid, tax paid, vat paid, return to, return by',
  },
  fr: {
    paid: 'payé, payée, acquittée, réglé, réglée, pour acquit',
    unpaid: 'impayé, non payé, à régler, en compte, déjà réglé, déjà payé',
    refund: 'remboursement, remboursé, à rembourser, retour marchandise, total avoir',
    return: 'retour',
    negation: 'pas, aucun, sans, ni',
    aside: 'port payé, retour le, aller retour',
  },
  de: {
    paid: 'bezahlt, dankend erhalten, betrag erhalten, beglichen',
    unpaid: 'unbezahlt, bitte überweisen, zahlbar, auf rechnung, bereits bezahlt',
    refund: `retoure, erstattung, rückerstattung, warenrücknahme, warenrückgabe,
      auszahlung, gutschriftsbetrag`,
    return: 'rückgabe',
    negation: 'nein, nicht, kein, keine, ohne',
    aside: 'porto bezahlt, fracht bezahlt, rückgabe am, rückgabe bis',
  },
  es: {
    paid: 'pagado, pagada, cobrado, cobrada',
    unpaid: 'pendiente de pago, impagada, a crédito',
    refund: 'reembolso, total a devolver, total abono, ticket de devolución',
    return: 'devolución',
    negation: 'sin',
    aside: 'porte pagado, flete pagado, contra reembolso, devolución el',
  },
});
