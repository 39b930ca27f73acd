// Compares the server's records with the processor's own, and with what clients were told. It uses none of the
// product's money functions, so that a defect in them cannot hide itself.

const sumApproved = (kind) => `(
  select coalesce(sum(amount_cents), 0) from approved where booking_id = b.id and kind = '${kind}')`;

const hasTicket = (cause) => `exists (select from tickets where booking_id = b.id and cause = '${cause}')`;

const WITH_PROCESSOR_ENTRIES = `
  with entries as (
    select cast(key as uuid) as id, cast(booking_id as uuid), kind, amount_cents, target, status, reference
    from processor.entries),
  approved as (select * from entries where status = 'approved')`;

/** Each query selects the ids that violate an invariant. */
const VIOLATION_QUERIES = {
  'operation differs from the processor’s entry': `
    select id from entries e full join payment_operations o using (id)
    where (e.booking_id, e.kind, e.amount_cents, e.target, e.status, e.reference)
      is distinct from (o.booking_id, o.kind, o.amount_cents, o.target, o.status, o.reference)`,

  'double charge': `select id from bookings b where ${sumApproved('capture')} > total_cents`,

  'orphan hold': `
    select hold.id from approved hold left join bookings b on b.id = hold.booking_id
    where hold.kind = 'hold' and not ${hasTicket('releaseDeclined')}
      and not exists (
        select from processor.entries
        where target = hold.reference and (status = 'approved' or code = 'hold_lapsed'))`,

  'unpaid acceptance': `
    select id from bookings b
    where id in (select booking_id from booking_history where to_status in ('accepted', 'matched'))
      and ${sumApproved('capture')} < total_cents`,

  'charge kept for an unconfirmed booking': `
    select id from bookings b
    where confirmed_at is null and ${sumApproved('capture')} > ${sumApproved('refund')}
      and not ${hasTicket('refundDeclined')}`,

  'wrong refund': `
    select id from bookings b
    where ${sumApproved('refund')} <> least(refund_due_cents, ${sumApproved('capture')})
      and not ${hasTicket('refundDeclined')}`,

  'wrong payout': `
    select id from bookings b,
      lateral (select ${sumApproved('payout')} as paid_cents, case when confirmed_at is null then 0 else
        round(cast(subtotal_cents as numeric) * (total_cents - refund_due_cents) / total_cents) end as earned_cents) amounts
    where paid_cents <> earned_cents
      and (paid_cents > 0 or not exists (select from tickets where booking_id = b.id))`,

  'double booking': `
    select b.id from bookings b join bookings other
      on other.provider_id = b.provider_id and other.service_type = b.service_type and other.id < b.id
    where b.confirmed_at < other.closed_at and other.confirmed_at < b.closed_at
      and b.start_at < other.end_at and other.start_at < b.end_at`,

  'acknowledged status change lost or repeated': `
    select "bookingId" as id from json_to_recordset(:acknowledgedMoves) as move("bookingId" uuid, status text)
    where 1 <> (
      select count(*) from booking_history
      where booking_id = move."bookingId" and to_status = move.status and from_status <> to_status)`,

  'notice repeated': `
    select booking_id as id from notices where booking_id is not null
    group by booking_id, user_id, kind having count(*) > 1`,
};

const RECORD_COUNTS_SQL = `
  select 'messages' as name, count(*) from messages
  union all select 'walk events', count(*) from walk_events
  union all select 'route points', count(*) from route_points
  union all select 'notices', count(*) from notices
  union all select 'tickets: ' || cause, count(*) from tickets group by cause
  union all select 'processor: ' || kind || ' ' || status, count(*) from processor.entries group by kind, status`;

/** SMTP has no idempotency key, so a crash between sending and recording repeats an e-mail. None may be lost. */
async function auditEmails({ backend, report }) {
  const recipients = await backend
    .db('notices')
    .join('users', 'users.id', 'notices.userId')
    .groupBy('email')
    .select('email')
    .count();
  for (const { email, count } of recipients) {
    const surplus = backend.mail.getDeliveryCount(email) - count;
    if (surplus < 0) report.addViolation('e-mail lost', email);
    report.addCount('effects', 'e-mails repeated', surplus);
  }
}

export async function auditRecords(run) {
  const { db } = run.backend;
  const bindings = { acknowledgedMoves: JSON.stringify(run.acknowledgedMoves) };
  for (const [name, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await db.raw(`${WITH_PROCESSOR_ENTRIES} ${query}`, bindings);
    for (const { id } of rows) run.report.addViolation(name, id);
  }
  await auditEmails(run);

  for (const { status, count } of await db('bookings').groupBy('status').select('status').count())
    run.report.addCount('bookings', status, count);
  for (const { name, count } of (await db.raw(RECORD_COUNTS_SQL)).rows)
    run.report.addCount('records', name, count);
}
