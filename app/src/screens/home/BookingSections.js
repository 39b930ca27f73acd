import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState, hasData } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { BookingTile } from '../bookings/BookingTile';

function Section({ title, bookings }) {
  if (bookings.length === 0) return null;
  return (
    <>
      <Text variant="heading">{title}</Text>
      {bookings.map((booking) => (
        <BookingTile key={booking.id} booking={booking} />
      ))}
    </>
  );
}

/** Lists the loaded bookings of `query`, with those in progress first. `emptyState` holds EmptyState's props. */
export function BookingSections({ query, upcomingTitle, onShowAll, emptyState }) {
  if (!hasData(query)) return <QueryState query={query} />;
  if (query.data.length === 0) return <EmptyState {...emptyState} />;
  return (
    <>
      <Section title="Happening now" bookings={query.data.filter(({ status }) => status === 'in_progress')} />
      <Section title={upcomingTitle} bookings={query.data.filter(({ status }) => status !== 'in_progress')} />
      {query.hasNextPage && <Button kind="plain" label="See all" onPress={onShowAll} />}
    </>
  );
}
