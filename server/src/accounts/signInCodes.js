// One-time codes by e-mail. `audience` keeps a user's code from opening the care tool, and the reverse.
import { randomInt } from 'node:crypto';
import { MINUTE, later } from '@maplehound/rules/time';
import { invalid, unavailable } from '../core/errors.js';
import { isUndeliverable } from '../core/mailer.js';

const CODE_LASTS_MINUTES = 10;
const MAX_TRIES = 5;

const addressHashOf = (ctx, { audience, email }) => ctx.secrets.sign('address', audience, email);

export async function spendCodeAllowance(ctx, { audience, email, networkAddress }) {
  await ctx.spend('codesForNetwork', networkAddress);
  await ctx.spend('codesForAddress', `${audience} ${email}`);
}

export async function sendCode(ctx, { audience, email }) {
  const addressHash = addressHashOf(ctx, { audience, email });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = later(ctx.clock.now(), CODE_LASTS_MINUTES * MINUTE);
  await ctx
    .db('signInCodes')
    .insert({ addressHash, codeHash: ctx.secrets.sign('code', addressHash, code), tries: 0, expiresAt })
    .onConflict('addressHash')
    .merge();

  try {
    await ctx.mailer.send({
      to: email,
      title: 'Your Maplehound sign-in code',
      body: `Enter this code within ${CODE_LASTS_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
      code,
    });
  } catch (error) {
    if (isUndeliverable(error))
      throw invalid({ email: 'That address doesn’t accept email. Check the spelling.' });
    ctx.log.error({ err: error }, 'A sign-in code could not be sent');
    throw unavailable('mail_unavailable', 'We couldn’t send your code. Try again in a moment.');
  }
}

/** Uses the code up, or throws. */
export async function redeemCode(ctx, { audience, email, code }) {
  const addressHash = addressHashOf(ctx, { audience, email });
  // The try is counted first, so that parallel guesses cannot get past the limit.
  const counted = await ctx
    .db('signInCodes')
    .where({ addressHash })
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', ctx.clock.now())
    .increment('tries');
  if (!counted) throw invalid({ code: 'That code no longer works. Ask for a new one.' });

  const used = await ctx
    .db('signInCodes')
    .where({ addressHash, codeHash: ctx.secrets.sign('code', addressHash, code) })
    .delete();
  if (!used) throw invalid({ code: 'That code isn’t right. Check the newest email from us.' });
}

export async function forgetExpiredCodes(ctx) {
  await ctx.db('signInCodes').where('expiresAt', '<=', ctx.clock.now()).delete();
}
