import { StayRequestScreen } from './StayRequestScreen';
import { WalkRequestScreen } from './WalkRequestScreen';

export const REQUEST_ROUTES = {
  StayRequest: { path: 'sitters/:id/request', component: StayRequestScreen },
  WalkRequest: { path: 'request-walk', component: WalkRequestScreen },
};
