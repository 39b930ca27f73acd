import { WAITING_STATUSES, isWalk, shownStatus } from '@maplehound/rules/bookingStates';
import { dogNames } from '@maplehound/rules/format';
import { id } from '@maplehound/rules/schemas/fields';
import * as yup from 'yup';
import { findUser } from '../../accounts/users.js';
import { findBooking } from '../../bookings/records.js';
import { notFound } from '../../core/errors.js';
import { assignWalker, rankWalkers } from '../../walks/matching.js';
import { actionsOn } from '../actions.js';
import { countUpTo100, pageNumber, readPage } from '../paging.js';

const LISTS = {
  waiting: { label: 'Waiting', statuses: WAITING_STATUSES, empty: 'Every walk has a walker.' },
  matched: { label: 'Matched', statuses: ['matched'], empty: 'No matched walk is waiting to start.' },
  underway: { label: 'Under way', statuses: ['in_progress'], empty: 'Nobody is out walking right now.' },
};

/** Active walks in these statuses, the most urgent first. */
export const walksIn = (ctx, statuses) =>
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

const listPage = {
  view: 'walks/list',
  input: yup.object({ list: yup.string().oneOf(Object.keys(LISTS)).default('waiting'), page: pageNumber() }),
  load: async (ctx, { input }) => ({
    title: 'Walks',
    lists: LISTS,
    list: input.list,
    walks: await readPage(walksIn(ctx, LISTS[input.list].statuses), input.page),
  }),
};

export const walkSection = {
  path: '/walks',
  label: 'Walks',
  icon: 'dog-side',
  count: (ctx) => countUpTo100(ctx, walksIn(ctx, ['requested'])),
  pages: {
    'GET /': listPage,
    'GET /walks': listPage,

    'GET /walks/:id': {
      view: 'walks/match',
      async load(ctx, { params }) {
        const walk = await findBooking(ctx, params.id);
        if (!walk || !isWalk(walk) || !shownStatus(walk.status)) throw notFound('walk');
        const canAssign = ['requested', 'matched'].includes(walk.status);
        return {
          title: `Walk for ${dogNames(walk.dogs)}`,
          walk,
          status: shownStatus(walk.status),
          owner: await findUser(ctx, walk.ownerId),
          walker: walk.providerId && (await findUser(ctx, walk.providerId)),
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
