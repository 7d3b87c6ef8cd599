import { lexicon } from './lexicon';

/** As each is rightly written. */
export const LEGAL_FORMS = {
  en: `Inc, Incorporated, LLC, LLP, LP, Ltd, Limited, PLC, Corp, Corporation, Co, Company, Pty, Pte,
    Sdn Bhd, Sdn, Bhd, Berhad, S/B, PLT`,
  fr: 'SARL, SAS, SASU, SA, EURL, SNC, SCI, SCOP, SPRL, SRL, Ltée, Cie, Enr, NV, BV',
  de: 'GmbH, mbH, GesmbH, AG, KG, KGaA, OHG, GbR, UG, eK, eG, eV, SE',
  es: 'SL, SLU, SLL, SAU, CB, SCP, SA de CV, CV, RL, SAC, EIRL, Ltda, SpA, Coop',
};

export const findLegalForms = lexicon(
  {
    en: { form: LEGAL_FORMS.en },
    fr: { form: LEGAL_FORMS.fr },
    de: { form: LEGAL_FORMS.de },
    es: { form: LEGAL_FORMS.es },
  },
  6,
);

export type HeadingWord =
  /** The seller's name follows. */
  | 'seller'
  | 'greeting'
  /** The buyer's name and address follow. */
  | 'buyer'
  /** Common in the names of firms. */
  | 'trade'
  /** Stands at the head of documents, and is never a name. */
  | 'boilerplate';

export const findHeadingWords = lexicon<HeadingWord>(
  {
    en: {
      seller: `sold by, seller, supplier, vendor, from, bill from, issued by, remit to,
        remit payment to, payable to, pay to, trading as, on behalf of, t/a, dba, account name`,
      greeting: `welcome to, shopping at, shopping with, thank you for shopping,
        thanks for shopping, thank you for shopping at, thanks for shopping at, for choosing,
        for visiting, dining at, dining with, eating at`,
      buyer: `bill to, billed to, sold to, ship to, shipped to, deliver to, delivered to,
        invoice to, invoiced to, customer, buyer, client, to, attn, attention, billing address,
        delivery address, shipping address, invoice address, recipient, customer name, job,
        job site, site, delivery, account, for, charge to, collected by`,
      trade: `cash and carry, cash & carry, management, property, properties, lettings, estates,
        realty, housing, homes, facilities, construction, contractors, insurance, warranty,
        association, council, school, church, parish, apartments, clinic, city of, supply, supplies,
        hardware, plumbing, heating, electrical, electric, lumber, timber, builders, building,
        merchants, wholesale, distributors, distribution, trading, enterprise, enterprises,
        industries, services, tools, paint, roofing, steel, auto, motor, motors, parts, machinery,
        rental, rentals, hire, market, mart, supermarket, foods, grocery, pharmacy, shop, stores,
        restaurant, cafe, coffee, grill, bar, diner, kitchen, pizza, pizzeria, ristorante,
        trattoria, bakery, deli, bistro, pub, tavern, inn, hotel, stationery, books, sons, brothers,
        bros, group, restoran, kedai, perniagaan, syarikat`,
      boilerplate: `memo, memorandum, gmail, outlook, inbox, urgent, statement, quotation, estimate,
        trade counter, welcome, thank you, thanks, copy, duplicate, reprint, original,
        customer copy, merchant copy, official receipt, simplified, tel, telephone, phone, fax,
        email, mobile, website, cashier, server, served by, manager, mgr, operator, table, guests,
        guest, order, date, time, page, open, hours, dine in, take out, takeaway, to go, survey,
        feedback, chance, win, please, your, our, you, we, us, reg no, co no, co reg, company no,
        company reg, gst, vat, abn, registered, description, qty, quantity, price, terms, bank,
        iban, sort code, call, visit, follow, save, cash`,
    },
    fr: {
      seller: `vendeur, fournisseur, émetteur, vendu par, à l'ordre de, bénéficiaire,
        je soussigné, je soussignée`,
      greeting: `bienvenue chez, bienvenue à, bienvenue au, bienvenue dans votre, d'avoir choisi,
        votre visite chez, à bientôt chez, magasiné chez`,
      buyer: `facturé à, facturer à, livré à, livrer à, vendu à, expédié à, destinataire, acheteur,
        doit, adresse de facturation, adresse de livraison, à l'attention de, livraison, chantier,
        facturation, lieu de livraison`,
      trade: `cabinet, agence, immobilier, immobilière, gestion, habitat, syndic, régie, assurances,
        mutuelle, mairie, commune de, ville de, copropriété, matériaux, quincaillerie, sanitaire,
        chauffage, électricité, plomberie, outillage, négoce, comptoir, établissements, ets,
        fournitures, bois, peintures, location, garage, supermarché, marché, boulangerie,
        pâtisserie, boucherie, brasserie, pharmacie, librairie, tabac, relais, auberge, frères,
        fils, société, groupe, maison`,
      boilerplate: `république française, boîte de réception, bienvenue, bonjour, merci, duplicata,
        copie, ticket client, à conserver, carte bancaire, courriel, caisse, caissier, serveur,
        couverts, ouvert, ouverture, horaires, lundi, samedi, dimanche, siret, siren, rcs, naf, tva,
        capital, votre, vos, vous, nous, désignation, quantité, prix, banque, sur place,
        à emporter`,
    },
    de: {
      seller: 'verkäufer, lieferant, rechnungssteller, aussteller, absender, kontoinhaber',
      greeting: `willkommen bei, willkommen im, willkommen in der, einkauf bei, besuch bei,
        besuch im`,
      buyer: `rechnungsempfänger, rechnungsadresse, rechnungsanschrift, lieferadresse,
        lieferanschrift, empfänger, warenempfänger, leistungsempfänger, käufer, kunde, firma, herrn,
        an, z hd, baustelle, lieferung an, rechnung an, lieferort, kommission`,
      trade: `hausverwaltung, immobilien, wohnbau, wohnungsbau, genossenschaft, versicherung,
        gemeinde, praxis, baustoffe, baumarkt, großhandel, fachgroßhandel, fachhandel, handel,
        haustechnik, sanitär, heizung, elektro, eisenwaren, werkzeuge, holz, farben, technik,
        bedarf, tankstelle, autohaus, markt, bäckerei, metzgerei, apotheke, drogerie, getränke,
        gasthaus, gasthof, imbiss, söhne, sohn, gebr`,
      boilerplate: `willkommen, herzlich, danke, vielen dank, kopie, kundenbeleg, händlerbeleg,
        telefon, telefax, kasse, bediener, es bediente sie, tisch, datum, uhrzeit, uhr, seite,
        öffnungszeiten, geöffnet, steuernummer, st nr, ust, uid, inh, inhaber, geschäftsführer,
        amtsgericht, ihr, ihre, ihren, sie, wir, bezeichnung, menge, preis, bankverbindung,
        sparkasse, volksbank, eur`,
    },
    es: {
      seller: 'proveedor, emisor, vendido por, razón social, expedido por, titular',
      greeting: `bienvenido a, bienvenidos a, por comprar en, su compra en, por elegir, por visitar,
        su visita a`,
      buyer: `cliente, facturar a, facturado a, enviar a, entregar a, receptor, destinatario,
        comprador, datos del cliente, dirección de envío, dirección de entrega,
        dirección de facturación, señores, obra, entrega, lugar de entrega, destino`,
      trade: `fincas, inmobiliaria, administración, comunidad de propietarios, construcciones,
        reformas, seguros, ayuntamiento, suministros, materiales, ferretería, fontanería,
        saneamientos, electricidad, almacenes, distribuciones, distribuidora, comercial, pinturas,
        maderas, recambios, talleres, gasolinera, estación de servicio, supermercado, supermercados,
        mercado, farmacia, panadería, cafetería, restaurante, cervecería, taberna, mesón, hermanos,
        hnos, hijos, grupo`,
      boilerplate: `bienvenido, bienvenidos, gracias, copia, teléfono, tlf, tfno, telf, correo,
        caja, cajero, le atendió, atendido, camarero, mesa, fecha, hora, página, horario, cif, nif,
        rfc, rnc, iva, simplificada, registro mercantil, su, usted, descripción, cantidad, precio,
        banco`,
    },
  },
  7,
);

