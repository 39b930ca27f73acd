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
export const dropDatabase = (url) => administer(url, `drop database if exists ${nameIn(url)} with (force)`);

export const ensureDatabase = (url) =>
  withClient(url, () => {}).catch((error) =>
    error.code === UNKNOWN_DATABASE ? createDatabase(url) : Promise.reject(error),
  );
