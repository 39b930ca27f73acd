import { Screen } from '../../components/Screen';
import { useBookings } from '../../hooks/bookings';
import { useOpenTab } from '../../navigation/useOpenTab';
import { TrackedWalkNotice } from '../walks/TrackedWalkNotice';
import { BookingSections } from './BookingSections';
import { EarningsBanner } from './EarningsBanner';
import { ProviderSetupList } from './ProviderSetupList';
import { RequestSection } from './RequestSection';

/** `notice` is an optional element, rendered under the banner. */
export function ProviderHome({ notice }) {
  const jobsQuery = useBookings('provider', 'confirmed');
  const openTab = useOpenTab();

  return (
    <Screen query={jobsQuery}>
      <EarningsBanner />
      {notice}
      <TrackedWalkNotice />
      <RequestSection />
      <ProviderSetupList />
      <BookingSections
        query={jobsQuery}
        upcomingTitle="Upcoming jobs"
        onShowAll={() => openTab('Jobs')}
        emptyState={{
          icon: 'briefcase-outline',
          title: 'No upcoming jobs',
          text: 'Keep your availability up to date so that owners can book you.',
        }}
      />
    </Screen>
  );
}
