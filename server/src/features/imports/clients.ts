import { randomUUID } from 'node:crypto';
import { CLIENT_DEFAULTS, fold, SITE_DEFAULTS } from '@vanclerk/core';
import { literal } from 'sequelize';
import type { BusinessContext } from '../../records/context';
import { clients, sites, type ClientRow, type SiteRow } from '../clients/model';
import { readClient, type ListedClient, type ListedSite } from './clientRows';
import { isAmong, isEmpty, valuesReplaced, type Importer } from './importer';
import { ANY, Lookup, type Identity } from './lookup';

type Contact = Pick<ListedClient, 'name' | 'email' | 'phone'>;

const contactOf = ({ name, email, phone }: Contact) => ({
  name: name.toLowerCase(),
  email: email ?? '',
  // Its last digits are the same with a country code and without.
  phone: phone?.replace(/\D/g, '').slice(-7) ?? '',
});

/** The same name and email; or the same name, and no other email or phone. */
const identity: Identity<Contact> = {
  keysOf(client) {
    const { name, email, phone } = contactOf(client);
    return [email, ANY].flatMap(mail => [phone, ANY].map(number => [name, mail, number]));
  },
  searchesFor(row) {
    const { name, email, phone } = contactOf(row);
    const fitting = (value: string) => (value ? [value, ''] : ['', ANY]);
    const searches = fitting(email).flatMap(mail => fitting(phone).map(one => [name, mail, one]));
    return email ? [[name, email, phone], [name, email, ANY], ...searches] : searches;
  },
};

const siteKey = (clientId: string, address: string) =>
  clientId +
  fold(address)
    .replace(/[\s,.]+/g, ' ')
    .trim();

async function clientsNamedBy({ store }: BusinessContext, rows: ListedClient[]) {
  const found = await store.findAll(clients, {
    where: literal(isAmong('name', 'names')),
    replacements: { names: rows.map(row => row.name) },
    order: ['createdAt', 'id'],
  });
  const lookup = new Lookup<Contact, ClientRow>(identity);
  found.forEach(client => lookup.add(client, client));
  const theirSites = await store.findAll(sites, { where: { clientId: found.map(({ id }) => id) } });
  return {
    lookup,
    siteAt: new Map(theirSites.map(site => [siteKey(site.clientId, site.address), site])),
  };
}

export const clientImporter: Importer<ListedClient> = {
  identity,

  reader: format => cells => readClient(cells, format.country),

  /** A client has a row for each site. Where the rows disagree, the first holds. */
  join(earlier, row) {
    earlier.sites.push(...row.sites);
    Object.assign(earlier, { ...row, ...earlier });
  },

  async plan(context, rows) {
    const { store, now: editedAt } = context;
    const { lookup, siteAt } = await clientsNamedBy(context, rows);
    const added: (Omit<ListedClient, 'sites'> & { id: string })[] = [];
    const changed = new Map<string, ClientRow>();
    const addedSites = new Map<string, ListedSite & { clientId: string }>();
    const changedSites = new Map<string, SiteRow>();

    /** Whether anything changes. A site that any of the namesakes has stays theirs. */
    function planSite(listed: ListedSite, clientId: string, namesakes: ClientRow[]): boolean {
      const site = namesakes.map(({ id }) => siteAt.get(siteKey(id, listed.address))).find(Boolean);
      if (!site) {
        addedSites.set(siteKey(clientId, listed.address), { clientId, ...listed });
        return true;
      }
      const wanted = { ...listed, address: site.address };
      if (!isEmpty(valuesReplaced(site, wanted))) {
        changedSites.set(site.id, { ...site, ...wanted, editedAt });
      }
      return changedSites.has(site.id);
    }

    return {
      add({ sites: listedSites, ...row }) {
        const namesakes = lookup.find(row);
        const [client] = namesakes;
        const id = client?.id ?? randomUUID();
        const siteChanges = listedSites.filter(site => planSite(site, id, namesakes));
        const values = Object.assign({}, row, siteChanges[0] ?? listedSites[0]);
        if (!client) {
          added.push({ id, ...row });
          return { outcome: 'new', values, before: {} };
        }
        // Clients whom nothing tells apart keep their details, since the row could mean either.
        const wanted = namesakes.length > 1 ? {} : { ...row, name: client.name };
        const before = valuesReplaced(client, wanted);
        if (!isEmpty(before)) {
          changed.set(id, { ...(changed.get(id) ?? client), ...wanted, editedAt });
        }
        const isSame = isEmpty(before) && siteChanges.length === 0;
        return { outcome: isSame ? 'same' : 'changed', values, before };
      },

      async save(createdBy) {
        await store.replaceMany(clients, [...changed.values()]);
        await store.replaceMany(sites, [...changedSites.values()]);
        await store.createMany(
          clients,
          added.map(client => ({ createdBy, ...CLIENT_DEFAULTS, ...client })),
        );
        await store.createMany(
          sites,
          [...addedSites.values()].map(site => ({ createdBy, ...SITE_DEFAULTS, ...site })),
        );
      },
    };
  },
};
