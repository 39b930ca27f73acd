import { CardListScreen } from './CardListScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EmailSettingsScreen } from './EmailSettingsScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

export const SETTINGS_ROUTES = {
  ProfileEditor: { path: 'settings/profile', component: ProfileEditorScreen },
  Cards: { path: 'settings/cards', component: CardListScreen },
  EmailSettings: { path: 'settings/email', component: EmailSettingsScreen },
  DeleteAccount: { path: 'settings/delete', component: DeleteAccountScreen },
};
