import { DogEditorScreen } from './DogEditorScreen';
import { DogListScreen } from './DogListScreen';

export const DOG_ROUTES = {
  Dogs: { path: 'dogs', component: DogListScreen },
  DogEditor: { path: 'dogs/edit/:id?', component: DogEditorScreen },
};
