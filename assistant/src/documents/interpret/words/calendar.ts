import { LANGUAGES, type Language } from '@vanclerk/core';
import { lexicon, type WordLists } from './lexicon';

/** Semicolons part the entries, and each one's kind is its number from 0. */
const numbered = (names: Record<Language, string>) =>
  Object.fromEntries(
    LANGUAGES.map(language => [language, Object.fromEntries(names[language].split(';').entries())]),
  ) as WordLists<string>;

export const findMonths = lexicon(
  numbered({
    en: `january, jan; february, feb; march, mar; april, apr; may; june, jun; july, jul; august, aug;
      september, sept, sep; october, oct; november, nov; december, dec`,
    fr: `janvier, janv; février, févr, fév; mars; avril, avr; mai; juin; juillet, juil; août, aoû;
      septembre; octobre; novembre; décembre`,
    de: `januar, jänner; februar, feber; märz, maerz, mrz; april; mai; juni; juli; august; september;
      oktober, okt; november; dezember, dez`,
    es: `enero, ene; febrero; marzo; abril, abr; mayo; junio; julio; agosto, ago;
      septiembre, setiembre; octubre; noviembre; diciembre, dic`,
  }),
  6,
);

export const findWeekdays = lexicon(
  numbered({
    en: 'monday; tuesday; wednesday; thursday; friday; saturday; sunday',
    fr: 'lundi; mardi; mercredi; jeudi; vendredi; samedi; dimanche',
    de: 'montag; dienstag; mittwoch; donnerstag; freitag; samstag, sonnabend; sonntag',
    es: 'lunes; martes; miércoles; jueves; viernes; sábado; domingo',
  }),
);

/** These are other words too, so they count only before a date that falls on them. */
export const findShortWeekdays = lexicon(
  numbered({
    en: 'mon; tue, tues; wed, weds; thu, thur, thurs; fri; sat; sun',
    fr: 'lun; mar; mer; jeu; ven; sam; dim',
    de: 'mo; di; mi; do; fr; sa; so',
    es: 'lun; mar; mié; jue; vie; sáb; dom',
  }),
);

/** The number of a week of the year follows. */
export const findWeekWords = lexicon({
  en: { week: 'calendar week, cw' },
  fr: { week: 'semaine' },
  de: { week: 'kw, kalenderwoche' },
  es: { week: 'semana' },
});

export type DateLabel =
  | 'issued'
  /** Says only that a date follows. */
  | 'date'
  | 'due'
  /** When an order was placed: the document's own day on a work order, but not on an invoice. */
  | 'ordered'
  | 'wanted'
  | 'deadline'
  | 'delivery'
  | 'other';

