import { countOf } from '@maplehound/rules/format';
import { metresBetween } from '@maplehound/rules/geo';
import { HOME_TYPE_LABELS } from '@maplehound/rules/schemas/application';
import { text } from '@maplehound/rules/schemas/fields';
import * as yup from 'yup';
import {
  VETTING_CHECKS,
  approveApplication,
  approveChanges,
  readSubmission,
  reinstateProvider,
  rejectApplication,
  suspendProvider,
} from '../../applications/decisions.js';
import { findProfile } from '../../applications/listings.js';
import { diffContent, getPublicContent } from '../../applications/reReview.js';
import { findCity } from '../../cities/cities.js';
import { actionsOn } from '../actions.js';
import { formatCount } from '../labels.js';
import { countUpTo100, createListSchema, readPage } from '../paging.js';

const LISTS = {
  pending: { label: 'Pending', empty: 'Every application has an answer.' },
  flagged: { label: 'Re-review', empty: 'No live profile has changes to review.' },
  approved: { label: 'Approved', empty: 'Nobody has been approved yet.' },
  rejected: { label: 'Rejected', empty: 'No application is rejected.' },
  suspended: { label: 'Suspended', empty: 'Nobody is suspended.' },
};

/** Returns the query for a key of `LISTS`. The two work queues are oldest first, and the others newest first. */
export function queryApplications(ctx, list) {
  const query = ctx
    .db('providerProfiles as p')
    .join('users as u', 'u.id', 'p.userId')
    .select(
      'u.id',
      'u.displayName',
      'u.photoId',
      'u.phone',
      'u.city',
      'p.approvalStatus',
      'p.submittedAt',
      'p.flaggedAt',
    );
  const [approvalStatus, sortColumn] =
    list === 'flagged' ? ['approved', 'p.flaggedAt'] : [list, 'p.submittedAt'];
  const order = ['pending', 'flagged'].includes(list) ? 'asc' : 'desc';
  return query
    .where({ approvalStatus })
    .whereNotNull(sortColumn)
    .orderBy(sortColumn, order)
    .orderBy('p.userId', order);
}

const countQueues = (ctx) =>
  Promise.all(['pending', 'flagged'].map((list) => countUpTo100(ctx, queryApplications(ctx, list))));

const addCount = (list, count) =>
  count ? { ...list, label: `${list.label} (${formatCount(count)})` } : list;

async function loadList(ctx, { input }) {
  const [pendingCount, flaggedCount] = await countQueues(ctx);
  return {
    title: 'Applications',
    lists: {
      ...LISTS,
      pending: addCount(LISTS.pending, pendingCount),
      flagged: addCount(LISTS.flagged, flaggedCount),
    },
    list: input.list,
    applications: await readPage(queryApplications(ctx, input.list), input.page),
  };
}

async function loadDetail(ctx, { params }) {
  const submission = await readSubmission(ctx, await findProfile(ctx, params.id));
  const { user, profile, listing } = submission;
  const city = await findCity(ctx, user.city);
  return {
    ...submission,
    title: user.displayName,
    city,
    centreDistanceM: listing.position && metresBetween(listing.position, city),
    diff:
      profile.reviewedContent &&
      diffContent(profile.reviewedContent, getPublicContent(profile, user.photoId)),
    approver: profile.approvedBy && (await ctx.db('agents').where({ id: profile.approvedBy }).first('name')),
    actions: await actionsOn(ctx, user.id),
    HOME_TYPE_LABELS,
    VETTING_CHECKS,
  };
}

const fingerprintSchema = yup.object({
  fingerprint: yup.string().required('Reload the page, then try again.'),
});
const reasonSchema = yup.object({ reason: text('The reason', 1000).required('Give a reason.') });
const CHECKS_MESSAGE = 'Confirm the ID, background and bonding checks before you approve.';
const checksSchema = yup.object(
  Object.fromEntries(
    Object.keys(VETTING_CHECKS).map((check) => [
      check,
      yup.boolean().required(CHECKS_MESSAGE).isTrue(CHECKS_MESSAGE),
    ]),
  ),
);

/** Builds the POST entry that runs `decide`. `getMessage` receives its result. */
const createDecisionForm = ({ schema, decide, action, getMessage }) => ({
  page: 'GET /applications/:id',
  input: schema,
  async act(tx, { agent, params, input }) {
    const result = await decide(tx, { ...input, agentId: agent.id, providerId: params.id });
    return {
      action,
      subjectId: params.id,
      reason: input.reason,
      message: getMessage(result),
      goTo: `/applications/${params.id}`,
    };
  },
});

export const applicationSection = {
  path: '/applications',
  label: 'Applications',
  icon: 'account-check-outline',
  async count(ctx) {
    const [pendingCount, flaggedCount] = await countQueues(ctx);
    return pendingCount + flaggedCount;
  },
  pages: {
    'GET /applications': {
      view: 'applications/list',
      input: createListSchema(LISTS),
      load: loadList,
    },
    'GET /applications/:id': { view: 'applications/detail', load: loadDetail },

    'POST /applications/:id/approve': createDecisionForm({
      schema: fingerprintSchema.concat(checksSchema),
      decide: approveApplication,
      action: 'Approved the application',
      getMessage: () => 'You approved this application. The profile is live.',
    }),
    'POST /applications/:id/reject': createDecisionForm({
      schema: fingerprintSchema.concat(reasonSchema),
      decide: rejectApplication,
      action: 'Rejected the application',
      getMessage: () => 'You rejected this application. The applicant can edit it and resubmit.',
    }),
    'POST /applications/:id/approve-changes': createDecisionForm({
      schema: fingerprintSchema,
      decide: approveChanges,
      action: 'Approved the profile changes',
      getMessage: () => 'You approved the changes.',
    }),
    'POST /applications/:id/suspend': createDecisionForm({
      schema: reasonSchema,
      decide: suspendProvider,
      action: 'Suspended the provider',
      getMessage: (jobCount) =>
        `You suspended this provider. ${jobCount ? `See Tickets for their ${countOf(jobCount, 'job')}.` : 'They have no jobs ahead.'}`,
    }),
    'POST /applications/:id/reinstate': createDecisionForm({
      schema: fingerprintSchema.concat(reasonSchema),
      decide: reinstateProvider,
      action: 'Reinstated the provider',
      getMessage: () => 'You reinstated this provider. The profile is live.',
    }),
  },
};
