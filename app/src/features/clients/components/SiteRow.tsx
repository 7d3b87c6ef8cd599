import { joinFacts, splitAddress, type Site } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, type ListRowProps } from '../../../shared/components';
import { useReachOut } from '../hooks/useReachOut';

interface SiteRowProps extends Partial<ListRowProps> {
  site: Pick<Site, 'address'> & Partial<Site>;
}

/** A site's address and how to get in, with the button that opens it in maps. */
export function SiteRow({ site, ...row }: SiteRowProps) {
  const { t } = useTranslation();
  const { openMaps } = useReachOut();
  const { street, rest } = splitAddress(site.address);
  return (
    <ListRow
      leading={<IconTile icon="location-outline" tone="brand" />}
      title={street}
      subtitle={joinFacts([rest, site.access])}
      action={
        <Button
          variant="tinted"
          size="pill"
          icon="navigate"
          label={t('clients.reach.maps')}
          onPress={() => openMaps(site)}
        />
      }
      {...row}
    />
  );
}
