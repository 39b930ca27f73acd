import { PAGE_SIZE } from '@maplehound/rules/limits';
import * as yup from 'yup';
import { PAGE_LIMIT } from '../core/paging.js';

export const pageNumber = () => yup.number().label('The page').integer().min(1).max(5000).default(1);

/** The query of a page with tabs. `list` is a key of `lists`, by default the first. */
export function createListSchema(lists) {
  const names = Object.keys(lists);
  return yup.object({ list: yup.string().oneOf(names).default(names[0]), page: pageNumber() });
}

/** One page of an ordered query, for the `pager` part. */
export async function readPage(query, number) {
  const rows = await query.limit(PAGE_LIMIT).offset((number - 1) * PAGE_SIZE);
  return { rows: rows.slice(0, PAGE_SIZE), number, hasMore: rows.length > PAGE_SIZE };
}

/** Counts up to 100, which the sidebar shows as "99+". */
export async function countUpTo100(ctx, query) {
  const [{ count }] = await ctx.db
    .count()
    .from(query.clearSelect().clearOrder().select(1).limit(100).as('few'));
  return count;
}
