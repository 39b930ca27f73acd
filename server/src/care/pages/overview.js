import { PAGE_SIZE } from '@maplehound/rules/limits';
import { queryApplications } from './applications.js';
import { queryStuckPayments } from './payments.js';
import { queryOpenTickets } from './tickets.js';
import { queryWalks } from './walks.js';

const PREVIEW_ROW_COUNT = 5;

async function loadOverview(ctx) {
  const [emergencies, walks, applications, payments, tickets] = await Promise.all([
    queryOpenTickets(ctx).where('t.priority', 'emergency').limit(PAGE_SIZE),
    queryWalks(ctx, ['requested']).limit(PREVIEW_ROW_COUNT),
    queryApplications(ctx, 'pending').limit(PREVIEW_ROW_COUNT),
    queryStuckPayments(ctx).limit(PREVIEW_ROW_COUNT),
    queryOpenTickets(ctx).where('t.priority', 'normal').limit(PREVIEW_ROW_COUNT),
  ]);
  return {
    title: 'Overview',
    emergencies,
    shownEmergencyCount: emergencies.length,
    walks,
    applications,
    payments,
    tickets,
  };
}

export const overviewSection = {
  path: '/',
  label: 'Overview',
  icon: 'view-dashboard-outline',
  pages: { 'GET /': { view: 'overview', load: loadOverview } },
};
