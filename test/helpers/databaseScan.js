/** Resolves to the names of the tables, in every schema, that have `text` in any column, ignoring case. */
export async function findTablesContaining(db, text) {
  const { rows: tables } = await db.raw(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await db.raw(`select from ${name} r where strpos(lower(r::text), lower(?)) > 0`, [
      text,
    ]);
    if (rowCount > 0) matchingNames.push(name);
  }
  return matchingNames;
}
