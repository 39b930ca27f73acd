// Each search condition matches an index in 009_care_tool.js.
import { PAGE_LIMIT } from '../core/paging.js';

const BOOKING_ORDER_SQL = 'b.active desc, b.start_at desc, b.id desc';
const UUID_IN_TEXT = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const MIN_PHONE_DIGITS = 4;
export const MAX_PEOPLE_MATCHES = 200;

const toPrefixPattern = (text) => `${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Returns a query for users by id, by the last digits of the phone, or by the start of the e-mail or name words. */
function queryMatchingPeople(ctx, text) {
  const people = ctx.db('users').whereNull('deletedAt');
  const id = UUID_IN_TEXT.exec(text)?.[0];
  if (id) return people.where({ id });

  const digits = text.normalize('NFKC').replace(/\D/g, '');
  if (digits.length >= MIN_PHONE_DIGITS && !/\p{L}/u.test(text))
    return people.whereRaw('reverse(phone) like ?', [toPrefixPattern([...digits].reverse().join(''))]);

  const words = text.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return people.where((match) => {
    match.where('email', 'like', toPrefixPattern(text.toLowerCase()));
    if (!words || text.includes('@')) return;
    match.orWhereRaw(`to_tsvector('simple', fold_name(display_name)) @@ to_tsquery('simple', fold_name(?))`, [
      words.map((word) => `${word}:*`).join(' & '),
    ]);
  });
}

/**
 * Returns a query for up to MAX_PEOPLE_MATCHES matches, by name. Each row has their number as `matchCount`.
 * The CTE hides the limit from the planner, which would otherwise prefer a sequential scan to the indexes.
 */
export const searchPeople = (ctx, text) =>
  ctx.db
    .withMaterialized('matches', queryMatchingPeople(ctx, text))
    .from(ctx.db('matches').limit(MAX_PEOPLE_MATCHES).as('people'))
    .select('*', ctx.db.raw('count(*) over () as match_count'))
    .orderBy(['displayName', 'id']);

/** Returns a query for bookings with both parties' names: active ones first, then by latest start. */
export const queryBookings = (ctx) =>
  ctx
    .db('bookings as b')
    .leftJoin('users as owner', 'owner.id', 'b.ownerId')
    .leftJoin('users as provider', 'provider.id', 'b.providerId')
    .orderByRaw(BOOKING_ORDER_SQL)
    .select('b.*', 'owner.displayName as ownerName', 'provider.displayName as providerName');

/** Like `queryBookings`, for `userId` in either role. It reads only the rows that can be on pages 1 to `lastPage`. */
export function queryUserBookings(ctx, userId, lastPage) {
  const buildIdsSql = (side) =>
    `(select id from bookings b where ${side}_id = :userId order by ${BOOKING_ORDER_SQL} limit (select cast(:rowCount as int)))`;
  return queryBookings(ctx).whereRaw(
    `b.id = any(array(${buildIdsSql('owner')} union all ${buildIdsSql('provider')}))`,
    {
      userId,
      rowCount: lastPage * PAGE_LIMIT,
    },
  );
}

/** Finds bookings by id, or by the 12 hexadecimal digits that end an insurance reference. */
export async function searchBookings(ctx, text) {
  const id = UUID_IN_TEXT.exec(text)?.[0];
  if (id) return queryBookings(ctx).where('b.id', id);
  const suffix = /[0-9A-F]{12}$/.exec(text.toUpperCase().replace(/[^0-9A-Z]/g, ''))?.[0];
  return suffix ? queryBookings(ctx).whereRaw('right(b.insurance_ref, 12) = ?', [suffix]) : [];
}
