import type { ExpenseCategory } from '@vanclerk/core';
import { lexicon } from './lexicon';

/**
 * The large chains of the countries served, as they write their names. A logo is often misread,
 * so knowing the name mends it, and tells the category. Names that are everyday words are left out.
 */
const CHAINS: Partial<Record<ExpenseCategory, string>> = {
  materials: `The Home Depot, Home Depot, Lowe's, Menards, Ace Hardware, True Value, Grainger,
    Fastenal, Graybar, Sherwin-Williams, Tractor Supply, Home Hardware, RONA, Réno-Dépôt, Canac,
    B&Q, Screwfix, Toolstation, Wickes, Homebase, Travis Perkins, Jewson, Selco, Wolseley, Howdens,
    Bunnings, Tradelink, Leroy Merlin, Castorama, Brico Dépôt, Bricomarché, Bricorama, Bricoman,
    Mr.Bricolage, Weldom, Point.P, Cedeo, Rexel, Sonepar, Gedimat, BigMat, Lapeyre, Hubo, Bauhaus,
    OBI, Hornbach, toom, hagebaumarkt, Hellweg, Globus Baumarkt, BayWa, Lagerhaus, Bricomart,
    Obramat, Saltoki, Sodimac, Construrama, IKEA`,
  tools: 'Harbor Freight, Northern Tool, Princess Auto, Machine Mart, Total Tools, Hilti, Würth',
  fuel: `Shell, Esso, Exxon, Chevron, Texaco, Sunoco, Citgo, Valero, Speedway, Circle K, Wawa,
    Sheetz, QuikTrip, Petro-Canada, Ultramar, Ampol, Caltex, Petronas, Petron, BHPetrol,
    TotalEnergies, Avia, Aral, Agip, OMV, Tamoil, Migrol, Repsol, Cepsa, Galp, Petronor, Pemex, YPF,
    Copec, Terpel`,
  vehicle: `AutoZone, O'Reilly Auto Parts, Advance Auto Parts, NAPA Auto Parts, Pep Boys,
    Jiffy Lube, Canadian Tire, Halfords, Kwik Fit, Euro Car Parts, Supercheap Auto, Repco, Norauto,
    Feu Vert, Euromaster, Carglass, Vinci Autoroutes`,
  rental: `United Rentals, Sunbelt Rentals, U-Haul, HSS Hire, Speedy Hire, Kennards Hire, Kiloutou,
    Loxam, Boels, Europcar, Sixt`,
  meals: `McDonald's, Burger King, KFC, Subway, Wendy's, Taco Bell, Chipotle, Chick-fil-A, Popeyes,
    Arby's, Five Guys, In-N-Out Burger, Panda Express, Panera Bread, Domino's, Pizza Hut, Dunkin',
    Starbucks, Denny's, IHOP, Applebee's, Tim Hortons, Greggs, Costa Coffee, Pret A Manger, Nando's,
    Hungry Jack's, Brioche Dorée, Flunch, Buffalo Grill, Nordsee, Vapiano, Telepizza`,
  office: `Staples, Office Depot, OfficeMax, Officeworks, Best Buy, Currys, Ryman, Bureau en Gros,
    Bureau Vallée, Fnac, Darty, La Poste, MediaMarkt, Deutsche Post, Correos`,
  other: `Walmart, Costco, Sam's Club, Kroger, Safeway, Publix, Albertsons, Meijer, Wegmans,
    Trader Joe's, Whole Foods Market, Walgreens, CVS, Rite Aid, Dollar General, Dollar Tree,
    Family Dollar, Loblaws, Sobeys, Provigo, IGA, Dollarama, Jean Coutu, Couche-Tard, Tesco,
    Sainsbury's, Asda, Morrisons, Waitrose, Marks & Spencer, Poundland, Woolworths, Coles, Kmart,
    Aldi, Lidl, SPAR, Carrefour, E.Leclerc, Auchan, Intermarché, Super U, Hyper U, Monoprix,
    Franprix, Decathlon, Delhaize, Colruyt, Migros, Denner, REWE, EDEKA, Kaufland,
    Netto Marken-Discount, Rossmann, dm-drogerie markt, BILLA, Hofer, Mercadona, Eroski, Alcampo,
    Consum, Hipercor, El Corte Inglés, OXXO, Soriana, Chedraui`,
};

export const CHAIN_CATEGORIES = new Map(
  Object.entries(CHAINS).flatMap(([category, names]) =>
    names.split(',').map(name => [name.trim(), category as ExpenseCategory] as const),
  ),
);

const names = Object.fromEntries([...CHAIN_CATEGORIES.keys()].map(name => [name, name]));

/** Names of people, places and things. A coined one, such as IKEA, is the chain's whatever follows. */
const SHARED = `Menards, Grainger, True Value, RONA, Wickes, Jewson, Wolseley, Howdens, Bunnings,
  Lapeyre, Bauhaus, Hornbach, Hellweg, Lagerhaus, Würth, Shell, Chevron, Valero, Speedway, Avia,
  Aral, Boels, Subway, Chipotle, Popeyes, Greggs, Nordsee, Staples, Best Buy, Currys, Ryman, Darty,
  La Poste, Kroger, Safeway, Albertsons, Meijer, Wegmans, Morrisons, Coles, SPAR, Carrefour, Denner,
  Rossmann, Hofer, Soriana`
  .split(',')
  .map(name => name.trim());

/** Whether another firm may be called that too. */
export const isSharedName = (chain: string) => chain.endsWith("'s") || SHARED.includes(chain);

/** What chains add to their own names. */
export const findBranchWords = lexicon({
  en: {
    branch: `store, stores, superstore, supercenter, supercentre, supermarket, supermarkets, market,
      warehouse, wholesale, express, extra, metro, local, daily, station, service station,
      restaurant, pharmacy`,
  },
  fr: { branch: 'magasin, supermarché, hypermarché, city, contact, drive, relais' },
  de: { branch: 'filiale, markt, center, nord, süd' },
  es: { branch: 'tienda, sucursal, supermercado, supermercados, estación de servicio' },
});

/** A term's kind is the chain's name, which is the same in every language. */
export const findChains = lexicon({ en: names, fr: {}, de: {}, es: {} }, 7);
