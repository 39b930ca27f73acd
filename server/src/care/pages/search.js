import { DELETED_USER } from '@maplehound/rules/names';
import { careSearchSchema } from '@maplehound/rules/schemas/care';
import { findUser } from '../../accounts/users.js';
import { notFound } from '../../core/errors.js';
import { findProvider } from '../../providers/profiles.js';
import { createListSchema, pageNumber, readPage } from '../paging.js';
import { MAX_PEOPLE_MATCHES, queryUserBookings, searchBookings, searchPeople } from '../search.js';
import { bookingPages } from './bookings.js';
import { queryTickets } from './tickets.js';

const PERSON_LISTS = {
  bookings: {
    label: 'Bookings',
    empty: 'They have no bookings, as an owner or as a provider.',
    query: queryUserBookings,
  },
  tickets: {
    label: 'Tickets',
    empty: 'They have never written to support.',
    query: (ctx, userId) =>
      queryTickets(ctx).where('t.userId', userId).orderByRaw('t.created_at desc, t.id desc'),
  },
};

async function loadPersonPage(ctx, { params, input }) {
  const person = await findUser(ctx, params.id);
  if (!person) throw notFound('person');
  return {
    title: person.displayName ?? person.email ?? DELETED_USER,
    person,
    profile: await findProvider(ctx, person.id),
    dogs: await ctx.db('dogs').where({ ownerId: person.id }).orderBy('name'),
    lists: PERSON_LISTS,
    list: input.list,
    page: await readPage(PERSON_LISTS[input.list].query(ctx, person.id, input.page), input.page),
  };
}

export const searchSection = {
  path: '/search',
  label: 'Find',
  icon: 'magnify',
  pages: {
    'GET /search': {
      view: 'search/results',
      input: careSearchSchema.shape({ page: pageNumber() }),
      load: async (ctx, { input: { query, page } }) => ({
        title: 'Find a person or a booking',
        searchText: query,
        MAX_PEOPLE_MATCHES,
        results: query && {
          people: await readPage(searchPeople(ctx, query), page),
          bookings: await searchBookings(ctx, query),
        },
      }),
    },
    'GET /people/:id': { view: 'search/person', input: createListSchema(PERSON_LISTS), load: loadPersonPage },
    ...bookingPages,
  },
};
