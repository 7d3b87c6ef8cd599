import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';
import type { DraftState } from '../hooks/useInbox';

const TONES: Record<DraftState, Tone> = {
  waiting: 'amber',
  uploading: 'sky',
  reading: 'sky',
  ready: 'green',
  needs_look: 'amber',
  duplicate: 'orange',
  failed: 'red',
  upload_failed: 'red',
};

export function DraftBadge({ state }: { state: DraftState }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[state]} label={t(`drafts.states.${state}`)} />;
}
