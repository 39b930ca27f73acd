import { EmergencyScreen } from './EmergencyScreen';

export const SUPPORT_ROUTES = {
  Emergency: { path: 'emergency', component: EmergencyScreen },
};
