import { SitterProfileScreen } from './SitterProfileScreen';

export const SITTER_ROUTES = {
  Sitter: { path: 'sitters/:id', component: SitterProfileScreen, parentTab: 'Search' },
};
