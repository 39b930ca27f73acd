import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useIsOnline } from '../hooks/device';
import { colours } from '../styles/theme';

// On Android, ScrollView passes itself and its style in `props`.
function QueryRefreshControl(props) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  async function refetchActiveQueries() {
    setIsRefetching(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefetching(false);
  }

  return (
    <RefreshControl
      {...props}
      // A refetch that loses the connection stays pending until it returns.
      refreshing={isRefetching && isOnline}
      onRefresh={refetchActiveQueries}
      tintColor={colours.primary}
      colors={[colours.primary]}
    />
  );
}

/** The `refreshControl` of a ScrollView or FlatList. react-native-web does not implement pull to refresh. */
export const refreshControl = Platform.select({ native: <QueryRefreshControl /> });
