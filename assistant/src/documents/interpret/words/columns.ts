import { lexicon } from './lexicon';

export type Column =
  | 'position'
  | 'sku'
  | 'description'
  | 'qty'
  /** A quantity that isn't charged for: ordered, or still to come. */
  | 'otherQty'
  | 'unit'
  | 'price'
  | 'discount'
  | 'tax'
  | 'total';

export const findColumns = lexicon<Column>(
  {
    en: {
      position: 'line, ln, pos, no, #',
      sku: `sku, code, item no, item #, item number, item code, part, part no, part #, part number,
        product code, product no, product #, stock code, stock no, cat no, catalog, catalog no,
        model, upc, ean, ref, reference`,
      description: 'description, desc, item, items, product, details, particulars, goods, service',
      qty: `qty, quantity, qnty, quant, shipped, ship, shp, qty shipped, ship qty, qty ship,
        supplied, delivered, hours, hrs, units, tons, tonnes, yards, loads, days`,
      otherQty: `ordered, ord, order, qty ordered, order qty, qty ord, b/o, back order,
        backordered`,
      unit: 'unit, uom, um, per',
      price: 'price, unit price, u price, each, price each, rate, unit cost, cost, list, net price',
      discount: 'disc, discount',
      tax: 'tax, vat, gst, vat rate, tax rate, vat code, vc',
      total: `total, amount, amt, value, ext, extended, extension, ext price, extended price,
        line total, net, net amount, net value, total price, subtotal, goods value`,
    },
    fr: {
      position: 'ligne, n',
      sku: 'code article, réf article, code produit, n article',
      description: 'désignation, libellé, article, articles, produit, prestation',
      qty: 'qté, quantité, qt, qté livrée, livré, nombre, nb',
      otherQty: 'commandé, qté commandée, qté cdée, reliquat',
      unit: 'unité, u, un',
      price: 'prix, pu, pu ht, pu ttc, pu net, pu brut, prix unitaire, prix unit, prix net, tarif',
      discount: 'remise, rem',
      tax: 'tva, taux',
      total: 'montant, montant ht, total ht, montant ttc, total ttc, montant net, prix total',
    },
    de: {
      position: 'position, nr',
      sku: 'art nr, artikelnummer, artikelnr, bestellnr, material nr, sachnummer',
      description: `bezeichnung, beschreibung, artikel, artikelbezeichnung, leistung, produkt, text,
        material, ware`,
      qty: 'menge, anzahl, anz, stück, stk, geliefert, liefermenge, tonnen',
      otherQty: 'bestellt, rückstand',
      unit: 'einheit, einh, me, pe, eh',
      price: `preis, einzelpreis, e preis, ep, einzel, stückpreis, listenpreis, liste, bruttopreis,
        nettopreis`,
      discount: 'rabatt, rab',
      tax: 'mwst, ust, steuer, steuersatz',
      total: `gesamt, gesamtpreis, g preis, gp, betrag, summe, wert, netto, nettowert,
        positionswert, gesamtbetrag`,
    },
    es: {
      position: 'línea',
      sku: 'código, cód, referencia, clave',
      description: 'descripción, concepto, artículo, producto, detalle, denominación',
      qty: 'cantidad, cant, ctd, uds, unidades, unid, und, toneladas',
      otherQty: 'pedido, pendiente',
      unit: 'unidad, ud',
      price: `precio, precio unitario, precio unit, p unit, p unitario, pvp, valor unitario,
        precio ud`,
      discount: 'dto, descuento, dcto',
      tax: 'iva, itbis, igv',
      total: 'importe, monto, valor, neto, importe neto',
    },
  },
  6,
);

/** What quantities are counted in. */
export const findUnits = lexicon({
  en: {
    unit: `x, ea, each, pc, pcs, pce, unit, units, pk, pack, box, bx, bag, roll, rl, coil, len,
      length, lg, ft, lf, m, mtr, kg, lb, l, ltr, gal, pr, pair, set, sheet, sht, tub, ctn, cs, hr,
      hrs, day, days`,
  },
  fr: {
    unit: 'u, un, unité, pièce, pièces, ml, bte, boîte, sac, rlx, rouleau, lot, h, jour, jours',
  },
  de: {
    unit: 'st, stk, stck, stück, lfm, pak, pck, pkg, ve, rolle, rol, sack, satz, paar, std, ktn',
  },
  es: {
    unit: 'ud, uds, und, unid, pza, pzas, pz, pieza, caja, saco, rollo, bolsa, mt, mts, lt, par',
  },
});
