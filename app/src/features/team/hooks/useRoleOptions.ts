import { ROLES } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';

export function useRoleOptions() {
  const { t } = useTranslation();
  return ROLES.map(value => ({
    value,
    label: t(`team.roles.${value}`),
    subtitle: t(`team.roleHints.${value}`),
  }));
}
