// The stand-in processor's own records, in a schema of their own. Every decision is stored under its key.
import { randomUUID } from 'node:crypto';
import { HOLD_LAPSED } from '@maplehound/rules/paymentPlan';
import { DAY } from '@maplehound/rules/time';

const HOLD_LASTS = 7 * DAY;

export const createBooks = (db) =>
  db.raw(`
    select pg_advisory_xact_lock(1);
    create schema if not exists processor;
    create table if not exists processor.cards (
      id text primary key, owner_id text not null, brand text not null, last4 text not null, declines text,
      removed boolean not null default false, position serial);
    create index if not exists cards_by_owner on processor.cards (owner_id);
    create table if not exists processor.banks (
      id text primary key, provider_id text not null, label text not null, declines boolean not null, position serial);
    create index if not exists banks_by_provider on processor.banks (provider_id);
    create table if not exists processor.entries (
      key text primary key, kind text not null, booking_id text not null, amount_cents integer not null,
      target text not null, status text not null, reference text unique, code text, message text, at timestamptz not null);
    create index if not exists entries_by_target on processor.entries (target);
  `);

export const declined = (code, message) => ({ status: 'declined', code, message });
const CARD_DECLINED = declined('card_declined', 'Your card was declined.');

const approvedOn = (db, target) => db('processor.entries').where({ target, status: 'approved' });
const entryFor = (db, kind, reference) => db('processor.entries').where({ kind, reference }).first();
const cardWith = (db, id) => db('processor.cards').where({ id }).first();

/** Each returns a decline, or nothing to approve. */
const OBJECTIONS = {
  async hold(db, { target }) {
    const card = await cardWith(db, target);
    return (!card || card.removed || card.declines === 'hold') && CARD_DECLINED;
  },
  async capture(db, { target, amountCents, at }) {
    const hold = await entryFor(db, 'hold', target);
    if (!hold || amountCents > hold.amountCents || (await approvedOn(db, target).first()))
      return declined('no_hold', 'There is no open hold for that amount.');
    if (at - hold.at > HOLD_LASTS) return declined(HOLD_LAPSED, 'The hold has lapsed.');
    return (await cardWith(db, hold.target)).declines === 'capture' && CARD_DECLINED;
  },
  async release(db, { target }) {
    const isOpen =
      (await entryFor(db, 'hold', target)) &&
      !(await approvedOn(db, target).where({ kind: 'capture' }).first());
    return !isOpen && declined('no_hold', 'There is no open hold.');
  },
  async refund(db, { target, amountCents }) {
    const charge = await entryFor(db, 'capture', target);
    const [{ sum }] = await approvedOn(db, target).sum('amountCents');
    return (
      (!charge || sum + amountCents > charge.amountCents) &&
      declined('over_refund', 'That is more than was charged.')
    );
  },
  async payout(db, { target }) {
    const bank = await db('processor.banks').where({ id: target }).first();
    return (
      (!bank || bank.declines) && declined('account_closed', 'The bank says that this account is closed.')
    );
  },
};

const toAnswer = ({ status, reference, code, message }) =>
  status === 'approved' ? { status, reference } : { status, code, message };

/** Decides once for each key. `forced` is a decline to give whatever the books say. */
export const decide = (db, entry, forced) =>
  db.transaction(async (trx) => {
    await trx.raw('select pg_advisory_xact_lock(2, hashtext(?))', [entry.target]);
    const earlier = await trx('processor.entries').where({ key: entry.key }).first();
    if (earlier) return toAnswer(earlier);

    const answer = forced ||
      (await OBJECTIONS[entry.kind](trx, entry)) || {
        status: 'approved',
        reference: `${entry.kind}_${randomUUID()}`,
      };
    await trx('processor.entries').insert({ ...entry, ...answer });
    return answer;
  });
