import type { Site } from '@vanclerk/core';

export type Destination = Pick<Site, 'address'> & Partial<Pick<Site, 'lat' | 'lng'>>;

/** Hands the coordinates, or else the address, to that platform's maps. */
export function mapsLink({ address, lat = null, lng = null }: Destination, platform: string) {
  const hasCoordinates = lat !== null && lng !== null;
  const query = encodeURIComponent(
    hasCoordinates ? `${lat},${lng}` : address.replace(/,?\s*\n\s*/g, ', '),
  );
  switch (platform) {
    case 'ios':
      return `https://maps.apple.com/?q=${query}`;
    case 'android':
      return `geo:0,0?q=${query}`;
    default:
      return `https://www.google.com/maps/search/?api=1&query=${query}`;
  }
}

/** The "(0)" of "+44 (0)20…" isn't dialled, and an extension follows a pause. */
export function phoneLink(phone: string) {
  const dialled = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/ext|x/i, ',');
  return `tel:${dialled.replace(/[^+\d,]/g, '')}`;
}

export const mailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
