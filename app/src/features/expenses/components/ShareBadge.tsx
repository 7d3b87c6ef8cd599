import type { ExpenseShare } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';

const TONES = { cost: 'neutral', billable: 'amber', in_parts: 'sky', billed: 'green' } as const;

export function ShareBadge({ share }: { share: ExpenseShare }) {
  const { t } = useTranslation();
  const state = share.isBilled ? 'billed' : share.billing;
  return <Badge tone={TONES[state]} label={t(`expenses.billing.badges.${state}`)} />;
}
