import type { Site } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites } from '../../../services/workspace';
import { Button, FieldRow, Sheet, TextField } from '../../../shared/components';
import { FormFooter, useAskToLeave } from '../../../shared/forms';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useSiteForm } from '../hooks/useSiteForm';
import { useWorkOf } from '../hooks/useWorkOf';

interface SiteSheetProps {
  clientId: string;
  site?: Site;
  onClose(): void;
}

export function SiteSheet({ clientId, site, onClose }: SiteSheetProps) {
  const { t } = useTranslation();
  const writes = useWrites();
  const form = useSiteForm(clientId, site, onClose);
  const askToLeave = useAskToLeave(form);
  const { requests, quotes, jobs } = useWorkOf(clientId);
  const hasWork = [...requests, ...quotes, ...jobs].some(({ siteId }) => siteId === site?.id);
  const optional = (label: string) => t('common.optional', { label });

  const remove = useDestructiveAction(
    {
      title: t('clients.site.deleteTitle'),
      message: site?.address,
      confirmLabel: t('common.delete'),
    },
    async (unused: Site) => {
      await writes.remove('sites', unused);
      onClose();
    },
  );

  return (
    <Sheet
      title={t(site ? 'clients.site.edit' : 'clients.site.new')}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form}>
          {site && !hasWork && (
            <Button variant="danger" label={t('common.delete')} onPress={() => remove.run(site)} />
          )}
        </FormFooter>
      }
    >
      <TextField
        {...form.field('address')}
        kind="address"
        label={t('clients.site.address')}
        placeholder={t('clients.site.addressExample')}
        autoFocus={!site}
      />
      <TextField
        {...form.field('access')}
        label={optional(t('clients.site.access'))}
        placeholder={t('clients.site.accessExample')}
      />
      <FieldRow minWidth={200}>
        <TextField
          {...form.field('contactName')}
          kind="name"
          label={optional(t('clients.site.contactName'))}
        />
        <TextField
          {...form.field('contactPhone')}
          kind="phone"
          label={optional(t('clients.site.contactPhone'))}
        />
      </FieldRow>
    </Sheet>
  );
}
