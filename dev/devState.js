// One row of state that `npm run dev` keeps between runs, in a schema of its own.

/** Resolves to `{ isSeeding, clockOffsetMs }`, creating the row on first use. */
export async function readDevState(db) {
  await db.raw(`
    create schema if not exists dev;
    create table if not exists dev.state as select false as is_seeding, cast(0 as bigint) as clock_offset_ms`);
  return db('dev.state').first();
}

export const updateDevState = (db, changes) => db('dev.state').update(changes);
