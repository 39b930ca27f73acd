import { FlatList, Platform } from 'react-native';
import { layout } from '../styles/layout';
import { QueryState, hasData } from './QueryState';
import { Spinner } from './Spinner';
import { Strip } from './Strip';

const loadNextPage = (query) =>
  query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });

/** Renders the loading, offline or error state of the next page of `query`, if it is in one. */
export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Spinner size="small" />;
  if (query.hasNextPage && query.isPaused)
    return (
      <Strip tone="warning" icon="cloud-off-outline">
        Connect to see more.
      </Strip>
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Strip tone="warning" actions={[{ label: 'Try again', onPress: () => loadNextPage(query) }]}>
      We couldn’t load more.
    </Strip>
  );
}

/** An infinite list for a `usePagedQuery` result. Render it in a Screen with `scroll={false}`. */
export const PagedList = ({ query, renderRow, header, empty, ...props }) => (
  <FlatList
    data={hasData(query) ? query.data : []}
    renderItem={({ item, index }) => renderRow(item, index)}
    // The error footer changes the content's height, which fires this again.
    onEndReached={() => !query.isFetchNextPageError && loadNextPage(query)}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={layout.stack}
    ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
    ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
    contentContainerStyle={[layout.column, layout.padded]}
    keyboardShouldPersistTaps="handled"
    // In a browser a covered screen's rows measure 0, so unmounting them would lose the scroll offset.
    disableVirtualization={Platform.OS === 'web'}
    {...props}
  />
);
