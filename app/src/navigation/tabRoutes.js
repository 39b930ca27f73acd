import { useRole } from '../context/RoleProvider';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { BookingListScreen } from '../screens/bookings/BookingListScreen';
import { HomeTab } from '../screens/home/HomeTab';
import { MessagesTab } from '../screens/messages/MessagesTab';
import { UnreadMessagesBadge } from '../screens/messages/UnreadMessagesBadge';
import { UnreadNoticesBadge } from '../screens/notices/UnreadNoticesBadge';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SitterSearchScreen } from '../screens/sitters/SitterSearchScreen';

/** A tab is shown to each role that has an entry in its `labels`. `Badge` is an optional component. */
export const TAB_ROUTES = {
  Home: { path: '', component: HomeTab, icon: 'home', labels: { owner: 'Home', provider: 'Home' } },
  Search: { path: 'search', component: SitterSearchScreen, icon: 'magnify', labels: { owner: 'Search' } },
  Availability: {
    path: 'availability',
    component: AvailabilityScreen,
    icon: 'calendar-month',
    labels: { provider: 'Availability' },
  },
  Bookings: {
    path: 'bookings',
    component: BookingListScreen,
    icon: 'calendar-check',
    labels: { owner: 'Bookings' },
  },
  Jobs: { path: 'jobs', component: BookingListScreen, icon: 'briefcase', labels: { provider: 'Jobs' } },
  Messages: {
    path: 'messages',
    component: MessagesTab,
    icon: 'message-text',
    Badge: UnreadMessagesBadge,
    labels: { owner: 'Messages', provider: 'Messages' },
  },
  More: {
    path: 'more',
    component: SettingsScreen,
    icon: 'dots-horizontal',
    Badge: UnreadNoticesBadge,
    labels: { owner: 'More', provider: 'More' },
  },
};

/** Returns the tabs of the current role, each with its route `name` and `label`. */
export function useTabs() {
  const { role } = useRole();
  return Object.entries(TAB_ROUTES)
    .filter(([, tab]) => role in tab.labels)
    .map(([name, tab]) => ({ ...tab, name, label: tab.labels[role] }));
}