/** The words of slogans. */
export const findPromises = lexicon({
  en: {
    promise: `you, your, we, our, every, everyday, everything, always, better, more, less, since,
      lowest, trusted, serving`,
  },
  fr: { promise: 'vous, votre, vos, notre, tout, toujours, mieux, moins, depuis, meilleur' },
  de: { promise: 'ihr, ihre, wir, alles, immer, besser, mehr, seit, günstig' },
  es: { promise: 'tu, tus, nuestro, todo, siempre, mejor, menos, desde, contigo' },
});

/** Small words that stay in lower case inside a name. */
export const PARTICLES = {
  en: 'and, of, the, for, at, on, by',
  fr: 'de, du, des, la, le, les, et, au, aux, en, sur',
  de: 'und, am, an, im, der, von, vom, zum, zur, für',
  es: 'del, el, los, las, y',
};

export const findAddressWords = lexicon<'street' | 'premises'>({
  en: {
    street: `street, st, road, rd, avenue, ave, lane, ln, drive, dr, boulevard, blvd, way, court,
      ct, close, crescent, cres, place, pl, terrace, highway, hwy, parkway, pkwy, circle, cir,
      trail, square, sq, gardens, grove, mews, row, walk, parade, rise, hill, pike, loop, route,
      broadway, wharf, quay, jalan, jln, lorong, persiaran, lebuh`,
    premises: `unit, suite, ste, apt, apartment, flat, floor, level, bldg, block, lot, po box,
      industrial estate, trading estate, business park, retail park, taman, bandar`,
  },
  fr: {
    street: `rue, av, bd, boul, chemin, ch, impasse, allée, allées, quai, cours, rte, passage,
      faubourg, chaussée, montée, rang, esplanade, sentier, voie, rond point, lieu dit, promenade`,
    premises: `bâtiment, bât, étage, appartement, appt, app, escalier, porte, zi, za, zac, bp, cs,
      cedex, centre commercial, lotissement, rdc`,
  },
  de: {
    street: 'straße, strabe, str, weg, platz, gasse, ring, damm, ufer, steig, pfad, graben',
    premises: 'og, eg, dg, stock, etage, whg, hinterhaus, postfach, gewerbegebiet, stiege, top',
  },
  es: {
    street: `calle, avenida, avda, avd, paseo, plaza, pza, camino, carretera, ctra, ronda, travesía,
      rambla, carrer, passeig, vía, glorieta, pasaje, callejón, calzada, carrera, bulevar, jirón,
      rúa, privada`,
    premises: `piso, planta, puerta, bajo, local, nave, portal, escalera, polígono, pol ind,
      urbanización, urb, colonia, col, edificio, depto, apartado`,
  },
});

/** German joins these to the street's name. */
export const STREET_ENDINGS =
  /\p{L}{3}(?:stra(?:ß|ss|b|f|l3)e|str\b|weg|platz|gasse|allee|ring|damm|ufer|steig|pfad|graben|markt|kamp|wall|chaussee)\.? ?\d/iu;

/** An invoice names the seller's bank as well. */
export const BANKS = /bank\b|\b(?:banque|banco|sparkasse|caixa|caisse d|cr[ée]dit)/i;
