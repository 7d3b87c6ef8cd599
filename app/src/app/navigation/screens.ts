import { can, type Role } from '@vanclerk/core';
import { attachmentScreens } from '../../features/attachments/screens';
import { attentionScreens } from '../../features/attention/screens';
import { captureScreens } from '../../features/capture/screens';
import { cardScreens } from '../../features/cards/screens';
import { chatScreens } from '../../features/chat/screens';
import { clientScreens } from '../../features/clients/screens';
import { draftScreens } from '../../features/drafts/screens';
import { expenseScreens } from '../../features/expenses/screens';
import { importScreens } from '../../features/imports/screens';
import { invoiceScreens } from '../../features/invoices/screens';
import { jobScreens } from '../../features/jobs/screens';
import { partScreens } from '../../features/parts/screens';
import { quoteScreens } from '../../features/quotes/screens';
import { requestScreens } from '../../features/requests/screens';
import { todayScreens } from '../../features/today/screens';
import { scheduleScreens } from '../../features/schedule/screens';
import { settingsScreens } from '../../features/settings/screens';
import type { ScreenSpec } from '../../shared/navigation';

const SCREENS: ScreenSpec[] = [
  ...attachmentScreens,
  ...attentionScreens,
  ...captureScreens,
  ...cardScreens,
  ...chatScreens,
  ...clientScreens,
  ...draftScreens,
  ...expenseScreens,
  ...importScreens,
  ...invoiceScreens,
  ...jobScreens,
  ...partScreens,
  ...quoteScreens,
  ...requestScreens,
  ...todayScreens,
  ...scheduleScreens,
  ...settingsScreens,
];

export const screensFor = (role: Role) =>
  SCREENS.filter(({ permission }) => !permission || can(role, permission));
