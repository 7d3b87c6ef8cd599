import type { ServiceRequest } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';

/** Whom a request is for, where and when. A technician who can't see its client reads what they entered. */
export function useRequestWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const clients = useCollection('clients');
  const sites = useCollection('sites');
  return useMemo(
    () => ({
      clientOf: (request: ServiceRequest) =>
        clients.get(request.clientId)?.name ?? request.enteredName,
      addressOf: (request: ServiceRequest) =>
        sites.get(request.siteId)?.address ?? request.enteredAddress,
      dayWantedOf: ({ preferredDate }: ServiceRequest) =>
        preferredDate ? format.date(preferredDate, 'weekdayAndDate') : t('requests.anyDay'),
    }),
    [clients, sites, format, t],
  );
}
