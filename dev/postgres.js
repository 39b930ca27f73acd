// Finds PostgreSQL and makes databases, for `npm run dev` and the tests.
import { userInfo } from 'node:os';
import pg from 'pg';

// pg takes its default user from $USER, which containers often lack. psql asks the system.
pg.defaults.user ??= userInfo().username;

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(process.env.PGUSER ?? pg.defaults.user)}@localhost/maplehound_dev`;

const UNKNOWN_DATABASE = '3D000';

/** The address of another database on the same server. */
export const siblingUrl = (name, url = DATABASE_URL) =>
  url.replace(/^([a-z]+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function withClient(connectionString, work) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const nameIn = (url) => pg.escapeIdentifier(new pg.Client({ connectionString: url }).database);
const administer = (url, sql) => withClient(siblingUrl('postgres', url), (client) => client.query(sql));

export const createDatabase = (url) =>
  administer(url, `create database ${nameIn(url)} encoding 'UTF8' template template0`);

/** Avoids WITH (FORCE), which fails for a non-superuser while autovacuum is connected to the database. */
export const dropDatabase = (url) =>
  withClient(siblingUrl('postgres', url), async (client) => {
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [new pg.Client({ connectionString: url }).database],
    );
    await client.query(`drop database if exists ${nameIn(url)}`);
  });

export const ensureDatabase = (url) =>
  withClient(url, () => {}).catch((error) =>
    error.code === UNKNOWN_DATABASE ? createDatabase(url) : Promise.reject(error),
  );
