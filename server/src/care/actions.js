// The record of who did what in the care tool.
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { conflict } from '../core/errors.js';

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

/** Throws a 409 unless `lastActionId` is the subject's newest action. The caller must hold the subject's lock. */
export async function requireNoNewerAction(tx, { subjectId, subjectName, lastActionId }) {
  const [latest] = await actionsOn(tx, subjectId);
  if (!latest || latest.id === lastActionId) return;
  throw conflict(
    'changed',
    `${latest.agentName} changed ${subjectName} while you had it open: “${latest.action}”. Check the page, then try again if your change is still needed.`,
  );
}
