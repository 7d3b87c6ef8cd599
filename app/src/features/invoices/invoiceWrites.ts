import {
  checkInvoiceMove,
  checkSendable,
  draftInvoice,
  reviseInvoice,
  type Invoice,
  type InvoiceTerms,
  type NewInvoice,
} from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import { changing } from '../../services/sync/entry';
import type { Writes } from '../../services/workspace';
import type { Books } from './books';
import { issuedWith, markingBilled, now, todayIn, voidedWith } from './previews';

/** Nobody writes over an invoice whose total they haven't seen. */
const ifUnchanged = ['lines', 'taxRate'] as const;

/** The changes to one job's invoices. Each runs the rules first, and so also works offline. */
export function invoiceWrites(writes: Writes, books: Books, memberId: string) {
  function drafted(terms: Omit<NewInvoice, 'jobId'>) {
    const input = { ...terms, id: newId(), jobId: books.job.id };
    const draft: Invoice = {
      ...draftInvoice(input, books, { today: todayIn(books), newId }),
      id: input.id,
      number: null,
      createdBy: memberId,
      createdAt: now(),
    };
    // The lines go along, so that the server saves what was shown even if the job has moved on.
    return { draft, body: { ...input, lines: draft.lines } };
  }

  return {
    create(terms: InvoiceTerms = {}) {
      const { draft, body } = drafted(terms);
      return writes.create('invoices', body, { preview: draft, also: markingBilled(books, draft) });
    },

    correct(replaced: Invoice, terms: InvoiceTerms) {
      const { draft, body } = drafted({ ...terms, replacesId: replaced.id });
      checkSendable(draft);
      const payments = books.paymentsOf(replaced);
      const preview = { ...draft, ...issuedWith(draft, payments, books) };
      const voided = { ...voidedWith(replaced, []), replacedById: draft.id };
      const also = [
        changing('invoices', replaced.id, voided),
        ...payments.map(({ id }) => changing('payments', id, { invoiceId: draft.id })),
        ...markingBilled(books, preview, { ...replaced, ...voided }),
      ];
      return writes.create('invoices', body, { preview, also });
    },

    edit(draft: Invoice, terms: InvoiceTerms) {
      const preview = reviseInvoice(draft, terms, books, newId);
      const also = markingBilled(books, { ...draft, ...preview });
      const wanted = { ...terms, lines: preview.lines };
      return writes.update('invoices', draft, wanted, { preview, also, ifUnchanged });
    },

    void(invoice: Invoice) {
      checkInvoiceMove(invoice, 'void');
      const preview = voidedWith(invoice, books.paymentsOf(invoice));
      const also = markingBilled(books, { ...invoice, ...preview });
      return writes.update('invoices', invoice, { status: 'void' }, { preview, also });
    },
  };
}
