import { CardListScreen } from './CardListScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EmailSettingsScreen } from './EmailSettingsScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

export const SETTINGS_ROUTES = {
  ProfileEditor: { path: 'settings/profile', component: ProfileEditorScreen, parentTab: 'More' },
  Cards: { path: 'settings/cards', component: CardListScreen, parentTab: 'More', role: 'owner' },
  EmailSettings: { path: 'settings/email', component: EmailSettingsScreen, parentTab: 'More' },
  DeleteAccount: { path: 'settings/delete', component: DeleteAccountScreen, parentTab: 'More' },
};
