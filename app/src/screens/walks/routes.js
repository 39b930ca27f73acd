import { WalkScreen } from './WalkScreen';

export const WALK_ROUTES = {
  Walk: { path: 'walks/:id', component: WalkScreen },
};
