import { dogSchema } from '@maplehound/rules/schemas/dog';
import { addDog, changeDog, deleteDog, listDogs } from './dogs.js';

export const dogRoutes = {
  'GET /dogs': { access: 'owner', run: (ctx, { user }) => listDogs(ctx, user.id) },
  'POST /dogs': {
    access: 'owner',
    input: dogSchema,
    status: 201,
    run: (ctx, { user, input }) => addDog(ctx, user, input),
  },
  'PUT /dogs/:id': {
    access: 'owner',
    input: dogSchema,
    run: (ctx, { user, params, input }) => changeDog(ctx, user, params.id, input),
  },
  'DELETE /dogs/:id': { access: 'owner', run: (ctx, { user, params }) => deleteDog(ctx, user.id, params.id) },
};
