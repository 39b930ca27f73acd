import { DogEditorScreen } from './DogEditorScreen';
import { DogListScreen } from './DogListScreen';

export const DOG_ROUTES = {
  Dogs: { path: 'dogs', component: DogListScreen, parentTab: 'More', role: 'owner' },
  DogEditor: { path: 'dogs/edit/:id?', component: DogEditorScreen, parentTab: 'More', role: 'owner' },
};
