// SQL fragments that keep the cost of a list independent of its length.
import { PAGE_LIMIT } from './paging.js';

// A badge shows "99+" from here, so counting further would only add cost.
const MAX_UNREAD_COUNT = 100;

/**
 * With a constant limit above the average list length, the planner reads and sorts a whole list, however long.
 * A subquery hides the value, so that it chooses the ordered index scan.
 */
export const PAGE_LIMIT_SQL = `limit (select ${PAGE_LIMIT})`;

/** Returns an SQL expression for the number of unread rows of `table` that match `condition`, capped at 100. */
export const buildUnreadCountSql = (table, condition) => `(
  select count(*) from (
    select from ${table} where ${condition} and read_at is null limit ${MAX_UNREAD_COUNT}) unread)`;
