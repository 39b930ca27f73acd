import { StayRequestScreen } from './StayRequestScreen';
import { WalkRequestScreen } from './WalkRequestScreen';

export const REQUEST_ROUTES = {
  StayRequest: { path: 'sitters/:id/request', component: StayRequestScreen, role: 'owner' },
  WalkRequest: { path: 'request-walk', component: WalkRequestScreen, role: 'owner' },
};
