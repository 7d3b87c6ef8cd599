import { mailLink, mapsLink, phoneLink } from '@vanclerk/app/src/features/clients/links';
import { shortAddress, splitAddress } from '@vanclerk/core';
import { expect, test } from 'vitest';

test.each([
  ['218 Alder Street, Millbrook', '218 Alder Street', 'Millbrook'],
  ['Domstraße 4\r\n50668 Köln', 'Domstraße 4', '50668 Köln'],
  ['12 bis, rue des Lilas, 69003 Lyon', '12 bis, rue des Lilas', '69003 Lyon'],
  ['Calle Mayor, 5, 28013 Madrid', 'Calle Mayor, 5', '28013 Madrid'],
  ['The Old Mill', 'The Old Mill', ''],
])('%j is named by its street', (address, street, rest) => {
  expect(splitAddress(address)).toEqual({ street, rest });
});

test.each([
  ['40 Mill Road, Flat 2, Eastfield', '40 Mill Road, Flat 2'],
  ['Flat 2\n40 Mill Road\nEastfield', 'Flat 2, 40 Mill Road'],
  ['5 Canal St, #4, Stockton', '5 Canal St, #4'],
  ['12, rue des Lilas, Bât. B, 3e étage, 69003 Lyon', '12, rue des Lilas, Bât. B, 3e étage'],
  ['Domstraße 4, 2. OG links, 50668 Köln', 'Domstraße 4, 2. OG links'],
  ['Calle Mayor, 5, 3º B, 28013 Madrid', 'Calle Mayor, 5, 3º B'],
  ['218 Alder Street, Flatbush', '218 Alder Street'],
])('in a list, %j keeps its flat and leaves its town out', (address, short) => {
  expect(shortAddress(address)).toBe(short);
});

test('maps get the coordinates where there are any, and else the address as text', () => {
  const address = '5 Canal St #2 & Rear\nMillbrook';
  expect(mapsLink({ address, lat: 0, lng: -0.5 }, 'android')).toBe('geo:0,0?q=0%2C-0.5');
  expect(new URL(mapsLink({ address }, 'ios')).searchParams.get('q')).toBe(
    '5 Canal St #2 & Rear, Millbrook',
  );
});

test.each([
  ['(503) 555-0148', 'tel:5035550148'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['0221/123456 ext. 12', 'tel:0221123456,12'],
])('%s is dialled as %s', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});

test('an email address adds nothing to the mail that it opens', () => {
  expect(mailLink('a?subject=b@mail.example')).toBe('mailto:a%3Fsubject%3Db@mail.example');
});
