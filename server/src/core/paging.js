import { PAGE_SIZE } from '@maplehound/rules/limits';
import { UUID_PATTERN, typedString } from '@maplehound/rules/schemas/fields';
import * as yup from 'yup';
import { invalid } from './errors.js';

/** Ask for this many rows: the extra one shows whether there is another page. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The query of a list that has no filters. */
export const cursorQuerySchema = yup.object({ cursor: typedString() });

export const badCursor = () =>
  invalid({ cursor: 'That page does not exist. Start from the top of the list.' });

/** A cursor for lists ordered by a time and then an id. */
export const timeCursor = (at, id) => `${+at}_${id}`;

/** The row to continue after. With no cursor, a position before the first row in that direction. */
export function readTimeCursor(cursor, { newestFirst }) {
  if (!cursor) return { afterAt: newestFirst ? 'infinity' : '-infinity', afterId: NIL_UUID };
  const [ms, id] = cursor.split('_');
  if (!/^\d{1,13}$/.test(ms) || !UUID_PATTERN.test(id)) throw badCursor();
  return { afterAt: new Date(Number(ms)), afterId: id };
}

export const toPage = (rows, { present, cursorOf }) => ({
  items: rows.slice(0, PAGE_SIZE).map((row) => present(row)),
  nextCursor: rows.length > PAGE_SIZE ? cursorOf(rows[PAGE_SIZE - 1]) : null,
});
