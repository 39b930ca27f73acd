import { formatRate } from '@maplehound/rules/format';
import { PROVINCES, cityTermsSchema, newCitySchema, rateToPercent } from '@maplehound/rules/schemas/city';
import * as yup from 'yup';
import { addCity, changeCityTerms, findCityNamed, listCities, lockCity } from '../../cities/cities.js';
import { notFound } from '../../core/errors.js';
import { CANADIAN_ZONES } from '../../core/zones.js';
import { actionsOn, requireNoNewerAction } from '../actions.js';

const summarise = (terms) =>
  `Walks ${terms.walksEnabled ? 'on' : 'off'} at ${formatRate(terms.shortWalkCents)} and ${formatRate(terms.longWalkCents)}; ${terms.taxName} ${terms.taxPercent}%`;

async function requireCity(ctx, name) {
  const city = await findCityNamed(ctx, name);
  if (!city) throw notFound('city');
  return city;
}

export const citySection = {
  path: '/cities',
  label: 'Cities',
  icon: 'city-variant-outline',
  pages: {
    'GET /cities': {
      view: 'cities/list',
      load: async (ctx) => ({ title: 'Cities', cities: await listCities(ctx), rateToPercent }),
    },

    'GET /cities/new': {
      view: 'cities/form',
      load: () => ({ title: 'Add a city', city: null, provinces: PROVINCES, zones: CANADIAN_ZONES }),
    },

    'POST /cities': {
      page: 'GET /cities/new',
      input: newCitySchema,
      async act(tx, { input }) {
        await addCity(tx, input);
        return {
          action: 'Added the city',
          subjectId: input.city,
          reason: summarise(input),
          message: `${input.city} is added.`,
          goTo: '/cities',
        };
      },
    },

    'GET /cities/:name': {
      view: 'cities/form',
      async load(ctx, { params }) {
        const city = await requireCity(ctx, params.name);
        return {
          title: `${city.city}, ${city.province}`,
          city,
          rateToPercent,
          actions: await actionsOn(ctx, city.city),
        };
      },
    },

    'POST /cities/:name': {
      page: 'GET /cities/:name',
      input: cityTermsSchema.shape({ lastActionId: yup.number().default(0) }),
      async act(tx, { params, input: { lastActionId, ...terms } }) {
        const { city } = await requireCity(tx, params.name);
        await lockCity(tx, city);
        await requireNoNewerAction(tx, { subjectId: city, subjectName: city, lastActionId });
        await changeCityTerms(tx, city, terms);
        return {
          action: 'Changed the city',
          subjectId: city,
          reason: summarise(terms),
          message: `${city} is saved.`,
          goTo: '/cities',
        };
      },
    },
  },
};
