// The record of who did what in the care tool.
import { PAGE_SIZE } from '@maplehound/rules/limits';

/** `action` is a phrase such as "Matched a walker". It names no user, because it outlives their account. */
export const recordAction = (tx, agentId, { action, subjectId, reason }) =>
  tx.db('agentActions').insert({ agentId, action, subjectId, reason, at: tx.clock.now() });

/** The latest actions on one booking, person, ticket or city. */
export const actionsOn = (ctx, subjectId) =>
  ctx
    .db('agentActions')
    .join('agents', 'agents.id', 'agentId')
    .where({ subjectId })
    .orderBy('agentActions.id', 'desc')
    .limit(PAGE_SIZE)
    .select('agentActions.id', 'action', 'reason', 'at', 'agents.name as agentName');
