import type { ExpenseCategory } from '@vanclerk/core';
import { lexicon } from './lexicon';

export const findCategoryWords = lexicon<ExpenseCategory>(
  {
    en: {
      materials: `plumbing, electrical, hardware, lumber, timber, builders, pipe, tube, elbow, coupling, tee,
        valve, fitting, copper, pvc, pex, brass, cable, wire, conduit, breaker, socket, switch, screw,
        screws, nails, bolt, washer, plywood, drywall, plasterboard, cement, concrete, mortar, grout, tile,
        paint, primer, sealant, silicone, caulk, adhesive, insulation, faucet, radiator, solder, duct`,
      fuel: `fuel, diesel, unleaded, unl, petrol, gasoline, gallons, pump no, pump #, adblue, kwh,
        filling station, service station`,
      tools: `tool, tools, drill, saw, blade, wrench, spanner, pliers, hammer, screwdriver, chisel, grinder,
        ladder, tape measure, multimeter, cutter, trowel`,
      vehicle: `parking, car park, toll, tire, tires, tyre, tyres, oil change, car wash, wiper, brake,
        auto parts, engine oil, windscreen, windshield`,
      subcontractor: 'subcontract, subcontractor, labour, labor, day rate, hours worked',
      rental: 'rental, rentals, hire, scaffold, scaffolding',
      permits:
        'permit, permits, inspection fee, licence fee, license fee, building control, plan review',
      waste: 'waste, landfill, disposal, dumpster, skip, recycling, transfer station, tipping fee',
      meals: `restaurant, restoran, cafe, coffee, latte, tea, grill, diner, bakery, burger, pizza, sandwich,
        fries, chicken, salad, taco, soup, rice, beer, soda, lunch, breakfast, dinner, dine in, takeaway,
        server, guests, gratuity, tip`,
      office:
        'stationery, toner, ink, printer, envelope, envelopes, stamps, software, copy paper, books',
    },
    fr: {
      materials: `matériaux, quincaillerie, sanitaire, tuyau, coude, raccord, manchon, vanne, robinet,
        mitigeur, cuivre, laiton, gaine, disjoncteur, prise, interrupteur, vis, cheville, plâtre, ciment,
        mortier, carrelage, peinture, enduit, mastic, colle, isolant, siphon`,
      fuel: 'carburant, gazole, gasoil, sans plomb, essence, station service',
      tools:
        'outil, outillage, perceuse, scie, lame, pince, marteau, tournevis, meuleuse, foret, échelle',
      vehicle: 'péage, stationnement, pneu, pneus, vidange, lavage, contrôle technique, autoroute',
      subcontractor: "sous traitance, main d'oeuvre, autoliquidation",
      rental: 'location de, échafaudage, nacelle',
      permits: 'permis, autorisation de voirie, consuel, timbre fiscal',
      waste: 'déchets, déchetterie, déchèterie, gravats, benne',
      meals: `brasserie, boulangerie, repas, menu, plat, dessert, formule, boisson, bière, vin, couverts,
        croissant, frites, sur place, à emporter, pourboire`,
      office: 'papeterie, cartouche encre, ramette, timbres, affranchissement, logiciel',
    },
    de: {
      materials: `baustoffe, baumarkt, sanitär, haustechnik, rohr, kupferrohr, bogen, muffe, ventil,
        kugelhahn, kupfer, messing, kabel, leitung, nym, steckdose, schalter, schraube, schrauben, dübel,
        gipskarton, zement, mörtel, fliesen, farbe, silikon, kleber, dämmung, dichtung, heizkörper`,
      fuel: 'tankstelle, kraftstoff, benzin, bleifrei, zapfsäule, säule, säulen',
      tools:
        'werkzeug, bohrer, bohrmaschine, säge, sägeblatt, zange, schraubendreher, akkuschrauber',
      vehicle: 'parkhaus, parkschein, parkgebühr, reifen, ölwechsel, autowäsche, kfz, vignette',
      subcontractor: 'subunternehmer, nachunternehmer, arbeitslohn, arbeitsstunden, bauleistung',
      rental: 'miete, mietpreis, vermietung, verleih, mietdauer, gerüst',
      permits: 'genehmigung, gebührenbescheid, verwaltungsgebühr',
      waste: 'entsorgung, abfall, bauschutt, wertstoffhof, deponie, sperrmüll',
      meals: `gasthaus, gasthof, bäckerei, imbiss, kaffee, cappuccino, brötchen, schnitzel, bier, pils,
        speisen, bewirtung, tisch, trinkgeld`,
      office: 'bürobedarf, schreibwaren, druckerpapier, kopierpapier, briefmarken, ordner',
    },
    es: {
      materials: `materiales, ferretería, fontanería, tubo, tubería, codo, manguito, racor, válvula, grifo,
        cobre, latón, enchufe, interruptor, magnetotérmico, tornillo, tornillos, yeso, cemento, mortero,
        azulejo, pintura, silicona, adhesivo, aislante`,
      fuel: 'gasolinera, gasolina, gasóleo, combustible, sin plomo, surtidor, estación de servicio',
      tools:
        'herramienta, herramientas, taladro, broca, alicate, martillo, destornillador, amoladora',
      vehicle: 'aparcamiento, estacionamiento, peaje, neumático, neumáticos, llanta, lavado, itv',
      subcontractor: 'subcontrata, subcontratación, mano de obra',
      rental: 'alquiler, renta de, andamio',
      permits: 'licencia de obra, permiso, tasa municipal',
      waste: 'residuos, escombros, vertedero, contenedor, punto limpio',
      meals: `restaurante, cafetería, cerveza, caña, vino, bocadillo, tapa, tapas, ración, postre, refresco,
        comensales, camarero, mesa, propina`,
      office: 'papelería, tinta, folios, sellos, fotocopias',
    },
  },
  8,
);
