// Agents have accounts of their own, which only a command on the server can make.
import { codeRequestSchema } from '@maplehound/rules/schemas/account';
import { line } from '@maplehound/rules/schemas/fields';
import { HOUR, later } from '@maplehound/rules/time';
import { inTransaction, prepared } from '../core/database.js';
import { notFound } from '../core/errors.js';
import { hashToken, newToken } from '../core/secrets.js';
import { validate } from '../core/validate.js';

export const SHIFT_LASTS = 12 * HOUR;

const newAgentSchema = codeRequestSchema.shape({
  name: line('The name', 60).required('Give the agent’s name after the address.'),
});

const selectSignedIn = prepared(`
  select a.id, a.name from agent_sessions s join agents a on a.id = s.agent_id
  where s.token_hash = :tokenHash and s.expires_at > :now and a.removed_at is null`);

export const listAgents = (ctx) => ctx.db('agents').whereNull('removedAt').orderBy('name');
export const findAgent = (ctx, email) => listAgents(ctx).where({ email }).first();

export async function addAgent(ctx, input) {
  const [agent] = await ctx
    .db('agents')
    .insert({ ...validate(newAgentSchema, input), removedAt: null }, '*')
    .onConflict('email')
    .merge();
  return agent;
}

/** The row stays, so that the record of what they did keeps its name. */
export const removeAgent = (ctx, input) =>
  inTransaction(ctx, async (tx) => {
    const agent = await findAgent(tx, validate(codeRequestSchema, input).email);
    if (!agent) throw notFound('agent');
    await tx.db('agents').where({ id: agent.id }).update({ removedAt: tx.clock.now() });
    await tx.db('agentSessions').where({ agentId: agent.id }).delete();
  });

export async function startShift(ctx, agentId) {
  const [token, now] = [newToken(), ctx.clock.now()];
  await ctx.db('agentSessions').where('expiresAt', '<=', now).delete();
  await ctx
    .db('agentSessions')
    .insert({ tokenHash: hashToken(token), agentId, expiresAt: later(now, SHIFT_LASTS) });
  return token;
}

export const endShift = (ctx, token) =>
  ctx
    .db('agentSessions')
    .where({ tokenHash: hashToken(token) })
    .delete();

export async function agentHolding(ctx, token) {
  if (typeof token !== 'string') return undefined;
  return (await selectSignedIn(ctx, { tokenHash: hashToken(token), now: ctx.clock.now() }))[0];
}
