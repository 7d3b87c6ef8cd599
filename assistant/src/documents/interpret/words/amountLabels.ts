import { lexicon } from './lexicon';

export type AmountLabel =
  /** Names the final sum beyond doubt. */
  | 'grandTotal'
  | 'total'
  /** Heads many a column, and now and then a total. */
  | 'amount'
  | 'due'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'taxTotal'
  /** "Total including tax" is a total, but "total includes tax of" is the tax. */
  | 'including'
  | 'containing'
  | 'excluding'
  | 'cash'
  | 'card'
  | 'paid'
  | 'change'
  | 'tip'
  | 'rounding'
  | 'discount'
  | 'surcharge'
  /** A deposit or an old balance: what makes the amount due differ from the total. */
  | 'account'
  | 'carried'
  /** Looks like money or a total, and is neither. */
  | 'aside';

export const findAmountLabels = lexicon<AmountLabel>(
  {
    en: {
      grandTotal: `grand total, invoice total, total invoice, invoice amount, invoice value,
        order total, total sale, sale total, total purchase, purchase total, total amount,
        total amt, gross total, total gross, total payable, total amount payable, total to pay,
        rounded total, total rounded, total after rounding, nett total,
        final total, receipt total, bill total, check total, transaction total, credit total,
        total credit, credit note total, total refund, refund total, total this invoice, this sale,
        this ticket, this invoice, total charges, current charges, new charges`,
      total: 'total, totals, tot, ttl, tl, total sales, gross, gross amount',
      amount: 'amount, amt, sale, purchase, refund, fuel sale',
      due: `amount due, balance due, total due, due, balance, bal, bal due, amt due, to pay,
        please pay, amount payable, payable, pay this amount, balance to pay, amount owing,
        balance owing, outstanding, total outstanding, total amount due, payment due, now due,
        net payable`,
      subtotal: `subtotal, sub ttl, subtl, sbtl, sttl, sub tot, stotal, mdse, merchandise,
        merchandise total, items total, item total, goods, goods total, total goods, goods value,
        material total, food total`,
      net: `net, nett, net total, total net, net amount, net amt, net value, taxable,
        taxable amount, taxable amt, vatable, pre tax, tax base`,
      tax: `tax, taxes, tx, txtl, sales tax, state tax, city tax, county tax, local tax, vat, gst,
        hst, pst, qst, rst, sst, service tax, tax amount, tax amt, vat amount, gst amount, gst amt,
        gst payable, tax due`,
      taxTotal: `total tax, total taxes, tax total, total sales tax, total vat, vat total,
        total gst, gst total, total hst`,
      including: 'incl, inc, including, inclusive, included, with, w/, after',
      containing: 'includes, include, of which, included in total',
      excluding: 'excl, exc, ex, excluding, exclusive, exclude, excluded, before, without',
      cash: `cash, cash tend, cash tendered, cash received, cash paid, tendered, tender, tend,
        received`,
      card: `card, visa, mastercard, master, mc, amex, american express, discover, maestro, debit,
        credit, credit card, debit card, debit tend, credit tend, visa tend, eftpos, eft, interac,
        contactless, paypal, apple pay, google pay, cheque, on account, charged`,
      paid: 'paid, payment, amount paid, paid amount, total paid, total payment, total tendered',
      change: 'change, change due, cash change, your change, chg, chng, cg, change amt, cash back',
      tip: 'tip, tips, gratuity, grat',
      rounding: `rounding, round, rnd, round off, rounding adj, rounding adjustment, adjustment,
        adj`,
      discount: `discount, discounts, disc, coupon, promo, promotion, voucher, rebate, markdown,
        allowance, void`,
      surcharge: `shipping, freight, carriage, delivery, postage, handling, surcharge,
        service charge, service chg, svc chg, srv chg, serv chg, serv charge, environmental fee,
        eco fee, restocking, packing`,
      account: `deposit, previous balance, prior balance, balance forward, balance brought forward,
        opening balance, previous, prior, arrears, past due, overdue, account balance, prepaid,
        prepayment, advance, down payment, payments received, payment received,
        less payments, paid to date, retention, retainage, holdback,
        cis deduction`,
      carried: 'carried forward, brought forward, carried over, page total, continued',
      aside: `points, pts, saved, saving, savings, you save, total qty, total quantity, total items,
        total item, items sold, item count, number of items, no of items, remaining, card balance,
        new balance, available, reward, rewards, loyalty, was, reg price, regular price, suggested,
        credit limit, weight, gallons, litres, liters, year to date`,
    },
    fr: {
      grandTotal: `total ttc, montant ttc, montant total, total à payer, total général,
        total facture, total de la facture, total net ttc, net ttc, total avoir, total de l'avoir,
        total ticket, total tvac, total à rembourser, somme totale,
        total toutes taxes comprises`,
      total: 'ttc, tvac, totaux, somme',
      amount: 'montant, mt, achat, vente, montant réel',
      due: `à payer, net à payer, reste à payer, reste dû, solde, solde dû, solde à payer,
        montant dû, total dû, à régler, net à régler, reste à régler, à rembourser, net à déduire,
        à votre crédit`,
      subtotal: `sous total, ss total, total partiel, total marchandises, total brut,
        total produits`,
      net: `ht, total ht, montant ht, net ht, total net ht, hors taxe, hors taxes, hors tva, htva,
        base, base ht, base tva`,
      tax: 'tva, tps, tvq, tvh, tvp, taxe, montant tva, mt tva',
      taxTotal: 'total tva, total des taxes, tva totale, total de la tva, montant total tva',
      containing: 'dont',
      including: 'inclus, incluse, incluses, compris, comprise, comprises, avec, après',
      excluding: 'hors, avant, sans',
      cash: 'espèces, espèce, esp, comptant, liquide, reçu, argent, perçu',
      card: `cb, carte, carte bancaire, carte bleue, sans contact, bancontact, twint,
        ticket restaurant, titre restaurant, virement, prélèvement`,
      paid: 'payé, paiement, règlement, réglé, total payé, montant payé, encaissé',
      change: 'rendu, monnaie, rendu monnaie, à rendre, monnaie rendue, rendu espèces',
      tip: 'pourboire',
      rounding: 'arrondi, arrondissement',
      discount: 'remise, remises, réduction, rabais, ristourne, escompte, bon de réduction',
      surcharge: `port, frais de port, livraison, transport, emballage, éco participation, éco part,
        éco contribution, écotaxe, frais de facturation, frais de gestion`,
      account: `acompte, acomptes, arrhes, déjà réglé, déjà payé, solde antérieur, solde précédent,
        ancien solde, retenue de garantie`,
      carried: 'report, à reporter',
      aside: `fidélité, cagnotte, avantage, avantages, économie, économies, économisé, cumul,
        capital, nombre d'articles, nb articles, indemnité, pénalité, pénalités, poids, éligible,
        par personne`,
    },
    de: {
      grandTotal: `gesamtbetrag, gesamtsumme, rechnungsbetrag, rechnungssumme, rechnungsendbetrag,
        endbetrag, endsumme, bruttobetrag, bruttosumme, summe brutto, gesamt brutto, betrag brutto,
        gutschriftsbetrag, gutschriftbetrag, bonsumme, totalbetrag, rechnungstotal, rechnungswert`,
      total: 'summe, gesamt, brutto, gesamtpreis, bruttoumsatz, insgesamt',
      amount: 'betrag, umsatz, wert',
      due: `zu zahlen, zahlbetrag, zu zahlender betrag, zu bezahlen, restbetrag, offener betrag,
        noch zu zahlen, fälliger betrag, zahlungsbetrag, restforderung, erstattungsbetrag`,
      subtotal: `zwischensumme, zw summe, zwischentotal, warenwert, positionssumme,
        summe positionen`,
      net: `netto, nettobetrag, nettosumme, nettowert, nettoumsatz, nettowarenwert, summe netto,
        gesamt netto, entgelt, steuerbasis, steuerpflichtig, basisbetrag, bemessungsgrundlage`,
      tax: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, steuern, steuerbetrag, mwst betrag',
      taxTotal: `summe mwst, mwst gesamt, gesamt mwst, mwst summe, summe ust, ust gesamt,
        steuersumme, total mwst, gesamtsteuer`,
      including: 'inkl, inklusive, mit',
      containing: 'enthalten, enthaltene, enthält, enth, davon, darin',
      excluding: 'exkl, exklusive, ohne, vor',
      cash: 'bar, bargeld, barzahlung, gegeben, geg, erhalten',
      card: `karte, kartenzahlung, ec, ec karte, ec cash, girocard, kreditkarte, bankomat, v pay,
        lastschrift, postcard, unbar, debitkarte`,
      paid: 'bezahlt, gezahlt, zahlung',
      change: 'rückgeld, rueckgeld, zurück, zurueck, wechselgeld, retourgeld, restgeld, herausgeld',
      tip: 'trinkgeld',
      rounding: 'rundung, rundungsdifferenz',
      discount: 'rabatt, nachlass, skonto, gutschein, abschläge, preisvorteil, abzug',
      surcharge: `versand, versandkosten, fracht, frachtkosten, porto, verpackung, zuschlag,
        zuschläge, lieferkosten, transportkosten, maut, mindermengenzuschlag, logistikpauschale`,
      account: `anzahlung, abschlagszahlung, vorauszahlung, bereits gezahlt, bereits bezahlt,
        akonto, saldovortrag, offene posten, alter saldo, einbehalt, sicherheitseinbehalt`,
      carried: 'übertrag, uebertrag, seitensumme',
      aside: `punkte, punktestand, payback, gespart, sparen, ersparnis, guthaben, gewicht,
        stammkapital, anzahl artikel, skontofähig, skontofähiger betrag`,
    },
    es: {
      grandTotal: `total factura, importe total, total a pagar, total compra, total ticket,
        total venta, gran total, total importe, monto total, total abono, total a devolver,
        total a abonar, valor total, total documento`,
      total: 'suma, totales',
      amount: 'importe, monto, venta, valor',
      due: `a pagar, por pagar, pendiente, importe pendiente, total pendiente, saldo,
        saldo pendiente, a abonar, a cobrar, líquido, neto a pagar`,
      subtotal: 'total bruto, importe bruto, suma importes, total parcial',
      net: `base imponible, base imp, b imponible, b imp, imponible, neto, importe neto, total neto,
        monto neto, gravado, gravada, total base`,
      tax: `iva, igic, ipsi, igv, itbis, itbms, isv, ieps, impuesto, impuestos, cuota, cuota iva,
        recargo de equivalencia, recargo equivalencia, rec equiv`,
      taxTotal: 'total iva, iva total, total impuestos, total cuota, total itbis, total igv',
      including: 'incluido, incluidos, incluida, con',
      containing: 'incluye',
      excluding: 'sin, antes de, excluido',
      cash: 'efectivo, entregado, entrega, contado, metálico, recibido, efectiu, su pago',
      card: `tarjeta, tarj, tarjeta bancaria, targeta, débito, crédito, transferencia, bizum,
        datáfono`,
      paid: 'pagado, pago, cobrado, total pagado, total entregado',
      change: `cambio, su cambio, vuelto, vuelta, devuelta, devuelto, a devolver, devolución,
        canvi`,
      tip: 'propina',
      rounding: 'redondeo, ajuste',
      discount: 'descuento, descuentos, dto, dcto, rebaja, bonificación, cupón, retención, irpf',
      surcharge: 'portes, envío, gastos de envío, flete, transporte, embalaje, recargo, ecotasa',
      account: `anticipo, a cuenta, entrega a cuenta, anterior, deuda, saldo anterior, señal,
        depósito, retención de garantía`,
      carried: 'suma y sigue, suma anterior',
      aside: `puntos, ahorro, ahorrado, ahorraste, acumulado, total artículos, num artículos, peso,
        por persona, por comensal`,
    },
  },
  5,
);
