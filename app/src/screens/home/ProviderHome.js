import { firstName } from '@maplehound/rules/names';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/account';
import { useBookings } from '../../hooks/bookings';
import { useOpenTab } from '../../navigation/useOpenTab';
import { colours } from '../../styles/theme';
import { RequestTile } from '../bookings/RequestTile';
import { TrackedWalkNotice } from '../walks/TrackedWalkNotice';
import { BookingSections } from './BookingSections';

export function ProviderHome() {
  const me = useMe();
  const requestsQuery = useBookings('provider', 'requests');
  const jobsQuery = useBookings('provider', 'confirmed');
  const openTab = useOpenTab();
  const requests = requestsQuery.data ?? [];

  return (
    <Screen query={jobsQuery}>
      <Banner>
        <Text variant="display" colour={colours.onDark}>
          Hello, {firstName(me.displayName)}
        </Text>
      </Banner>
      <TrackedWalkNotice />
      {requests.length > 0 && <Text variant="heading">New requests</Text>}
      {requests.map((booking) => (
        <RequestTile key={booking.id} booking={booking} />
      ))}
      {requestsQuery.hasNextPage && (
        <Button
          kind="plain"
          label="Show more requests"
          busy={requestsQuery.isFetchingNextPage}
          onPress={requestsQuery.fetchNextPage}
        />
      )}
      <QueryState query={jobsQuery}>
        {(jobs) =>
          jobs.length > 0 ? (
            <BookingSections
              query={jobsQuery}
              upcomingTitle="Upcoming jobs"
              onShowAll={() => openTab('Jobs')}
            />
          ) : (
            <EmptyState
              icon="briefcase-outline"
              title="No upcoming jobs"
              text="Keep your availability up to date so that owners can book you."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
