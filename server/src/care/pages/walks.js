import { WAITING_STATUSES, isWalk, shownStatus } from '@maplehound/rules/bookingStates';
import { id } from '@maplehound/rules/schemas/fields';
import * as yup from 'yup';
import { notFound } from '../../core/errors.js';
import { assignWalker, rankWalkers } from '../../walks/matching.js';
import { actionsOn } from '../actions.js';
import { loadBookingSummary } from '../bookingDetails.js';
import { formatBookingTitle } from '../labels.js';
import { countUpTo100, createListSchema, readPage } from '../paging.js';

const LISTS = {
  waiting: { label: 'Waiting', statuses: WAITING_STATUSES, empty: 'Every walk has a walker.' },
  matched: { label: 'Matched', statuses: ['matched'], empty: 'No matched walk is waiting to start.' },
  underway: { label: 'Under way', statuses: ['in_progress'], empty: 'Nobody is out walking right now.' },
};

/** Returns a query for the active walks in `statuses`, by earliest window. */
export const queryWalks = (ctx, statuses) =>
  ctx
    .db('bookings as b')
    .leftJoin('users as owner', 'owner.id', 'b.ownerId')
    .leftJoin('users as walker', 'walker.id', 'b.providerId')
    .leftJoin('walkRuns as run', { 'run.bookingId': 'b.id', 'run.walkerId': 'b.providerId' })
    .where({ 'b.serviceType': 'walk', 'b.active': true })
    .whereIn('b.status', statuses)
    .orderBy(['b.startAt', 'b.id'])
    .select(
      'b.*',
      'owner.displayName as ownerName',
      'walker.displayName as walkerName',
      'walker.phone as walkerPhone',
      'run.lastSignalAt',
    );

export const walkSection = {
  path: '/walks',
  label: 'Walks',
  icon: 'dog-side',
  count: (ctx) => countUpTo100(ctx, queryWalks(ctx, ['requested'])),
  pages: {
    'GET /walks': {
      view: 'walks/list',
      input: createListSchema(LISTS),
      load: async (ctx, { input }) => ({
        title: 'Walks',
        lists: LISTS,
        list: input.list,
        walks: await readPage(queryWalks(ctx, LISTS[input.list].statuses), input.page),
      }),
    },

    'GET /walks/:id': {
      view: 'walks/match',
      async load(ctx, { params }) {
        const summary = await loadBookingSummary(ctx, params.id);
        const walk = summary.booking;
        if (!isWalk(walk) || !shownStatus(walk.status)) throw notFound('walk');
        const canAssign = ['requested', 'matched'].includes(walk.status);
        return {
          ...summary,
          title: formatBookingTitle(walk),
          candidates: canAssign ? await rankWalkers(ctx, walk) : null,
          actions: await actionsOn(ctx, walk.id),
        };
      },
    },

    'POST /walks/:id/assign': {
      page: 'GET /walks/:id',
      input: yup.object({ walkerId: id().required('Choose a walker.'), replacesId: id() }),
      async act(tx, { agent, params, input }) {
        const walker = await assignWalker(tx, agent.id, params.id, input);
        return {
          action: input.replacesId ? 'Swapped the walker' : 'Assigned a walker',
          subjectId: params.id,
          message: `You assigned ${walker.displayName}.`,
          goTo: `/walks/${params.id}`,
        };
      },
    },
  },
};
