import * as yup from 'yup';
import { countUpTo100, pageNumber, readPage } from '../paging.js';

/** Returns a query for the operations that were declined or are long unanswered, oldest first. */
export const queryStuckPayments = (ctx) =>
  ctx
    .db('paymentOperations as o')
    .leftJoin('bookings as b', 'b.id', 'o.bookingId')
    .where('o.isStuck', true)
    .orderBy('o.position')
    .select('o.*', 'b.serviceType', 'b.dogs', 'b.city');

export const paymentSection = {
  path: '/payments',
  label: 'Payments',
  icon: 'credit-card-clock-outline',
  count: (ctx) => countUpTo100(ctx, queryStuckPayments(ctx)),
  pages: {
    'GET /payments': {
      view: 'payments/list',
      input: yup.object({ page: pageNumber() }),
      load: async (ctx, { input }) => ({
        title: 'Stuck payments',
        payments: await readPage(queryStuckPayments(ctx), input.page),
      }),
    },
  },
};
