import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

// pg would turn a calendar date into midnight in this machine's zone, and a count into a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const camelNames = new Map();
const toSnake = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function toCamel(name) {
  if (!camelNames.has(name))
    camelNames.set(
      name,
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    );
  return camelNames.get(name);
}

function camelRow(row) {
  if (row?.constructor !== Object) return row;
  const result = {};
  for (const name in row) result[toCamel(name)] = row[name];
  return result;
}

/** Columns are snake_case in PostgreSQL and camelCase in JavaScript. */
export const openDatabase = (connectionString, { log, poolSize = 10, options } = {}) =>
  knex({
    client: 'pg',
    connection: { connectionString, options, connectionTimeoutMillis: 5000, keepAlive: true },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: 15_000,
    // Otherwise an error's message would hold the query's values, and reach the log.
    compileSqlOnError: false,
    log: { warn: (message) => log?.warn(message), error: (message) => log?.error(message) },
    migrations: { directory: fileURLToPath(new URL('../../migrations', import.meta.url)) },
    wrapIdentifier: (name, quote) => quote(toSnake(name)),
    postProcessResponse: (result) => (Array.isArray(result) ? result.map(camelRow) : camelRow(result)),
  });

export async function requireMigrated(db) {
  const [, waiting] = await db.migrate.list();
  if (waiting.length > 0) throw new Error('The database needs migrating. Run: npm run migrate');
}

let statementCount = 0;

/**
 * A query with `:named` values that PostgreSQL plans once for each connection. Busy paths use it, because
 * planning a join costs more than running it. Everything else uses the query builder.
 */
export function prepared(sql) {
  const name = `statement_${(statementCount += 1)}`;
  return async (ctx, values = {}) => (await ctx.db.raw(sql, values).options({ name })).rows.map(camelRow);
}

/**
 * Runs `work` with a context whose `db` is a transaction. Steps given to `tx.afterCommit` run once it has
 * committed, with no transaction open, and are awaited.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);
  const steps = [];
  const result = await ctx.db.transaction((db) =>
    work({ ...ctx, db, afterCommit: (step) => steps.push(step) }),
  );
  await Promise.all(steps.map((step) => step(ctx)));
  return result;
}
