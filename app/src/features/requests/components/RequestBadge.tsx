import type { RequestStatus } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';

const TONES: Record<RequestStatus, Tone> = {
  new: 'sky',
  quoted: 'amber',
  converted: 'neutral',
  closed: 'neutral',
};

export function RequestBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`requests.status.${status}`)} />;
}
