// A browser's <img> sends no bearer header, so a photo's address carries its own expiring signature.
import { DAY } from '@maplehound/rules/time';

const MAX_CACHED_LINK_COUNT = 50_000;

function signLinks(ctx, id, until) {
  const base = `${ctx.settings.publicUrl}/photos/${id}`;
  const proof = `until=${until}&signature=${ctx.secrets.sign('photo', id, until)}`;
  return { id, url: `${base}/display?${proof}`, thumbUrl: `${base}/thumb?${proof}` };
}

/**
 * Valid for one to two days. A photo's links are the same for every user during a UTC day, so browsers can cache
 * the photo, and the server the signature. A page of results has up to 40 of them.
 */
export function photoLinks(ctx, id) {
  if (!id) return null;
  const cache = ctx.photoLinkCache;
  const until = Math.floor(ctx.clock.now() / DAY) + 2;
  if (cache.size >= MAX_CACHED_LINK_COUNT) cache.clear();
  if (cache.get(id)?.until !== until) cache.set(id, { until, links: signLinks(ctx, id, until) });
  return cache.get(id).links;
}

/** Milliseconds for which a link stays valid; zero if it is forged or has expired. */
export const linkLifetime = (ctx, id, { until, signature }) =>
  ctx.secrets.isSignature(signature, 'photo', id, until) ? Math.max(0, until * DAY - ctx.clock.now()) : 0;
