import { fold, type Client, type NewClient, type Site } from '@vanclerk/core';
import type { Demo } from './demo';

const FIRST_CLIENT_DAYS_AGO = 236;

type Extras = Partial<NewClient> & { access?: string };

const CLIENTS: [name: string, address: string, extras?: Extras][] = [
  [
    'Fenwick Lettings',
    '14 Foundry Court, Millbrook',
    {
      email: 'repairs@fenwick.example',
      billingAddress: '2 Market Square, Millbrook',
      notes: 'Every invoice needs their order reference. Keys are at the office.',
      sites: [
        {
          address: '31 Tanner Street, Millbrook',
          contactName: 'Lou Harper',
          contactPhone: '(503) 555-0191',
        },
        { address: '6 Weir Terrace, Eastfield', access: 'Key box by the bins' },
      ],
    },
  ],
  ['Helen Novak', '9 Orchard Row, Millbrook', { notes: 'Friendly dog. Prefers early visits.' }],
  [
    'Birchwood Dental',
    '40 Mill Road, Millbrook',
    { email: 'office@birchwood.example', access: 'Ask at reception' },
  ],
  [
    'Juniper Café',
    '5 Canal Street, Millbrook',
    { email: 'hello@juniper.example', access: 'Back door in the alley' },
  ],
  [
    'Cobble School',
    '120 Schoolhouse Lane, Eastfield',
    { email: 'facilities@cobble.example', access: 'Sign in at the office' },
  ],
  ['Grace Lee', '218 Alder Street, Millbrook', { phone: '(503) 555-0148', access: 'Side gate' }],
  ['Daniel Lee', '77 Quarry Lane, Millbrook'],
  ['Ivan Petrov', '63 Larch Avenue, Eastfield'],
  ['Nora Ellison', '402 Ridge Road, Millbrook'],
  ['Paul Abara', '18 Heron Way, Stonebridge'],
  ['Mia Castell', '55 Linden Place, Millbrook'],
  ['Ada Lindqvist', '7 Beacon Hill, Stonebridge'],
  ['Theo Marsh', '290 Ferry Street, Eastfield'],
  ['Omar Haddad', '84 Willow Bend, Millbrook', { access: 'Basement door at the back' }],
  ['Rosa Marin', '36 Sycamore Drive, Stonebridge', { language: 'es' }],
  ['Ben Sorrel', '11 Kiln Close, Eastfield'],
  ['Amélie Roux', '152 Chestnut Street, Millbrook', { language: 'fr' }],
  ['Carl Jensen', '27 Meadow Lane, Stonebridge'],
  ['Copperleaf Bakery', '8 High Street, Millbrook', { email: 'orders@copperleaf.example' }],
  ['Deepa Nair', '310 Summit Avenue, Eastfield'],
  ['Eastfield Library', '1 Civic Plaza, Eastfield', { email: 'desk@eastfield.example' }],
  ['Elena Vasquez', '49 Poplar Court, Millbrook'],
  ['Frank Doyle', '95 Bridge Street, Stonebridge'],
  ['Hana Sato', '22 Fern Hollow, Millbrook'],
  ['Harbor Yoga', '16 Wharf Road, Stonebridge', { email: 'studio@harboryoga.example' }],
  ['Imani Brooks', '173 Cedar Street, Eastfield'],
  ['Jürgen Müller', '60 Vineyard Way, Millbrook'],
  ['Kate Sullivan', '4 Rookery Lane, Stonebridge'],
  ['Leo Fontaine', '138 Park Row, Millbrook'],
  ['Maple Court Apartments', '200 Maple Court, Eastfield', { email: 'manager@maplecourt.example' }],
  ['Nadia Karim', '71 Spring Street, Millbrook'],
  ['Oakline Veterinary', '33 Station Road, Stonebridge', { email: 'clinic@oakline.example' }],
  ['Ruth Adler', '12 Chapel Walk, Millbrook'],
  ['Victor Chen', '246 Lakeview Drive, Eastfield'],
  ['Wendy Osei', '58 Hazel Grove, Stonebridge'],
  ['Yusuf Demir', '19 Garnet Street, Millbrook'],
];

export async function seedClients({ team, at, setClock }: Demo): Promise<void> {
  for (const [index, [name, address, extras = {}]] of CLIENTS.entries()) {
    const { access, sites = [], ...details } = extras;
    setClock(at(index - FIRST_CLIENT_DAYS_AGO, '10:00'));
    await team.priya.post('/clients', {
      name,
      email: `${fold(name).replaceAll(' ', '.')}@mail.example`,
      phone: `(503) 555-0${101 + index}`,
      ...details,
      sites: [{ address, access }, ...sites],
    });
  }
}

export async function clientsByName({ team }: Demo) {
  const { items } = await team.dana.get<{ items: (Client & { sites: Site[] })[] }>('/clients');
  return new Map(items.map(client => [client.name, client]));
}
