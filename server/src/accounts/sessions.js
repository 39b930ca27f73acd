import { DAY, MINUTE, later } from '@maplehound/rules/time';
import { inTransaction, prepared } from '../core/database.js';
import { signedOut } from '../core/errors.js';
import { publish } from '../core/live.js';
import { hashToken, newToken } from '../core/secrets.js';

const ACCESS_LASTS = 15 * MINUTE;
const REFRESH_LASTS = 30 * DAY;

/** Published between processes only, to close sockets. */
export const SESSIONS_ENDED = 'sessions.ended';

const findCaller = prepared(`
  select u.id, u.roles, u.city, t.session_id
  from session_tokens t join users u on u.id = t.user_id
  where t.access_hash = :accessHash and t.issued_at > :issuedAfter and u.deleted_at is null`);

/** Who holds this access token. */
export async function authenticate(ctx, token) {
  if (typeof token !== 'string') throw signedOut();
  const [user] = await findCaller(ctx, {
    accessHash: hashToken(token),
    issuedAfter: later(ctx.clock.now(), -ACCESS_LASTS),
  });
  if (!user) throw signedOut();
  return user;
}

const selectSession = prepared('select id from sessions where id = :sessionId');

export async function assertSessionExists(ctx, sessionId) {
  const [session] = await selectSession(ctx, { sessionId });
  if (!session) throw signedOut();
}

async function issueTokens(tx, { sessionId, userId, replacesHash = null }) {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await tx.db('sessionTokens').insert({
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    replacesHash,
    sessionId,
    userId,
    issuedAt: tx.clock.now(),
  });
  return { userId, accessToken, refreshToken };
}

export const startSession = (ctx, userId) =>
  inTransaction(ctx, async (tx) => {
    const [session] = await tx
      .db('sessions')
      .insert({ userId, expiresAt: later(tx.clock.now(), REFRESH_LASTS) }, 'id');
    return issueTokens(tx, { sessionId: session.id, userId });
  });

/** A refresh token is retired only once its replacement has been used, so a lost reply signs nobody out. */
export const refreshSession = (ctx, refreshToken) =>
  inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const refreshHash = hashToken(refreshToken);
    const tokens = await tx
      .db('sessionTokens')
      .where({ refreshHash })
      .where('issuedAt', '>', later(now, -REFRESH_LASTS))
      .first();
    const isAlive =
      tokens &&
      (await tx
        .db('sessions')
        .where({ id: tokens.sessionId })
        .update({ expiresAt: later(now, REFRESH_LASTS) }));
    if (!isAlive) throw signedOut();

    if (tokens.replacesHash)
      await tx.db('sessionTokens').where({ refreshHash: tokens.replacesHash }).delete();
    return issueTokens(tx, { sessionId: tokens.sessionId, userId: tokens.userId, replacesHash: refreshHash });
  });

/** Ends one session, or all of the user's, along with their sockets on every process. */
export const endSessions = (ctx, userId, sessionId) =>
  inTransaction(ctx, async (tx) => {
    await tx
      .db('sessions')
      .where({ userId, ...(sessionId && { id: sessionId }) })
      .delete();
    await publish(tx, SESSIONS_ENDED, [userId], { sessionId });
  });

export async function forgetExpiredSessions(ctx) {
  const expired = await ctx.db('sessions').where('expiresAt', '<=', ctx.clock.now()).limit(100);
  for (const session of expired) await endSessions(ctx, session.userId, session.id);
}
