import { formatAge } from '@maplehound/rules/format';
import { useIsOnline, useNow } from '../hooks/device';
import { Strip } from './Strip';

/** Shows the age of `query.data` when the device is offline or a refetch returns 5xx. */
export function OfflineStrip({ query }) {
  const isOnline = useIsOnline();
  useNow();
  const updated = query?.dataUpdatedAt ? ` Last updated ${formatAge(Date.now() - query.dataUpdatedAt)}.` : '';

  if (!isOnline)
    return (
      <Strip flush tone="warning" icon="cloud-off-outline">
        You’re offline.{updated}
      </Strip>
    );
  if (!(query?.isRefetchError && query.error.status >= 500)) return null;
  return (
    <Strip flush tone="warning" actions={[{ label: 'Try again', onPress: query.refetch }]}>
      We couldn’t refresh this.{updated}
    </Strip>
  );
}
