import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useRole } from '../../context/RoleProvider';
import { useBookings } from '../../hooks/bookings';
import { useOpenTab } from '../../navigation/useOpenTab';
import { BookingTile } from './BookingTile';
import { RequestTile } from './RequestTile';

const VIEW_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];
const ROLE_CONTENT = {
  owner: {
    title: 'Bookings',
    emptyText: 'The stays and walks that you book will show here.',
    actionLabel: 'Find a sitter',
    actionTab: 'Search',
  },
  provider: {
    title: 'Jobs',
    emptyText: 'Owners can book you on the dates that you open.',
    actionLabel: 'Set availability',
    actionTab: 'Availability',
  },
};

function renderBooking(booking) {
  const isIncomingRequest = booking.side === 'provider' && booking.status === 'requested';
  return isIncomingRequest ? <RequestTile booking={booking} /> : <BookingTile booking={booking} />;
}

export function BookingListScreen() {
  const { role } = useRole();
  const [view, setView] = useState('upcoming');
  const bookingsQuery = useBookings(role, view);
  const openTab = useOpenTab();
  const { title, emptyText, actionLabel, actionTab } = ROLE_CONTENT[role];

  return (
    <Screen
      title={title}
      scroll={false}
      query={bookingsQuery}
      header={<UnderlinedTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
    >
      <PagedList
        key={view}
        query={bookingsQuery}
        renderRow={renderBooking}
        empty={
          <EmptyState
            icon="calendar-heart"
            title={`No ${view} ${title.toLowerCase()}`}
            text={emptyText}
            action={{ label: actionLabel, onPress: () => openTab(actionTab) }}
          />
        }
      />
    </Screen>
  );
}
