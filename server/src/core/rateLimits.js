import { countOf } from '@maplehound/rules/format';
import { HOUR, MINUTE, SECOND } from '@maplehound/rules/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './errors.js';

export const RATE_LIMITS = {
  codesForAddress: { count: 5, period: HOUR, wording: 'sign-in codes an hour for one address' },
  codesForNetwork: { count: 100, period: HOUR, wording: 'sign-ins an hour from one network' },
  messages: { count: 300, period: MINUTE, wording: 'messages a minute' },
  uploads: { count: 200, period: HOUR, wording: 'photos an hour' },
  tickets: { count: 20, period: HOUR, wording: 'support requests an hour' },
};

/** Returns `spend(name, who)`. Counts are in PostgreSQL, shared by all processes. Spend outside a transaction. */
export function createRateLimits({ db, secrets, limits = RATE_LIMITS }) {
  const limiterFor = (name, { count, period }) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: count,
      duration: period / SECOND,
    });
  const limiters = new Map(Object.entries(limits).map(([name, limit]) => [name, limiterFor(name, limit)]));

  return async function spend(name, who) {
    try {
      // Signed, so that the table holds no address.
      await limiters.get(name).consume(secrets.sign('rate', who));
    } catch (result) {
      if (!(result instanceof RateLimiterRes)) throw result;
      const wait = countOf(Math.max(1, Math.ceil(result.msBeforeNext / MINUTE)), 'minute');
      throw new Refusal(
        429,
        'rate_limited',
        `The limit is ${limits[name].count} ${limits[name].wording}. Try again in ${wait}.`,
      );
    }
  };
}
