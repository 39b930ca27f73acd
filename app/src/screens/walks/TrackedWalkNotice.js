import { useNavigation } from '@react-navigation/native';
import { Strip } from '../../components/Strip';
import { useTrackedWalk, useWalkOutbox } from '../../hooks/walks';
import { isWalkOpen } from '../../tracking/tracker';
import { WalkSyncNotice } from './WalkSyncNotice';

/** Links to the walk that this device is tracking, or shows the unsent items of an ended walk. */
export function TrackedWalkNotice() {
  const navigation = useNavigation();
  const walk = useTrackedWalk();
  const { items } = useWalkOutbox();

  if (isWalkOpen(walk)) {
    const action = { label: 'Open', onPress: () => navigation.navigate('Walk', { id: walk.bookingId }) };
    return (
      <Strip icon="walk" actions={[action]}>
        Your walk is running.
      </Strip>
    );
  }
  return items.length > 0 && <WalkSyncNotice />;
}
