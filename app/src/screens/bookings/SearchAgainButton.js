import { datePart, offsetOf, stampAt } from '@maplehound/rules/time';
import { Button } from '../../components/Button';
import { useRole } from '../../context/RoleProvider';
import { useNow } from '../../hooks/device';
import { useOpenTab } from '../../navigation/useOpenTab';
import { getLastActor } from './bookingHistory';

/** True for the owner of a stay that was declined, expired, or cancelled by someone else. */
export const canSearchAgain = (booking) =>
  booking.side === 'owner' &&
  ['declined', 'expired', 'cancelled'].includes(booking.status) &&
  getLastActor(booking) !== 'owner';

export function SearchAgainButton({ booking }) {
  const { role, switchRole } = useRole();
  const openTab = useOpenTab();
  const now = useNow();
  // The Search tab exists only in the owner role.
  if (role !== 'owner')
    return <Button label="Switch to owner to search" onPress={() => switchRole('owner')} />;

  const { serviceType, start, end } = booking;
  const dates = { startDate: datePart(start), endDate: datePart(end) };
  const isStartPast = dates.startDate < datePart(stampAt(now, offsetOf(start)));
  return (
    <Button
      icon="magnify"
      label={isStartPast ? 'Find another sitter' : 'Search these dates again'}
      onPress={() => openTab('Search', isStartPast ? { serviceType } : { serviceType, ...dates })}
    />
  );
}
