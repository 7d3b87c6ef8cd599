import type { Feature } from '../records/feature';
import { accountFeature } from './accounts/routes';
import { attachmentFeature } from './attachments/routes';
import { businessFeature } from './businesses/routes';
import { draftFeature } from './drafts/routes';
import { expenseFeature } from './expenses/routes';
import { inviteFeature } from './invites/routes';
import { jobFeature } from './jobs/routes';
import { memberFeature } from './members/routes';
import { partFeature } from './parts/routes';
import { syncFeature } from './sync/routes';

export const features: Feature[] = [
  accountFeature,
  attachmentFeature,
  businessFeature,
  draftFeature,
  expenseFeature,
  inviteFeature,
  jobFeature,
  memberFeature,
  partFeature,
  syncFeature,
];

export const tasks = features.flatMap(feature => feature.tasks ?? []);
