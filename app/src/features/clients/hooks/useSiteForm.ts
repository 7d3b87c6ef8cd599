import { inlineSiteSchema, SITE_DEFAULTS, siteChanges, validate, type Site } from '@vanclerk/core';
import { useWrites } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';

export function useSiteForm(clientId: string, site: Site | undefined, onSaved: () => void) {
  const writes = useWrites();
  return useForm({
    initial: {
      address: site?.address ?? '',
      access: site?.access ?? '',
      contactName: site?.contactName ?? '',
      contactPhone: site?.contactPhone ?? '',
    },
    check: values => ({ ...validate(inlineSiteSchema, values), clientId }),
    save: input =>
      site
        ? writes.update('sites', site, input, {
            preview: siteChanges(site, { address: input.address }),
          })
        : writes.create('sites', input, { preview: { ...SITE_DEFAULTS, ...input } }),
    onSaved,
  });
}
