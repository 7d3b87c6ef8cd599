import type { Vocabulary } from '../senses';

export const work: Vocabulary = {
  senses: {
    job: `auftrag, auftrags, aufträge, aufträgen, termin, termine, termins, einsatz, einsätze, job, jobs, baustelle, baustellen,
      besuch, kundentermin, serviceauftrag, neuauftrag, folgeauftrag, arbeitsauftrag`,
    client:
      'kunde, kunden, kundin, neukund*, kontakt, auftraggeber, kundenstamm, kundenkartei, kundschaft',
    request: 'anfrage, anfragen, kundenanfrage*, serviceanfrage, angefragt, anliegen, fragt an',
    quote:
      'angebot, angebote, angebots, angeboten, kostenvoranschl*, kv, kva, offerte, anbieten, biete, angebotsentw*',
    invoice:
      'rechnung, rechnungen, rg, re, rechn, schlussrechnung, rechnungsentwurf, rechnungsbetrag',
    bill: 'rechnung, abrechn*, abgerechnet, fakturier*, berechnen, rechne, in rechnung, schlussrechnung, rechnungsentwurf, rg',
    payment:
      'zahlung, zahlungen, zahlungseingang, anzahlung, teilzahlung, restzahlung, barzahlung, geldeingang, abschlag',
    expense: `ausgabe, ausgaben, auslage, auslagen, beleg, belege, quittung, bon, kassenbon, kassenzettel, spesen, tankbeleg,
      tankquittung, tankrechnung, (sprit|tank|material|park|werkzeug)kosten`,
    part: `artikel, teil, teile, ersatzteil*, material, produkt, katalog, artikelstamm, sortiment, materialliste, bauteil, lagerartikel,
      neuteil, materialstamm, teileliste`,
    note: 'notiz, notizen, vermerk, anmerkung, bemerkung, kommentar, hinweis, memo, info, auftragsnotiz, zur info',
    jot: 'notier*, vermerke*, schreib, schreibe, aufschreiben, dazuschreiben, festhalten, halt fest, halte, fest, merk, merke, merken, hinterleg*',
    labour: 'arbeitszeit, arbeit, zeit, gearbeitet, lohn, arbeitslohn, montagezeit, zeiten',
    team: 'team, monteur, monteure, techniker, mitarbeiter, kollege, kollegen, jemand, jemanden, jemandem',
    schedule:
      'plan, kalender, geplant, tagesplan, wochenplan, einsatzplan, terminplan, programm, ansteht, steht an, liegt an, tour',
    phone: 'telefon*, tel, handy*, mobil*, rufnummer, festnetz*, telnr, erreichbar',
    email:
      'mail, email, e-mail, mailadresse, emailadresse, (e-mail|mail|email) adresse, e-mailadresse',
    name: 'name, namen, nachname, firmenname, kundenname, kundennamen, bezeichnung',
    address: 'adresse, anschrift, wohnt, wohnhaft, kontaktdaten',
    street: 'straße, str, weg, platz, gasse, allee, ring, damm, ufer',
    number: 'nummer, nr',
    price:
      'preis, preise, vk, verkauf*, vk-preis, listenpreis, kostet, kosten, endpreis, kundenpreis, nehmen wir',
    cost: 'ek, einkauf*, ek-preis, (kostet|kosten) (uns|mich), einstand*, selbstkosten, lieferant*, zahlen wir, wir zahlen, kaufen',
    stock:
      'bestand, lager, lagerbestand, vorrat, vorrätig, inventur, gezählt, nachgezählt, übrig, lagernd, im regal, stückzahl, lagermenge, bestände',
    sku: 'sku, artikelnummer, artikelnr, artnr, art-nr, art.nr, art.-nr, artikel-nr, ref, kürzel, teilenummer, bestellnummer',
    barcode: 'barcode, strichcode, ean, gtin, ean-code',
    tax: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, steuersatz',
    noTax: '(ohne|keine) (mwst|ust|steuer|mehrwertsteuer), steuerfrei',
    rate: 'stundensatz, satz, stundenlohn, notdienstsatz',
    status: 'status, stand',
    total: 'insgesamt, gesamt*, summe, betrag, pauschal, pauschale, zusammen, höhe, wert',
    shop: 'tankstelle, baumarkt, großhandel, parkhaus, bäckerei, imbiss, autohaus, händler',
    cash: 'bar, bargeld, barzahlung, cash, in bar',
    cheque: 'scheck, schecks, verrechnungsscheck',
    transfer:
      'überweisung, überwiesen, banküberweisung, (aufs|auf dem|auf das|auf unser|aufm) konto, bank',
    card: 'karte, ec, kreditkarte, kartenzahlung, ec-karte, girocard',
    discount: 'rabatt, nachlass',
    ownMoney: 'ausgelegt, vorgestreckt, aus eigener tasche, privat',
    new: 'neu, neue, neuer, neues, neuen, neuem, neukund*, neuauftrag, neuteil, folgeauftrag, neuanlage',
    create: `anlegen, leg, lege, angelegt, erstell*, mach, mache, machen, aufnehmen, nimm, aufsetzen, vorbereit*, bereite, ausstellen,
      stell, stelle, stellen, schreiben, schreib, schreibe, erzeug*, (fertig machen|fertigmachen), eröffne*, aufmachen, generier*`,
    add: 'hinzufüg*, füg, füge, hinzu, ergänz*, dazu, dazunehmen, dazupacken, dazubuchen, addier*, zubuchen, draufpacken',
    put: `buch, buche, buchen, gebucht, verbuch*, eintrag*, trag, trage, nachtragen, erfass*, schreib, schreibe, aufschreiben, draufschreiben,
      pack, packen, speicher*, hau, einbuchen, einpflegen, draufbuchen, hinterleg*`,
    mark: 'markier*, setz, setze, setzen, stell, stelle, stellen, melde, melden, umstellen',
    change:
      'änder*, geändert, aktualisier*, korrigier*, anpass*, pass, setz, setze, setzen, berichtig*, lautet, update*',
    rename: 'umbenenn*, benenn*, heißt, heißen, umfirmier*, firmiert, umbenannt, schreibt sich',
    remove: `entfern*, raus, rausnehmen, runter, runternehmen, abziehen, austragen, abgezogen, weg, herausnehmen, ausbuchen, abbuchen, ausplanen`,
    delete: 'lösch*, rückgängig, erstatt*, archivier*',
    use: `verbaut, verbraucht, verwendet, eingebaut, montiert, benutzt, gebraucht, installiert, verlegt, gesetzt, eingesetzt, getauscht,
      ausgetauscht, gewechselt, ersetzt, erneuert, verarbeitet, genommen, verbrauch, reingemacht, angeschlossen`,
    move: 'verschieb*, verschoben, schieb*, verleg*, umleg*, umplan*, umbuch*, vorzieh*, vorverleg*, vorgezogen, zieh, ziehe, rutscht, umterminier*',
    book: 'einplan*, plan, plane, planen, terminier*, ansetzen, legen, leg, vereinbar*, eintakten, reservier*',
    convert: 'umwandel*, wandle, wandel, umwandl*, überführ*',
    off: 'ab',
    says: 'sag, sage, blas',
    assign: `zuweis*, weis, weise, zugewiesen, zuteil*, einteil*, eingeteilt, zuordn*, ordne, übernimmt, übernehm*, übergeb*, übergib, übertrag*, gib, geben,
      macht, schick, schicke, schicken, fährt, kümmert, kriegt, bekommt, hinschicken, hinfahren`,
    joins:
      'hilft, helfen, unterstütz*, verstärkung, mitnehmen, mitfahren, mitschicken, mitkommen, (kommt|fährt|geht|soll) mit, mit (dazu|rein|drauf|ein|einteilen|einplanen|eintragen|auf|zu|zum|zur|bei), zweiter mann, zweiten mann, gemeinsam',
    swap: 'statt, anstatt, anstelle, ersetz*, tausch*, austausch*, stattdessen, vertritt, springt, vertretung',
    only: 'nur, allein, alleine',
    away: 'krank, im urlaub, fällt aus, verhindert',
    send: 'senden, sende, schicken, schick, verschicken, versenden, rausschicken, druck*, mahn*',
    paid: 'bezahlt, gezahlt, zahlt, zahlte, beglichen, überwiesen, ausgeglichen, angezahlt',
    received:
      'erhalten, bekommen, eingegangen, kassiert, gegeben, gekriegt, eingang, gekommen, reingekommen, eingenommen',
    spent:
      'ausgegeben, gekauft, eingekauft, getankt, vollgetankt, besorgt, geholt, ausgelegt, vorgestreckt',
    raise: 'erhöh*, anheb*, rauf, hoch, teurer, hochsetzen, aufstock*',
    lower: 'senk*, reduzier*, runter, billiger, günstiger, verringer*, rabatt, weniger',
    restock:
      'geliefert, lieferung, wareneingang, nachgefüllt, eingetroffen, einlagern, eingelagert, zugang, reingekommen, nachschub, ins lager',
    scheduled: 'auf geplant, status geplant, als geplant',
    enRoute: `unterwegs, auf (dem|den) weg, aufm weg, anfahrt, fahre, fahr, losgefahren, auf achse, fahren (jetzt|los), düse, abfahrt`,
    started: `angefangen, anfangen, fange, fang, fangen, fängt, begonnen, beginn*, start*, gestartet, in (arbeit|bearbeitung), läuft, laufen, laufende*, vor ort,
      angekommen, (lege|leg|legen) (jetzt|) los, loslegen, bin (jetzt|) (da|dran), arbeitsbeginn, eingetroffen`,
    done: `fertig, erledigt*, abgeschlossen*, abschließen, schließ, schließe, schließen, beendet, beenden, beende, fertiggestellt, abhaken, hak,
      (bin|ist|sind) durch, fertigmelden, fertige*`,
    cancel:
      'stornier*, storno, absag*, abgesagt, cancel*, gecancelt, streich*, gestrichen, fällt (aus|weg|flach), entfällt, abblasen, abgeblasen, annullier*, abgesprungen, hat sich erledigt',
    reopen:
      'wieder (öffnen|auf|aufmachen|aufnehmen|eröffnen|offen|aktivieren), wiedereröffn*, öffne, öffnen, reaktivier*, nochmal (auf|aufmachen)',
    draft: 'entwurf, entwürfe, angebotsentw*',
    sent: 'gesendet*, versendet*, verschickt*, versandt, geschickt, raus, rausgeschickt, rausgegangen, abgeschickt, gemailt, zugeschickt',
    accepted: `angenommen*, annehmen, akzeptier*, zugesagt, zusage, bestätigt, beauftragt, unterschrieben, freigegeben, genehmigt, einverstanden,
      grünes licht, nimmt, nehmen, (sagt ja|ja gesagt), zugestimmt, zuschlag, abgesegnet, erteilt`,
    declined: `abgelehnt*, ablehn*, lehnt, lehnen, zu teuer, kein interesse, (will|wollen|möchte) (doch|) nicht, (sagt nein|nein gesagt), verloren, ausgeschlagen`,
    yes: 'ja, ok, okay, passt, geht klar',
    full: `komplett*, vollständig*, voll, volle, vollen, rest, restbetrag, restzahlung, restsumme, restlich*, alles, ganz, ganze, ganzen, beglichen,
      ausgeglichen, gesamt*, offenen betrag`,
    partly:
      'teil, teilweise, teilzahlung, teilbetrag, anzahlung, angezahlt, etwas, abschlag, rate, was',
    owed: 'schuld*, unbezahlt*, ausstehend*, außenst*, forderung*, offene posten, restbetrag, fällig, zahlen, aussteh*',
    overdue: 'überfällig*, verzug, rückstand, säumig*, überschritten, überzogen',
    open: 'offen, offene, offenen, offener, offenes, unbearbeitet*, wartet, warten',
    unanswered: 'unbeantwortet*, antwort, rückmeldung',
    unscheduled: `ungeplant*, unterminiert*, (ohne|keinen|kein) (termin|datum), nicht (eingeplant|geplant|terminiert|verplant), einzuplanen, (eingeplant|terminiert|geplant) werden`,
    unassigned:
      'unbesetzt*, nicht (zugewiesen|zugeteilt|vergeben), (ohne|keinen|kein) (monteur|techniker)',
    unbilled:
      'nicht (abgerechnet|berechnet|fakturiert), abzurechnen, ohne rechnung, abgerechnet werden',
    low: 'knapp, ausverkauft, nachbestell*, niedrig*, leer, aufgebraucht, ausgegangen',
    free: 'frei, verfügbar, luft',
  },
  categories: {
    materials:
      'material, materialkosten, kleinmaterial, kleinteile, schrauben, dübel, dichtungen, silikon, fittings, lötzinn, klemmen',
    fuel: 'sprit*, diesel, benzin, kraftstoff*, treibstoff, tanken, getankt, vollgetankt, tank(beleg|quittung|rechnung|kosten|füllung)',
    tools: 'werkzeug*, bohrer, bohrmaschine, zange, säge, sägeblätter, akkuschrauber, handschuhe',
    vehicle:
      'parken, park(gebühr|gebühren|schein|ticket|haus|kosten), geparkt, maut, reifen, waschanlage, fahrzeug, transporter',
    subcontractor: 'subunternehmer, fremdleistung*',
    rental: 'miete, gemietet, leihgebühr',
    permits: 'genehmigung*',
    waste: 'entsorgung, deponie, wertstoffhof, bauschutt',
    meals: 'essen, mittagessen, verpflegung, frühstück, kaffee, brötchen, bewirtung',
    office: 'büro*, papier, druckerpapier, toner, porto, briefmarken, druckerpatronen, ordner',
  },
};
