// A browser's <img> sends no bearer header, so a photo's address carries its own expiring signature.
import { DAY } from '@maplehound/rules/time';

/** Valid for one to two days. The expiry is a whole day, so the address stays the same and caches. */
export function photoLinks(ctx, id) {
  if (!id) return null;
  const until = Math.floor(ctx.clock.now() / DAY) + 2;
  const base = `${ctx.settings.publicUrl}/photos/${id}`;
  const proof = `until=${until}&signature=${ctx.secrets.sign('photo', id, until)}`;
  return { id, url: `${base}/display?${proof}`, thumbUrl: `${base}/thumb?${proof}` };
}

/** Milliseconds for which a link stays valid; zero if it is forged or has expired. */
export const linkLifetime = (ctx, id, { until, signature }) =>
  ctx.secrets.isSignature(signature, 'photo', id, until) ? Math.max(0, until * DAY - ctx.clock.now()) : 0;
