import { PayoutsScreen } from './PayoutsScreen';

export const PAYOUT_ROUTES = {
  Payouts: { path: 'payouts', component: PayoutsScreen, role: 'provider' },
};
