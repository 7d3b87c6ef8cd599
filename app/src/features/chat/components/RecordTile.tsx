import type { LinkedEntity } from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { IconTile, type IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';
import { JOB_TONES } from '../../jobs';

const LOOKS: Record<LinkedEntity, { icon: IconName; tone: Tone }> = {
  jobs: { icon: 'briefcase-outline', tone: 'orange' },
  clients: { icon: 'people-outline', tone: 'brand' },
  requests: { icon: 'chatbox-outline', tone: 'sky' },
  quotes: { icon: 'pricetag-outline', tone: 'violet' },
  invoices: { icon: 'document-text-outline', tone: 'green' },
  parts: { icon: 'cube-outline', tone: 'slate' },
  expenses: { icon: 'receipt-outline', tone: 'amber' },
};

/** A job's tile has the colour of its status. */
export function RecordTile({ entity, id }: { entity: LinkedEntity; id: string }) {
  const job = useCollection('jobs').get(id);
  const { icon, tone } = LOOKS[entity];
  return <IconTile icon={icon} tone={job ? JOB_TONES[job.status] : tone} size={40} />;
}
