import {
  clientPatchSchema,
  fold,
  joinFilled,
  LANGUAGE_NAMES,
  LANGUAGES,
  sitePatchSchema,
  validate,
  type Language,
} from '@vanclerk/core';
import type * as z from 'zod';
import type { Cells } from './importer';

const rowSchema = clientPatchSchema
  .extend(sitePatchSchema.omit({ lat: true, lng: true }).shape)
  .required({ name: true });

type Values = z.output<typeof rowSchema>;
type SiteFields = 'address' | 'contactName' | 'contactPhone' | 'access';

export type ListedSite = Pick<Values, SiteFields> & { address: string };
export type ListedClient = Omit<Values, SiteFields> & { sites: ListedSite[] };

const POSTCODE_LAST = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'ZA', 'IN'];
const HOUSE_NUMBER_FIRST = [...POSTCODE_LAST, 'FR', 'LU'];

const YES = /^(?:x|1|true|yes|y|oui|vrai|ja|wahr|si|verdadero)$/;
const NO = /^(?:0|false|no|n|non|faux|nein|falsch|falso)$/;

const LANGUAGES_BY_NAME = new Map(
  LANGUAGES.flatMap(language => {
    const names = LANGUAGES.map(reader =>
      new Intl.DisplayNames(reader, { type: 'language' }).of(language),
    );
    return [language, LANGUAGE_NAMES[language], ...names].map((name = ''): [string, Language] => [
      fold(name),
      language,
    ]);
  }),
);

const joined = (separator: string, ...pieces: (string | null | undefined)[]) =>
  joinFilled(pieces, separator) || undefined;

/** Beside "Vorname", "Name" is the surname; beside "Apellidos", "Nombre" is the first name. */
function personIn({ name, firstName, lastName }: Cells) {
  const isWhole = name && [firstName, lastName].every(piece => name.includes(piece ?? ''));
  return isWhole || (name && firstName && lastName)
    ? name
    : joined(' ', firstName ?? name, lastName ?? name);
}

/** One line, in the order of the business's country. */
function addressIn(cells: Cells, country: string) {
  const { address, houseNumber, address2, postcode, city, region } = cells;
  const street = HOUSE_NUMBER_FIRST.includes(country)
    ? joined(' ', houseNumber, address)
    : joined(' ', address, houseNumber);
  const place = POSTCODE_LAST.includes(country)
    ? joined(', ', city, joined(' ', region, postcode))
    : joined(', ', joined(' ', postcode, city), region);
  return joined(', ', street, address2, place);
}

// These two pass on what they don't understand, for the schema to refuse.
const flagIn = (cell: string) => YES.test(fold(cell)) || (NO.test(fold(cell)) ? false : cell);
const languageIn = (cell: string) =>
  LANGUAGES_BY_NAME.get(fold(cell).replace(/[-_].*/, '')) ?? cell;

export function readClient(cells: Cells, country: string): ListedClient {
  const { company, email, phone, mobile, billingAddress, taxNumber, notes } = cells;
  const person = personIn(cells);
  const given = {
    name: company ?? person,
    email,
    phone: phone ?? mobile,
    billingAddress,
    taxNumber,
    notes,
    language: cells.language && languageIn(cells.language),
    archived: cells.archived && flagIn(cells.archived),
    address: addressIn(cells, country),
    contactName: cells.contactName ?? (company && company !== person ? person : undefined),
    contactPhone: cells.contactPhone ?? (phone && mobile),
    access: cells.access,
  };
  const { address, contactName, contactPhone, access, ...client } = validate(
    rowSchema,
    filled(given),
  );
  if (address) {
    return { sites: [filled({ address, contactName, contactPhone, access })], ...client };
  }
  // With no site to keep them on, these go into the notes.
  const allNotes = joined('\n', client.notes, joined(', ', contactName, contactPhone, access));
  return { sites: [], ...validate(rowSchema, filled(Object.assign(client, { notes: allNotes }))) };
}

const filled = <Given extends object>(given: Given) =>
  Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)) as Given;