export const findDateLabels = lexicon<DateLabel>(
  {
    en: {
      issued: `invoice date, inv date, date of invoice, invoiced, issue date, date of issue,
        date issued, issued, tax point, tax date, bill date, billing date, receipt date, sale date,
        date of sale, transaction date, purchase date, document date, doc date, credit date,
        credit note date, credit memo date, billed on, date billed`,
      date: 'date, dated, dt, date time',
      due: `due, due date, date due, payment due, due by, due on, pay by, payable by, payment by,
        net due, due for payment`,
      ordered: `order date, date ordered, ordered, date of order, po date, raised, date raised,
        reported, date reported, created, date created, logged, opened, received, submitted, sent,
        request date, requested on, date of request, entered, approved, dispatched, taken,
        called in, assigned`,
      wanted: `wanted, required, date required, requested date, date requested, requested for,
        preferred, scheduled, schedule, sched, appointment, service date, date of service, start,
        start date, visit, attend, attendance, booked, planned, work date, job date, install date,
        needed, come, do it, carry out, carried out, access on, send someone, be there, arrive,
        arrival, when, appt, promised, slot, eta, commence, commencement, begin, on site`,
      deadline: `target, target date, complete by, completed by, completion, deadline,
        no later than, required by, needed by, need by, done by, finish by, latest, respond by,
        before`,
      delivery: 'delivery, delivered, deliver, ship, shipped, shipping, despatch, despatched',
      other: `expires, expiry, expire, exp, expiration, valid, until, thru, through, return,
        returns, returned by, policy, warranty, period, since, ends, offer, printed,
        original invoice, original, against, orig, last, previous, installed, birth, if paid by,
        away, unavailable, not available, lease, move in, loss, incident, deposit`,
    },
    fr: {
      issued: `date de facture, date facture, date de la facture, date de facturation, facture du,
        facturé le, facturée le, date d'émission, émis le, émise le, date de vente, date de l'avoir,
        avoir du, établi le, fait le, date du document`,
      date: 'le, du, en date du',
      due: `échéance, date d'échéance, à payer avant, à régler avant, payable le, payable avant,
        date limite de paiement, date limite de règlement, date de règlement, à régler le`,
      ordered: `date de commande, commande du, commandé le, date de la demande, date de demande,
        demande du, signalé le, créé le, ouvert le, reçu le, envoyé, date de création, édité le,
        date d'édition`,
      wanted: `souhaité, souhaitée, souhaitons, souhaiterions, date d'intervention, intervention,
        intervenir, rendez vous, rdv, prévu, prévue, planifié, planifiée, à réaliser, à effectuer,
        exécution, début des travaux, date de début, passer, passage, venir, requise, demandée,
        convenu, quand`,
      deadline: 'au plus tard, avant le, délai, date limite, date butoir, pour le, fin des travaux',
      delivery: 'livraison, livré, livrée, expédié, expédition',
      other: `valable, validité, jusqu'au, échange, garantie, période, depuis, imprimé,
        facture d'origine, bl, dernier, dernière, absent, absente, sinistre, acompte`,
    },
    de: {
      issued: `rechnungsdatum, belegdatum, ausstellungsdatum, rechnung vom, re datum, rg datum,
        gutschriftsdatum, gutschrift vom, kaufdatum, ausgestellt, bondatum`,
      date: 'datum, vom, den',
      due: `fällig, faellig, fälligkeit, fälligkeitsdatum, zahlbar bis, zahlungsziel, zahlbar,
        zu zahlen bis, ohne abzug, netto bis, zahlungstermin, überweisen`,
      ordered: `bestelldatum, auftragsdatum, bestellung vom, auftrag vom, bestellt, gemeldet,
        erstellt, meldedatum, gesendet, erfasst, eingang, angenommen, beauftragt am`,
      wanted: `wunschtermin, termin, terminwunsch, ausführung, ausführungstermin, ausführungsdatum,
        auszuführen, ausführen, gewünscht, gewünschter, einsatztermin, einsatzdatum, einsatz,
        beginn, arbeitsbeginn, ausführungsbeginn, geplant, montagetermin, reparaturtermin, kommen,
        vorbeikommen, durchführung, durchführen, möglichst, stattfinden, erfolgen, wann,
        ortstermin`,
      deadline: `spätestens, frist, erledigung, erledigen, zu erledigen bis, fertigstellung,
        bis zum, ausführungsfrist`,
      delivery: `lieferdatum, liefertermin, lieferung, lieferschein, geliefert, liefertag,
        leistungsdatum, leistungszeitraum`,
      other: `zeitraum, gültig, umtausch, garantie, seit, gedruckt, skonto, ursprungsrechnung,
        zu rechnung, zur rechnung, letzte, letzten, urlaub, abwesend, schadentag, schadendatum,
        abschlag, abschlagsrechnung, abschlagszahlung, anzahlung`,
    },
    es: {
      issued: `fecha de factura, fecha factura, fecha de la factura, fecha de emisión,
        fecha emisión, fecha de expedición, fecha expedición, emisión, emitido, emitida,
        fecha de venta, fecha de compra`,
      date: 'fecha, data',
      due: 'vencimiento, vence, vto, fecha de pago, fecha límite de pago, pagar antes, pagadero',
      ordered: `fecha de pedido, fecha pedido, pedido del, fecha de solicitud, fecha solicitud,
        fecha de aviso, fecha del aviso, fecha aviso, fecha de alta, apertura, enviado, recibido,
        creado, fecha de la orden, fecha de encargo`,
      wanted: `deseada, deseado, solicitada, prevista, previsto, programada, programado, preferida,
        preferente, cita, visita, intervención, ejecución, realización, realizar, inicio, acudir,
        acudan, venir, pasar, pasen, requerida, fecha de servicio, fecha del servicio, actuación,
        concertada, cuándo`,
      deadline: 'a más tardar, antes del, plazo, fecha límite, fecha tope, para el, finalización',
      delivery: 'entrega, entregado, albarán',
      other: `válido, validez, hasta, caduca, caducidad, devolución, devoluciones, garantía,
        periodo, desde, impreso, factura original, rectifica, siniestro, ocurrencia, última, último,
        ausente, anticipo`,
    },
  },
  6,
);

/** The words around a count of days that make it payment terms. */
export const findTermsWords = lexicon<'terms' | 'days' | 'monthEnd' | 'discount'>({
  en: {
    terms: 'terms, net, payable, payment, due',
    days: 'days',
    monthEnd: 'eom, end of month, month end, prox',
    discount: 'discount',
  },
  fr: {
    terms: 'règlement, paiement, échéance',
    days: 'jours',
    monthEnd: 'fin de mois, fdm',
    discount: 'escompte',
  },
  de: {
    terms: 'zahlbar, zahlungsziel, zahlung, netto, zahlungsbedingungen',
    days: 'tage, tagen',
    monthEnd: 'monatsende',
    discount: 'skonto',
  },
  es: {
    terms: 'pago, vencimiento, crédito, giro',
    days: 'días',
    monthEnd: 'fin de mes',
    discount: 'descuento',
  },
});

/** In German and Spanish the word for tomorrow also means morning. */
export const findRelativeDays = lexicon<'tomorrow' | 'dayAfter' | 'morning'>({
  en: { tomorrow: 'tomorrow', dayAfter: 'day after tomorrow' },
  fr: { tomorrow: 'demain', dayAfter: 'après demain' },
  de: {
    tomorrow: 'morgen',
    dayAfter: 'übermorgen',
    morning: 'guten morgen, am morgen, heute morgen, jeden morgen',
  },
  es: {
    tomorrow: 'mañana',
    dayAfter: 'pasado mañana',
    morning: 'la mañana, esta mañana, de mañana, cada mañana',
  },
});
