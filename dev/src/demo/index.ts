import { addDays, dateIn, fromWallClock, shift } from '@vanclerk/core';
import { buildServer } from '@vanclerk/server/buildServer';
import { businesses } from '@vanclerk/server/features/businesses/model';
import type { Services } from '@vanclerk/server/services/index';
import { seedCards } from './cards';
import { seedClients } from './clients';
import type { Demo } from './demo';
import { seedDrafts } from './drafts';
import { seedExpenses } from './expenses';
import { seedInvoices } from './invoices';
import { seedJobs } from './jobs';
import { seedParts } from './parts';
import { seedQuotes } from './quotes';
import { seedSettings } from './settings';
import { BUSINESS, seedTeam } from './team';

const FOUNDED_DAYS_AGO = 240;

/** In order: a later one finds what the earlier ones made. */
const SEEDS: ((demo: Demo) => Promise<void>)[] = [
  // One line a feature.
  seedSettings,
  seedCards,
  seedClients,
  seedParts,
  seedQuotes,
  seedJobs,
  seedExpenses,
  seedDrafts,
  seedInvoices,
];

/** Fills an empty database with the demo business, through a server whose clock can be set back. */
export async function seedIfEmpty(services: Services): Promise<void> {
  if (await services.database.count(businesses, {})) {
    return;
  }
  console.log('Setting up the demo business…');
  const now = services.clock();
  const today = dateIn(now, BUSINESS.timeZone);
  let shownTime = shift(now, -FOUNDED_DAYS_AGO, 'day');
  const app = await buildServer({ ...services, clock: () => shownTime });

  const demo: Demo = {
    team: await seedTeam(app),
    today,
    at: (days, time) => fromWallClock({ date: addDays(today, days), time }, BUSINESS.timeZone),
    setClock(instant) {
      shownTime = instant < now ? instant : now;
    },
  };
  // The team's sessions have to last through all those months.
  await services.database.query('UPDATE token_pairs SET created_at = now()');
  for (const seed of SEEDS) {
    demo.setClock(now);
    await seed(demo);
  }
  await app.close();
}
