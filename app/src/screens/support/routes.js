import { EmergencyScreen } from './EmergencyScreen';
import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';

export const SUPPORT_ROUTES = {
  Support: { path: 'support', component: SupportScreen },
  NewTicket: { path: 'support/new', component: NewTicketScreen },
  Emergency: { path: 'emergency', component: EmergencyScreen },
};
