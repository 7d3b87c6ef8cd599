import { useTranslation } from 'react-i18next';
import {
  IconButton,
  SelectField,
  TextField,
  type BaseFieldProps,
} from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import { newSiteValues, type PlaceValues } from '../hooks/usePlace';
import { useSitesOf } from '../hooks/useSitesOf';

interface SiteFieldProps extends Partial<BaseFieldProps> {
  form: Form<PlaceValues>;
  optional?: boolean;
}

export function SiteField({ form, optional, ...look }: SiteFieldProps) {
  const { t } = useTranslation();
  const { clientId, site } = form.values;
  const sites = useSitesOf(clientId);

  function change(next: Pick<PlaceValues, 'siteId' | 'site'>) {
    form.set('siteId', next.siteId);
    form.set('site', next.site);
  }

  return site ? (
    <TextField
      {...form.field('site.address')}
      label={t('clients.site.address')}
      {...look}
      kind="address"
      autoFocus={sites.length > 0 && site.address === ''}
      placeholder={t('clients.site.addressExample')}
      trailing={
        (sites.length > 0 || optional) && (
          <IconButton
            icon="close"
            variant="muted"
            label={t(sites.length > 0 ? 'clients.place.chooseSite' : 'clients.site.none')}
            onPress={() => change({ siteId: null, site: null })}
          />
        )
      }
    />
  ) : (
    <SelectField
      {...form.field('siteId')}
      label={t('clients.site.label')}
      {...look}
      {...(!clientId && {
        disabled: true,
        error: undefined,
        placeholder: t('clients.place.clientFirst'),
      })}
      noneLabel={optional ? t('clients.site.none') : undefined}
      options={sites.map(({ id, address }) => ({ value: id, label: address }))}
      addNew={{ label: t('clients.site.new'), onPress: typed => change(newSiteValues(typed)) }}
    />
  );
}
