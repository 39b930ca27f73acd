import { listCities, presentCity } from './cities.js';

export const cityRoutes = {
  'GET /cityconfig': {
    access: 'public',
    run: async (ctx) => (await listCities(ctx)).map((city) => presentCity(ctx, city)),
  },
};
