import { lexicon } from './lexicon';

export type FormLabel =
  /** Who orders the work and pays for it. */
  | 'payer'
  /** On another firm's form this is that firm's customer, not ours. */
  | 'customer'
  | 'sender'
  | 'name'
  | 'contact'
  | 'contractor'
  | 'site'
  | 'address'
  | 'town'
  | 'phone'
  | 'subject'
  | 'work'
  | 'notes'
  /** Adds nothing to the label that it goes with, as in "customer information". */
  | 'heading'
  | 'other'
  /** In no list, and told only by its colon. */
  | 'unknown';

export const findFormLabels = lexicon<FormLabel>(
  {
    en: {
      payer: `bill to, billed to, invoice to, send invoice to, send invoices to, submit invoice to,
        billing, billing address, invoice addr, invoices to, accounts payable, invoice address,
        charge to, managing agent, management company, issuing company, main contractor,
        general contractor, buyer, purchaser`,
      customer: `client, customer, client name, customer name, account name, company, owner,
        landlord`,
      sender: `from, requested by, ordered by, issued by, raised by, reported by, requester,
        caller`,
      name: 'name',
      heading: 'information, info, data, your, full',
      contact: `contact, contact name, contact person, site contact, on site contact, tenant,
        tenants, resident, occupant, occupier, homeowner, insured, policyholder, ask for, keyholder,
        store manager, site manager, foreman, superintendent, caretaker, contract holder, member`,
      contractor: `to, vendor, contractor, subcontractor, supplier, assigned to, issued to,
        provider, service provider, technician, engineer`,
      site: `site, work at, job at, job site, work site, site address, job address, work address,
        service address, location, job location, work location, service location, location of work,
        property, property address, premises, building, project, project address, ship to,
        deliver to, store, facility, where, risk address, loss address, loss location,
        covered property, installation address, place of work, dwelling`,
      address: 'address, street, street address',
      town: 'city, town, suburb, postcode, zip, city state zip',
      phone: 'phone, tel, telephone, mobile, cell, contact number, phone number',
      subject: 'subject, re, title, summary, job title, regarding',
      work: `description, work description, job description, description of work,
        description of works, work, works, work required, works required, work requested,
        requested work, work to be done, work to be performed, work to be carried out, scope,
        scope of work, scope of works, issue, problem, problem description, problem reported, fault,
        reported fault, defect, complaint, details, task, tasks, job details, work details,
        instructions, service requested, request details, repair, repairs, nature of work,
        reason for call, action required, symptoms, message, request, to do, activity,
        specification`,
      notes: `notes, note, comments, remarks, access, special instructions, access notes,
        entry notes`,
      other: `priority, status, category, trade, type, signature, signed, authorized by,
        authorised by, approved by, not to exceed, nte, limit, budget, cost, terms, conditions,
        work performed, work done, work completed, materials, parts used, hours, labor, labour,
        total, amount, qty, quantity, price, email, cc, attachments, unit, pets,
        permission to enter, asset, equipment, model, office use`,
    },
    fr: {
      payer: `donneur d'ordre, donneur d'ordres, facturer à, facturation, adresse de facturation,
        à facturer, maître d'ouvrage, syndic, mandataire, entreprise principale, payeur`,
      customer: 'nom du client, société, raison sociale, propriétaire, bailleur',
      sender: 'de, expéditeur, demandeur, demandé par, émetteur, émis par, signalé par',
      name: 'nom, nom et prénom, m mme',
      heading: 'informations, coordonnées, coordonnées du, renseignements, votre',
      contact: `locataire, occupante, résident, assuré, assurée, sur place, contact sur place,
        gardien, gardienne, concierge, interlocuteur, personne à contacter, chef de chantier,
        responsable`,
      contractor: `à, destinataire, fournisseur, prestataire, entreprise, intervenant,
        sous traitant, assigné à, technicien, artisan, titulaire`,
      site: `chantier, adresse du chantier, adresse chantier, lieu, lieu d'intervention,
        lieu des travaux, adresse d'intervention, adresse des travaux, lieu d'exécution, immeuble,
        résidence, bien, bien concerné, adresse du bien, copropriété, localisation, emplacement,
        lieu du sinistre, adresse du sinistre, adresse du risque, risque, magasin, établissement,
        logement`,
      address: 'adresse',
      town: 'ville, commune, code postal, localité',
      phone: 'téléphone, portable, cellulaire',
      subject: 'objet, sujet, concerne, intitulé, titre',
      work: `travaux, travaux demandés, travaux à réaliser, travaux à effectuer, travail demandé,
        descriptif, nature des travaux, nature de la demande, nature de l'intervention,
        description des travaux, intervention demandée, objet de l'intervention, désignation,
        libellé, prestation, prestations, problème, panne, motif, constat, désordre, anomalie,
        consignes, objet de la mission, tâches, détail, opérations`,
      notes: 'observations, remarques, commentaires, commentaire, accès',
      other: `priorité, urgence, statut, état, catégorie, corps d'état, visa, bon pour accord,
        cachet, plafond, montant, compte rendu, travaux réalisés, travaux effectués, matériel,
        fournitures, heures, durée, quantité, prix, courriel, pièces jointes, équipement, lot,
        étage`,
    },
    de: {
      payer: `auftraggeber, auftraggeberin, rechnung an, rechnungsempfänger, rechnungsanschrift,
        rechnungsadresse, besteller, hausverwaltung, verwaltung, kostenträger`,
      customer: 'kunde, kundin, kundenname, eigentümer, vermieter, bauherr',
      sender: 'von, absender, gemeldet von, melder, anrufer, beauftragt von, anforderer',
      contact: `ansprechpartner, ansprechpartnerin, ansprechperson, kontakt, kontaktperson, vor ort,
        mieter, mieterin, bewohner, nutzer, hausmeister, hauswart, bauleiter, polier,
        versicherungsnehmer, versicherungsnehmerin`,
      contractor: `an, zugewiesen an, auftragnehmer, firma, handwerker, nachunternehmer, lieferant,
        monteur, dienstleister`,
      site: `baustelle, bauvorhaben, objekt, objektadresse, objektanschrift, liegenschaft,
        einsatzort, einsatzadresse, leistungsort, ausführungsort, montageort, arbeitsort, standort,
        schadenort, schadensort, gebäude, anwesen, filiale, lieferadresse, ort der ausführung,
        mietobjekt, wo, risikoort, versicherungsort`,
      address: 'anschrift, straße, strabe',
      heading: 'angaben, angaben zum, angaben zur, daten, ihr, ihre',
      name: 'herr frau, vorname, nachname',
      town: 'ort, plz, plz ort',
      phone: 'telefon, handy, mobil, rufnummer',
      subject: 'betreff, betr, betrifft, kurztext, thema',
      work: `beschreibung, arbeiten, auszuführende arbeiten, leistung, leistungen, leistungsumfang,
        leistungsbeschreibung, auftragsbeschreibung, auftragsumfang, auftragstext, auftragsinhalt,
        schaden, schadensbeschreibung, schadenbeschreibung, schadensbild, mangel, mängel, störung,
        aufgabe, fehlerbeschreibung, arbeitsbeschreibung, tätigkeit, maßnahme, maßnahmen, anliegen,
        bezeichnung, langtext, nachricht, was ist zu tun`,
      notes: 'bemerkung, bemerkungen, hinweis, hinweise, anmerkungen, zugang, schlüssel',
      other: `priorität, dringlichkeit, gewerk, unterschrift, kostenrahmen, kostengrenze,
        kostenstelle, vergütung, ausgeführte arbeiten, material, stunden, menge, preis, betrag,
        anlagen, wohnung, lage`,
    },
    es: {
      payer: `facturar a, facturación, datos de facturación, ordenante, contratante,
        contratista principal, administrador, administración, compañía, aseguradora`,
      customer: `cliente, empresa, nombre del cliente, datos del cliente, razón social, propietario,
        promotor`,
      sender: 'remitente, solicitante, solicitado por, solicita, emitido por, peticionario',
      name: 'nombre, nombre y apellidos, d dña, sr sra',
      heading: 'datos, datos del, datos de la, información, información del, su, tu',
      contact: `contacto, persona de contacto, inquilino, inquilina, arrendatario, asegurado,
        asegurada, ocupante, preguntar por, conserje, portero, encargado, jefe de obra, presidente`,
      contractor: `para, proveedor, contratista, subcontratista, profesional, asignado a, técnico,
        operario`,
      site: `obra, dónde, dirección de la obra, dirección de obra, lugar, lugar de trabajo,
        lugar de los trabajos, lugar de intervención, lugar de ejecución, dirección del servicio,
        dirección del trabajo, ubicación, emplazamiento, finca, inmueble, edificio, vivienda,
        centro, sucursal, tienda, sitio, instalación, domicilio del riesgo, dirección del riesgo,
        situación del riesgo, lugar del siniestro, comunidad`,
      address: 'dirección, domicilio',
      town: 'población, localidad, ciudad, municipio, código postal, cp',
      phone: 'teléfono, tfno, tlf, móvil, celular',
      subject: 'asunto, título',
      work: `descripción, trabajo, trabajos, trabajo a realizar, trabajos a realizar,
        trabajo solicitado, descripción del trabajo, descripción de la avería, avería, incidencia,
        problema, falla, motivo, servicio solicitado, detalle, concepto, tareas, alcance,
        actividades, daños, mensaje, instrucciones`,
      notes: 'observaciones, notas, comentarios, acceso',
      other: `prioridad, urgencia, estado, gremio, tipo, firma, conforme, autoriza, límite,
        presupuesto, importe, trabajos realizados, materiales, horas, cantidad, precio, correo,
        adjuntos, equipo`,
    },
  },
  7,
);

