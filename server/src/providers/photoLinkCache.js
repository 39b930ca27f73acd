import { DAY } from '@maplehound/rules/time';
import { photoLinks } from '../photos/links.js';

const MAX_ENTRY_COUNT = 50_000;

/**
 * Returns a memoised `photoLinks`. A page of results has 40 signed links, and a photo's links are the same for
 * every user during a UTC day. The cache is cleared when the day changes or it is full.
 */
export function createPhotoLinkCache() {
  const linksByPhotoId = new Map();
  let cachedDay;

  return function getPhotoLinks(ctx, photoId) {
    const day = Math.floor(ctx.clock.now() / DAY);
    if (day !== cachedDay || linksByPhotoId.size >= MAX_ENTRY_COUNT) {
      linksByPhotoId.clear();
      cachedDay = day;
    }
    if (!linksByPhotoId.has(photoId)) linksByPhotoId.set(photoId, photoLinks(ctx, photoId));
    return linksByPhotoId.get(photoId);
  };
}
