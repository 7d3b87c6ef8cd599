import { lexicon } from './lexicon';

export type ReferenceLabel =
  /** The first four are also the titles that documents give themselves. */
  | 'invoice'
  | 'creditNote'
  | 'receipt'
  | 'workOrder'
  /** The buyer's own reference for an order. */
  | 'buyersOrder'
  | 'order'
  | 'reference'
  | 'transaction'
  /** Says only that a number follows. */
  | 'number'
  | 'other';

export const findReferenceLabels = lexicon<ReferenceLabel>(
  {
    en: {
      invoice: 'invoice, inv, tax invoice, sales invoice, vat invoice, commercial invoice',
      creditNote: `credit note, credit memo, credit memorandum, credit invoice, adjustment note,
        refund receipt, return receipt, credit no, credit number, credit ref, memo no, memo number`,
      receipt: 'receipt, rcpt, sales receipt, cash sale, cash bill, bill, slip, docket, ticket',
      workOrder: `work order, works order, wo, job order, service order, repair order, job sheet,
        job card, job ticket, work request, service request, maintenance request, repair request,
        service call, work authorization, work instruction, site instruction, subcontract order,
        variation order, change order, contractor instruction, maintenance order, dispatch ticket`,
      buyersOrder: `po, purchase order, customer po, cust po, your order, your ref, your reference,
        customer order, customer ref, customer reference, cust ref, order ref, order reference, job,
        job name, job ref, project, client ref`,
      order: `order, sales order, request, case, call, task, claim, tracking, instruction,
        dispatch`,
      reference: 'ref, reference, our ref, our reference, document, doc',
      transaction: 'transaction, trans, trn, txn, tran, check, chk, sale',
      number: 'no, number, num, nbr, #, id',
      other: `aid, mid, tid, app, application, site, batch, seq, survey, user, employee, cashier,
        pump, account, acct, a/c, customer, cust, client, vat, gst, hst, tax id, tax no, ein, abn,
        acn, reg, registration, company, co no, tel, phone, fax, mobile, po box, delivery note,
        packing slip, quote, page, terminal, auth, approval, merchant, card, store, register, till,
        table, member, serial, item, part, sort code, iban, routing, original invoice, orig invoice,
        against invoice, against inv, orig inv, original receipt, vendor, supplier, unit, policy,
        licence, license, bill to, invoice to, invoice address, invoice total, invoice amount,
        invoice date, order date, asset`,
    },
    fr: {
      invoice: 'facture, fact, facture client',
      creditNote: "avoir, facture d'avoir, note de crédit, ticket de retour, bon de retour",
      receipt: 'ticket de caisse, reçu, note, vente comptoir',
      workOrder: `ordre de service, ordre de travail, ordre de travaux, bon de travail,
        bon de travaux, bon d'intervention, demande d'intervention, ordre d'intervention,
        fiche d'intervention, demande de travaux, ordre de mission, ordre de réparation,
        demande de service, os, ot, bt, di`,
      buyersOrder: `votre commande, votre référence, votre réf, vos références, vos réf, v/réf,
        v/cde, réf client, référence client, réf commande, référence commande, réf chantier,
        chantier, référence chantier, bon de commande, commande client, affaire`,
      order: 'commande, cde, demande, dossier, intervention, ordre',
      reference: 'nos réf, notre réf, notre référence, nos références, n/réf, pièce',
      number: 'n, numéro',
      other: `siret, siren, rcs, ape, naf, tva, tps, tvq, compte, code client, téléphone, caisse,
        bl, bon de livraison, devis, facture d'origine, sur facture, lot, contrat, date de facture,
        date facture, total facture, adresse de facturation`,
    },
    de: {
      invoice: `rechnung, rechnungsnummer, rechnungsnr, rechnung nr, re nr, rg nr, rech nr,
        rechn nr, barrechnung, schlussrechnung, handelsrechnung, sammelrechnung, faktura`,
      creditNote: `gutschrift, gutschriftsnummer, gutschriftsnr, gutschriftnr, rechnungskorrektur,
        korrekturrechnung, stornorechnung, retourenbeleg, rückgabebeleg, retourengutschrift`,
      receipt: `beleg, belegnummer, belegnr, bon, bonnummer, bonnr, kassenbon, kassenbeleg,
        quittung, barverkauf`,
      workOrder: `arbeitsauftrag, reparaturauftrag, serviceauftrag, wartungsauftrag,
        handwerkerauftrag, instandsetzungsauftrag, instandhaltungsauftrag, kundendienstauftrag,
        montageauftrag, werkauftrag, auftragserteilung, beauftragung, auftragsannahme,
        auftragszettel, auftragsschein, schadensmeldung, störungsmeldung, mängelmeldung,
        einzelauftrag`,
      buyersOrder: `ihre bestellung, ihre bestellnummer, ihre bestellnr, ihr auftrag, ihr zeichen,
        ihre referenz, kommission, komm, bauvorhaben, bv, projekt, bestellnummer, bestellnr,
        bestellung, kundenreferenz, ihre auftragsnr, ihre auftragsnummer`,
      order: 'auftrag, auftragsnummer, auftragsnr, vorgang, vorgangsnummer, vorgangsnr, meldung',
      reference: 'referenz, unser zeichen, aktenzeichen, az, zeichen, dokument',
      transaction: 'transaktion, ta nr',
      number: 'nr, nummer',
      other: `kunde, kunden, kundennummer, kundennr, kd nr, steuernummer, steuer nr, st nr, ust id,
        ust idnr, uid, hrb, konto, blz, telefon, kasse, tisch, filiale, seite, lieferschein,
        lieferscheinnr, angebot, artikel, zu rechnung, zur rechnung, ursprungsrechnung, objekt,
        mieter, wohnung, rechnungsdatum, rechnungsbetrag, rechnungsadresse, rechnungsanschrift,
        auftragsdatum, auftraggeber, auftragnehmer, rechnungsempfänger, rechnungssumme`,
    },
    es: {
      invoice: 'factura, fra, fac, factura simplificada, factura electrónica, folio, serie, ncf',
      creditNote: 'abono, factura rectificativa, factura de abono, nota de crédito, nota de abono',
      receipt: 'recibo, tique, tiquet, boleta, comprobante, nota de venta',
      workOrder: `orden de trabajo, orden de servicio, orden de reparación, parte de trabajo,
        parte de avería, aviso de avería, aviso de reparación, solicitud de servicio,
        hoja de trabajo, solicitud de reparación, solicitud de intervención, solicitud de trabajo,
        hoja de encargo, orden de mantenimiento, solicitud de mantenimiento, orden de intervención`,
      buyersOrder: `su pedido, su referencia, su ref, s/ref, s/pedido, ref cliente,
        referencia cliente, orden de compra, obra, ref obra, pedido cliente`,
      order: 'pedido, orden, aviso, parte, expediente, solicitud, incidencia, encargo',
      reference: 'referencia, nuestra ref, nuestra referencia, documento',
      transaction: 'operación, op, transacción',
      number: 'nro',
      other: `cliente, cif, nif, rfc, rnc, ruc, rut, cuit, nit, teléfono, tlf, tfno, caja, mesa,
        tienda, página, albarán, presupuesto, cuenta, póliza, folio fiscal, factura original,
        factura rectificada, rectifica a, rectifica la factura, fecha factura, fecha de factura,
        total factura`,
    },
  },
  7,
);
