import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationWizardScreen } from './ApplicationWizardScreen';
import { ListingEditorScreen } from './ListingEditorScreen';

export const APPLICATION_ROUTES = {
  Application: { path: 'application', component: ApplicationScreen, role: 'provider' },
  ApplicationWizard: { path: 'application/form', component: ApplicationWizardScreen, role: 'provider' },
  ListingEditor: { path: 'application/edit/:id', component: ListingEditorScreen, role: 'provider' },
};
