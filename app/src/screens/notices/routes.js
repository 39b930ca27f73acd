import { NoticesScreen } from './NoticesScreen';

export const NOTICE_ROUTES = {
  Notices: { path: 'notices', component: NoticesScreen, parentTab: 'More' },
};