export type LetterWord = 'salutation' | 'closing' | 'honorific' | 'jobTitle' | 'smallPrint';

export const findLetterWords = lexicon<LetterWord>(
  {
    en: {
      salutation: `dear, hi, hello, hey, good morning, good afternoon, morning,
        to whom it may concern`,
      closing: `regards, kind regards, best regards, best wishes, best, sincerely, yours, thanks,
        thank you, many thanks, cheers`,
      jobTitle: `manager, director, coordinator, administrator, assistant, officer, supervisor,
        surveyor, secretary, negotiator, president, treasurer, department, team, desk`,
      honorific: 'mr, mrs, ms, miss, dr, mr and mrs',
      smallPrint: `invoice, invoices, invoicing, confidential, registered in, registered office,
        sent from my, terms and conditions, liability, payment terms, all rights, printed on,
        hereby`,
    },
    fr: {
      salutation: 'bonjour, bonsoir, messieurs, madame monsieur, cher, chère',
      closing: 'cordialement, bien cordialement, salutations, merci, bien à vous, veuillez agréer',
      jobTitle: `gestionnaire, gérant, gérante, directeur, directrice, responsable, assistante,
        chargé, chargée, conducteur de travaux, secrétaire, service technique`,
      honorific: 'm, mme, mlle, monsieur, madame, m et mme',
      smallPrint: `facture, factures, facturation, facturer, confidentiel, au capital, siret, rcs,
        agréer, conditions générales, envoyé de mon, imprimé le`,
    },
    de: {
      salutation: `sehr geehrte, sehr geehrter, guten tag, guten morgen, hallo, liebe, lieber,
        grüezi`,
      closing: `mit freundlichen grüßen, mit freundlichem gruß, freundliche grüße, viele grüße,
        beste grüße, gruß, grüße, mfg, vielen dank, danke`,
      jobTitle: `sachbearbeiter, objektbetreuer, objektbetreuung, verwalter, leiter, leitung,
        bauleitung, assistenz, sekretariat, abteilung, inhaber, inhaberin`,
      honorific: 'herr, herrn, frau, fam, familie, fa',
      smallPrint: `rechnung, rechnungen, vertraulich, amtsgericht, geschäftsführer, vorstand,
        handelsregister, agb, geschäftsbedingungen, iban, von meinem, gedruckt am`,
    },
    es: {
      salutation: 'hola, buenos días, buenas tardes, estimado, estimada, estimados, muy señores',
      closing: 'atentamente, saludos, un saludo, cordialmente, gracias, muchas gracias',
      jobTitle: `gerente, directora, jefe, jefa, encargado, encargada, coordinador, departamento,
        dpto`,
      honorific: 'sr, sra, srta, don, doña, dña',
      smallPrint: `factura, facturas, facturar, confidencial, registro mercantil,
        protección de datos, condiciones generales, enviado desde mi, impreso el`,
    },
  },
  9,
);

/** Whether a text starts like "Dear …" or like "Kind regards". */
export function greetingIn(text: string): 'salutation' | 'closing' | undefined {
  const { kind, start } = findLetterWords(text)[0] ?? {};
  return start === 0 && (kind === 'salutation' || kind === 'closing') ? kind : undefined;
}
