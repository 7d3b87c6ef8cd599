import type { PaymentMethod } from '@vanclerk/core';
import type { IconName } from '../../shared/components';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  cheque: 'create-outline',
  transfer: 'swap-horizontal-outline',
  card: 'card-outline',
};
