import { presentPerson } from '../accounts/users.js';
import { prepared } from '../core/database.js';
import { PAGE_LIMIT_SQL } from '../core/listSql.js';
import { readTimeCursor, timeCursor, toPage } from '../core/paging.js';
import { localStamp } from '../core/zones.js';
import { requireApprovedProvider } from './profiles.js';

const selectReviews = prepared(`
  select r.id, r.rating, r.text, r.created_at, b.service_type, b.time_zone, u.display_name, u.photo_id
  from reviews r
    join provider_profiles p on p.user_id = r.provider_id and p.approval_status = 'approved'
    join bookings b on b.id = r.booking_id
    left join users u on u.id = r.author_id and u.deleted_at is null
  where r.provider_id = :providerId and (r.created_at, r.id) < (:afterAt, :afterId)
  order by r.created_at desc, r.id desc ${PAGE_LIMIT_SQL}`);

function presentReview(ctx, { id, rating, text, serviceType, createdAt, timeZone, displayName, photoId }) {
  // Every signed-in user can read a review, so the author's id is omitted.
  const { name, photo } = presentPerson(ctx, null, displayName, photoId);
  return {
    id,
    rating,
    text,
    serviceType,
    createdAt: localStamp(createdAt, timeZone),
    author: { name, photo },
  };
}

/** Returns one page of an approved provider's reviews, newest first. */
export async function listProviderReviews(ctx, providerId, cursor) {
  const rows = await selectReviews(ctx, { providerId, ...readTimeCursor(cursor, { newestFirst: true }) });
  if (rows.length === 0) await requireApprovedProvider(ctx, providerId);
  return toPage(rows, {
    present: (row) => presentReview(ctx, row),
    cursorOf: (row) => timeCursor(row.createdAt, row.id),
  });
}
