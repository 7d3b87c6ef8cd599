import type { Client } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';

/** A client's sites in a few words: the address of their only one, or how many they have. */
export function useWhereabouts() {
  const { t } = useTranslation();
  const sites = useCollection('sites');
  return ({ id }: Client) => {
    const own = sites.where('clientId', id);
    return own.length > 1 ? t('clients.site.count', { count: own.length }) : own[0]?.address;
  };
}
