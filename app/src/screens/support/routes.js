import { EmergencyScreen } from './EmergencyScreen';
import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';

export const SUPPORT_ROUTES = {
  Support: { path: 'support', component: SupportScreen, parentTab: 'More' },
  NewTicket: { path: 'support/new', component: NewTicketScreen, parentTab: 'More' },
  Emergency: { path: 'emergency', component: EmergencyScreen },
};
