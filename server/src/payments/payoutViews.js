// Payouts as their provider sees them. Nothing here calls the processor.
import { publicName } from '@maplehound/rules/names';
import { prepared } from '../core/database.js';
import { PAGE_LIMIT_SQL } from '../core/listSql.js';
import { readTimeCursor, timeCursor, toPage } from '../core/paging.js';
import { localStamp } from '../core/zones.js';

// The bookings' own payouts, and those that an agent sent for a released walk run.
const PROVIDER_PAYOUTS = `(
  select id, booking_id, amount_cents, status, failure_reason, earned_at, due_at, next_check_at, paid_at, provider_id
  from payouts
  union all
  select o.id, o.booking_id, o.amount_cents,
    case o.status when 'approved' then 'paid' when 'declined' then 'failed' else 'pending' end,
    o.decline_message, o.created_at, o.created_at, null, o.answered_at, r.walker_id
  from walk_runs r join payment_operations o on o.run_id = r.id and o.retried_at is null)`;

const selectTotals = prepared(`
  select coalesce(sum(amount_cents), 0) as earned_cents,
    coalesce(sum(amount_cents) filter (where status = 'pending'), 0) as pending_cents,
    coalesce(sum(amount_cents) filter (where status = 'paid'), 0) as paid_cents,
    coalesce(sum(amount_cents) filter (where status = 'failed'), 0) as failed_cents
  from ${PROVIDER_PAYOUTS} p where provider_id = :providerId`);

// `booking_id` is null for a swapped-out walker, who cannot open the booking.
const selectPayouts = prepared(`
  select p.id, p.amount_cents, p.status, p.failure_reason, p.earned_at, p.due_at, p.paid_at,
    case when b.provider_id = p.provider_id then b.id end as booking_id,
    b.service_type, b.status as booking_status, b.dogs, b.start_date, b.end_date, b.time_zone,
    (select display_name from users where id = b.owner_id) as owner_name,
    case
      when p.status <> 'pending' then null
      when p.due_at > :now then 'dueDate'
      when p.next_check_at is null then 'transfer'
      when (select payout_account_id from provider_profiles where user_id = :providerId) is null then 'bank'
      when (select count(*) from tickets where booking_id = p.booking_id and status = 'open') > 0 then 'ticket'
      else 'transfer'
    end as waiting_for
  from ${PROVIDER_PAYOUTS} p join bookings b on b.id = p.booking_id
  where p.provider_id = :providerId and (p.earned_at, p.id) < (:afterAt, :afterId)
  order by p.earned_at desc, p.id desc
  ${PAGE_LIMIT_SQL}`);

const presentPayout = ({ ownerName, failureReason, earnedAt, dueAt, paidAt, timeZone, ...payout }) => ({
  ...payout,
  ownerName: publicName(ownerName),
  failureReason: payout.status === 'failed' ? failureReason : null,
  due: payout.status === 'pending' ? localStamp(dueAt, timeZone) : null,
  paid: payout.status === 'paid' ? localStamp(paidAt, timeZone) : null,
});

export const getPayoutTotals = async (ctx, providerId) => (await selectTotals(ctx, { providerId }))[0];

/** Returns one page of payouts, newest first, and the `totals` of all pages. */
export async function listPayouts(ctx, providerId, { cursor }) {
  const position = readTimeCursor(cursor, { newestFirst: true });
  const [rows, totals] = await Promise.all([
    selectPayouts(ctx, { providerId, now: ctx.clock.now(), ...position }),
    getPayoutTotals(ctx, providerId),
  ]);
  const page = toPage(rows, { present: presentPayout, cursorOf: (row) => timeCursor(row.earnedAt, row.id) });
  return { ...page, totals };
}
