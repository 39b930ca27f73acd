import { Button } from '../../components/Button';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useBookings } from '../../hooks/bookings';
import { RequestTile } from '../bookings/RequestTile';

/** A sitter's unanswered requests. Renders nothing when there are none. */
export function RequestSection() {
  const requestsQuery = useBookings('provider', 'requests');
  const requests = requestsQuery.data ?? [];
  if (requestsQuery.isLoadingError) {
    return (
      <Strip tone="warning" actions={[{ label: 'Try again', onPress: requestsQuery.refetch }]}>
        We couldn’t check for new requests.
      </Strip>
    );
  }
  return (
    <>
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
    </>
  );
}
